import { academyApi } from "@shared/contract/academy";
import { type Competition, competitionsApi, type MedalTally } from "@shared/contract/competitions";
import type { ResponseOf } from "@shared/contract/endpoint";
import type { Course } from "@shared/contract/fields";
import { type BestTime, type Result, resultsApi } from "@shared/contract/results";
import { type NewTrial, type Trial, trialsApi } from "@shared/contract/trials";
import { type Day, inTimeOrder } from "@shared/rules/calendar";
import { isOffline } from "@/lib/api/failure";
import { type Overlaid, overlay, type SyncState } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from "./useApi";
import { useOverlay, usePendingWrites, useWrites } from "./usePending";

export interface Race {
  event: string;
  course: Course;
}
interface Whose {
  swimmerId?: string;
  batchId?: string;
}

const UNSENT = { swimmerName: "", disqualified: false, confirmed: true, personalBest: false };

/** The app's forms always name the course, so a waiting result has one. */
const draftResult = (body: NewTrial, source: Result["source"]): Result => ({
  ...UNSENT,
  ...body,
  id: body.id ?? "",
  course: body.course ?? "50m",
  source,
});

const newestFirst = <T extends Result>(results: T[]): T[] =>
  [...results].sort((a, b) => inTimeOrder(b.date, a.date));

/** Trials saved on this device, singly or for a batch, that a read started at `readAt` may lack. */
function useUnseenTrials(readAt: number): Overlaid<Result>[] {
  const singles = usePendingWrites(trialsApi.create, readAt);
  const batches = usePendingWrites(trialsApi.createMany, readAt);
  return [
    ...singles,
    ...batches.flatMap(({ body: { times, ...race }, state }) =>
      times.map((time) => ({ body: { ...race, ...time }, state })),
    ),
  ].map(({ body, state }) => ({
    ...draftResult(body, "trial"),
    sync: state === "sent" ? undefined : (state satisfies SyncState),
  }));
}

/** Trials and competition results that are on their way to the server. */
export function useUnseenResults(readAt: number): Overlaid<Result>[] {
  const confirmed = useMember().role !== "swimmer";
  const raced = usePendingWrites(competitionsApi.create, readAt)
    .filter(({ state }) => state !== "failed")
    .map(({ body }) => ({ ...draftResult(body, "competition"), confirmed }));
  return [...useUnseenTrials(readAt).filter(({ sync }) => sync !== "failed"), ...raced];
}

export function useTrials(swimmerId: string): ApiList<Overlaid<Result>> {
  const list = useApiList(trialsApi.list, { query: { swimmerId } }, { poll: true });
  const known = new Set(list.items.map(({ id }) => id));
  const unseen = useUnseenTrials(list.readAt).filter(
    (trial) => trial.swimmerId === swimmerId && !known.has(trial.id),
  );
  const items = newestFirst(
    overlay([...unseen, ...list.items], useWrites(list.readAt), {
      update: trialsApi.update,
      remove: trialsApi.remove,
    }),
  );
  return { ...list, items, data: list.data || items.length > 0 ? items : undefined };
}

export function useCompetitions(
  query: Whose & { confirmed?: boolean },
): ApiList<Overlaid<Competition>> {
  const selfRecorded = useMember().role === "swimmer";
  const list = useOverlay(useApiList(competitionsApi.list, { query }, { poll: true }), {
    create: competitionsApi.create,
    draft: (body) =>
      body.swimmerId === query.swimmerId
        ? {
            rank: null,
            feedback: "",
            ...body,
            ...draftResult(body, "competition"),
            selfRecorded,
            confirmed: !selfRecorded,
          }
        : null,
    update: competitionsApi.update,
    remove: competitionsApi.remove,
  });
  const items = newestFirst(list.items);
  return { ...list, items, data: list.data && items };
}

/** With no signal, a result's row in a stored list stands in, so that it can still be corrected. */
function orListed<T extends Result>(query: ApiQuery<T>, id: string, listed: T[]): ApiQuery<T> {
  if (query.data || !isOffline(query.error)) return query;
  return { ...query, data: listed.find((result) => result.id === id) };
}

export function useTrial(id = "", swimmerId?: string): ApiQuery<Trial> {
  const listed = useApiList(trialsApi.list, { query: { swimmerId } }, { enabled: false }).items;
  return orListed(useApiQuery(trialsApi.get, { id }, { enabled: !!id }), id, listed);
}

export function useCompetition(id = "", swimmerId?: string): ApiQuery<Competition> {
  const own = useApiList(competitionsApi.list, { query: { swimmerId } }, { enabled: false }).items;
  const all = useApiList(competitionsApi.list, {}, { enabled: false }).items;
  return orListed(useApiQuery(competitionsApi.get, { id }, { enabled: !!id }), id, [
    ...own,
    ...all,
  ]);
}

export const useAcademyCourse = (): Course | undefined =>
  useApiQuery(academyApi.get, {}).data?.course;

export const useBestTimes = (query: Whose & Partial<Race>): ApiList<BestTime> =>
  useApiList(resultsApi.bests, { query }, { enabled: !!(query.swimmerId ?? query.batchId) });

export const useMedals = (query: Whose): ApiQuery<MedalTally> =>
  useApiQuery(competitionsApi.medals, { query });

export const useComparison = (
  race: Partial<Race> & { event: string },
  swimmerIds: string[],
): ApiQuery<ResponseOf<typeof resultsApi.compare>> =>
  useApiQuery(
    resultsApi.compare,
    { query: { ...race, swimmerIds: swimmerIds.join(",") } },
    { enabled: swimmerIds.length > 0 },
  );

export const useRanking = (
  query: Partial<Race> & { event: string; batchId: string; from?: Day },
): ApiQuery<ResponseOf<typeof resultsApi.ranking>> =>
  useApiQuery(resultsApi.ranking, { query }, { enabled: !!query.batchId });
