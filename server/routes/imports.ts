import { importsApi } from "@shared/contract/imports";
import { listImports, undoImport } from "../services/imports/history";
import { importSwimmerList } from "../services/imports/swimmerList";
import { importTerminalFile } from "../services/imports/terminalFile";
import { route, STAFF, type Route } from "./route";

const longRunning = { roles: STAFF, ownTransactions: true };

export const importsRoutes: Route[] = [
  route(importsApi.run, longRunning, ({ ctx, file, query }) =>
    importTerminalFile(ctx, file, query),
  ),
  route(importsApi.list, { roles: STAFF }, ({ ctx, query }) => listImports(ctx, query)),
  route(importsApi.undo, { ...longRunning, record: "imports" }, ({ ctx, record }) =>
    undoImport(ctx, record.id),
  ),
  route(importsApi.swimmers, longRunning, ({ ctx, file, query }) =>
    importSwimmerList(ctx, file.bytes, query),
  ),
];
