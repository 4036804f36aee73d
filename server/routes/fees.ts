import {
  feeAssignmentsApi,
  feePlansApi,
  invoicesApi,
  strayPaymentsApi,
} from "@shared/contract/fees";
import { gatewayApi } from "@shared/contract/gateway";
import type { Role } from "@shared/contract/members";
import {
  assignGroup,
  assignSwimmer,
  listAssignments,
  loadAssignment,
  stopBilling,
} from "../services/fees/assignments";
import { invoicesCsv } from "../services/fees/csv";
import { gatewayStatus, setGatewayKeys, turnGatewayOff } from "../services/fees/gatewayAccount";
import { listInvoices, loadInvoice, reissueInvoice } from "../services/fees/invoices";
import { checkInvoiceLinks, paymentLinkFor } from "../services/fees/links";
import { listStrayPayments, resolveStrayPayment } from "../services/fees/payments";
import {
  createFeePlan,
  deleteFeePlan,
  listFeePlans,
  loadFeePlan,
  updateFeePlan,
} from "../services/fees/plans";
import { recordPayment, voidAndCancelLink } from "../services/fees/settle";
import { receiveWebhook } from "../services/unscoped/gatewayWebhook";
import { ADMIN, EVERYONE, openRoute, route, type Route, STAFF } from "./route";

const PAYERS: Role[] = ["admin", "swimmer"];
const reachesGateway = { record: "invoices", ownTransactions: true } as const;

export const feesRoutes: Route[] = [
  route(feePlansApi.list, { roles: STAFF }, ({ ctx, query }) => listFeePlans(ctx, query)),
  route(feePlansApi.create, { roles: ADMIN }, ({ ctx, body }) => createFeePlan(ctx, body)),
  route(feePlansApi.get, { roles: STAFF, record: "feePlans" }, ({ ctx, record }) =>
    loadFeePlan(ctx, record.id),
  ),
  route(feePlansApi.update, { roles: ADMIN, record: "feePlans" }, ({ ctx, record, body }) =>
    updateFeePlan(ctx, record, body),
  ),
  route(feePlansApi.remove, { roles: ADMIN, record: "feePlans" }, ({ ctx, record }) =>
    deleteFeePlan(ctx, record.id),
  ),

  route(feeAssignmentsApi.list, { roles: EVERYONE }, ({ ctx, query }) =>
    listAssignments(ctx, query),
  ),
  route(feeAssignmentsApi.create, { roles: ADMIN }, ({ ctx, body }) => assignSwimmer(ctx, body)),
  route(feeAssignmentsApi.createMany, { roles: ADMIN }, ({ ctx, body }) => assignGroup(ctx, body)),
  route(feeAssignmentsApi.get, { roles: EVERYONE, record: "feeAssignments" }, ({ ctx, record }) =>
    loadAssignment(ctx, record.id),
  ),
  route(feeAssignmentsApi.end, { roles: ADMIN, record: "feeAssignments" }, ({ ctx, record }) =>
    stopBilling(ctx, { id: record.id }),
  ),

  route(invoicesApi.list, { roles: EVERYONE }, ({ ctx, query }) => listInvoices(ctx, query)),
  route(invoicesApi.csv, { roles: ADMIN }, ({ ctx }) => invoicesCsv(ctx)),
  route(invoicesApi.get, { roles: EVERYONE, record: "invoices" }, ({ ctx, record }) =>
    loadInvoice(ctx, record.id),
  ),
  route(
    invoicesApi.pay,
    { roles: ADMIN, ownIds: true, ...reachesGateway },
    ({ ctx, record, body, idempotencyKey }) => recordPayment(ctx, record.id, body, idempotencyKey),
  ),
  route(invoicesApi.void, { roles: ADMIN, ...reachesGateway }, ({ ctx, record, body }) =>
    voidAndCancelLink(ctx, record.id, body),
  ),
  route(invoicesApi.reissue, { roles: ADMIN, record: "invoices" }, ({ ctx, record }) =>
    reissueInvoice(ctx, record),
  ),
  route(strayPaymentsApi.list, { roles: ADMIN }, ({ ctx, query }) => listStrayPayments(ctx, query)),
  route(strayPaymentsApi.resolve, { roles: ADMIN, record: "payments" }, ({ ctx, record, body }) =>
    resolveStrayPayment(ctx, record.id, body.resolution),
  ),

  route(gatewayApi.get, { roles: EVERYONE }, ({ ctx }) => gatewayStatus(ctx)),
  route(gatewayApi.setKeys, { roles: ADMIN }, ({ ctx, body }) => setGatewayKeys(ctx, body)),
  route(gatewayApi.turnOff, { roles: ADMIN }, ({ ctx }) => turnGatewayOff(ctx)),
  route(gatewayApi.link, { roles: PAYERS, ...reachesGateway }, ({ ctx, record }) =>
    paymentLinkFor(ctx, record.id),
  ),
  route(gatewayApi.check, { roles: PAYERS, ...reachesGateway }, ({ ctx, record }) =>
    checkInvoiceLinks(ctx, record.id),
  ),
  openRoute(gatewayApi.webhook, ({ platform, id, raw, header }) =>
    receiveWebhook(platform, id, raw, header("X-Razorpay-Signature")),
  ),
];
