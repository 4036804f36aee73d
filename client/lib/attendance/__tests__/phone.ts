import { randomUUID } from "node:crypto";
import { ApiError } from "../../api/failure";
import { createHttp } from "../../api/http";
import { memoryStorage } from "../../__tests__/memoryStorage";
import { outboxRig } from "../../__tests__/outboxRig";
import { isUnseen } from "../../outbox/overlay";
import { createServerClock } from "../../serverClock";
import { createMarker } from "../marker";
import { overlayMarks } from "../overlay";

/** A coach's phone without its screen: the real clock, outbox, overlay and marker, over HTTP. */
export async function openPhone(server, coach, sessionId, onArrival = (_marks) => {}) {
  const storage = memoryStorage();
  const deviceNow = () => server.platform.clock() + phone.skewMs;
  let clock, read, rig;
  const http = createHttp({ baseURL: server.url, onServerTime: (time) => clock.observe(time) });

  async function send(request) {
    if (phone.network === "offline") throw new ApiError({ kind: "offline" });
    if (phone.network === "5xx") throw new ApiError({ kind: "server" });
    const answer = await http(request, coach.token());
    if (request.body) onArrival(request.body);
    if (phone.network === "losesAnswers") throw new ApiError({ kind: "timeout" });
    if (phone.network === "serverDies") {
      phone.network = "offline";
      await server.restart();
      throw new ApiError({ kind: "offline" });
    }
    return answer;
  }

  const phone = {
    skewMs: 0,
    network: "fine",
    marker: null,
    /** Every mark that the outbox has accepted. */
    made: [],
    unsent: () => rig.outbox.all().filter(({ state }) => state !== "sent"),
    sync: () => rig.outbox.syncNow(),
    rows(storing = []) {
      const writes = [...rig.outbox.all().filter((write) => isUnseen(write, read.at)), ...storing];
      return overlayMarks({ register: read.register, writes, swimmers: [], me: coach });
    },
    statuses: () => phone.rows().map(({ mark }) => mark?.status),
    async refresh() {
      const at = rig.outbox.tick();
      const register = await send({ method: "GET", url: `/sessions/${sessionId}/register` }).catch(
        (error) => (phone.network === "fine" ? Promise.reject(error) : null),
      );
      if (register) read = { at, register };
    },
    /** Only what is in storage survives, and the last read, which the app also stores. */
    async restart() {
      rig?.outbox.close();
      clock = createServerClock(storage, deviceNow);
      await clock.restore();
      rig = await outboxRig({ storage, send, now: deviceNow, lastReadAt: read?.at });
      phone.marker = createMarker({
        sessionId,
        rows: phone.rows,
        label: () => "Marks",
        nextStamp: clock.nextStamp,
        newId: randomUUID,
        async enqueue(write) {
          await rig.outbox.enqueue(write);
          phone.made.push(...write.body);
          await rig.outbox.flush();
        },
      });
    },
  };
  await phone.restart();
  await phone.refresh();
  return phone;
}
