import { mediaApi } from "@shared/contract/media";
import { savePhoto } from "../services/media";
import { EVERYONE, route, STAFF, type Route } from "./route";

export const mediaRoutes: Route[] = [
  route(mediaApi.upload, { roles: STAFF, ownTransactions: true }, ({ ctx, file }) =>
    savePhoto(ctx, file.bytes),
  ),
  route(mediaApi.get, { roles: EVERYONE, record: "media" }, ({ record }) => record.bytes),
];
