import { startServer } from "@server/__tests__/harness";
import { startGatewayStandIn } from "@server/demo/gatewayStandIn";

export const gateway = await startGatewayStandIn();
export const server = await startServer({ gatewayUrl: gateway.url });

/** An academy with one swimmer on ₹2,500 a month from `startsOn`, which is also today. */
export async function billedAcademy(startsOn = "2026-06-01") {
  server.setTime(startsOn);
  const academy = await server.academy();
  const { admin } = academy;
  const batch = await academy.batch();
  const plan = await admin.post("/fee-plans", {
    name: "Juniors",
    amountPaise: 250_000,
    period: "monthly",
  });
  const invoices = async (query = "") => (await admin.get(`/invoices?${query}`)).items.reverse();
  async function enrol(details = {}) {
    const swimmer = await academy.swimmer(batch, details);
    const assignment = await admin.post("/fee-assignments", {
      swimmerId: swimmer.id,
      feePlanId: plan.id,
      startsOn,
    });
    const [invoice] = await invoices(`swimmerId=${swimmer.id}`);
    return { swimmer, assignment, invoice, path: `/invoices/${invoice.id}` };
  }
  const strays = async () => (await admin.get("/stray-payments")).items;
  return { academy, admin, batch, plan, invoices, strays, enrol, ...(await enrol()) };
}

export async function runJobsOn(day, time = "00:00") {
  server.setTime(day, time);
  await server.runJobs();
}
