import { competitionsApi } from "@shared/contract/competitions";
import { resultsApi } from "@shared/contract/results";
import { trialsApi } from "@shared/contract/trials";
import { onlyOne } from "../services/results/audience";
import {
  compareSwimmers,
  countMedals,
  listBests,
  listResults,
  ofSource,
  rankBatch,
  readResult,
} from "../services/results/read";
import {
  confirmResult,
  createResults,
  deleteResult,
  updateResult,
} from "../services/results/write";
import { EVERYONE, type Route, route, STAFF } from "./route";

const anyonesResult = { roles: EVERYONE, record: "results" } as const;
const staffsResult = { roles: STAFF, record: "results" } as const;

// Parsing an answer with its own schema drops the fields of the other kind of result.
const trialRoutes = [
  route(trialsApi.list, { roles: EVERYONE }, async ({ ctx, query }) =>
    trialsApi.list.response.parse(await listResults(ctx, "trial", query)),
  ),
  route(trialsApi.create, { roles: STAFF }, async ({ ctx, body }) =>
    trialsApi.create.response.parse(onlyOne(await createResults(ctx, "trial", [body]))),
  ),
  route(trialsApi.createMany, { roles: STAFF }, async ({ ctx, body: { times, ...race } }) => {
    const entries = times.map((time) => ({ ...race, ...time }));
    const items = await createResults(ctx, "trial", entries);
    return trialsApi.createMany.response.parse({ items, next: null });
  }),
  route(trialsApi.get, anyonesResult, async ({ ctx, record }) =>
    trialsApi.get.response.parse(await readResult(ctx, ofSource("trial", record))),
  ),
  route(trialsApi.update, staffsResult, async ({ ctx, record, body }) =>
    trialsApi.update.response.parse(await updateResult(ctx, ofSource("trial", record), body)),
  ),
  route(trialsApi.remove, staffsResult, ({ ctx, record }) =>
    deleteResult(ctx, ofSource("trial", record)),
  ),
];

const competitionRoutes = [
  route(competitionsApi.list, { roles: EVERYONE }, ({ ctx, query }) =>
    listResults(ctx, "competition", query),
  ),
  route(competitionsApi.medals, { roles: EVERYONE }, ({ ctx, query }) => countMedals(ctx, query)),
  route(competitionsApi.create, { roles: EVERYONE }, async ({ ctx, body }) =>
    onlyOne(await createResults(ctx, "competition", [body])),
  ),
  route(competitionsApi.get, anyonesResult, ({ ctx, record }) =>
    readResult(ctx, ofSource("competition", record)),
  ),
  route(competitionsApi.update, anyonesResult, ({ ctx, record, body }) =>
    updateResult(ctx, ofSource("competition", record), body),
  ),
  route(competitionsApi.confirm, staffsResult, ({ ctx, record }) =>
    confirmResult(ctx, ofSource("competition", record)),
  ),
  route(competitionsApi.remove, anyonesResult, ({ ctx, record }) =>
    deleteResult(ctx, ofSource("competition", record)),
  ),
];

export const resultsRoutes: Route[] = [
  ...trialRoutes,
  ...competitionRoutes,
  route(resultsApi.bests, { roles: EVERYONE }, async ({ ctx, query }) => ({
    items: await listBests(ctx, query),
    next: null,
  })),
  route(resultsApi.compare, { roles: EVERYONE }, ({ ctx, query }) => compareSwimmers(ctx, query)),
  route(resultsApi.ranking, { roles: STAFF }, ({ ctx, query }) => rankBatch(ctx, query)),
];
