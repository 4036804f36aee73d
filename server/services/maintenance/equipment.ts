import { randomUUID } from "node:crypto";
import type { BodyOf } from "@shared/contract/endpoint";
import { DONE, type Done, type Page, type PageQuery } from "@shared/contract/fields";
import type { Equipment, equipmentApi } from "@shared/contract/maintenance";
import { paginate } from "../../db/paginate";
import { conflict } from "../../errors";
import type { Context } from "../context";

export const listEquipment = ({ db }: Context, page: PageQuery): Promise<Page<Equipment>> =>
  paginate(db.selectFrom("equipment").selectAll(), page, { by: ["name", "id"] }, (row) => row);

export const addEquipment = (
  { db }: Context,
  body: BodyOf<typeof equipmentApi.create>,
): Promise<Equipment> =>
  db
    .insertInto("equipment")
    .values({ ...body, id: body.id ?? randomUUID() })
    .returningAll()
    .executeTakeFirstOrThrow();

export async function updateEquipment(
  { db }: Context,
  before: Equipment,
  changes: BodyOf<typeof equipmentApi.update>,
): Promise<Equipment> {
  const after = { ...before, ...changes };
  const { id, name, location, purchasedAt } = after;
  await db
    .updateTable("equipment")
    .set({ name, location, purchasedAt })
    .where("id", "=", id)
    .execute();
  return after;
}

export async function deleteEquipment({ db }: Context, id: string): Promise<Done> {
  const ticket = await db
    .selectFrom("tickets")
    .select("id")
    .where("equipmentId", "=", id)
    .limit(1)
    .executeTakeFirst();
  if (ticket) throw conflict("This equipment has tickets. Delete or move them first.");
  await db.deleteFrom("equipment").where("id", "=", id).execute();
  return DONE;
}
