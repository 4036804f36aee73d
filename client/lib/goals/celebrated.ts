import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const REMEMBERED = 200;

/** The achievements whose dialog this phone has shown; null until they are read from storage. */
export const useCelebrated = create<{ keys: string[] | null }>()(
  persist(() => ({ keys: null as string[] | null }), {
    name: "celebrated-goals",
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => ({ keys: (stored as { keys?: string[] } | undefined)?.keys ?? [] }),
  }),
);

export const markCelebrated = (key: string): void =>
  void useCelebrated.setState(({ keys }) => ({ keys: [...(keys ?? []), key].slice(-REMEMBERED) }));
