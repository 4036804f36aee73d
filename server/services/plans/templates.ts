import { randomUUID } from "node:crypto";
import type { BodyOf } from "@shared/contract/endpoint";
import { DONE, type Done, type Page, type PageQuery } from "@shared/contract/fields";
import type { PlanTemplate, planTemplatesApi } from "@shared/contract/plans";
import { paginate } from "../../db/paginate";
import type { Context } from "../context";
import { contentColumns } from "./write";

const FIELDS = ["id", "title", "type", "sets", "distanceM"] as const;

export const listTemplates = ({ db }: Context, page: PageQuery): Promise<Page<PlanTemplate>> =>
  paginate(
    db.selectFrom("planTemplates").select(FIELDS),
    page,
    { by: ["title", "id"] },
    (row) => row,
  );

export const createTemplate = (
  { db }: Context,
  body: BodyOf<typeof planTemplatesApi.create>,
): Promise<PlanTemplate> =>
  db
    .insertInto("planTemplates")
    .values({ ...contentColumns(body), id: body.id ?? randomUUID() })
    .returning(FIELDS)
    .executeTakeFirstOrThrow();

export const updateTemplate = (
  { db }: Context,
  before: PlanTemplate,
  changes: BodyOf<typeof planTemplatesApi.update>,
): Promise<PlanTemplate> =>
  db
    .updateTable("planTemplates")
    .set(contentColumns({ ...before, ...changes }))
    .where("id", "=", before.id)
    .returning(FIELDS)
    .executeTakeFirstOrThrow();

export async function deleteTemplate({ db }: Context, id: string): Promise<Done> {
  await db.deleteFrom("planTemplates").where("id", "=", id).execute();
  return DONE;
}
