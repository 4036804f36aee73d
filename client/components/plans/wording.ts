import type { TFunction } from "i18next";
import type { Plan, PlanTemplate } from "@shared/contract/plans";
import type { WorkoutRow, WorkoutSet } from "@shared/contract/workout";
import { formatClock, formatSeconds } from "@shared/formats/workout/times";
import { writeWork } from "@shared/formats/workout/write";
import { type ClockTime, formatClockTime, minutesOf } from "@shared/rules/calendar";
import { formatMetres } from "@shared/rules/numbers";
import { flattenRows, isSet, workoutTotals } from "@shared/rules/workout";

type Translate = TFunction<"plans">;

export const dotted = (...parts: (string | number | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

export const wholeMinutes = (seconds: number): number => Math.ceil(seconds / 60);

/** 8 × 100 free */
export const setName = (set: WorkoutSet): string => writeWork(set).replace(/^(\d+)x/, "$1 × ");

/** Fast · 85% · on 1:40 */
export const setDetails = (t: Translate, set: WorkoutSet): string =>
  dotted(
    set.intensity && t(`intensities.${set.intensity}`),
    set.kind === "swim" && set.effortPct && `${set.effortPct}%`,
    set.sendOffS && t("row.sendOff", { time: formatClock(set.sendOffS) }),
    set.restS && t("row.rest", { time: formatSeconds(set.restS) }),
  );

export interface SessionTimes {
  start: ClockTime;
  end: ClockTime;
}
export const sessionMinutes = ({ start, end }: SessionTimes): number =>
  minutesOf(end) - minutesOf(start);

/** 3,200 m · about 62 min, or with a session: about 62 of 90 min */
export function workoutSize(
  t: Translate,
  { type, sets }: Pick<PlanTemplate, "type" | "sets">,
  session?: SessionTimes,
): string {
  const { distanceM, durationS } = workoutTotals(sets);
  const count = wholeMinutes(durationS);
  return dotted(
    distanceM ? formatMetres(distanceM) : t(`types.${type}`),
    count &&
      (session
        ? t("totals.aboutOf", { count, length: sessionMinutes(session) })
        : t("totals.about", { count })),
  );
}

const PREVIEW_SETS = 5;

export const workoutPreview = (rows: WorkoutRow[]): string =>
  flattenRows(rows)
    .flatMap(({ row }) => (isSet(row) ? setName(row) : []))
    .slice(0, PREVIEW_SETS)
    .join(", ");

/** Who a plan is for. A swimmer is told only of its session. */
export function audience(t: Translate, plan: Plan, batchNames: Map<string, string>): string {
  const {
    session,
    sessionId,
    assignees: { batchIds, swimmerIds },
  } = plan;
  const when = session
    ? dotted(formatClockTime(session.start), session.batchName)
    : sessionId && t("card.session");
  if (plan.mine) return when ?? "";
  const names = batchIds.flatMap((batchId) => batchNames.get(batchId) ?? []);
  const batches =
    names.length === batchIds.length
      ? names.join(", ")
      : t("card.batches", { count: batchIds.length });
  const swimmers = swimmerIds.length && t("card.swimmers", { count: swimmerIds.length });
  return dotted(when, batches, swimmers) || t("card.unassigned");
}

export const PLAN_ICONS = { swim: "droplet", dryland: "activity" } as const;
