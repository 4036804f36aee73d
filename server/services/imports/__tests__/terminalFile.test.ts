import { expect, test } from "vitest";
import { sample, TERMINAL_SAMPLES, textFile } from "@shared/formats/__tests__/files";
import { startServer } from "@server/__tests__/harness";
import { REFUSED } from "../placement";
import { IMPORTS, mondayLog as log, terminalAcademy } from "./academy";

const server = await startServer();
server.setTime("2026-06-04");
const start = () => terminalAcademy(server);

test.each(TERMINAL_SAMPLES)("%s is previewed, saved, repeated and undone", async (name) => {
  const a = await start();
  const preview = await a.add(sample(name), "dryRun=true");
  expect(preview).toMatchObject({
    id: null,
    rows: 12,
    changed: 5,
    repeats: 2,
    rejectedCount: 5,
    otherOrderFitsBetter: false,
  });
  expect(preview.unknownIds).toMatchObject([{ number: "999", count: 1 }]);
  expect(await a.statuses()).toEqual(["planned", "planned"]);
  expect((await a.admin.get(IMPORTS)).items).toEqual([]);

  const saved = await a.add(sample(name));
  expect(saved).toEqual({ ...preview, id: expect.any(String) });
  expect(await a.marks()).toEqual({ 101: "present", 102: "late", 103: "present" });
  expect(await a.marks(a.wednesday)).toEqual({ 101: "present", 104: "present" });
  expect(await a.statuses()).toEqual(["held", "held"]);
  const percentages = [];
  for (const { id } of Object.values(a.swimmers)) {
    percentages.push(
      (await a.admin.get(`/attendance/summary?from=2026-06-01&to=2026-06-03&swimmerId=${id}`)).pct,
    );
  }
  expect(percentages).toEqual([100, 50, 50, 50]);
  expect((await a.admin.get(IMPORTS)).items).toMatchObject([
    {
      status: "saved",
      progress: 1,
      changed: 5,
      from: "2026-06-01",
      to: "2026-06-03",
      importedByName: "Ravi Menon",
    },
  ]);

  const again = await a.add(sample(name));
  expect(again.changed).toBe(0);
  expect(await a.undo(saved)).toEqual({ changed: 0 });
  expect(await a.undo(again)).toEqual({ changed: 5 });
  expect(await a.statuses()).toEqual(["planned", "planned"]);
  expect((await a.admin.get(IMPORTS)).items).toEqual([]);
});

test("A7: the window and the grace are judged in whole minutes", async () => {
  const a = await start();
  const { rejected } = await a.add(
    log("101 04:59:59", "101 05:00", "102 05:40:30", "103 05:41", "104 07:31"),
  );
  expect(rejected.map(({ line }) => line)).toEqual([2, 6]);
  expect(await a.marks()).toEqual({ 101: "present", 102: "present", 103: "late" });
});

test("a punch from before joining or after leaving says so, and counts once that is mended", async () => {
  const a = await start();
  const edit = (number, changes) => a.admin.patch(`/swimmers/${a.swimmers[number].id}`, changes);
  await edit(101, { joinedOn: "2026-06-04" });
  await edit(102, { active: false, effectiveOn: "2026-06-02" });
  const file = textFile(
    "swimmerCode,timestamp",
    "101,2026-06-03 05:25",
    "102,2026-06-03 05:25",
    "103,2026-06-03 12:00",
  );
  const { notEnrolled, outside } = REFUSED;
  const { rejected } = await a.add(file);
  expect(rejected.map(({ reason }) => reason)).toEqual([notEnrolled, notEnrolled, outside]);

  await edit(101, { joinedOn: "2026-06-01" });
  await a.add(file);
  expect(await a.marks(a.wednesday)).toEqual({ 101: "present" });
});

test("A8, A13: the earliest punch of any file decides, until that file is undone", async () => {
  const a = await start();
  await a.add(log("101 05:50"));
  const earlier = await a.add(log("101 05:25", "101 05:25:03", "101 07:05"));
  expect(earlier).toMatchObject({ changed: 1, repeats: 2, rejected: [] });
  expect(await a.marks()).toEqual({ 101: "present" });
  await a.undo(earlier);
  expect(await a.marks()).toEqual({ 101: "late" });
});

test("A9: an exit is present, and gives way to a tap made during the session", async () => {
  const a = await start();
  await a.tap("102", "late", "05:45");
  await a.add(log("101 07:05", "102 07:05"));
  expect(await a.marks()).toEqual({ 101: "present", 102: "late" });
});

test("A10, A13, A15: punches compete with taps by the time of punching", async () => {
  const a = await start();
  await a.tap("101", "absent", "05:45");
  await a.tap("102", "absent", "05:35");
  await a.tap("103", "absent", "06:00", { fill: true });
  const file = log("101 05:25", "102 05:50", "103 05:25");
  const preview = await a.add(file, "dryRun=true");
  expect(preview.changed).toBe(2);
  expect(preview.disagreements).toMatchObject([
    { swimmerName: "Swimmer 101", punchStatus: "present", tapStatus: "absent", punchWins: false },
    { swimmerName: "Swimmer 102", punchStatus: "late", tapStatus: "absent", punchWins: true },
    { swimmerName: "Swimmer 103", punchWins: true },
  ]);
  const saved = await a.add(file);
  expect(saved.changed).toBe(2);
  expect(await a.marks()).toEqual({ 101: "absent", 102: "late", 103: "present" });
  await a.undo(saved);
  expect(await a.marks()).toEqual({ 101: "absent", 102: "absent", 103: "absent" });
  expect(await a.statuses()).toEqual(["held", "planned"]);
});

test("A11: an unclear punch marks nothing until it is assigned", async () => {
  const a = await start();
  await a.admin.patch(`/batches/${a.juniors.id}`, {
    moreSlots: [{ weekdays: [1], start: "07:15", end: "08:00" }],
    effectiveOn: "2026-06-01",
  });
  const [swim, dryland] = await a.sessions();
  const alone = await a.add(log("101 05:25", "101 07:05"), "dryRun=true");
  expect(alone.unclear).toMatchObject([{ makesHeld: true }]);
  const file = log("101 05:25", "101 07:05", "102 05:25", "102 07:05", "102 08:05");
  const { unclear } = await a.add(file);
  expect(unclear).toMatchObject([{ sessionId: dryland.id, line: 3, makesHeld: false }]);
  expect(await a.marks(swim)).toEqual({ 101: "present", 102: "present" });
  expect(await a.marks(dryland)).toEqual({ 102: "present" });
  await a.add(file, `assign=${unclear[0].key}`);
  expect(await a.marks(dryland)).toEqual({ 101: "present", 102: "present" });
});

test("A11: a cancelled session takes no punch, and its old ones can still be undone", async () => {
  const a = await start();
  const first = await a.add(log("101 05:25"));
  await a.admin.patch(`/sessions/${a.monday.id}`, { status: "cancelled" });
  expect((await a.add(log("102 05:25"))).rejected).toEqual([
    { line: 2, reason: "The session was cancelled." },
  ]);
  await a.undo(first);
  expect(await a.marks()).toEqual({});
  expect(await a.statuses()).toEqual(["cancelled", "planned"]);
  await a.admin.patch(`/sessions/${a.monday.id}`, { status: "planned" });
  expect(await a.statuses()).toEqual(["planned", "planned"]);
});

test("A12: a padded id, a code and a newly linked id all match", async () => {
  const a = await start();
  const file = log("00000101 05:25", "'102 05:25", `${a.swimmers[103].code} 05:25`, "77 05:25");
  expect((await a.add(file)).changed).toBe(3);
  await a.admin.patch(`/swimmers/${a.swimmers[104].id}`, { terminalId: "77" });
  expect(await a.add(file)).toMatchObject({ changed: 1, rejected: [] });
});

test("A12: putting a wrong link right and importing again moves the marks", async () => {
  const a = await start();
  const link = (number, terminalId) =>
    a.admin.patch(`/swimmers/${a.swimmers[number].id}`, { terminalId });
  const file = log("77 05:25", "103 05:25");
  await link(101, "77");
  await a.add(file);
  await link(101, null);
  await link(102, "77");
  expect(await a.add(file, "dryRun=true")).toMatchObject({
    changed: 2,
    withdrawn: 1,
    idExample: { heading: "swimmerCode", number: "77", swimmerName: "Swimmer 102" },
  });
  const mended = await a.add(file);
  expect(await a.marks()).toEqual({ 102: "present", 103: "present" });
  await a.undo(mended);
  expect(await a.marks()).toEqual({ 101: "present", 103: "present" });
});

test("A12: an id that passes to a newcomer leaves its last holder's marks alone", async () => {
  const a = await start();
  await a.add(log("101 05:25"));
  await a.admin.patch(`/swimmers/${a.swimmers[101].id}`, { terminalId: null });
  await a.admin.patch(`/swimmers/${a.swimmers[102].id}`, {
    terminalId: "101",
    joinedOn: "2026-06-02",
  });
  await a.add(textFile("101,2026-06-01 05:25", "103,2026-06-01 05:25", "101,2026-06-03 05:25"));
  expect(await a.marks()).toEqual({ 101: "present", 103: "present" });
  expect(await a.marks(a.wednesday)).toEqual({ 102: "present" });
});

test("a row of in and out punches is rejected only when neither counts", async () => {
  const a = await start();
  const { rejected, unknownIds } = await a.add(
    textFile(
      "Emp Code,Date,In Time,Out Time",
      "101,2026-06-01,05:25,09:00",
      "102,2026-06-01,04:00,07:05",
      "103,2026-06-01,04:00,09:00",
      "999,2026-06-01,05:25,07:05",
    ),
  );
  expect(rejected.map(({ line }) => line)).toEqual([4, 5]);
  expect(unknownIds).toMatchObject([{ count: 1, lines: [5] }]);
  expect(await a.marks()).toEqual({ 101: "present", 102: "present" });
});

test("A14: a stray punch is pointed out, and its session can be left out", async () => {
  const a = await start();
  expect((await a.add(log("101 05:25"), "dryRun=true")).sessions).toMatchObject([{ stray: true }]);
  expect((await a.add(log("101 05:25"), `leaveOut=${a.monday.id}`)).changed).toBe(0);
  expect(await a.statuses()).toEqual(["planned", "planned"]);
});

test("a preview spells out a date, and says when the other order fits better", async () => {
  const a = await start();
  const file = textFile("swimmerCode,timestamp", "101,06/01/2026 05:25");
  expect(await a.add(file, "dryRun=true")).toMatchObject({
    changed: 0,
    otherOrderFitsBetter: true,
    example: { written: "06/01/2026 05:25", readAs: expect.stringMatching(/^2026-01-06T05:25/) },
  });
  expect((await a.add(file, "dateOrder=mdy")).changed).toBe(1);
});

test("a saved choice of columns is remembered, by that academy alone", async () => {
  const [a, other] = [await start(), await start()];
  const file = textFile("1\t101\t2026-06-01 05:25", "1\t102\t2026-06-01 05:26");
  const problem = async ({ admin }) => (await admin.upload(IMPORTS, file)).body.error?.code;
  await a.add(file, "columns=person:1,date:2&dryRun=true");
  expect(await problem(a)).toBe("columns_needed");
  await a.add(file, "columns=person:1,date:2");
  expect(await a.add(file)).toMatchObject({ matched: 2, columns: { person: 1, date: 2 } });
  expect(await problem(other)).toBe("columns_needed");
  const anotherTerminal = textFile("103\t2026-06-01 05:25\t1");
  expect(await a.add(anotherTerminal)).toMatchObject({ matched: 1 });
});

test("bad files and other people's records are refused, and nothing is stored", async () => {
  const [a, other] = [await start(), await start()];
  const mixed = textFile("101,13/06/2026 05:25", "101,06/13/2026 05:25");
  expect((await a.admin.upload(IMPORTS, mixed)).body.error.code).toBe("mixed_dates");
  expect((await a.admin.upload(IMPORTS, textFile("\n"))).status).toBe(400);
  const file = log("101 05:25");
  expect((await a.admin.upload(`${IMPORTS}?leaveOut=${other.monday.id}`, file)).status).toBe(403);
  expect((await (await a.login(a.swimmers[101])).upload(IMPORTS, file)).status).toBe(403);
  const theirs = await other.add(file);
  expect((await a.admin.send("DELETE", `${IMPORTS}/${theirs.id}`)).status).toBe(403);
  expect((await a.admin.get(IMPORTS)).items).toEqual([]);
  expect(await a.marks()).toEqual({});
  expect(
    (
      await a.add(
        textFile(
          "swimmerCode,timestamp",
          "101,0001-01-01 05:25",
          "101,9999-12-31 05:25",
          "101,2026-06-02 05:25",
        ),
      )
    ).rejectedCount,
  ).toBe(3);
});

test("an import and its undo move an attendance goal", async () => {
  const a = await start();
  const { id } = await a.admin.post("/goals", {
    swimmerId: a.swimmers[101].id,
    metric: "attendancePct",
    baseline: 20,
    target: 90,
    startsOn: "2026-06-01",
    deadline: "2026-08-01",
  });
  const current = async () => (await a.admin.get(`/goals/${id}`)).current;
  const saved = await a.add(textFile("101,2026-06-01 05:25", "102,2026-06-03 05:25"));
  expect(await current()).toBe(50);
  await a.undo(saved);
  expect(await current()).toBe(20);
});
