import { afterAll, expect, test } from "vitest";
import { copyToPostgres } from "../../db/copy";
import { seedDemo } from "../../demo/seed";
import { routes } from "../../routes";
import { startServer } from "../harness";
import { openEngine, queryString } from "./engine";
import { ODD_BODIES, ODD_HEADERS, ODD_PATH_IDS, ODD_QUERIES } from "./values";
import { describeSchema, variants } from "./variants";

// All that the schema lets through is sent. Of the rest, which stops early, a share will do.
const EVERY = Boolean(process.env.EVERY_ODD_INPUT);
const ONE_IN = EVERY ? 1 : 20;

const env = { TRUST_PROXY: "1", APP_SECRET: "one secret for both engines" };
const servers = [await startServer({ env: { ...env, DATABASE_URL: "" } })];
const demo = await seedDemo(servers[0].platform, { swimmers: 6, batches: 2, days: 21 });
if (process.env.TEST_DATABASE_URL) {
  servers.push(await startServer({ env }));
  await copyToPostgres(servers[0].platform.database, servers[1].platform.database);
}
const engines = await Promise.all(servers.map((server) => openEngine(server, demo)));

const nameOf = ({ endpoint }) => `${endpoint.method} ${endpoint.path}`;
const isOneTransaction = ({ roles, ownTransactions }) => roles !== "anyone" && !ownTransactions;
const asReceived = {
  query: (query) => Object.fromEntries(new URLSearchParams(queryString(query))),
  body: (body) => body,
};

/** Changes to a valid call, as `[label, change, whether the schema lets it through]`. */
function* changesTo({ endpoint, roles }, valid, { known, parent }) {
  yield ["nothing changed", {}, true];
  for (const part of ["query", "body"].filter((part) => endpoint[part])) {
    for (const [label, value] of variants(describeSchema(endpoint[part]), valid[part], known)) {
      const { success } = endpoint[part].safeParse(asReceived[part](value));
      yield [part + label, { [part]: value }, success];
      if (success && roles.includes("swimmer") && valid.caller.role === "admin")
        yield [`as a swimmer, ${part}${label}`, { [part]: value, caller: parent }];
    }
  }
  for (const rawQuery of ODD_QUERIES) yield [`?${rawQuery}`, { rawQuery: `&${rawQuery}` }];
  for (const [n, headers] of ODD_HEADERS.entries()) yield [`headers ${n}`, { headers }];
  if (endpoint.path.includes(":"))
    for (const rawId of ODD_PATH_IDS) yield [`id ${rawId.slice(0, 40)}`, { rawId }];
  if (endpoint.method === "GET") return;
  // Routes for members share one body parser; the others read their own bytes.
  const readsBytes = Boolean(endpoint.upload || valid.sign);
  for (const [label, raw] of Object.entries(ODD_BODIES)) yield [label, { raw }, readsBytes];
}

const accepted = new Map(engines.map((engine) => [engine, []]));

async function walk(engine, route) {
  const answers = [];
  const undone = isOneTransaction(route);
  const changesFor = (valid) => [...changesTo(route, valid, engine)];
  let valid = await engine.validCall(route);
  let changes = changesFor(valid);
  for (let n = 0; n < changes.length; n += 1) {
    const [label, change, goesDeep] = changes[n];
    if (!goesDeep && (n + routes.indexOf(route)) % ONE_IN) continue;
    const call = { ...valid, ...change };
    const answer = await (undone ? engine.sendAndUndo : engine.send)(route, call);
    answers.push({ label, ...answer });
    if (answer.status !== 200 || route.endpoint.method === "GET") continue;
    if (undone) accepted.get(engine).push([label, route, call]);
    else changes = changesFor((valid = await engine.validCall(route)));
  }
  return answers;
}

let calls = 0;
afterAll(() => EVERY && console.log(`${calls} calls to ${routes.length} routes on each engine.`));

function expectSound(byEngine) {
  const [first] = byEngine;
  calls += first.length;
  for (const answers of byEngine) {
    const faults = answers.flatMap(({ label, status, text }, n) => {
      const isClear = status === 200 || (status < 500 && text.includes('"message":'));
      const onSqlite = first[n]?.status;
      return isClear && status === onSqlite ? [] : `${label}: ${status}, on SQLite ${onSqlite}`;
    });
    expect(faults).toEqual([]);
  }
}

test.each(routes.map((route) => [nameOf(route), route]))("%s", async (_name, route) => {
  const byEngine = await Promise.all(engines.map((engine) => walk(engine, route)));
  const { status, text } = byEngine[0][0];
  expect(status, `This route needs a valid call in examples.ts: ${text}`).toBe(200);
  expectSound(byEngine);
});

async function keepAndReadBack(engine) {
  const answers = [];
  const reads = routes.filter(({ endpoint }) => endpoint.method === "GET");
  const readCalls = [];
  for (const route of reads) readCalls.push(await engine.validCall(route));
  for (const [label, route, call] of accepted.get(engine)) {
    if (route.endpoint.method !== "DELETE")
      answers.push({ label: `${nameOf(route)} ${label}`, ...(await engine.send(route, call)) });
  }
  await engine.server.runJobs();
  for (const [n, route] of reads.entries())
    answers.push({ label: nameOf(route), ...(await engine.send(route, readCalls[n])) });
  return answers;
}

test("with every accepted oddity kept, the jobs run and every read answers", async () => {
  expectSound(await Promise.all(engines.map(keepAndReadBack)));
}, 600_000);
