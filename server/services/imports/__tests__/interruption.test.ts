import { expect, test, vi } from "vitest";
import { textFile } from "@shared/formats/__tests__/files";
import { eachDay } from "@shared/rules/calendar";
import { startServer } from "@server/__tests__/harness";
import { IMPORTS, terminalAcademy } from "./academy";

const server = await startServer();
server.setTime("2026-12-01");
const file = textFile(
  ...eachDay("2026-06-01", "2026-11-30").flatMap((day) => [`101,${day} 05:25`, `102,${day} 05:45`]),
);
const summary = ({ admin }) => admin.get("/attendance/summary?from=2026-06-01&to=2026-11-30");
const listed = async ({ admin }) =>
  (await admin.get(IMPORTS)).items.map(({ id, importedAt, ...rest }) => rest);

/** Runs a request whose nth transaction does all its work and is then rolled back. */
async function failingAt(n, request) {
  const { database } = server.platform;
  const { exclusively } = database;
  let count = 0;
  const spy = vi.spyOn(database, "exclusively").mockImplementation((academyId, work) =>
    exclusively.call(database, academyId, async (db) => {
      const result = await work(db);
      if (++count === n) throw Object.assign(new Error("The power went."), { status: 499 });
      return result;
    }),
  );
  await expect(request()).rejects.toThrow();
  spy.mockRestore();
}

test("an interrupted import, run again, ends as an uninterrupted one does", async () => {
  const [whole, cut] = [await terminalAcademy(server), await terminalAcademy(server)];
  const report = await whole.add(file);
  expect(report.changed).toBe(106);

  await failingAt(3, () => cut.add(file));
  expect(await listed(cut)).toMatchObject([{ status: "saving", changed: 30 }]);
  expect((await cut.add(file)).changed).toBe(106);
  expect(await summary(cut)).toEqual(await summary(whole));
  expect(await listed(cut)).toEqual(await listed(whole));
});

test("an interrupted undo can be finished", async () => {
  const a = await terminalAcademy(server);
  const saved = await a.add(file);
  await failingAt(2, () => a.undo(saved));
  expect(await listed(a)).toMatchObject([{ status: "undoing" }]);
  await a.undo(saved);
  expect(await summary(a)).toMatchObject({ held: 0 });
  expect(await listed(a)).toEqual([]);
});

test("one file sent twice at once marks everyone once", async () => {
  const a = await terminalAcademy(server);
  await Promise.all([a.add(file), a.add(file)]);
  expect(await summary(a)).toMatchObject({ held: 212, present: 53, late: 53 });
  expect((await listed(a)).every(({ status }) => status === "saved")).toBe(true);
});

test("a goal that half an import meets is not announced, and one that the whole meets is", async () => {
  const academy = await terminalAcademy(server);
  const { admin, swimmers } = academy;
  const terms = { metric: "attendancePct", startsOn: "2026-06-01", deadline: "2026-11-30" };
  for (const { id: swimmerId } of [swimmers[101], swimmers[103]])
    await admin.post("/goals", { ...terms, swimmerId, baseline: 50, target: 90 });
  const leavingInAugust = textFile(
    ...eachDay("2026-06-01", "2026-11-30").map((day) => `101,${day} 05:25`),
    ...eachDay("2026-06-01", "2026-08-01").map((day) => `103,${day} 05:25`),
  );
  async function announced() {
    await server.runJobs();
    const { items } = await admin.get("/notifications");
    return items.filter(({ topic }) => topic === "goal").map(({ body }) => body);
  }

  await failingAt(4, () => academy.add(leavingInAugust));
  expect(await announced()).toEqual([]);
  await academy.add(leavingInAugust);
  expect(await announced()).toEqual([expect.stringContaining("Swimmer 101 attended 100%")]);
});
