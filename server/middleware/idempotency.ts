import { prepared } from "../db/queries";
import { conflict, HttpError } from "../errors";
import type { Context, MemberContext } from "../services/context";

const ERASED = "";

const findReceipt = prepared((db, { uid, key }: { uid: string; key: string }) =>
  db
    .selectFrom("writeReceipts")
    .select(["request", "answer"])
    .where("uid", "=", uid)
    .where("key", "=", key),
);
const saveReceipt = prepared(
  (
    db,
    {
      uid,
      key,
      request,
      answer,
      at,
    }: Record<"uid" | "key" | "request" | "answer", string> & { at: number },
  ) =>
    db
      .insertInto("writeReceipts")
      .values({ uid, key, request, answer, at })
      .onConflict((clash) => clash.doNothing()),
);

/** Forgets what was answered to or about a swimmer. The keys stay, so no write is applied twice. */
export async function eraseAnswers({ db }: Context, swimmerId: string): Promise<void> {
  const logins = db.selectFrom("members").select("id").where("swimmerId", "=", swimmerId);
  await db
    .updateTable("writeReceipts")
    .set({ answer: ERASED })
    .where((eb) => eb("uid", "in", logins).or("answer", "like", `%${swimmerId}%`))
    .execute();
}

/** Runs a write once per key and member; a repeat gets the first answer again. */
export async function once(
  ctx: MemberContext,
  keys: string[],
  request: string,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const { uid } = ctx.member;
  for (const key of keys) {
    const [receipt] = await findReceipt(ctx, { uid, key });
    if (receipt?.answer === ERASED)
      throw new HttpError(
        410,
        "erased",
        "This was saved earlier, before the swimmer deleted their data.",
      );
    if (receipt?.request === request) return JSON.parse(receipt.answer);
    if (receipt) throw conflict("That Idempotency-Key was used for another request.");
  }
  const answer = await write();
  for (const key of keys)
    await saveReceipt(ctx, { uid, key, request, answer: JSON.stringify(answer), at: ctx.now });
  return answer;
}
