import { activitiesApi, type Activity, type ActivityWeek } from "@shared/contract/activities";
import { healthApi, type HealthMetric } from "@shared/contract/health";
import { injuriesApi, type Injury } from "@shared/contract/injuries";
import { wholeTotalOf } from "@shared/rules/activity";
import { type DayRange, inTimeOrder } from "@shared/rules/calendar";
import { bmiOf } from "@shared/rules/health";
import { type Overlaid, overlay } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from "./useApi";
import { useOverlay, usePendingWrites, useWrites } from "./usePending";

const ACTIVITIES_A_PAGE = 20;

function newestFirst<T>(list: ApiList<T>, dateOf: (item: T) => string): ApiList<T> {
  const items = [...list.items].sort((a, b) => inTimeOrder(dateOf(b), dateOf(a)));
  return { ...list, items, data: list.data && items };
}

/** Activities, typed or imported, that a read started at `readAt` may lack. */
export function useUnseenActivities(
  readAt: number,
): (Overlaid<Activity> & { replaces: string[] })[] {
  const typed = usePendingWrites(activitiesApi.create, readAt).map(({ body, state }) => ({
    ...body,
    strokes: body.strokes ?? null,
    source: "manual" as const,
    laps: [],
    replaces: [],
    state,
  }));
  const imported = usePendingWrites(activitiesApi.importWatch, readAt).flatMap(({ body, state }) =>
    body.swims.map((swim) => ({
      ...swim,
      ...wholeTotalOf(swim.laps),
      swimmerId: body.swimmerId,
      kind: "swim" as const,
      source: "watch" as const,
      state,
    })),
  );
  return [...typed, ...imported].map(({ id = "", state, ...draft }) => ({
    ...draft,
    id,
    sync: state === "sent" ? undefined : state,
  }));
}

/** The latest activities, page by page, or all of those in a range. */
export function useActivities(swimmerId: string, range?: DayRange): ApiList<Overlaid<Activity>> {
  const list = useApiList(
    activitiesApi.list,
    { query: { swimmerId, ...(range ?? { limit: ACTIVITIES_A_PAGE }) } },
    range && { all: true },
  );
  const unseen = useUnseenActivities(list.readAt).filter((draft) => draft.swimmerId === swimmerId);
  const replaced = new Set(
    unseen.flatMap(({ replaces, sync }) => (sync === "failed" ? [] : replaces)),
  );
  const known = new Set(list.items.map(({ id }) => id));
  const items = overlay(
    [...unseen.filter(({ id }) => !known.has(id)).reverse(), ...list.items],
    useWrites(list.readAt),
    { update: activitiesApi.update, remove: activitiesApi.remove },
  ).filter(({ id }) => !replaced.has(id));
  const data = list.data || items.length > 0 ? items : undefined;
  return newestFirst({ ...list, items, data }, ({ date }) => date);
}

export const useActivityWeeks = (swimmerId: string): ApiQuery<{ weeks: ActivityWeek[] }> =>
  useApiQuery(activitiesApi.weeks, { query: { swimmerId } });

const withBmi = (record: Omit<HealthMetric, "bmi">): HealthMetric => ({
  ...record,
  bmi: bmiOf(record.heightCm, record.weightKg),
});

export function useHealthMetrics(swimmerId: string): ApiList<Overlaid<HealthMetric>> {
  const list = useOverlay(useApiList(healthApi.list, { query: { swimmerId } }, { all: true }), {
    create: healthApi.create,
    draft: (body) => (body.swimmerId === swimmerId ? withBmi(body) : null),
    update: healthApi.update,
    edit: (row, body) => withBmi({ ...row, ...body }),
    remove: healthApi.remove,
  });
  return newestFirst(list, ({ month }) => month);
}

export function useInjuries(swimmerId: string): ApiList<Overlaid<Injury>> {
  const enteredBySwimmer = useMember().role === "swimmer";
  const list = useOverlay(useApiList(injuriesApi.list, { query: { swimmerId } }, { all: true }), {
    create: injuriesApi.create,
    draft: (body) => (body.swimmerId === swimmerId ? { ...body, enteredBySwimmer } : null),
    update: injuriesApi.update,
    remove: injuriesApi.remove,
  });
  return newestFirst(list, ({ date }) => date);
}
