import { vi } from "vitest";
import { pathOf } from "@shared/contract/endpoint";
import { contextFor } from "../../services/context";
import { EXAMPLES, knownValues } from "./examples";
import { describeSchema, sample } from "./variants";

const escape = (value) =>
  // A lone surrogate has no escape of its own, so it goes as the bytes that would spell it.
  value === "\ud800"
    ? "%ED%A0%80"
    : encodeURIComponent(typeof value === "object" ? JSON.stringify(value) : value);
export const queryString = (query) =>
  Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [value].flat().map((one) => `${key}=${escape(one)}`))
    .join("&");

function contentOf({ raw, file, body }) {
  if (raw) return raw;
  if (!file) return [JSON.stringify(body), { "Content-Type": "application/json" }];
  const form = new FormData();
  form.set("file", new Blob([file]), "file.csv");
  return [form, {}];
}

/** One server that holds the demo academy, and the means to call any of its routes. */
export async function openEngine(server, demo) {
  const { database } = server.platform;
  // Rows are picked where they were made, so that both engines get the same ones.
  const { db } = contextFor(demo.platform, demo.admin.academyId);
  // Ids differ from run to run, and the row picked must not, so its owner goes by number.
  const owners = [...demo.batches, ...demo.swimmers, demo.admin, ...demo.coaches].map(
    ({ id, uid }) => id ?? uid,
  );
  const withoutIds = (row) =>
    JSON.stringify(row).replace(/[0-9a-f-]{36}/g, (id) => owners.indexOf(id));
  async function first(table, where = {}) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and(where))
      .execute();
    return rows.sort((a, b) => withoutIds(a).localeCompare(withoutIds(b)))[0];
  }
  // Calls that use something up take it from an academy of their own.
  const academy = await server.academy();
  academy.squad = academy.batch({ capacity: 5000 });
  await academy.admin.post("/fee-plans", { name: "Squad", amountPaise: 100, period: "monthly" });
  const scene = { server, demo, first, academy, admin: await server.signIn(demo.admin.email) };
  const known = (scene.known = await knownValues(scene));
  let calls = 0;

  async function validCall({ endpoint, record }) {
    const example = (await EXAMPLES[`${endpoint.method} ${endpoint.path}`]?.(scene)) ?? {};
    const filled = (part) =>
      endpoint[part]
        ? { ...sample(describeSchema(endpoint[part]), known), ...example[part] }
        : example[part];
    return {
      caller: scene.admin,
      ...example,
      id: example.id ?? (record && (await first(record))?.id),
      query: filled("query"),
      body: filled("body"),
    };
  }

  async function send({ endpoint }, call) {
    const { method } = endpoint;
    const path = call.rawId ? endpoint.path.replace(/:\w+/, call.rawId) : pathOf(endpoint, call.id);
    const [body, headers] = method === "GET" ? [] : contentOf(call);
    calls += 1;
    const answer = await fetch(
      `${server.url}${path}?${queryString(call.query)}${call.rawQuery ?? ""}`,
      {
        method,
        body,
        headers: {
          Authorization: `Bearer ${call.caller.token()}`,
          // Each call from its own network, or the rate limits would answer for the routes.
          "X-Forwarded-For": `10.${calls >> 16}.${(calls >> 8) & 255}.${calls & 255}`,
          ...headers,
          ...call.sign?.(body),
          ...call.headers,
        },
      },
    );
    return { status: answer.status, text: await answer.text() };
  }

  /** The write reaches the database and is then rolled back, so the next finds the same records. */
  async function sendAndUndo(route, call) {
    const { exclusively } = database;
    const spy = vi.spyOn(database, "exclusively").mockImplementation((key, work) => {
      const undo = new Error("Undone.");
      let result;
      return exclusively
        .call(database, key, async (tx) => {
          result = await work(tx);
          throw undo;
        })
        .catch((error) => (error === undo ? result : Promise.reject(error)));
    });
    return send(route, call).finally(() => spy.mockRestore());
  }

  return {
    server,
    known,
    parent: await server.signIn(demo.parent.email),
    validCall,
    send,
    sendAndUndo,
  };
}
