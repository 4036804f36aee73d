import { type Endpoint, pathOf } from "@shared/contract/endpoint";
import type { HttpRequest, Transfer } from "./http";

/** Any endpoint's `RequestOf`, with its types set aside. */
export interface RequestParts extends Transfer {
  id?: string;
  query?: object;
  body?: unknown;
}

export function toHttpRequest(endpoint: Endpoint, request: unknown): HttpRequest {
  const { id, ...parts } = request as RequestParts;
  return {
    ...parts,
    method: endpoint.method,
    url: pathOf(endpoint, id),
    download: typeof endpoint.response === "string",
  };
}
