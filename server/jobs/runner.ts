import { setImmediate as giveWay } from "node:timers/promises";
import { MINUTE_MS } from "@shared/rules/calendar";
import { backUpDaily } from "../db/backups";
import { loggable } from "../middleware/errors";
import type { Platform } from "../platform";
import { contextFor, inTransaction } from "../services/context";
import { jobs } from ".";
import { tidySignIns } from "./tidy";

// Divides the +05:30 offset, so that a round starts at midnight in India.
const ROUND_MS = 15 * MINUTE_MS;

type OnFailure = (error: Error) => void;

/** Runs every job. One that fails does not stop the others. */
export async function runJobsOf(
  platform: Platform,
  academyId: string,
  onFailure: OnFailure,
): Promise<void> {
  for (const { run, ownTransactions } of jobs) {
    const ctx = contextFor(platform, academyId);
    await (ownTransactions ? run(ctx) : inTransaction(ctx, run)).catch(onFailure);
    await giveWay();
  }
}

export async function runJobs(platform: Platform, onFailure: OnFailure): Promise<void> {
  const db = platform.database.unscoped;
  await tidySignIns(db, platform.clock());
  for (const { academyId } of await db.selectFrom("academies").select("academyId").execute())
    await runJobsOf(platform, academyId, onFailure);
}

/** True for the one process that asks first in each round. */
export async function claimRound(platform: Platform): Promise<boolean> {
  const at = platform.clock();
  const claim = await platform.database.unscoped
    .insertInto("jobClaims")
    .values({ id: String(Math.floor(at / ROUND_MS)), at })
    .onConflict((clash) => clash.doNothing())
    .returning("id")
    .executeTakeFirst();
  return claim !== undefined;
}

/** Starts the recurring work and gives the function that stops it. */
export function startJobs(platform: Platform): () => Promise<void> {
  const report = (error: Error) => platform.log.error({ error: loggable(error) }, "job failed");
  const round = async () => {
    if (!(await claimRound(platform))) return;
    await runJobs(platform, report);
    if (platform.database.engine === "sqlite")
      await backUpDaily(platform.settings, platform.clock());
  };
  let running = round().catch(report);
  const timer = setInterval(() => (running = running.then(round).catch(report)), MINUTE_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
