import { TOKEN_STORE_HEADER } from "@shared/contract/auth";
import type { TokenStore } from "../api/auth";

export const serverAddress: string = window.location.origin;
export const tokenHeaders: Record<string, string> = { [TOKEN_STORE_HEADER]: "cookie" };

/** A browser stores no token: the refresh token is an HttpOnly cookie, the other stays in memory. */
export const tokenStore: TokenStore = { load: async () => null, save: async () => undefined };
