import { sql } from "kysely";
import { expect, test } from "vitest";
import { killServer } from "../../load-tests/faults/kills";
import { withScene } from "../../load-tests/faults/scene";
import { shareDatabase } from "../../load-tests/faults/twoServers";
import { freshDatabaseUrl, startServer } from "./harness";

test("a killed server keeps every acknowledged write, and none twice", async () => {
  expect(await withScene(40, (scene) => killServer(scene, 3))).toContain("each stored once");
}, 300_000);

test.runIf(process.env.TEST_DATABASE_URL)(
  "two servers on one PostgreSQL run the jobs once and share the limits on codes",
  async () => {
    const url = await freshDatabaseUrl();
    expect(await withScene(6, (scene) => shareDatabase(scene, url))).toContain("jobs ran once");
  },
);

test("a full disk refuses writes that share a commit, and their repeats are stored once", async () => {
  const server = await startServer({ inMemory: false, env: { DATABASE_URL: "" } });
  const { admin } = await server.academy();
  const allowPages = (pages) =>
    sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.platform.database.unscoped);
  const names = Array.from({ length: 80 }, (_, n) => `Kickboard ${n}`.padEnd(120, "."));
  const add = (name) =>
    admin.send("POST", "/equipment", { name, location: "Store" }, { "Idempotency-Key": name });
  const stored = async () => (await admin.get("/equipment")).items.map(({ name }) => name).sort();

  await allowPages(1);
  const answers = await Promise.all(names.map(add));
  const refusals = answers
    .filter(({ ok }) => !ok)
    .map(({ status, body }) => `${status} ${body.error.code}`);
  expect(new Set(refusals)).toEqual(new Set(["507 disk_full"]));
  expect(await stored()).toEqual(names.filter((_, n) => answers[n].ok).sort());

  await allowPages(1_000_000);
  await Promise.all(names.map(add));
  expect(await stored()).toEqual(names.sort());
  await server.close();
});
