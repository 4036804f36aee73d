import { batchesApi } from "@shared/contract/batches";
import { closuresApi } from "@shared/contract/closures";
import { enrolmentsApi } from "@shared/contract/enrolments";
import { sessionsApi } from "@shared/contract/sessions";
import {
  createBatch,
  listBatches,
  loadBatch,
  previewBatchEdit,
  previewNewBatch,
  updateBatch,
} from "../services/schedule/batches";
import { listSessions, loadSession } from "../services/schedule/calendar";
import { createClosure, listClosures, removeClosure } from "../services/schedule/closures";
import { changeEnrolments, listEnrolments, previewEnrolments } from "../services/schedule/places";
import { addExtraSession, previewSession, updateSession } from "../services/schedule/sessions";
import { EVERYONE, type Route, route, STAFF } from "./route";

const staff = { roles: STAFF };
const dryRun = { roles: STAFF, ownTransactions: true, ownIds: true };
const batch = { roles: STAFF, record: "batches" } as const;

export const scheduleRoutes: Route[] = [
  route(batchesApi.list, staff, ({ ctx, query }) => listBatches(ctx, query)),
  route(batchesApi.get, batch, ({ ctx, record }) => loadBatch(ctx, record.id)),
  route(batchesApi.create, staff, ({ ctx, body }) => createBatch(ctx, body)),
  route(batchesApi.previewCreate, dryRun, ({ ctx, body }) => previewNewBatch(ctx, body)),
  route(batchesApi.update, batch, ({ ctx, record, body }) => updateBatch(ctx, record, body)),
  route(batchesApi.previewUpdate, { ...batch, ...dryRun }, ({ ctx, record, body }) =>
    previewBatchEdit(ctx, record, body),
  ),
  route(batchesApi.archive, batch, ({ ctx, record }) =>
    updateBatch(ctx, record, { archived: true }),
  ),

  route(sessionsApi.list, { roles: EVERYONE }, ({ ctx, query }) => listSessions(ctx, query)),
  route(sessionsApi.get, { roles: EVERYONE, record: "sessions" }, ({ ctx, record }) =>
    loadSession(ctx, record.id),
  ),
  route(sessionsApi.create, staff, ({ ctx, body }) => addExtraSession(ctx, body)),
  route(sessionsApi.preview, dryRun, ({ ctx, body }) => previewSession(ctx, body)),
  route(sessionsApi.update, { roles: STAFF, record: "sessions" }, ({ ctx, record, body }) =>
    updateSession(ctx, record, body),
  ),

  route(closuresApi.list, staff, ({ ctx, query }) => listClosures(ctx, query)),
  route(closuresApi.create, staff, ({ ctx, body }) => createClosure(ctx, body)),
  route(closuresApi.remove, { roles: STAFF, record: "closures" }, ({ ctx, record }) =>
    removeClosure(ctx, record),
  ),

  route(enrolmentsApi.list, staff, ({ ctx, query }) => listEnrolments(ctx, query)),
  route(enrolmentsApi.change, staff, ({ ctx, body }) => changeEnrolments(ctx, body)),
  route(enrolmentsApi.preview, dryRun, ({ ctx, body }) => previewEnrolments(ctx, body)),
];
