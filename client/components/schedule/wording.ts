import { t } from "i18next";
import type { Slot } from "@shared/contract/batches";
import { formatClockTime, formatWeekday, weekdayName } from "@shared/rules/calendar";
import type { SessionState, Timing } from "@shared/rules/schedule";
import type { IconName } from "@/components";
import type { Tone } from "@/constants";

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const STATE_LOOKS: Record<SessionState, { icon: IconName; tone: Tone }> = {
  planned: { icon: "clock", tone: "water" },
  held: { icon: "check", tone: "good" },
  notTaken: { icon: "help-circle", tone: "late" },
  cancelled: { icon: "x", tone: "bad" },
};

export const hoursOf = ({ start, end }: Pick<Slot, "start" | "end">): string =>
  `${formatClockTime(start)} – ${formatClockTime(end)}`;

export const whenOf = (timing: Timing): string =>
  `${formatWeekday(timing.date)} · ${hoursOf(timing)}`;

export const weekdaysOf = ({ weekdays }: Slot): string =>
  weekdays.length === 7
    ? t("schedule:batch.everyDay")
    : WEEKDAYS.filter((day) => weekdays.includes(day))
        .map(weekdayName)
        .join(", ");
