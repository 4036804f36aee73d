import { z } from "zod";
import { endpoint } from "./endpoint";
import { invoice } from "./fees";
import { done, instant } from "./fields";

export const gatewayStatus = z.object({
  enabled: z.boolean(),
  /** Where on this server the gateway is to send its webhook. */
  webhookPath: z.string(),
});
export type GatewayStatus = z.infer<typeof gatewayStatus>;

const secret = (message: string): z.ZodString =>
  z
    .string(message)
    .trim()
    .regex(/^[ -~]{8,200}$/, message);

export const gatewayKeys = z.object({
  keyId: z
    .string("Enter the key id.")
    .trim()
    .regex(/^rzp_(test|live)_\w{1,60}$/, "A key id starts with rzp_live_ or rzp_test_."),
  keySecret: secret("Enter the key secret as Razorpay showed it."),
  webhookSecret: secret("Use 8 to 200 letters, digits or signs.").optional(),
});
export type GatewayKeys = z.output<typeof gatewayKeys>;

export const paymentLink = z.object({ url: z.string(), expiresAt: instant });
export type PaymentLink = z.infer<typeof paymentLink>;

export const gatewayApi = {
  get: endpoint({
    method: "GET",
    path: "/gateway",
    summary: "Whether the academy takes payments online",
    response: gatewayStatus,
  }),
  setKeys: endpoint({
    method: "PUT",
    path: "/gateway",
    summary: "Set the academy's Razorpay keys, which are stored encrypted and never sent back",
    body: gatewayKeys,
    response: gatewayStatus,
  }),
  turnOff: endpoint({
    method: "DELETE",
    path: "/gateway",
    summary: "Stop online payments; the keys are erased once the open links are cancelled",
    response: gatewayStatus,
  }),
  link: endpoint({
    method: "POST",
    path: "/invoices/:id/payment-link",
    summary: "The invoice's payment link, made if it has no live one",
    response: paymentLink,
  }),
  check: endpoint({
    method: "POST",
    path: "/invoices/:id/payment-check",
    summary: "Ask the gateway whether the invoice's link was paid",
    response: invoice,
  }),
  webhook: endpoint({
    method: "POST",
    path: "/gateway/webhooks/:id",
    summary: "Razorpay's signed events for the academy with this id",
    response: done,
  }),
};
