import { seedDemo } from "@server/demo/seed";
import { addDays } from "@shared/rules/calendar";
import { expect, test, today } from "./harness";
import { inspectorOf, NARROW } from "./screens/inspect";
import { addressOf, parametersOf, screensFor } from "./screens/visits";
import { signIn } from "./steps/account";

// With SCREENSHOTS set to a folder, each screen is also pictured at three widths, light and dark.
if (process.env.SCREENSHOTS) test.setTimeout(0);
test.describe.configure({ mode: "parallel" });
const DEVICE = { viewport: NARROW, serviceWorkers: "block" };
test.use(DEVICE);

async function walk(inspector, screens, ids = {}) {
  for (const { name, path } of screens) await inspector.inspect(name, addressOf(path, ids));
}

/** A record for each parameter that a path names. Where it has an owner, it is this swimmer. */
async function idsOf(admin, { id: swimmerId, batchId }) {
  const first = async (route) => (await admin.get(route)).items[0]?.id;
  const fortnight = `swimmerId=${swimmerId}&from=${addDays(today(), -7)}&to=${addDays(today(), 7)}`;
  return {
    swimmerId,
    batchId,
    sessionId: await first(`/sessions?${fortnight}`),
    planId: await first(`/plans?${fortnight}`),
    goalId: await first(`/goals?swimmerId=${swimmerId}`),
    invoiceId: await first(`/invoices?swimmerId=${swimmerId}`),
    feePlanId: await first("/fee-plans"),
    ticketId: await first("/tickets"),
  };
}

for (const role of ["admin", "coach", "swimmer"]) {
  // The admin's walk has every screen of a coach's, and checks it in the dark.
  const checks = { lightOnly: role === "coach" };

  test(`every screen of a busy academy, as ${role}`, async ({ server, open }) => {
    const demo = await seedDemo(server.platform, { swimmers: 8, batches: 2, days: 35 });
    const admin = await server.signIn(demo.admin.email);
    const others = { coach: demo.coaches[0], swimmer: demo.parent };
    const member = role === "admin" ? admin : await server.signIn(others[role].email);
    const inspector = await inspectorOf(
      await open(member, "/app/", DEVICE),
      `busy-${role}`,
      checks,
    );
    await walk(inspector, screensFor(role), await idsOf(admin, demo.swimmers[0]));
    expect(inspector.faults).toEqual([]);
  });

  test(`every screen of an empty academy, as ${role}`, async ({ academy, open }) => {
    const enrol = async () => academy.swimmer(await academy.batch());
    const own = role === "swimmer" && (await enrol());
    const member = own
      ? await academy.login(own)
      : await (role === "coach" ? academy.coach() : academy.admin);
    const inspector = await inspectorOf(
      await open(member, "/app/", DEVICE),
      `empty-${role}`,
      checks,
    );
    const ofRecords = screensFor(role).filter(({ path }) => parametersOf(path).length > 0);
    await walk(
      inspector,
      screensFor(role).filter((screen) => !ofRecords.includes(screen)),
    );

    // The first swimmer and batch have screens of their own, with no history on them.
    const ids = await idsOf(academy.admin, own || (await enrol()));
    await walk(
      inspector,
      ofRecords.filter(({ path }) => parametersOf(path).every((key) => ids[key])),
      ids,
    );
    expect(inspector.faults).toEqual([]);
  });
}

test("the screens before joining an academy", async ({ page, server }) => {
  await page.goto("/app/");
  const inspector = await inspectorOf(page, "visitor");
  await walk(inspector, screensFor("signedOut"));
  await signIn(page, server, "newcomer@example.com");
  await expect(page).toHaveURL(/welcome/);
  await walk(inspector, screensFor("noMember"));
  expect(inspector.faults).toEqual([]);
});
