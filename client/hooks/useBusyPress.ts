import { useState } from "react";
import { toastFailure } from "@/lib/feedback";

/** Props for a button that is busy while its action runs, and says so if the action fails. */
export function useBusyPress(action: () => Promise<void>): { busy: boolean; onPress: () => void } {
  const [busy, setBusy] = useState(false);
  function onPress(): void {
    setBusy(true);
    action()
      .catch(toastFailure)
      .finally(() => setBusy(false));
  }
  return { busy, onPress };
}
