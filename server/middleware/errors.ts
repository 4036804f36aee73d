import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import type { ErrorBody } from "@shared/contract/endpoint";
import { FileProblem } from "@shared/formats/problems";
import { explainStorageError } from "../db/failures";
import { HttpError, invalid, tooLarge } from "../errors";

type Thrown = Error & { status?: number; code?: string };

function explain(error: Thrown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof FileProblem)
    return new HttpError(error.code === "file_too_large" ? 413 : 400, error.code, error.message);
  // Express and its body parser mark what they refuse with a status.
  if (error.status === 413) return tooLarge("The request is too large.");
  if (error.status && error.status < 500)
    return invalid("The request could not be read. Send valid JSON.");
  return (
    explainStorageError(error) ??
    new HttpError(500, "internal", "Something went wrong on the server.")
  );
}

/** An error's message can quote a record, so the log gets only its kind and where it arose. */
export const loggable = ({ name, code, stack }: Thrown): object => ({
  name,
  code,
  at: stack?.split("\n").filter((line) => line.startsWith("    at ")),
});

export const answerErrors =
  (log: Logger, onFault?: (error: Error) => void): ErrorRequestHandler =>
  (error: Thrown, _req, res, _next) => {
    const { status, code, message, fields } = explain(error);
    if (status >= 500)
      log.error({ requestId: res.get("X-Request-Id"), error: loggable(error) }, "request failed");
    if (status === 500) onFault?.(error);
    res.status(status).json({ error: { code, message, fields } } satisfies ErrorBody);
  };
