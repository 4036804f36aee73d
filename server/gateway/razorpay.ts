import { createHmac, timingSafeEqual } from "node:crypto";
import { z } from "zod";
import { LIMITS } from "@shared/limits";
import { type ConnectGateway, GatewayError, type GatewayLink } from "./paymentGateway";

export const RAZORPAY_API = "https://api.razorpay.com";

const gatewayId = z.string().regex(/^\w{1,64}$/);
const paise = z.int().positive();
const unixSeconds = z
  .int()
  .min(0)
  .max(2 ** 32)
  .transform((seconds) => seconds * 1000);
const payment = z.object({ amount: paise, status: z.string(), created_at: unixSeconds.optional() });

const linkAnswer = z.object({
  id: gatewayId,
  short_url: z.url({ protocol: /^https?$/ }),
  status: z.string(),
  payments: z.array(payment.extend({ payment_id: gatewayId })).nullish(),
});

const paidEvent = z.object({
  event: z.literal("payment_link.paid"),
  payload: z.object({
    payment_link: z.object({ entity: z.object({ id: gatewayId }) }),
    payment: z.object({
      entity: payment.extend({
        id: gatewayId,
        status: z.literal("captured"),
      }),
    }),
  }),
});

function readLink(answer: unknown): GatewayLink {
  const { id, short_url, status, payments } = linkAnswer.parse(answer);
  const captures = (payments ?? [])
    .filter((made) => made.status === "captured")
    .map(({ payment_id, amount, created_at }) => ({
      linkId: id,
      paymentId: payment_id,
      amountPaise: amount,
      paidAt: created_at,
    }));
  // A paid link whose payment is not listed yet has to be asked about again.
  const closed = status === "paid" ? captures.length > 0 : /^(expired|cancelled)$/.test(status);
  return { id, url: short_url, open: !closed, captures };
}

function failureOf(status: number): GatewayError["kind"] {
  if (status === 429) return "busy";
  if (status === 401) return "wrongKeys";
  return status >= 500 ? "unreachable" : "refused";
}

/** Razorpay's Payment Links API, called directly because its SDK has no timeout. */
export const razorpay =
  (origin: string, timeoutMs: number = LIMITS.gatewayTimeoutMs): ConnectGateway =>
  ({ keyId, keySecret, webhookSecret }) => {
    async function call(method: string, path: string, body?: object): Promise<GatewayLink> {
      try {
        const answer = await fetch(`${origin}/v1/payment_links${path}`, {
          method,
          headers: {
            authorization: `Basic ${btoa(`${keyId}:${keySecret}`)}`,
            "content-type": "application/json",
          },
          body: body && JSON.stringify(body),
          redirect: "error",
          signal: AbortSignal.timeout(timeoutMs),
        });
        const text = await answer.text();
        if (!answer.ok) throw new GatewayError(failureOf(answer.status), { cause: text });
        return readLink(JSON.parse(text));
      } catch (cause) {
        throw cause instanceof GatewayError ? cause : new GatewayError("unreachable", { cause });
      }
    }

    return {
      // No `customer` is sent: the app shares the link itself, and the family's details stay here.
      createLink: ({ referenceId, amountPaise, description, expiresAt }) =>
        call("POST", "", {
          amount: amountPaise,
          currency: "INR",
          accept_partial: false,
          reference_id: referenceId,
          description,
          expire_by: Math.floor(expiresAt / 1000),
        }),
      fetchLink: (id) => call("GET", `/${id}`),
      cancelLink: (id) => call("POST", `/${id}/cancel`),

      isSigned(body, signature) {
        if (!webhookSecret || !/^[0-9a-f]{64}$/.test(signature)) return false;
        const expected = createHmac("sha256", webhookSecret).update(body).digest();
        return timingSafeEqual(expected, Buffer.from(signature, "hex"));
      },

      readWebhook(body) {
        const event = paidEvent.safeParse(JSON.parse(body.toString()));
        if (!event.success) return null;
        const { id, amount, created_at } = event.data.payload.payment.entity;
        const linkId = event.data.payload.payment_link.entity.id;
        return { linkId, paymentId: id, amountPaise: amount, paidAt: created_at };
      },
    };
  };
