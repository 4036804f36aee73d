import { useMemo } from "react";
import { attendanceApi } from "@shared/contract/attendance";
import {
  type BaselineSuggestion,
  type BoardGroup,
  type Goal,
  type GoalBoard,
  type GoalPage,
  goalsApi,
} from "@shared/contract/goals";
import type { RequestOf } from "@shared/contract/endpoint";
import { healthApi } from "@shared/contract/health";
import { swimmersApi } from "@shared/contract/swimmers";
import { decideGoal } from "@shared/rules/goals";
import { judgeGoal } from "@shared/rules/goalStanding";
import { useToday } from "@/lib/clock";
import { previewGoal, reviseGoal } from "@/lib/goals/preview";
import { turnoutChanges } from "@/lib/goals/turnouts";
import { isUnseen, overlay, type Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { useUnseenActivities } from "./logs";
import { useUnseenResults } from "./results";
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from "./useApi";
import { usePendingWrites, useWrites } from "./usePending";

const STORED = { enabled: false };
const BOARD_PAGE = 40;

/** What this device's marks do to attendance goals read at `readAt`. */
function useUnseenTurnouts(readAt: number): ReturnType<typeof turnoutChanges> {
  const { data: pack, readAt: packedAt } = useApiQuery(attendanceApi.poolside, {}, STORED);
  const marks = usePendingWrites(attendanceApi.mark, packedAt);
  return useMemo(() => {
    const counted = marks.filter((write) => !isUnseen(write, readAt));
    const waiting = marks.filter((write) => isUnseen(write, readAt));
    return pack ? turnoutChanges(pack, counted, waiting) : [];
  }, [pack, marks, readAt]);
}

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
  const turnouts = useUnseenTurnouts(readAt);
  return (goal) => {
    const own = <T extends { swimmerId: string }>(records: T[]): T[] =>
      records.filter(({ swimmerId }) => swimmerId === goal.swimmerId);
    const preview = previewGoal(
      goal,
      {
        swims: own(swims),
        distances: own(distances),
        weights: own(weights),
        turnouts: own(turnouts),
      },
      today,
    );
    return preview ? { ...goal, ...preview, sync: "pending" } : goal;
  };
}

/** Goals set on this device, singly or for a batch, that a read started at `readAt` may lack. */
function useUnseenGoals(readAt: number): (Overlaid<Goal> & { batchId?: string })[] {
  const today = useToday();
  const selfSet = useMember().role === "swimmer";
  const everyone = useApiList(swimmersApi.list, {}, { ...STORED, all: true }).items;
  const singles = usePendingWrites(goalsApi.create, readAt);
  const batches = usePendingWrites(goalsApi.createMany, readAt).flatMap(
    ({ body: { swimmers, ...shared }, state }) =>
      swimmers.map((own) => ({ body: { ...shared, ...own }, state })),
  );
  return [...singles, ...batches].map(({ body: { id = "", ...body }, state }) => {
    const terms = { event: null, course: null, startsOn: today, ...body, selfSet };
    const decided = { ...terms, ...decideGoal(terms, {}) };
    const swimmer = everyone.find((one) => one.id === body.swimmerId);
    return {
      ...decided,
      ...judgeGoal(decided, today),
      id,
      swimmerName: swimmer?.name ?? "",
      batchId: swimmer?.batchId,
      thisWeekM: null,
      sync: state === "sent" ? undefined : state,
    };
  });
}

/** The goals of a read as they will be once the outbox is through. `belongs` admits new ones. */
function useAsTheyStand(
  { items, readAt }: Pick<ApiList<Goal>, "items" | "readAt">,
  belongs: (unseen: Goal & { batchId?: string }) => boolean,
): Overlaid<Goal>[] {
  const today = useToday();
  const unseen = useUnseenGoals(readAt).filter(
    (goal) => belongs(goal) && !items.some(({ id }) => id === goal.id),
  );
  return overlay([...unseen, ...items], useWrites(readAt), {
    update: goalsApi.update,
    edit: (goal, body) => reviseGoal(goal, body, today),
    remove: goalsApi.remove,
  }).map(usePreview(readAt));
}

const holding = (list: ApiList<Goal>, items: Overlaid<Goal>[]): ApiList<Overlaid<Goal>> => ({
  ...list,
  items,
  data: list.data || items.length > 0 ? items : undefined,
});

export function useGoals(swimmerId: string): ApiList<Overlaid<Goal>> {
  const list = useApiList(goalsApi.list, { query: { swimmerId } }, { all: true, poll: true });
  return holding(
    list,
    useAsTheyStand(list, (goal) => goal.swimmerId === swimmerId),
  );
}

export interface GoalLink {
  goalId: string;
  /** These find the goal in the lists stored on the device. */
  swimmerId?: string;
  batchId?: string;
}

/** One goal. Until its `page` is fetched, and so offline too, its row in a list stands in. */
export function useGoal({
  goalId,
  swimmerId,
  batchId,
}: GoalLink): ApiQuery<Overlaid<Goal>> & { page: ApiQuery<GoalPage> } {
  const page = useApiQuery(goalsApi.get, { id: goalId }, { poll: true, enabled: !!goalId });
  const reads = [
    { items: page.data ? [page.data] : [], readAt: page.readAt },
    useApiList(goalsApi.list, { query: { swimmerId } }, { ...STORED, all: true }),
    useApiList(goalsApi.board, { query: { batchId, limit: BOARD_PAGE } }, STORED),
  ];
  const isIt = ({ id }: Goal): boolean => id === goalId;
  const [read = { items: [], readAt: 0 }] = reads
    .map(({ items, readAt }) => ({ items: items.filter(isIt), readAt }))
    .filter(({ items }) => items.length > 0)
    .sort((a, b) => b.readAt - a.readAt);
  return { ...page, page, data: useAsTheyStand(read, isIt)[0] };
}

export function useGoalBoard(
  batchId: string | undefined,
  group: BoardGroup | undefined,
): { summary: GoalBoard | undefined; goals: ApiList<Overlaid<Goal>> } {
  const summary = useApiQuery(goalsApi.board, { query: { batchId, limit: 1 } }, { poll: true });
  const list = useApiList(
    goalsApi.board,
    { query: { batchId, group, limit: BOARD_PAGE } },
    { poll: true },
  );
  const items = useAsTheyStand(list, (goal) => !group && (!batchId || goal.batchId === batchId));
  return { summary: summary.data, goals: holding(list, items) };
}

export const useBaselines = (
  query: RequestOf<typeof goalsApi.baselines>["query"],
): ApiList<BaselineSuggestion> =>
  useApiList(goalsApi.baselines, { query }, { enabled: !!(query.swimmerId ?? query.batchId) });
