import { parse } from "cookie";
import type { Request, Response } from "express";
import { authApi, TOKEN_STORE_HEADER } from "@shared/contract/auth";
import type { Endpoint } from "@shared/contract/endpoint";
import { LOGIN_LIFETIME_MS } from "../services/unscoped/logins";

const NAME = "refresh_token";

/** For a browser, which has no secure store, the refresh token travels in a cookie scripts cannot read. */
export async function throughCookie(
  endpoint: Endpoint,
  req: Request,
  res: Response,
  handle: (body: unknown) => Promise<unknown>,
): Promise<unknown> {
  if (req.get(TOKEN_STORE_HEADER) !== "cookie") return handle(req.body);
  const options = {
    httpOnly: true,
    sameSite: "strict",
    secure: req.secure,
    path: "/auth",
  } as const;
  const answer = await handle({ ...req.body, refreshToken: parse(req.get("Cookie") ?? "")[NAME] });
  const { refreshToken, ...rest } = answer as { refreshToken?: string };
  if (refreshToken) res.cookie(NAME, refreshToken, { ...options, maxAge: LOGIN_LIFETIME_MS });
  if (endpoint === authApi.signOut) res.clearCookie(NAME, options);
  return rest;
}
