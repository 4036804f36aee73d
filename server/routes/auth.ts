import { randomUUID } from "node:crypto";
import { authApi } from "@shared/contract/auth";
import { createAcademy, redeemInvite } from "../services/unscoped/joining";
import { endLogins, refreshLogin, startLogin } from "../services/unscoped/logins";
import { sendCode, spendCode } from "../services/unscoped/signInCodes";
import { openRoute, type Route } from "./route";

export const authRoutes: Route[] = [
  openRoute(authApi.requestCode, ({ platform, body }) => sendCode(platform, body.email)),
  openRoute(authApi.verifyCode, async ({ platform, body: { email, code } }) => {
    await spendCode(platform, email, code);
    return startLogin(platform, { deviceId: randomUUID(), email });
  }),
  openRoute(authApi.refresh, ({ platform, body }) => refreshLogin(platform, body.refreshToken)),
  openRoute(authApi.signOut, ({ platform, body }) => endLogins(platform, body.refreshToken)),
  openRoute(authApi.switchMembership, async ({ platform, login, body }) =>
    startLogin(platform, await login(), body.uid),
  ),
  openRoute(authApi.createAcademy, async ({ platform, login, body }) =>
    createAcademy(platform, await login(), body),
  ),
  openRoute(authApi.redeemInvite, async ({ platform, login, body }) =>
    redeemInvite(platform, await login(), body),
  ),
];
