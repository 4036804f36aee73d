/** A refusal whose message is fit to show a user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const invalid = (message: string, field?: string): HttpError =>
  new HttpError(400, "invalid", message, field ? { [field]: message } : undefined);
export const signedOut = (): HttpError => new HttpError(401, "signed_out", "Please sign in again.");
/** Also for ids that do not exist, so that an answer never tells whether a record does. */
export const denied = (): HttpError => new HttpError(403, "denied", "Access denied");
export const conflict = (message: string, code = "conflict"): HttpError =>
  new HttpError(409, code, message);
export const tooLarge = (message: string): HttpError => new HttpError(413, "too_large", message);
export const tooMany = (message: string): HttpError => new HttpError(429, "too_many", message);

/** A fault that whoever runs the server can mend; printed without a stack trace. */
export class SetupError extends Error {}
