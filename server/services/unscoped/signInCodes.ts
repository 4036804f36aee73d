import { randomInt } from "node:crypto";
import { LIMITS } from "@shared/limits";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@shared/rules/calendar";
import { HttpError, invalid, tooMany } from "../../errors";
import { loggable } from "../../middleware/errors";
import type { Platform } from "../../platform";
import { digest } from "../digest";
import { attemptsSince, recordAttempt } from "./attempts";

export async function sendCode(
  platform: Platform,
  email: string,
): Promise<{ delivery: "email" | "terminal" }> {
  const { database, mailer } = platform;
  const now = platform.clock();
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const attemptId = await database.exclusively(email, async (db) => {
    if ((await attemptsSince(db, `send ${email}`, now - HOUR_MS)) >= LIMITS.codeSendsPerHour) {
      throw tooMany("Too many codes were sent to this address. Try again in an hour.");
    }
    return recordAttempt(db, `send ${email}`, now);
  });
  const text = `Your Swim Academy code is ${code}. It works once, for ${LIMITS.codeMinutes} minutes.`;
  await mailer
    .send({ to: email, subject: "Your Swim Academy code", text })
    .catch(async (error: Error & { command?: string; responseCode?: number }) => {
      // Not the mail server's own words, which can quote the address or the text.
      const { command, responseCode } = error;
      platform.log.error(
        { error: { ...loggable(error), command, responseCode } },
        "mail was not sent",
      );
      await database.unscoped.deleteFrom("attempts").where("id", "=", attemptId).execute();
      throw new HttpError(
        503,
        "mail_down",
        "The code could not be emailed. Try again in a few minutes.",
      );
    });
  // Stored last, so that a code which never left does not replace one that did.
  const fresh = {
    codeHash: digest(platform, email, code),
    triesLeft: LIMITS.triesPerCode,
    expiresAt: now + LIMITS.codeMinutes * MINUTE_MS,
  };
  await database.exclusively(email, (db) =>
    db
      .insertInto("signInCodes")
      .values({ email, ...fresh })
      .onConflict((clash) => clash.column("email").doUpdateSet(fresh))
      .execute(),
  );
  return { delivery: mailer.delivery };
}

/** Uses up the emailed code, or throws. Call it outside any transaction: a wrong try must count. */
export async function spendCode(platform: Platform, email: string, code: string): Promise<void> {
  const now = platform.clock();
  const refusal = await platform.database.exclusively(email, async (db) => {
    if ((await attemptsSince(db, `wrong ${email}`, now - DAY_MS)) >= LIMITS.wrongCodesPerDay) {
      return tooMany("Too many wrong codes for this address. Try again tomorrow.");
    }
    const live = await db
      .selectFrom("signInCodes")
      .selectAll()
      .where("email", "=", email)
      .where("expiresAt", ">", now)
      .where("triesLeft", ">", 0)
      .executeTakeFirst();
    if (!live) return invalid("That code has expired or is used up. Ask for a new one.", "code");
    const right = live.codeHash === digest(platform, email, code);
    await db
      .updateTable("signInCodes")
      .set({ triesLeft: right ? 0 : live.triesLeft - 1 })
      .where("email", "=", email)
      .execute();
    if (right) return null;
    await recordAttempt(db, `wrong ${email}`, now);
    return invalid("That code is wrong. Check it and try again.", "code");
  });
  if (refusal) throw refusal;
}
