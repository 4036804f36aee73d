import fc from "fast-check";
import { expect, it } from "vitest";
import { createServerClock } from "../serverClock";
import { memoryStorage } from "./memoryStorage";

it("A5: a phone two hours fast stamps by the server's clock, also after a restart", async () => {
  const storage = memoryStorage();
  createServerClock(storage, () => 7_205_000).observe(5000);
  const restarted = createServerClock(storage, () => 7_265_000);
  await restarted.restore();
  expect(restarted.nextStamp()).toBe(65_000);
});

it("A5: stamps rise strictly, however the clocks jump", () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(1e7), fc.option(fc.nat(1e7)))), async (moments) => {
      const storage = memoryStorage();
      let last = 0;
      for (const [deviceTime, serverTime] of moments) {
        const clock = createServerClock(storage, () => deviceTime);
        await clock.restore();
        if (serverTime !== null) clock.observe(serverTime);
        const stamp = clock.nextStamp();
        expect(stamp).toBeGreaterThan(last);
        last = stamp;
      }
    }),
  ));
