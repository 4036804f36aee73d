import AsyncStorage from "@react-native-async-storage/async-storage";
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
export const useTrialDrafts = create<Record<string, TrialDraft>>()(
  persist(() => ({}), { name: "trial-drafts", storage: createJSONStorage(() => AsyncStorage) }),
);
