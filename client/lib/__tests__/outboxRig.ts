import { randomUUID } from "node:crypto";
import { openOutbox } from "../outbox/outbox";
import { createLocks } from "../ports";
import { memoryStorage } from "./memoryStorage";

/** A real outbox on a hand-wound clock. Any port can be replaced. */
export async function outboxRig(ports = {}) {
  const timers = new Set<{ at: number; task: () => unknown }>();
  const rig = {
    online: true,
    time: 1_780_000_000_000,
    events: [],
    outbox: null,
    ports: {
      uid: "coach",
      storage: memoryStorage(),
      send: async () => ({}),
      photos: { isWaiting: async () => false, upload: async (url) => url },
      exclusively: createLocks(),
      isOnline: () => rig.online,
      makeRoom: async () => {},
      now: () => rig.time,
      after(delayMs, task) {
        const timer = { at: rig.time + delayMs, task };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
      newId: randomUUID,
      ...ports,
    },
    async restart(changed = {}) {
      rig.outbox?.close();
      rig.outbox = await openOutbox({ ...rig.ports, ...changed });
      rig.outbox.onEvent((event) => rig.events.push(event));
    },
    /** Moves the clock on and runs the timers that fall due. */
    async advance(ms) {
      rig.time += ms;
      for (const timer of [...timers].filter(({ at }) => at <= rig.time)) {
        timers.delete(timer);
        await timer.task();
      }
    },
    labels: (state) =>
      rig.outbox
        .all()
        .filter((write) => write.state === state)
        .map((write) => write.label),
  };
  await rig.restart();
  return rig;
}
