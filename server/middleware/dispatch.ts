import { pathOf } from "@shared/contract/endpoint";
import type { Member } from "@shared/contract/members";
import { denied } from "../errors";
import type { Platform } from "../platform";
import type { MemberRoute, Upload } from "../routes/route";
import { contextFor, inTransaction, type MemberContext } from "../services/context";
import { once } from "./idempotency";
import { parseInput } from "./input";
import { checkReferences, loadRecord } from "./references";

interface RawCall {
  id?: string;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
  /** Read only once the caller is known to have the right. */
  readFile?(): Promise<Upload>;
}

/** A member's call from start to end, apart from HTTP: role, ownership, schema, transaction. */
export async function dispatch(
  platform: Platform,
  route: MemberRoute,
  member: Member,
  call: RawCall,
): Promise<unknown> {
  if (!route.roles.includes(member.role)) throw denied();
  const { endpoint } = route;
  const file = await call.readFile?.();

  async function answer(ctx: MemberContext): Promise<unknown> {
    const record = route.record && (await loadRecord(ctx, route.record, call.id ?? ""));
    await checkReferences(ctx, [call.query, call.body]);
    const query = parseInput(endpoint.query, call.query);
    const body = parseInput(endpoint.body, call.body);
    return route.handle({ ctx, record, file, query, body, idempotencyKey: call.idempotencyKey });
  }

  const ctx = { ...contextFor(platform, member.academyId), member };
  if (endpoint.method === "GET" || route.noReceipt) return answer(ctx);

  const request = `${endpoint.method} ${pathOf(endpoint, call.id)}`;
  const keys = call.idempotencyKey ? [`key ${call.idempotencyKey}`] : [];
  const createdId = (call.body as { id?: unknown } | undefined)?.id;
  if (endpoint.method === "POST" && !route.ownIds && typeof createdId === "string") {
    keys.push(`${request} ${createdId.slice(0, 64)}`);
  }
  const write = (within: MemberContext) => once(within, keys, request, () => answer(within));
  return route.ownTransactions ? write(ctx) : inTransaction(ctx, write);
}
