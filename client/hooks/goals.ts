import {
  type BaselineSuggestion,
  type BoardGroup,
  type Goal,
  type GoalBoard,
  type GoalPage,
  goalsApi,
  type NewGoal,
} from "@shared/contract/goals";
import type { RequestOf } from "@shared/contract/endpoint";
import { healthApi } from "@shared/contract/health";
import { decideGoal } from "@shared/rules/goals";
import { judgeGoal } from "@shared/rules/goalStanding";
import type { Day } from "@shared/rules/calendar";
import { useToday } from "@/lib/clock";
import { previewGoal } from "@/lib/goals/preview";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { useUnseenActivities } from "./logs";
import { useUnseenResults } from "./results";
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from "./useApi";
import { useOverlay, usePendingWrites } from "./usePending";

/** Lays the records that are on their way to the server over a goal read at `readAt`. */
function usePreview(readAt: number): <G extends Goal>(goal: G) => Overlaid<G> {
  const today = useToday();
  const swims = useUnseenResults(readAt).map((result) => ({ ...result, meet: null }));
  // What a replacing swim takes away is known only to the server.
  const distances = useUnseenActivities(readAt).filter(
    ({ kind, sync, replaces }) => kind === "swim" && sync !== "failed" && replaces.length === 0,
  );
  const weights = usePendingWrites(healthApi.create, readAt)
    .filter(({ state }) => state !== "failed")
    .map(({ body }) => body);
  return (goal) => {
    const own = <T extends { swimmerId: string }>(records: T[]): T[] =>
      records.filter(({ swimmerId }) => swimmerId === goal.swimmerId);
    const preview = previewGoal(
      goal,
      { swims: own(swims), distances: own(distances), weights: own(weights) },
      today,
    );
    return preview ? { ...goal, ...preview, sync: "pending" } : goal;
  };
}

function draftGoal(body: NewGoal & { id: string }, selfSet: boolean, today: Day): Goal {
  const terms = { event: null, course: null, startsOn: today, ...body, selfSet };
  const decided = { ...terms, ...decideGoal(terms, {}) };
  return { ...decided, ...judgeGoal(decided, today), swimmerName: "", thisWeekM: null };
}

export function useGoals(swimmerId: string): ApiList<Overlaid<Goal>> {
  const today = useToday();
  const selfSet = useMember().role === "swimmer";
  const list = useOverlay(
    useApiList(goalsApi.list, { query: { swimmerId } }, { all: true, poll: true }),
    {
      create: goalsApi.create,
      draft: (body) => (body.swimmerId === swimmerId ? draftGoal(body, selfSet, today) : null),
      update: goalsApi.update,
      remove: goalsApi.remove,
    },
  );
  const items = list.items.map(usePreview(list.readAt));
  return { ...list, items, data: list.data && items };
}

export function useGoal(id: string | undefined): ApiQuery<Overlaid<GoalPage>> {
  const query = useApiQuery(goalsApi.get, { id: id ?? "" }, { poll: true, enabled: !!id });
  const preview = usePreview(query.readAt);
  return { ...query, data: query.data && preview(query.data) };
}

export function useGoalBoard(
  batchId: string | undefined,
  group: BoardGroup | undefined,
): { summary: GoalBoard | undefined; goals: ApiList<Overlaid<Goal>> } {
  const summary = useApiQuery(goalsApi.board, { query: { batchId, limit: 1 } }, { poll: true });
  const list = useOverlay(
    useApiList(goalsApi.board, { query: { batchId, group, limit: 40 } }, { poll: true }),
    { update: goalsApi.update, remove: goalsApi.remove },
  );
  const items = list.items.map(usePreview(list.readAt));
  return { summary: summary.data, goals: { ...list, items, data: list.data && items } };
}

export const useBaselines = (
  query: RequestOf<typeof goalsApi.baselines>["query"],
): ApiList<BaselineSuggestion> =>
  useApiList(goalsApi.baselines, { query }, { enabled: !!(query.swimmerId ?? query.batchId) });
