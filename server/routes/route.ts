import type { BodyOf, Endpoint, HasId, QueryOf, ResponseOf } from "@shared/contract/endpoint";
import type { Role } from "@shared/contract/members";
import type { Row, TableName } from "../db/queries";
import type { Platform } from "../platform";
import type { MemberContext } from "../services/context";
import type { Login } from "../services/unscoped/logins";

export const ADMIN: Role[] = ["admin"];
export const STAFF: Role[] = ["admin", "coach"];
export const EVERYONE: Role[] = ["admin", "coach", "swimmer"];

export interface Upload {
  bytes: Uint8Array;
  name: string;
}

interface Rules {
  roles: Role[];
  /** The handler opens its own transactions, because it waits on the network or runs long. */
  ownTransactions?: boolean;
  /** The handler itself applies each `id` in the body once. */
  ownIds?: boolean;
  /** The handler removes the academy, leaving nowhere to note that it ran. */
  noReceipt?: boolean;
}

interface Input<E extends Endpoint> {
  body: BodyOf<E>;
  query: QueryOf<E>;
}
interface MemberCall<E extends Endpoint, T extends TableName> extends Input<E> {
  ctx: MemberContext;
  record: Row<T>;
  file: Upload;
  idempotencyKey?: string;
}
interface OpenCall<E extends Endpoint> extends Input<E> {
  platform: Platform;
  id: string;
  raw: Buffer;
  header(name: string): string | undefined;
  /** The caller's sign-in, with or without a membership; 401 when there is none. */
  login(): Promise<Login>;
}

export interface MemberRoute extends Rules {
  endpoint: Endpoint;
  record?: TableName;
  handle(call: object): Promise<unknown> | unknown;
}
export interface OpenRoute {
  endpoint: Endpoint;
  roles: "anyone";
  handle(call: object): Promise<unknown>;
}
export type Route = MemberRoute | OpenRoute;

/** A path with an id must name its table, so that the row is checked before the handler runs. */
export function route<E extends Endpoint, T extends TableName = never>(
  endpoint: E,
  rules: Rules & (HasId<E> extends true ? { record: T } : { record?: never }),
  handle: (call: MemberCall<E, T>) => Promise<ResponseOf<E>> | ResponseOf<E>,
): Route {
  return { endpoint, ...rules, handle };
}

/** A route that needs no membership: sign-in, invites and the gateway's webhook. */
export function openRoute<E extends Endpoint>(
  endpoint: E,
  handle: (call: OpenCall<E>) => Promise<ResponseOf<E>>,
): Route {
  return { endpoint, roles: "anyone", handle };
}
