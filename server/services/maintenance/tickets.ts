import { randomUUID } from "node:crypto";
import type { SelectQueryBuilder } from "kysely";
import type { BodyOf, QueryOf } from "@shared/contract/endpoint";
import { DONE, type Done, type Page } from "@shared/contract/fields";
import type { Ticket, ticketsApi } from "@shared/contract/maintenance";
import { toIso } from "@shared/rules/calendar";
import { paginate } from "../../db/paginate";
import { preparedByBatch } from "../../db/prepared";
import type { Row } from "../../db/queries";
import type { AcademyDb, AcademyTables } from "../../db/schema";
import { denied } from "../../errors";
import type { Context } from "../context";
import { attachPhotos } from "../media";

export const presentTicket = ({ academyId: _, createdAt, ...row }: Row<"tickets">): Ticket => ({
  ...row,
  createdAt: toIso(createdAt),
});

/** A ticket that names no batch counts for every batch. */
function ticketsOf(
  db: AcademyDb,
  batchId?: string,
): SelectQueryBuilder<AcademyTables, "tickets", object> {
  const all = db.selectFrom("tickets");
  return batchId ? all.where((eb) => eb("batchId", "is", null).or("batchId", "=", batchId)) : all;
}

export function listTickets(
  ctx: Context,
  query: QueryOf<typeof ticketsApi.list>,
): Promise<Page<Ticket>> {
  let tickets = ticketsOf(ctx.db, query.batchId).selectAll();
  if (query.status) tickets = tickets.where("status", "=", query.status);
  if (query.equipmentId) tickets = tickets.where("equipmentId", "=", query.equipmentId);
  return paginate(tickets, query, { by: ["createdAt", "id"], direction: "desc" }, presentTicket);
}

/** A ticket in progress is still open. */
export const countOpenTickets = preparedByBatch((db, { batchId }: { batchId?: string }) =>
  ticketsOf(db, batchId)
    .select((eb) => eb.fn.countAll<number>().as("total"))
    .where("status", "!=", "done"),
);

async function keepPhotos(ctx: Context, ticketId: string, urls: string[]): Promise<string> {
  await attachPhotos(ctx, ticketId, urls);
  return JSON.stringify([...new Set(urls)]);
}

export async function raiseTicket(
  ctx: Context,
  body: BodyOf<typeof ticketsApi.create>,
): Promise<Ticket> {
  const { id = randomUUID(), status = "open" } = body;
  // Photos are owned by id alone, so a ticket under a swimmer's id would take that swimmer's.
  const swimmer = await ctx.db
    .selectFrom("swimmers")
    .select("id")
    .where("id", "=", id)
    .executeTakeFirst();
  if (swimmer) throw denied();
  const photoUrls = await keepPhotos(ctx, id, body.photoUrls ?? []);
  return presentTicket(
    await ctx.db
      .insertInto("tickets")
      .values({ ...body, id, status, photoUrls, createdAt: ctx.now })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export async function updateTicket(
  ctx: Context,
  before: Row<"tickets">,
  changes: BodyOf<typeof ticketsApi.update>,
): Promise<Ticket> {
  const photoUrls = await keepPhotos(ctx, before.id, changes.photoUrls ?? before.photoUrls);
  return presentTicket(
    await ctx.db
      .updateTable("tickets")
      .set({ ...changes, photoUrls })
      .where("id", "=", before.id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export async function deleteTicket(ctx: Context, id: string): Promise<Done> {
  await attachPhotos(ctx, id, []);
  await ctx.db.deleteFrom("tickets").where("id", "=", id).execute();
  return DONE;
}
