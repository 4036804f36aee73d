import fc from "fast-check";
import { expect, test } from "vitest";
import { z } from "zod";
import { timeOrdered } from "../ids";

test("ids are UUIDs that sort by their time", () => {
  const uuid = fc.uuid({ version: 4 });
  const time = fc.integer({ min: 0, max: 2 ** 47 });
  fc.assert(
    fc.property(uuid, uuid, time, (a, b, now) => {
      expect(z.uuidv7().safeParse(timeOrdered(a, now)).success).toBe(true);
      expect(timeOrdered(a, now) < timeOrdered(b, now + 1)).toBe(true);
    }),
    { seed: 1 },
  );
});
