import { DONE, type Done } from "@shared/contract/fields";
import { HttpError } from "../../errors";
import type { Platform } from "../../platform";
import { contextFor, inTransaction } from "../context";
import { loadAccount } from "../fees/gatewayAccount";
import { receiveFromGateway } from "../fees/payments";

export async function receiveWebhook(
  platform: Platform,
  academyId: string,
  body: Buffer,
  signature = "",
): Promise<Done> {
  const ctx = contextFor(platform, academyId);
  const gateway = (await loadAccount(ctx))?.gateway;
  if (!gateway?.isSigned(body, signature) || body.length === 0) {
    throw new HttpError(401, "bad_signature", "The webhook's signature does not match.");
  }
  const capture = gateway.readWebhook(body);
  if (capture) await inTransaction(ctx, (tx) => receiveFromGateway(tx, capture));
  return DONE;
}
