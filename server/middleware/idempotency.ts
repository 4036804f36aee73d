import { DONE } from "@shared/contract/fields";
import { DAY_MS } from "@shared/rules/calendar";
import { prepared } from "../db/prepared";
import { inChunks, type NewRow } from "../db/queries";
import { conflict } from "../errors";
import type { Context, MemberContext } from "../services/context";
import { seal, unseal } from "../services/seal";
import { LOGIN_LIFETIME_MS } from "../services/unscoped/logins";

const ANSWER_LIFETIME_MS = 7 * DAY_MS;

const findReceipt = prepared((db, { uid, key }: { uid: string; key: string }) =>
  db
    .selectFrom("writeReceipts")
    .select(["request", "answer"])
    .where("uid", "=", uid)
    .where("key", "=", key),
);
const saveReceipt = prepared(
  (db, { uid, key, request, answer, expiresAt }: NewRow<"writeReceipts">) =>
    db
      .insertInto("writeReceipts")
      .values({ uid, key, request, answer, expiresAt })
      .onConflict((clash) => clash.doNothing()),
);

/** The keys stay for as long as a phone can be away and still replay its outbox. */
const forgetAnswers = ({ db, now }: Context) =>
  db.updateTable("writeReceipts").set({ answer: null, expiresAt: now + LOGIN_LIFETIME_MS });

/** An answer is a copy of a record that may since have been corrected or deleted, so it goes soon. */
export async function tidyReceipts(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom("writeReceipts")
    .where("expiresAt", "<", ctx.now)
    .where("answer", "is", null)
    .execute();
  await forgetAnswers(ctx).where("expiresAt", "<", ctx.now).execute();
}

/** Forgets what was answered about a swimmer. */
export async function eraseAnswers(ctx: Context, swimmerId: string): Promise<void> {
  const held = await ctx.db
    .selectFrom("writeReceipts")
    .select("answer")
    .where("answer", "is not", null)
    .$narrowType<{ answer: string }>()
    .execute();
  const theirs = held
    .map(({ answer }) => answer)
    .filter((answer) => unseal(ctx, answer)?.includes(swimmerId) ?? true);
  for (const some of inChunks(theirs))
    await forgetAnswers(ctx).where("answer", "in", some).execute();
}

/**
 * Runs a write once per key and member. A repeat gets the first answer again, or a bare
 * acknowledgement once that is forgotten. Answers are sealed, since some hold an invite code.
 */
export async function once(
  ctx: MemberContext,
  keys: string[],
  request: string,
  write: () => Promise<unknown>,
): Promise<unknown> {
  if (keys.length === 0) return write();
  const { uid } = ctx.member;
  for (const key of keys) {
    const [receipt] = await findReceipt(ctx, { uid, key });
    if (!receipt) continue;
    if (receipt.request !== request)
      throw conflict("That Idempotency-Key was used for another request.");
    const first = receipt.answer && unseal(ctx, receipt.answer);
    return first ? JSON.parse(first) : DONE;
  }
  const result = await write();
  const answer = seal(ctx, JSON.stringify(result));
  const expiresAt = ctx.now + ANSWER_LIFETIME_MS;
  for (const key of keys) await saveReceipt(ctx, { uid, key, request, answer, expiresAt });
  return result;
}
