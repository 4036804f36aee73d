import axios, { type AxiosResponse } from "axios";
import { IDEMPOTENCY_HEADER, SERVER_TIME_HEADER } from "@shared/contract/auth";
import type { Endpoint, ErrorBody } from "@shared/contract/endpoint";
import { ApiError, failureOfAnswer } from "./failure";

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 180_000;

/** A browser uploads a Blob; React Native uploads a file by its address. */
export type Uploadable = Blob | { uri: string; name: string; type: string };

export interface Transfer {
  file?: Uploadable;
  /** The share of the upload that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

export interface HttpRequest extends Transfer {
  method: Endpoint["method"];
  url: string;
  query?: object;
  body?: unknown;
  download?: boolean;
  idempotencyKey?: string;
}

interface HttpOptions {
  baseURL: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
  onServerTime: (instant: number) => void;
}

export type Http = (request: HttpRequest, accessToken?: string) => Promise<unknown>;

function multipart(file: Uploadable): FormData {
  const form = new FormData();
  form.append("file", file as Blob);
  return form;
}

function errorIn(
  { data, headers }: AxiosResponse,
  download = false,
): ErrorBody["error"] | undefined {
  if (!String(headers["content-type"]).includes("json")) return undefined;
  const body: Partial<ErrorBody> = download ? JSON.parse(new TextDecoder().decode(data)) : data;
  return body.error;
}

/** The app's one axios client. It knows nothing of sign-in, and throws only `ApiError`. */
export function createHttp({ baseURL, headers, timeoutMs, onServerTime }: HttpOptions): Http {
  const client = axios.create({ baseURL, headers, validateStatus: null });

  return async ({ file, download, onProgress, ...request }, accessToken) => {
    const response = await client
      .request({
        method: request.method,
        url: request.url,
        params: request.query,
        data: file ? multipart(file) : request.body,
        signal: request.signal,
        responseType: download ? "arraybuffer" : "json",
        timeout: file || download ? FILE_TIMEOUT_MS : (timeoutMs ?? TIMEOUT_MS),
        onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          [IDEMPOTENCY_HEADER]: request.idempotencyKey,
          ...(file && { "Content-Type": "multipart/form-data" }),
        },
      })
      .catch((cause: { code?: string }) => {
        const timedOut = cause.code === "ECONNABORTED" || cause.code === "ETIMEDOUT";
        throw new ApiError({ kind: timedOut ? "timeout" : "offline" }, { cause });
      });

    // A Wi-Fi login page or a proxy has no such header. Its answer must neither acknowledge a
    // write nor sign anyone out.
    const serverTime = Number(response.headers[SERVER_TIME_HEADER.toLowerCase()]);
    if (!serverTime && response.status !== 413) {
      throw new ApiError({ kind: response.status >= 500 ? "server" : "offline" });
    }
    // A download may come from the browser's cache, with the time of its first fetch.
    if (serverTime && !download) onServerTime(serverTime);

    if (response.status >= 400) {
      throw new ApiError(failureOfAnswer(response.status, errorIn(response, download)));
    }
    return download ? new Uint8Array(response.data) : response.data;
  };
}
