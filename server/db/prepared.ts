import type { Compilable, CompiledQuery } from "kysely";
import { scopeTo } from "./database";
import type { AcademyDb } from "./schema";

type Scoped = { db: AcademyDb; academyId: string };

/** Stands for a value in a query that is built before the value is known. */
class Slot<Given> {
  constructor(readonly read: (given: Given, academyId: string) => unknown) {}
}

function builtOnce<Given, R>(
  build: (db: AcademyDb) => Compilable<R>,
): (ctx: Scoped, given: Given) => Promise<R[]> {
  const compiled = new Map<unknown, CompiledQuery<R>>();
  const academy = new Slot((_given, academyId) => academyId);
  return async ({ db, academyId }, given) => {
    const dialect = db.getExecutor().adapter.constructor;
    const query = compiled.get(dialect) ?? build(scopeTo(db, academy)).compile();
    compiled.set(dialect, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? value.read(given, academyId) : value,
    );
    return (await db.executeQuery<R>({ ...query, parameters })).rows;
  };
}

/**
 * A hot query, built once: building costs more than running it. `build` gets stand-ins for its
 * values, so it may pass them to Kysely but not look at them.
 */
export function prepared<Values extends object, R>(
  build: (db: AcademyDb, values: Values) => Compilable<R>,
): (ctx: Scoped, values: Values) => Promise<R[]> {
  const slots = new Proxy({} as Values, {
    get: (_, name) => new Slot<Values>((values) => values[name as keyof Values]),
  });
  return builtOnce((db) => build(db, slots));
}

/** `prepared` twice: for one batch, and with no `batchId` for the whole academy. */
export function preparedByBatch<Values extends { batchId?: string }, R>(
  build: (db: AcademyDb, values: Values) => Compilable<R>,
): (ctx: Scoped, values: Values) => Promise<R[]> {
  const ofBatch = prepared(build);
  const ofAll = prepared((db, values: Values) =>
    build(db, Object.create(values, { batchId: { value: undefined } })),
  );
  return (ctx, values) => (values.batchId ? ofBatch : ofAll)(ctx, values);
}

const PREPARED_SIZES = [32, 16, 8, 4, 2, 1];

/** `prepared` for a statement over any number of rows, which go in runs of a few fixed sizes. */
export function preparedRows<Values extends object, R>(
  columns: readonly (keyof Values & string)[],
  build: (db: AcademyDb, rows: Values[]) => Compilable<R>,
): (ctx: Scoped, rows: readonly Values[]) => Promise<R[]> {
  const slotsOfRow = (_: unknown, n: number) =>
    Object.fromEntries(
      columns.map((column) => [column, new Slot<Values[]>((rows) => rows[n]?.[column])]),
    ) as Values;
  const runs = PREPARED_SIZES.map((size) => ({
    size,
    run: builtOnce<Values[], R>((db) => build(db, Array.from({ length: size }, slotsOfRow))),
  }));
  return async (ctx, rows) => {
    const results: R[] = [];
    let done = 0;
    for (const { size, run } of runs) {
      while (rows.length - done >= size)
        results.push(...(await run(ctx, rows.slice(done, (done += size)))));
    }
    return results;
  };
}
