import type { QueryOf } from "@shared/contract/endpoint";
import type { importsApi, SwimmerListReport } from "@shared/contract/imports";
import {
  findListColumns,
  openSwimmerList,
  readSwimmerList,
  type ListedSwimmer,
} from "@shared/formats/swimmerList";
import { among, inChunks } from "../../db/queries";
import { invalid } from "../../errors";
import { inTransaction, type Context, type MemberContext } from "../context";
import { enrolledOn } from "../enrolments";
import { registerSwimmer } from "../swimmers";
import { chosenColumns, rememberColumns } from "./columnChoices";
import { planList, type ListBatch, type ListPlan } from "./listPlan";
import { giveWay, pacer } from "./pacing";
import { rejectionsOf } from "./rejections";

type Options = QueryOf<typeof importsApi.swimmers>;

const SWIMMERS_PER_RUN = 25;

async function planFor(
  { db, today }: Context,
  swimmers: ListedSwimmer[],
  batches: ListBatch[],
  { batchId, joinedOn = today }: Options,
): Promise<ListPlan> {
  const births = swimmers.map(({ dob }) => dob);
  const numbers = swimmers.flatMap(({ terminalId }) => terminalId ?? []);
  const registered = await db
    .selectFrom("swimmers")
    .select(["name", "dob", "code", "terminalId"])
    .where((eb) =>
      eb.or([
        among(db, "dob", births),
        among(db, "code", numbers),
        among(db, "terminalId", numbers),
      ]),
    )
    .execute();
  const fallbackBatch = batches.find(({ id }) => id === batchId);
  const dated = swimmers.map((swimmer) => ({ ...swimmer, joinedOn: swimmer.joinedOn ?? joinedOn }));
  return planList(dated, { batches, fallbackBatch, registered, today });
}

async function overCapacity(
  { db, today }: Context,
  batches: (ListBatch & { capacity: number })[],
  { accepted }: ListPlan,
): Promise<string[]> {
  const enrolled = await db
    .selectFrom("enrolments")
    .select("batchId")
    .where(enrolledOn(today))
    .execute();
  const countIn = (rows: { batchId: string }[], id: string): number =>
    rows.filter(({ batchId }) => batchId === id).length;
  return batches
    .filter(
      ({ id, capacity }) => countIn(accepted, id) > Math.max(0, capacity - countIn(enrolled, id)),
    )
    .map(({ name }) => name);
}

/** Each few rows are planned again as they are saved, in case the list is being saved twice. */
async function register(
  ctx: MemberContext,
  { accepted }: ListPlan,
  replan: (tx: Context, rows: ListedSwimmer[]) => Promise<ListPlan>,
): Promise<SwimmerListReport["swimmers"]> {
  const reserved = new Set(accepted.flatMap(({ terminalId }) => terminalId ?? []));
  const registered: SwimmerListReport["swimmers"] = [];
  for (const run of inChunks(accepted, SWIMMERS_PER_RUN)) {
    await inTransaction(ctx, async (tx) => {
      for (const { line, batchName, ...details } of (await replan(tx, run)).accepted) {
        const { id, code, name, dob } = await registerSwimmer(
          tx,
          { ...details, guardianConsent: true },
          reserved,
        );
        registered.push({ line, name, dob, batchName, id, code });
      }
    });
    await giveWay();
  }
  return registered;
}

export async function importSwimmerList(
  ctx: MemberContext,
  bytes: Uint8Array,
  options: Options,
): Promise<SwimmerListReport> {
  if (!options.dryRun && !options.guardianConsent) {
    throw invalid("Confirm that every guardian on the list has consented.", "guardianConsent");
  }
  const table = openSwimmerList(bytes);
  const columns =
    (await chosenColumns(ctx, "swimmers", table, options.columns)) ?? findListColumns(table);
  const list = await readSwimmerList(table, columns, ctx.today, options.dateOrder, pacer());
  const batches = await ctx.db
    .selectFrom("batches")
    .select(["id", "name", "capacity", "endsOn"])
    .where("archivedOn", "is", null)
    .orderBy("name")
    .execute();
  await giveWay();
  const plan = await planFor(ctx, list.swimmers, batches, options);
  const running = batches.filter(({ endsOn }) => endsOn === null || endsOn >= ctx.today);

  const report: SwimmerListReport = {
    rows: list.swimmers.length + list.rejected.length,
    columns,
    dates: list.dates,
    ...rejectionsOf([list.rejected, plan.rejected], options.brief),
    swimmers: plan.accepted.map(({ line, name, dob, batchName }) => ({
      line,
      name,
      dob,
      batchName,
    })),
    repeats: plan.repeats,
    batchChoices: list.swimmers.every(({ batchName }) => batchName)
      ? []
      : running.map(({ id, name }) => ({ id, name })),
    overCapacity: await overCapacity(ctx, batches, plan),
  };
  if (options.dryRun) return report;
  if (options.columns) await rememberColumns(ctx, "swimmers", table, options.columns);
  const written = new Map(list.swimmers.map((swimmer) => [swimmer.line, swimmer]));
  const replan = (tx: Context, rows: ListedSwimmer[]): Promise<ListPlan> =>
    planFor(
      tx,
      rows.map((row) => written.get(row.line) ?? row),
      batches,
      options,
    );
  return { ...report, swimmers: await register(ctx, plan, replan) };
}
