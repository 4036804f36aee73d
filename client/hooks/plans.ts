import { useEffect } from "react";
import type { BodyOf } from "@shared/contract/endpoint";
import { day as dayField } from "@shared/contract/fields";
import { type Plan, plansApi, type SquadMember } from "@shared/contract/plans";
import { addDays, type Day, HOUR_MS, inTimeOrder, weekRange } from "@shared/rules/calendar";
import { workoutMetres } from "@shared/rules/workout";
import { useToday } from "@/lib/clock";
import type { Overlaid } from "@/lib/outbox/overlay";
import { completionAfter } from "@/lib/plans/pendingCompletions";
import { prefetch, prefetchAll } from "@/lib/queries/reads";
import { useMember } from "@/lib/session";
import { useScheduledSession } from "./sessions";
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from "./useApi";
import { useOnline } from "./useOnline";
import { useOverlay, useWrites } from "./usePending";

export type ShownPlan = Overlaid<Plan>;

const startOf = ({ date, session }: Plan): string => `${date} ${session?.start ?? "24:00"}`;

function edited(plan: Plan, changes: BodyOf<typeof plansApi.update>): Plan {
  const after = { ...plan, ...changes };
  return {
    ...after,
    session: after.sessionId === plan.sessionId ? plan.session : null,
    distanceM: workoutMetres(after.sets),
  };
}

/** Every plan screen reads whole weeks, so one cached week serves them all without a signal. */
export function usePlansOfWeek(day: Day | undefined): ApiList<ShownPlan> {
  const { academyId, uid, swimmerId } = useMember();
  const today = useToday();
  const week = weekRange(dayField.safeParse(day).data ?? today);
  const saved = useApiList(plansApi.list, { query: week }, { all: true, enabled: !!day });
  const list = useOverlay(saved, {
    create: plansApi.create,
    draft: ({ date = "", sessionId = null, assignees, ...content }): Plan | null =>
      date < week.from || date > week.to
        ? null
        : {
            ...content,
            academyId,
            date,
            sessionId,
            session: null,
            assignees: assignees ?? { swimmerIds: [], batchIds: [] },
            distanceM: workoutMetres(content.sets),
            createdBy: uid,
            doneCount: 0,
            mine: null,
          },
    update: plansApi.update,
    edit: edited,
    remove: plansApi.remove,
  });

  const writes = useWrites(saved.readAt);
  const withOwnTick = (plan: ShownPlan): ShownPlan => {
    if (!plan.mine || !swimmerId) return plan;
    const ticked = completionAfter(writes, { planId: plan.id, swimmerId }, plan.mine.completion);
    return { ...plan, sync: ticked.sync, mine: { ...plan.mine, completion: ticked.completion } };
  };
  const items = list.items.map(withOwnTick).sort((a, b) => inTimeOrder(startOf(a), startOf(b)));
  return { ...list, items, data: list.data && items };
}

/** One plan, from its week when `date` is known, which needs no signal and shows unsent edits. */
export function usePlan(planId: string | undefined, date?: Day): ApiQuery<ShownPlan> {
  const expected = usePlansOfWeek(planId && date);
  const found = expected.items.find((plan) => plan.id === planId);
  const elsewhere = !!planId && !found && (!date || !expected.isPending);
  const alone = useApiQuery(plansApi.get, { id: planId ?? "" }, { enabled: elsewhere });
  const actual = usePlansOfWeek(elsewhere ? alone.data?.date : undefined);
  if (!elsewhere) return { ...expected, data: found };
  return {
    ...alone,
    data: alone.data && (actual.items.find(({ id }) => id === planId) ?? alone.data),
  };
}

const KEPT_WEEKS = [0, 7, -7, 14];

/** Without a signal the session's date is found through its plan, in the weeks that are stored. */
export function useSessionPlans(sessionId: string): ApiQuery<ShownPlan[]> {
  const session = useScheduledSession(sessionId);
  const today = useToday();
  const [current, next, last, afterNext] = session.data
    ? []
    : KEPT_WEEKS.map((days) => addDays(today, days));
  const stored = [
    usePlansOfWeek(current),
    usePlansOfWeek(next),
    usePlansOfWeek(last),
    usePlansOfWeek(afterNext),
  ].flatMap(({ items }) => items);
  const date = session.data?.date ?? stored.find((plan) => plan.sessionId === sessionId)?.date;
  const week = usePlansOfWeek(date);
  if (!date) return { ...session, data: undefined };
  return { ...week, data: week.data?.filter((plan) => plan.sessionId === sessionId) };
}

export function useSquad(plan: ShownPlan): ApiQuery<Overlaid<SquadMember>[]> {
  const { role } = useMember();
  // A plan that only this device has yet has no squad to ask for.
  const unsent = useWrites().some(({ body }) => (body as { id?: string })?.id === plan.id);
  const squad = useApiQuery(
    plansApi.squad,
    { id: plan.id },
    { enabled: role !== "swimmer" && !unsent },
  );
  const writes = useWrites(squad.readAt);
  const data = squad.data?.swimmers.map((member) => ({
    ...member,
    ...completionAfter(writes, { planId: plan.id, swimmerId: member.swimmerId }, member.completion),
  }));
  return { ...squad, data, isPending: squad.isPending && !unsent };
}

async function fetchNearbyPlans(today: Day, withSquads: boolean): Promise<void> {
  const weeks = await Promise.all(
    KEPT_WEEKS.map((days) =>
      prefetchAll(plansApi.list, { query: weekRange(addDays(today, days)) }),
    ),
  );
  const next = weeks.flat().filter(({ date }) => date === today || date === addDays(today, 1));
  for (const { id } of withSquads ? next : []) await prefetch(plansApi.squad, { id }, HOUR_MS);
}

/** Keeps the plans of 7 days back to 14 ahead on the device, and today's and tomorrow's squads. */
export function useKeepPlansOffline(): void {
  const { role } = useMember();
  const today = useToday();
  const online = useOnline();
  useEffect(() => {
    // Nobody waits for this. After a failure each screen fetches, and reports, for itself.
    if (online) void Promise.allSettled([fetchNearbyPlans(today, role !== "swimmer")]);
  }, [online, role, today]);
}
