import type { TFunction } from "i18next";
import type { IconName } from "@/components";
import type { Tone } from "@/constants";
import type { RegisterSession, ShownMark } from "@shared/contract/attendance";
import {
  clockTimeOf,
  type Day,
  dayOf,
  formatClockTime,
  formatDayMonth,
  formatWeekday,
} from "@shared/rules/calendar";

export const STATUSES = ["present", "late", "absent"] as const;

export const STATUS_LOOKS = {
  present: { icon: "check", tone: "good" },
  late: { icon: "clock", tone: "late" },
  absent: { icon: "x", tone: "bad" },
  cleared: { icon: "minus", tone: "neutral" },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

/** Wed 6 Jan · 5:30 am */
export const whenHeld = ({ date, start }: Pick<RegisterSession, "date" | "start">): string =>
  `${formatWeekday(date)} · ${formatClockTime(start)}`;

export const howMarked = (
  t: TFunction<"attendance">,
  { method, fill }: Pick<ShownMark, "method" | "fill">,
): string => t(`method.${fill ? "fill" : method}`);

/** Tap · 5:32 am · Anita. A later correction gives its day, and a punch names no one. */
export function markLine(t: TFunction<"attendance">, mark: ShownMark, sessionDay: Day): string {
  const at = Date.parse(mark.markedAt);
  return [
    howMarked(t, mark),
    dayOf(at) === sessionDay ? formatClockTime(clockTimeOf(at)) : formatDayMonth(dayOf(at)),
    ...(mark.method === "biometric" ? [] : mark.markedByName.split(" ", 1)),
  ].join(" · ");
}
