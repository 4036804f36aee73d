import { hash } from "node:crypto";
import { sql, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import type { Page, PageQuery } from "@shared/contract/fields";
import { invalid } from "../errors";

const cursorValues = z.array(z.union([z.string().regex(/^[^\0]*$/), z.number()]));

/** Ends with a checksum, so that another list's values never meet these columns' types. */
const writeCursor = (by: string[], position: string): string =>
  `${position}.${hash("sha1", `${by} ${position}`, "base64url").slice(0, 6)}`;

function readCursor(cursor: string, by: string[]): (string | number)[] {
  const [position = ""] = cursor.split(".");
  try {
    z.literal(writeCursor(by, position)).parse(cursor);
    return cursorValues
      .length(by.length)
      .parse(JSON.parse(Buffer.from(position, "base64url").toString()));
  } catch {
    throw invalid("That cursor is not from this list.", "cursor");
  }
}

/** One page by keyset. `by` names selected, non-null columns that together are unique. */
export async function paginate<DB, TB extends keyof DB, R, Item>(
  query: SelectQueryBuilder<DB, TB, R>,
  { cursor, limit }: PageQuery,
  { by, direction = "asc" }: { by: string[]; direction?: "asc" | "desc" },
  present: (row: R) => Item,
): Promise<Page<Item>> {
  const columns = by.map((column) => sql.ref(column));
  let paged = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const past = sql.raw(direction === "asc" ? ">" : "<");
    paged = paged.where(
      sql<boolean>`(${sql.join(columns)}) ${past} (${sql.join(readCursor(cursor, by))})`,
    );
  }
  const rows = await paged.limit(limit + 1).execute();
  const last = rows.length > limit ? (rows[limit - 1] as Record<string, unknown>) : null;
  const position = last && JSON.stringify(by.map((column) => last[column.replace(/.*\./, "")]));
  return {
    items: rows.slice(0, limit).map(present),
    next: position && writeCursor(by, Buffer.from(position).toString("base64url")),
  };
}
