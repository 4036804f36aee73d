import AsyncStorage from "@react-native-async-storage/async-storage";
import { useState } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Course } from "@shared/contract/fields";
import type { Day } from "@shared/rules/calendar";

export interface TrialDraft {
  batchId?: string;
  event?: string;
  course?: Course;
  date?: Day;
  /** The digits typed so far, by swimmer id. */
  digits?: Record<string, string>;
}

/** Each member's unsaved batch trial. A stopwatch is cleared after each heat, so these must last. */
const useStoredDrafts = create<Record<string, TrialDraft>>()(
  persist(() => ({}), { name: "trial-drafts", storage: createJSONStorage(() => AsyncStorage) }),
);

/** A stored draft is taken up only if it holds a time, or next week's trial would get its date. */
export function useTrialDraft(uid: string): [TrialDraft, (draft: TrialDraft) => void] {
  const stored = useStoredDrafts((drafts) => drafts[uid]);
  const [untimed, setUntimed] = useState<TrialDraft>({});
  const isTimed = Object.values(stored?.digits ?? {}).some(Boolean);
  return [
    stored && isTimed ? stored : untimed,
    (draft) => {
      setUntimed(draft);
      useStoredDrafts.setState({ [uid]: draft });
    },
  ];
}
