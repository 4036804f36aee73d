import fc from "fast-check";
import { expect, it } from "vitest";
import { ApiError } from "../api/failure";
import { blockedWrites } from "../outbox/write";
import { outboxRig } from "./outboxRig";

const idOf = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`;
const step = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      needs: fc.option(fc.nat()),
      merges: fc.boolean(),
      bad: fc.nat(5).map((n) => !n),
    }),
  },
  { weight: 3, arbitrary: fc.constantFrom("toggleSignal", "restart", "wait", "clockBack") },
);
const faults = fc.array(
  fc.constantFrom("none", "offline", "server", "busy", "signedOut", "lostAnswer"),
  { maxLength: 30 },
);

it("delivers every good write, after those it needs, whatever goes wrong on the way", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: "max" }),
      faults,
      async (steps, planned) => {
        const coming = [...planned];
        const applied = new Set();
        const keys = new Map();
        const tooEarly = [];
        const made = [];
        const rig = await outboxRig({
          async send({ body, idempotencyKey }) {
            const fault = coming.pop() ?? "none";
            if (fault !== "none" && fault !== "lostAnswer") throw new ApiError({ kind: fault });
            const records = [body].flat();
            if (records.some((record) => record.bad))
              throw new ApiError({ kind: "refused", status: 400 });
            for (const record of records) {
              if (record.needs && !applied.has(record.needs)) tooEarly.push(record.id);
              keys.set(record.id, new Set(keys.get(record.id)).add(idempotencyKey));
              applied.add(record.id);
            }
            if (fault === "lostAnswer") throw new ApiError({ kind: "timeout" });
          },
        });

        for (const next of steps) {
          if (next === "toggleSignal") rig.online = !rig.online;
          else if (next === "restart") await rig.restart();
          else if (next === "wait") await rig.advance(3000);
          else if (next === "clockBack") rig.time -= 7_200_000;
          else {
            const needs = next.needs === null ? undefined : made[next.needs % made.length];
            const body = { id: idOf(made.length), needs: needs?.id, bad: next.bad };
            made.push({ ...body, stuck: !!(needs?.bad || needs?.stuck) });
            const mergeKey = next.merges ? "session" : undefined;
            await rig.outbox.enqueue({
              method: "POST",
              path: "/things",
              label: body.id,
              body,
              mergeKey,
            });
          }
        }
        rig.online = true;
        for (let round = 0; round <= planned.length + 1; round++) {
          await rig.outbox.flush();
          await rig.advance(60_000);
        }

        const ids = (wanted) => made.filter(wanted).map(({ id }) => id);
        expect(tooEarly).toEqual([]);
        expect([...applied].sort()).toEqual(ids(({ bad, stuck }) => !bad && !stuck));
        expect(rig.labels("failed")).toEqual(ids(({ bad, stuck }) => bad && !stuck));
        expect(rig.labels("pending")).toEqual(ids(({ stuck }) => stuck));
        expect(blockedWrites(rig.outbox.all()).size).toBe(rig.labels("pending").length);
        expect([...keys.values()].filter((used) => used.size > 1)).toEqual([]);
      },
    ),
    { numRuns: 300 },
  ));

it("keeps the order of writes through any spell without signal", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.boolean(), { maxLength: 40 }),
      fc.nat(15),
      async (drops, count) => {
        const coming = [...drops];
        const arrived = [];
        const rig = await outboxRig({
          async send({ body }) {
            if (coming.pop()) throw new ApiError({ kind: "offline" });
            arrived.push(body.n);
          },
        });
        const numbers = [...Array(count).keys()];
        await Promise.all(
          numbers.map((n) =>
            rig.outbox.enqueue({ method: "POST", path: "/x", label: "", body: { n } }),
          ),
        );
        for (let round = 0; round <= drops.length; round++) await rig.outbox.syncNow();
        expect(arrived).toEqual(numbers);
      },
    ),
  ));
