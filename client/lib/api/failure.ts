import { t } from "i18next";
import type { ErrorBody } from "@shared/contract/endpoint";

/** Every way in which a read or a write can go wrong. */
export type Failure =
  | { kind: "offline" }
  | { kind: "timeout" }
  | { kind: "storageFull" }
  | { kind: "denied" }
  | { kind: "signedOut"; message?: string }
  | { kind: "busy"; message?: string }
  | { kind: "server" }
  | ({ kind: "refused"; status: number } & Partial<ErrorBody["error"]>)
  | { kind: "unexpected" };

export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    options?: ErrorOptions,
  ) {
    super(failure.kind, options);
  }
}

/** A rate limit, a database or mail server that is down, or a full disk: not the request's fault. */
const TRY_LATER = [408, 429, 503, 507];

export function failureOfAnswer(status: number, error?: ErrorBody["error"]): Failure {
  if (status === 401) return { kind: "signedOut", message: error?.message };
  if (status === 403) return { kind: "denied" };
  if (TRY_LATER.includes(status)) return { kind: "busy", message: error?.message };
  return status >= 500 ? { kind: "server" } : { kind: "refused", status, ...error };
}

export const failureOf = (error: unknown): Failure =>
  error instanceof ApiError ? error.failure : { kind: "unexpected" };

/** The server said no, and would say so again. */
export const isRefusal = ({ kind }: Failure): boolean => kind === "refused" || kind === "denied";

export function isOffline(error: unknown): boolean {
  const { kind } = failureOf(error);
  return kind === "offline" || kind === "timeout";
}

export const describeFailure = (failure: Failure): string =>
  ("message" in failure && failure.message) || t(`account:failure.${failure.kind}`);

export const failureMessage = (error: unknown): string => describeFailure(failureOf(error));

/** The server's message for each input that it refused, by dotted path. */
export function fieldErrors(error: unknown): Record<string, string> {
  const failure = failureOf(error);
  return (failure.kind === "refused" && failure.fields) || {};
}
