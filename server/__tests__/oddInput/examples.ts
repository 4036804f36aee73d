import { createHmac, randomUUID } from "node:crypto";
import sharp from "sharp";
import { STAND_IN_KEYS } from "../../demo/gatewayStandIn";
import { newEmail } from "../harness";

const PHOTO = await sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
  .png()
  .toBuffer();

const PUNCH = "swimmerCode,timestamp\n10001,2026-05-29 05:30\n";
const UNUSED_PLAN = { name: "Unused", amountPaise: 100, period: "monthly" };

/** A right value for a field, by its name or else its format. */
export async function knownValues({ admin, demo, first }) {
  const { id: swimmerId, batchId } = demo.swimmers[0];
  const held = await first("sessions", { batchId, status: "held" });
  const realCursors = [];
  for (const list of ["/swimmers", "/invoices", "/attendance/imports", "/notifications", "/meals"])
    realCursors.push((await admin.get(`${list}?limit=1`)).next);
  return {
    realCursors,
    swimmerId,
    batchId,
    fromBatchId: batchId,
    toBatchId: demo.batches[1].id,
    sessionId: held.id,
    coachUid: admin.uid,
    uid: admin.uid,
    feePlanId: (await first("feePlans")).id,
    equipmentId: (await first("equipment")).id,
    foodId: (await admin.get("/foods")).items[0].id,
    date: demo.today,
    from: demo.firstDay,
    dob: "2014-03-04",
    deadline: "2026-09-30",
    month: "2025-04",
    "date-time": "2026-06-01T05:35:00+05:30",
    start: "13:00",
    end: "14:00",
    weekday: 2,
    event: "50 free",
    timeMs: 40_000,
    baseline: 42_000,
    target: 38_000,
    guardianContact: "9000000001",
    kcal: 150,
    proteinG: 5,
    carbsG: 20,
    fatG: 5,
    heightCm: 150,
    ...STAND_IN_KEYS,
  };
}

async function emailedCode(server, email) {
  await server.nobody.post("/auth/otp/request", { email });
  return server.codeFor(email);
}

async function unpaidInvoice({ academy, demo }) {
  const { admin } = academy;
  const { id: swimmerId } = await academy.swimmer(await academy.squad);
  const [plan] = (await admin.get("/fee-plans")).items;
  await admin.post("/fee-assignments", { swimmerId, feePlanId: plan.id, startsOn: demo.today });
  return { caller: admin, id: (await admin.get(`/invoices?swimmerId=${swimmerId}`)).items[0].id };
}

const anotherLogin = async ({ server }) => ({
  body: { refreshToken: (await server.signIn()).refreshToken },
});
const rowWhere =
  (table, where) =>
  async ({ first }) => ({ id: (await first(table, where)).id });
const trial = rowWhere("results", { meet: null });
const competition = rowWhere("results", { level: "state" });
const created =
  (path, body) =>
  async ({ admin, known: { swimmerId, date } }) => ({
    id: (await admin.post(path, { swimmerId, date, ...body })).id,
  });
const plannedSession = rowWhere("sessions", { status: "planned", date: "2026-06-08" });
const move = ({ known: { fromBatchId, toBatchId } }) => ({ body: { fromBatchId, toBatchId } });
const ofTheSwimmer = ({ known: { swimmerId } }) => ({ query: { swimmerId } });
const ownPlan = async ({ admin, known: { swimmerId } }) => ({
  id: (await admin.get(`/plans?swimmerId=${swimmerId}&to=2026-06-01`)).items[0].id,
});

/**
 * What a valid call needs beyond what its schema says. A route with no entry is called as the
 * admin, on the first row of its table, with its required fields.
 */
export const EXAMPLES = {
  "POST /auth/otp/request": () => ({ body: { email: newEmail() } }),
  async "POST /auth/otp/verify"({ server }) {
    const email = newEmail();
    return { body: { email, code: await emailedCode(server, email) } };
  },
  "POST /auth/refresh": anotherLogin,
  "POST /auth/sign-out": anotherLogin,
  "POST /academies": async ({ server }) => ({ caller: await server.signIn() }),
  "POST /invites/redeem": async ({ server, academy }) => ({
    caller: await server.signIn(),
    body: { code: (await academy.admin.post("/invites", { role: "coach" })).code },
  }),
  async "POST /me/deletion"({ server, academy }) {
    const caller = await academy.login(await academy.swimmer(await academy.squad));
    return { caller, body: { code: await emailedCode(server, caller.email) } };
  },
  async "POST /academy/deletion"({ server }) {
    const { admin: caller } = await server.academy();
    return { caller, body: { code: await emailedCode(server, caller.email) } };
  },
  "DELETE /members/:uid": ({ demo }) => ({ id: demo.parent.uid }),
  "POST /media": () => ({ file: PHOTO }),
  "GET /media/:id": async ({ admin }) => ({
    id: (await admin.upload("/media", PHOTO)).body.url.split("/").at(-1),
  }),
  "PATCH /sessions/:id": plannedSession,
  "POST /enrolments": move,
  "POST /enrolments/preview": move,
  "GET /attendance/calendar": () => ({ query: { month: "2026-05" } }),
  "GET /attendance/register.csv": () => ({ query: { month: "2026-05" } }),
  "GET /attendance": ofTheSwimmer,
  "POST /attendance/imports": () => ({ file: PUNCH }),
  "DELETE /attendance/imports/:id": async ({ admin }) => ({
    id: (await admin.upload("/attendance/imports", PUNCH)).body.id,
  }),
  "POST /swimmers/imports": async ({ academy }) => ({
    caller: academy.admin,
    query: { guardianConsent: true, batchId: (await academy.squad).id },
    file: `name,dob,gender,guardianName,guardianContact\nAsha ${randomUUID()},2014-03-04,female,Parent One,9000000001\n`,
  }),
  "POST /plans": ({ demo }) => ({ body: { date: demo.today } }),
  "POST /plans/:id/completions": ownPlan,
  "DELETE /plans/:id/completions": ownPlan,
  "GET /goals/baselines": ({ known: { swimmerId, event } }) => ({ query: { swimmerId, event } }),
  "POST /goals": ({ known: { event } }) => ({ body: { event } }),
  "POST /goals/batch": ({ known: { event } }) => ({ body: { event } }),
  "GET /trials/:id": trial,
  "PATCH /trials/:id": trial,
  "DELETE /trials/:id": trial,
  "GET /competitions/:id": competition,
  "PATCH /competitions/:id": competition,
  "DELETE /competitions/:id": competition,
  "POST /competitions/:id/confirm": competition,
  "GET /results/compare": ({ known }) => ({ query: { swimmerIds: known.swimmerId } }),
  "DELETE /fee-plans/:id": created("/fee-plans", UNUSED_PLAN),
  "POST /fee-assignments": async (scene) => ({
    body: { feePlanId: (await created("/fee-plans", UNUSED_PLAN)(scene)).id },
  }),
  "DELETE /equipment/:id": created("/equipment", { name: "Pump", location: "Plant room" }),
  "PATCH /activities/:id": created("/activities", { kind: "swim", distanceM: 500, durationS: 900 }),
  "GET /results/bests": ofTheSwimmer,
  "POST /fee-assignments/batch": ({ known }) => ({ body: { swimmerIds: [known.swimmerId] } }),
  "POST /invoices/:id/payments": unpaidInvoice,
  "POST /invoices/:id/void": unpaidInvoice,
  async "POST /invoices/:id/reissue"(scene) {
    const { caller, id } = await unpaidInvoice(scene);
    await caller.post(`/invoices/${id}/void`, { reason: "Wrong plan" });
    return { caller, id };
  },
  "POST /invoices/:id/payment-link": rowWhere("invoices", { state: "unpaid" }),
  "PATCH /stray-payments/:id": rowWhere("payments", { strayReason: "alreadyPaid" }),
  "POST /gateway/webhooks/:id": ({ admin }) => ({
    id: admin.academyId,
    body: {
      event: "payment_link.paid",
      payload: {
        payment_link: { entity: { id: "plink_1" } },
        payment: { entity: { id: "pay_1", amount: 100, status: "captured" } },
      },
    },
    sign: (bytes = "") => ({
      "X-Razorpay-Signature": createHmac("sha256", STAND_IN_KEYS.webhookSecret)
        .update(bytes)
        .digest("hex"),
    }),
  }),
};
