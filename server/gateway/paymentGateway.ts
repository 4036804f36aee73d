import type { GatewayKeys } from "@shared/contract/gateway";

export interface LinkRequest {
  /** Never used for another link. */
  referenceId: string;
  amountPaise: number;
  description: string;
  expiresAt: number;
}

/** Money that the gateway has captured through a link. */
export interface Capture {
  linkId: string;
  paymentId: string;
  amountPaise: number;
  paidAt?: number;
}

export interface GatewayLink {
  id: string;
  url: string;
  /** It can still be paid. */
  open: boolean;
  captures: Capture[];
}

/** One academy's account at a gateway. A call that fails throws a `GatewayError`. */
export interface PaymentGateway {
  createLink(request: LinkRequest): Promise<GatewayLink>;
  fetchLink(id: string): Promise<GatewayLink>;
  cancelLink(id: string): Promise<GatewayLink>;
  isSigned(body: Buffer, signature: string): boolean;
  /** What a signed webhook says was paid; null for any other event. */
  readWebhook(body: Buffer): Capture | null;
}

export type ConnectGateway = (keys: GatewayKeys) => PaymentGateway;

export class GatewayError extends Error {
  constructor(
    readonly kind: "busy" | "unreachable" | "wrongKeys" | "refused",
    options?: ErrorOptions,
  ) {
    super(`Payment gateway: ${kind}`, options);
  }
}
