import { gatewayApi, type GatewayKeys, type GatewayStatus } from "@shared/contract/gateway";
import { pathOf } from "@shared/contract/endpoint";
import type { PaymentGateway } from "../../gateway/paymentGateway";
import { razorpay, RAZORPAY_API } from "../../gateway/razorpay";
import type { Context } from "../context";
import { seal, unseal } from "../seal";

interface Account {
  gateway: PaymentGateway;
  keyId: string;
  enabled: boolean;
}

/** Null with no keys, or with keys sealed under another server secret, which must be entered again. */
export async function loadAccount(ctx: Context): Promise<Account | null> {
  const row = await ctx.db.selectFrom("gatewayAccounts").selectAll().executeTakeFirst();
  const text = row && unseal(ctx, row.sealedKeys);
  if (!text) return null;
  const keys = JSON.parse(text) as GatewayKeys;
  const gateway = razorpay(ctx.platform.gatewayUrl ?? RAZORPAY_API)(keys);
  return { gateway, keyId: keys.keyId, enabled: row.enabled };
}

export const gatewayStatus = async (ctx: Context): Promise<GatewayStatus> => ({
  enabled: (await loadAccount(ctx))?.enabled ?? false,
  webhookPath: pathOf(gatewayApi.webhook, ctx.academyId),
});

const withdrawLinks = ({ db }: Context): Promise<unknown> =>
  db.updateTable("paymentLinks").set({ withdrawn: true }).where("open", "=", true).execute();

export async function setGatewayKeys(ctx: Context, keys: GatewayKeys): Promise<GatewayStatus> {
  // A link made with a test key must not be handed out once the academy is live.
  if ((await loadAccount(ctx))?.keyId !== keys.keyId) await withdrawLinks(ctx);
  const sealedKeys = seal(ctx, JSON.stringify(keys));
  await ctx.db.deleteFrom("gatewayAccounts").execute();
  await ctx.db.insertInto("gatewayAccounts").values({ sealedKeys, enabled: true }).execute();
  return gatewayStatus(ctx);
}

export async function eraseUnneededKeys({ db }: Context): Promise<void> {
  const open = db.selectFrom("paymentLinks").select("id").where("open", "=", true);
  await db
    .deleteFrom("gatewayAccounts")
    .where("enabled", "=", false)
    .where((eb) => eb.not(eb.exists(open)))
    .execute();
}

export async function turnGatewayOff(ctx: Context): Promise<GatewayStatus> {
  await ctx.db.updateTable("gatewayAccounts").set({ enabled: false }).execute();
  await withdrawLinks(ctx);
  await eraseUnneededKeys(ctx);
  return gatewayStatus(ctx);
}
