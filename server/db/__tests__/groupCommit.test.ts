import fc from "fast-check";
import { Kysely, sql } from "kysely";
import { expect, test } from "vitest";
import { groupCommit } from "../groupCommit";
import { sqliteDialect } from "../sqlite";

async function openNotes() {
  const queries = [];
  const db = new Kysely({
    dialect: sqliteDialect(":memory:"),
    log: ({ query }) => void queries.push(query.sql),
  });
  await sql`create table notes (n integer, body text)`.execute(db);
  const stored = async () =>
    (await db.selectFrom("notes").select("n").orderBy("n").execute()).map(({ n }) => n);
  return { db, write: groupCommit(db), stored, queries };
}
const add = (db, n, body = "") => db.insertInto("notes").values({ n, body }).execute();

test("a write that fails leaves nothing, and takes none of its group with it", () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.boolean(), { minLength: 1 }), async (fails) => {
      const { write, stored } = await openNotes();
      const outcomes = await Promise.allSettled(
        fails.map((fail, n) =>
          write(async (db) => {
            await add(db, n);
            if (fail) throw new Error(`refused ${n}`);
            return n;
          }),
        ),
      );
      expect(outcomes.map(({ value, reason }) => reason?.message ?? value)).toEqual(
        fails.map((fail, n) => (fail ? `refused ${n}` : n)),
      );
      expect(await stored()).toEqual(fails.flatMap((fail, n) => (fail ? [] : n)));
    }),
    { seed: 1, numRuns: 40 },
  ));

test("no write is answered before its commit", async () => {
  const { write, queries } = await openNotes();
  const lastQueries = await Promise.all(
    [1, 2, 3].map((n) => write((db) => add(db, n)).then(() => queries.at(-1))),
  );
  expect(lastQueries).toEqual(["commit", "commit", "commit"]);
});

test("when the disk fills, exactly the writes that were acknowledged are stored", async () => {
  const { db, write, stored } = await openNotes();
  await sql`pragma max_page_count = 4`.execute(db);
  const outcomes = await Promise.allSettled(
    ["", "x".repeat(100_000), ""].map((body, n) => write((within) => add(within, n, body))),
  );
  expect(outcomes[1].reason.code).toBe("SQLITE_FULL");
  expect(await stored()).toEqual(outcomes.flatMap(({ reason }, n) => (reason ? [] : n)));
  await write((within) => add(within, 9));
  expect(await stored()).toContain(9);
});
