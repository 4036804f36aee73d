import fc from "fast-check";
import { expect, it } from "vitest";
import { addDays } from "@shared/rules/calendar";
import "@shared/__tests__/seed";
import { startServer } from "./harness";

const server = await startServer();
const FIRST = "2026-06-01";

const day = fc.integer({ min: -4, max: 8 }).map((offset) => addDays(FIRST, offset));
const hours = fc.constantFrom(
  { start: "05:30", end: "07:00" },
  { start: "06:00", end: "07:30" },
  { start: "17:00", end: "18:00" },
);
const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
const slot = fc.tuple(weekdays, hours).map(([days, times]) => ({ weekdays: days, ...times }));
const step = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), pick: fc.nat(), ...fields });
const steps = fc.array(
  fc.oneof(
    step("edit", {
      body: fc
        .tuple(slot, fc.array(slot, { maxLength: 1 }), day)
        .map(([first, moreSlots, effectiveOn]) => ({ ...first, moreSlots, effectiveOn })),
    }),
    step("edit", {
      body: fc.record(
        { startsOn: day, endsOn: fc.option(day), archived: fc.boolean() },
        { requiredKeys: [] },
      ),
    }),
    step("session", {
      body: fc.record({ status: fc.constantFrom("held", "cancelled", "planned") }),
    }),
    step("session", { body: fc.tuple(day, hours).map(([date, times]) => ({ date, ...times })) }),
    step("extra", { date: day, hours }),
    step("close", { from: day }),
    step("reopen"),
    step("nextDay"),
  ),
  { minLength: 8, maxLength: 20 },
);

it("no order of edits, closures and regeneration duplicates a session or changes a held one", async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (season) => {
      server.setTime(FIRST);
      const academy = await server.academy();
      const { admin } = academy;
      const batch = await academy.batch({ startsOn: addDays(FIRST, -3) });
      const read = async () => (await admin.get("/sessions?limit=500")).items;
      let before = await read();
      await admin.patch(`/sessions/${before[0].id}`, { status: "held" });
      before = await read();
      const closures = [];

      for (const { kind, pick, body, date, hours: times, from } of season) {
        const target = kind === "session" ? before[pick % Math.min(6, before.length)].id : null;
        const answer = await {
          edit: () => admin.send("PATCH", `/batches/${batch.id}`, body),
          session: () => admin.send("PATCH", `/sessions/${target}`, body),
          extra: () => admin.send("POST", "/sessions", { batchId: batch.id, date, ...times }),
          close: async () =>
            void closures.push(
              await admin.post("/closures", { from, to: addDays(from, pick % 5), reason: "Gala" }),
            ),
          reopen: () =>
            closures.length > 0 &&
            admin.send("DELETE", `/closures/${closures.splice(pick % closures.length, 1)[0].id}`),
          nextDay: async () => {
            server.setTime(addDays(server.today(), 1 + (pick % 3)));
            await server.runJobs();
          },
        }[kind]();
        expect(answer?.status ?? 200).toBeLessThan(500);

        const after = await read();
        const byId = new Map(after.map((session) => [session.id, session]));
        const starts = after
          .filter(({ status }) => status !== "cancelled")
          .map((s) => s.date + s.start);
        expect(new Set(starts).size).toBe(starts.length);
        expect(before.filter(({ id }) => !byId.has(id))).toEqual([]);
        const held = before.filter(({ id, status }) => status === "held" && id !== target);
        expect(held.map(({ id }) => byId.get(id))).toEqual(held);
        before = after;
      }
    }),
    { numRuns: Number(process.env.TEST_RUNS ?? 25) },
  );
}, 120_000);
