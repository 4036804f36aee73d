import { conflict, denied, HttpError, invalid } from "../errors";

const FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100|ENOSPC|EDQUOT)$/;
const AWAY =
  /^(SQLITE_BUSY.*|57P0.|08...|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|EAI_AGAIN)$/;
// The PostgreSQL driver gives its own errors no code.
const DROPPED =
  /^(Connection terminated|Client has encountered a connection|timeout exceeded when)/;

export const isDamage = ({ code = "" }: { code?: string }): boolean =>
  /^SQLITE_(CORRUPT|NOTADB)/.test(code);

/** What a storage error means for the caller, the same on both engines; null if it is our fault. */
export function explainStorageError(
  error: Error & { code?: string; constraint?: string },
): HttpError | null {
  const code = error.code ?? "";
  // The id is another record's, or names one that is not this academy's.
  if (/^(SQLITE_CONSTRAINT_(PRIMARY|FOREIGN)KEY|23503)$/.test(code)) return denied();
  if (code === "23505" && error.constraint?.endsWith("_pkey")) return denied();
  if (code === "23505" || code === "SQLITE_CONSTRAINT_UNIQUE")
    return conflict("That is already recorded.");
  if (/^22...$/.test(code)) return invalid("A value is out of range or of the wrong kind.");
  if (FULL.test(code))
    return new HttpError(
      507,
      "disk_full",
      "The server's disk is full, so this could not be saved. Tell whoever runs it.",
    );
  if (AWAY.test(code) || DROPPED.test(error.message))
    return new HttpError(503, "unavailable", "The database is not answering. Try again soon.");
  return null;
}
