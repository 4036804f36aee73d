import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { pathOf } from "@shared/contract/endpoint";
import { seedDemo } from "../demo/seed";
import { routes } from "../routes";
import { contextFor } from "../services/context";
import { startServer } from "./harness";

const server = await startServer();
const demo = await seedDemo(server.platform, { swimmers: 6, batches: 2, days: 21 });
const { db } = contextFor(server.platform, demo.admin.academyId);
const admin = await server.signIn(demo.admin.email);
const child = demo.swimmers[0];
const invite = await admin.post(`/swimmers/${demo.swimmers[1].id}/invite`);
const otherSwimmer = server.caller(
  await (await server.signIn()).post("/invites/redeem", { code: invite.code }),
);
const callers = { admin, coach: await server.signIn(demo.coaches[0].email), swimmer: otherSwimmer };
const stranger = (await server.academy()).admin;

const RANGE = `from=${demo.firstDay}&to=${demo.today}&date=${demo.today}&month=2026-05&event=50+free`;

describe.each(
  routes
    .filter(({ roles }) => roles !== "anyone")
    .map((route) => [route.endpoint.method, route.endpoint.path, route]),
)("%s %s", async (method, _path, { endpoint, roles, record }) => {
  const rows = record ? await db.selectFrom(record).selectAll().execute() : [];
  const row = rows.find(({ id, swimmerId }) => [id, swimmerId].includes(child.id)) ?? rows[0];
  const url = pathOf(endpoint, row?.id ?? randomUUID());
  const bodyOf = (body) => (method === "GET" ? undefined : body);
  const status = async (caller, path = url, body = {}) =>
    (await caller.send(method, path, bodyOf(body))).status;

  test("needs a token and one of its roles", async () => {
    expect(await status(server.nobody)).toBe(401);
    for (const [role, caller] of Object.entries(callers)) {
      if (!roles.includes(role)) expect(await status(caller), role).toBe(403);
    }
  });

  test("P1: gives nothing to another academy or another swimmer", async () => {
    for (const caller of [stranger, otherSwimmer]) {
      if (endpoint.upload)
        expect((await caller.upload(`${url}?swimmerId=${child.id}`, "a")).status).toBe(403);
      else
        expect(await status(caller, `${url}?swimmerId=${child.id}`, { swimmerId: child.id })).toBe(
          403,
        );
      if (method !== "GET") continue;
      const { text } = await caller.send("GET", `${url}?${RANGE}`);
      for (const secret of [child.id, child.name]) expect(text ?? "").not.toContain(secret);
    }
    if (record) expect(await status(stranger)).toBe(403);
    if ([row?.id, row?.swimmerId].includes(child.id)) expect(await status(otherSwimmer)).toBe(403);
  });
});

test("an oversize body is refused, and every route is in the OpenAPI document", async () => {
  expect((await admin.send("POST", "/swimmers", { name: "x".repeat(1_100_000) })).status).toBe(413);
  const { paths } = await server.nobody.get("/openapi.json");
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
});
