import { type Session, type SessionEdit, sessionsApi } from "@shared/contract/sessions";
import { LIMITS } from "@shared/limits";
import {
  addDays,
  type Day,
  type DayRange,
  instantOf,
  inTimeOrder,
  mondayOf,
  weekRange,
} from "@shared/rules/calendar";
import { serverNow, useToday } from "@/lib/clock";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useBatches } from "./batches";
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from "./useApi";
import { useOverlay } from "./usePending";

/** Whole weeks that cover 7 days back to 14 ahead, so that the stored copy serves tomorrow too. */
export const nearbyRange = (today: Day): DayRange => ({
  from: addDays(mondayOf(today), -7),
  to: addDays(mondayOf(today), 27),
});

function edited(session: Session, { reason, ...change }: SessionEdit): Session {
  const cancelled = (change.status ?? session.status) === "cancelled";
  return {
    ...session,
    ...change,
    cancelledBy: cancelled ? (session.cancelledBy ?? "hand") : null,
    cancelReason: cancelled ? (reason ?? session.cancelReason) : "",
  };
}
const CHANGES = { update: sessionsApi.update, edit: edited };

const startOf = (session: Session): string => session.date + session.start;

/** Every session in a range, in order, with this device's unsent changes. */
export function useSessions(range: DayRange, enabled = true): ApiList<Overlaid<Session>> {
  const nearby = nearbyRange(useToday());
  const isNearby = nearby.from <= range.from && range.to <= nearby.to;
  const request = (days: DayRange): { query: DayRange & { limit: number } } => ({
    query: { ...days, limit: LIMITS.maxPageSize },
  });
  const stored = useApiList(sessionsApi.list, request(nearby), { all: true, enabled });
  const asked = useApiList(sessionsApi.list, request(range), {
    all: true,
    enabled: enabled && !isNearby,
  });
  const touches = range.from <= nearby.to && nearby.from <= range.to;
  const useStored = isNearby || (touches && !asked.data && !!stored.data);
  const batches = useBatches().items;

  const list = useOverlay(useStored ? stored : asked, {
    ...CHANGES,
    create: sessionsApi.create,
    draft: (body) => {
      const batch = batches.find(({ id }) => id === body.batchId);
      if (!batch) return null;
      return {
        ...body,
        batchName: batch.name,
        status: "planned" as const,
        coachUid: body.substituteUid ?? batch.coachUid,
        coachName: body.substituteUid ? "" : batch.coachName,
        substituteUid: body.substituteUid ?? null,
        note: body.note ?? "",
        cancelledBy: null,
        cancelReason: "",
        extra: true,
        hasPlan: false,
        headcount: batch.placesTaken,
        attended: 0,
      };
    },
  });
  const items = list.items
    .filter(({ date }) => range.from <= date && date <= range.to)
    .sort((a, b) => inTimeOrder(startOf(a), startOf(b)));
  return { ...list, items, data: list.data && items };
}

export function useSessionsOfWeek(date: Day | undefined): Session[] | undefined {
  const today = useToday();
  return useSessions(weekRange(date ?? today), !!date).data;
}

/** One session. Its row in the stored weeks comes first, since that is there offline. */
export function useScheduledSession(id: string | undefined): ApiQuery<Overlaid<Session>> {
  const nearby = useSessions(nearbyRange(useToday()), !!id);
  const listed = nearby.items.find((session) => session.id === id);
  const query = useApiQuery(sessionsApi.get, { id: id ?? "" }, { enabled: !!id && !listed });
  const [fetched] = useOverlay({ ...query, data: query.data && [query.data] }, CHANGES).items;
  return listed ? { ...nearby, data: listed } : { ...query, data: fetched };
}

/** A swimmer's sessions that have not ended, next first. */
export function useUpcomingSessions(swimmerId: string): ApiList<Session> {
  const today = useToday();
  const query = { swimmerId, from: mondayOf(today), to: nearbyRange(today).to };
  const list = useApiList(sessionsApi.list, { query }, { all: true });
  const items = list.items.filter(({ date, end }) => instantOf(date, end) > serverNow());
  return { ...list, items, data: list.data && items };
}
