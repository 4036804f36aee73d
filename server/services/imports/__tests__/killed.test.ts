import { rmSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, expect, test } from "vitest";
import {
  onCopy,
  terminalAcademy,
  terminalMemory,
  upload,
} from "../../../../load-tests/imports/academy";
import { zktecoUsb } from "../../../../load-tests/imports/layouts";
import { startProcess, tokenFor } from "../../../../load-tests/processes";

const KILLS = Number(process.env.TEST_KILLS ?? 2);
const TABLES = [
  ...["imports", "importSheets", "punchSheets", "punches", "marks"],
  ...["attendance", "turnouts", "sessions", "goals"],
];

const shape = { swimmers: 12, batches: 2, days: 300, leaving: 0.5 };
const demo = await terminalAcademy(shape);
const file = zktecoUsb(await terminalMemory(demo, shape));
await demo.platform.database.unscoped.destroy();
afterAll(() => rmSync(demo.platform.settings.DATA_DIR, { recursive: true }));

/** Every row, less the import's own id and time. */
async function contents(db) {
  const tables = {};
  for (const table of TABLES) {
    const rows = await db.selectFrom(table).selectAll().execute();
    const own = table === "imports" ? { id: "", createdAt: 0 } : { importId: "" };
    tables[table] = rows.map((row) => JSON.stringify({ ...row, ...own })).sort();
  }
  return tables;
}

/** Imports the file and undoes it, killing the server as each passes these shares of the days. */
const importAndUndo = (shares) =>
  onCopy(demo.platform, async (copy) => {
    const db = copy.database.unscoped;
    const token = await tokenFor(copy, demo.admin);
    const stored = () => db.selectFrom("imports").selectAll().executeTakeFirst();
    let server = await startProcess("server/index.ts", copy);
    const cuts = { saving: 0, undoing: 0 };

    async function finish(status, request) {
      const reached = (share, row) =>
        row?.status === status &&
        (status === "saving" ? row.daysDone : row.daysTotal - row.daysDone) >=
          share * row.daysTotal;
      for (const share of shares) {
        let ended = false;
        const sent = request()
          .catch(() => null)
          .then(() => (ended = true));
        while (!ended && !reached(share, await stored())) await sleep(1);
        await Promise.all([server.stop("SIGKILL"), sent]);
        server = await startProcess("server/index.ts", copy);
        // On a busy machine the work can end before the kill arrives.
        if ((await stored())?.status !== status) return contents(db);
        cuts[status]++;
      }
      expect((await request()).status).toBe(200);
      return contents(db);
    }

    try {
      const imported = await finish("saving", () =>
        upload(`${server.url}/attendance/imports`, token, file),
      );
      const { id } = await stored();
      const undone = await finish("undoing", () =>
        fetch(`${server.url}/attendance/imports/${id}`, {
          method: "DELETE",
          headers: { Authorization: `Bearer ${token}` },
        }),
      );
      return { imported, undone, cuts };
    } finally {
      await server.stop("SIGKILL");
    }
  });

test("an import and an undo whose server is killed, run again, end as uninterrupted ones do", async () => {
  const whole = await importAndUndo([]);
  expect(whole.imported.attendance.length).toBeGreaterThan(1000);
  expect(whole.undone).toMatchObject({ attendance: [], punches: [], punchSheets: [], imports: [] });

  const shares = Array.from({ length: KILLS }, (_, n) => (0.8 * (n + 0.5)) / KILLS);
  let cut;
  do {
    cut = await importAndUndo(shares);
    expect(cut.imported).toEqual(whole.imported);
    expect(cut.undone).toEqual(whole.undone);
  } while (cut.cuts.saving < KILLS / 2 || cut.cuts.undoing < KILLS / 2);
});
