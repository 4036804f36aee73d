import { setImmediate as otherRequests } from "node:timers/promises";
import { CompiledQuery, type Kysely } from "kysely";

// Reads wait while a group is open, so one takes no more writes after this long.
const GROUP_MS = 20;

const SAVEPOINT = CompiledQuery.raw("savepoint one_write");
const UNDO = CompiledQuery.raw("rollback to one_write");
const RELEASE = CompiledQuery.raw("release one_write");

interface Write<DB> {
  work(db: Kysely<DB>): Promise<unknown>;
  resolve(answer: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs writes one after another, and lets those that wait together share one sync to disk.
 * Each is still all or nothing, and none is answered before the commit.
 */
export function groupCommit<DB>(
  database: Kysely<DB>,
): <T>(work: (db: Kysely<DB>) => Promise<T>) => Promise<T> {
  const waiting: Write<DB>[] = [];
  let draining = false;

  /** Gives the function that answers the caller. */
  async function attempt(
    db: Kysely<DB>,
    { work, resolve, reject }: Write<DB>,
  ): Promise<() => void> {
    await db.executeQuery(SAVEPOINT);
    const answer = await work(db).then(
      (value) => () => resolve(value),
      async (error: unknown) => {
        // After a full disk SQLite has undone the whole group, which then fails with that error.
        await db.executeQuery(UNDO).catch(() => Promise.reject(error));
        return () => reject(error);
      },
    );
    await db.executeQuery(RELEASE);
    return answer;
  }

  async function commitGroup(first: Write<DB>): Promise<void> {
    const group = [first];
    const answers: (() => void)[] = [];
    try {
      await database.transaction().execute(async (db) => {
        if (waiting.length === 0) {
          const value = await first.work(db);
          return answers.push(() => first.resolve(value));
        }
        const closesAt = performance.now() + GROUP_MS;
        for (const write of group) {
          answers.push(await attempt(db, write));
          if (performance.now() < closesAt) group.push(...waiting.splice(0, 1));
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  async function drain(): Promise<void> {
    draining = true;
    for (let first = waiting.shift(); first; first = waiting.shift()) {
      await otherRequests();
      await commitGroup(first);
    }
    draining = false;
  }

  return <T>(work: (db: Kysely<DB>) => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      waiting.push({ work: async (db) => work(db), resolve, reject });
      if (!draining) void drain();
    });
}
