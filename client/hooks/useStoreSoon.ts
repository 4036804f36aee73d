import { startTransition, useEffect, useState } from "react";

/** Like `useSyncExternalStore`, but a change waits until what the user just did has been painted. */
export function useStoreSoon<T>(subscribe: (changed: () => void) => () => void, read: () => T): T {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const follow = (): void => startTransition(() => setValue(read()));
    follow();
    return subscribe(follow);
  }, [subscribe, read]);
  return value;
}
