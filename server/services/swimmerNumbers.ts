import { conflict } from "../errors";
import type { Context } from "./context";

const holderOf = ({ db }: Context, number: string) =>
  db
    .selectFrom("swimmers")
    .select(["id", "name"])
    .where((eb) => eb("code", "=", number).or("terminalId", "=", number))
    .executeTakeFirst();

/** Codes and terminal ids share one range, since a punch may carry either. */
export async function requireFreeNumber(
  ctx: Context,
  number: string,
  swimmerId: string,
): Promise<void> {
  const holder = await holderOf(ctx, number);
  if (holder && holder.id !== swimmerId)
    throw conflict(`${number} already belongs to ${holder.name}.`, "number_taken");
}

export async function takeSwimmerCode(
  ctx: Context,
  reserved?: ReadonlySet<string>,
): Promise<string> {
  let { lastSwimmerCode: code } = await ctx.db
    .selectFrom("academies")
    .select("lastSwimmerCode")
    .executeTakeFirstOrThrow();
  do code += 1;
  while (reserved?.has(String(code)) || (await holderOf(ctx, String(code))));
  await ctx.db.updateTable("academies").set({ lastSwimmerCode: code }).execute();
  return String(code);
}
