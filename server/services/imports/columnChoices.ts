import { parseColumns, type Columns } from "@shared/formats/columns";
import { layoutKey, type Table } from "@shared/formats/table";
import type { Context } from "../context";
import { digestOf } from "./sheets";

type FileKind = "terminal" | "swimmers";

const choiceId = (kind: FileKind, table: Table): string => digestOf(`${kind} ${layoutKey(table)}`);

/** The columns that the caller chose, or else those last saved for files with these headings. */
export async function chosenColumns(
  { db }: Context,
  kind: FileKind,
  table: Table,
  asked: string | undefined,
): Promise<Columns | undefined> {
  if (asked) return parseColumns(asked);
  const saved = await db
    .selectFrom("columnChoices")
    .select("choice")
    .where("id", "=", choiceId(kind, table))
    .executeTakeFirst();
  return saved && parseColumns(saved.choice);
}

export async function rememberColumns(
  { db }: Context,
  kind: FileKind,
  table: Table,
  choice: string,
): Promise<void> {
  await db
    .insertInto("columnChoices")
    .values({ id: choiceId(kind, table), choice })
    .onConflict((taken) => taken.columns(["academyId", "id"]).doUpdateSet({ choice }))
    .execute();
}
