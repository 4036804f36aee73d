import { deletionApi } from "@shared/contract/deletion";
import { inTransaction } from "../services/context";
import { erasePersonalData } from "../services/deletion";
import { eraseAcademy } from "../services/unscoped/eraseAcademy";
import { spendCode } from "../services/unscoped/signInCodes";
import { ADMIN, route, type Route } from "./route";

export const deletionRoutes: Route[] = [
  route(
    deletionApi.myData,
    { roles: ["swimmer"], ownTransactions: true },
    async ({ ctx, body }) => {
      await spendCode(ctx.platform, ctx.member.email, body.code);
      return inTransaction(ctx, erasePersonalData);
    },
  ),
  route(
    deletionApi.academy,
    { roles: ADMIN, ownTransactions: true, noReceipt: true },
    async ({ ctx, body }) => {
      await spendCode(ctx.platform, ctx.member.email, body.code);
      return eraseAcademy(ctx.platform, ctx.academyId);
    },
  ),
];
