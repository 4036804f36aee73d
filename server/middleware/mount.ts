import { Router, type Request, type RequestHandler, type Response } from "express";
import { rateLimit } from "express-rate-limit";
import { IDEMPOTENCY_HEADER } from "@shared/contract/auth";
import type { Endpoint } from "@shared/contract/endpoint";
import { DONE } from "@shared/contract/fields";
import { LIMITS } from "@shared/limits";
import { MINUTE_MS } from "@shared/rules/calendar";
import { denied, invalid, tooMany } from "../errors";
import type { Platform } from "../platform";
import type { Route } from "../routes/route";
import { authenticate } from "../services/unscoped/logins";
import { dispatch } from "./dispatch";
import { eachText, parseInput } from "./input";
import { throughCookie } from "./refreshCookie";
import { readUpload } from "./uploads";

const JSON_TYPE = "application/json; charset=utf-8";

/** The bytes of each JSON body, which the gateway's signature covers. */
export const rawBodies = new WeakMap<object, Buffer>();

async function answer(
  platform: Platform,
  route: Route,
  req: Request,
  res: Response,
): Promise<unknown> {
  const { endpoint } = route;
  const { query } = req;
  const id = String(Object.values(req.params)[0] ?? "");
  const login = () => authenticate(platform, req.get("Authorization"));
  if (route.roles === "anyone") {
    eachText([id, query, req.body], () => undefined);
    const call = {
      platform,
      id,
      login,
      raw: rawBodies.get(req) ?? Buffer.alloc(0),
      header: req.get.bind(req),
    };
    return throughCookie(endpoint, req, res, (body) =>
      route.handle({
        ...call,
        query: parseInput(endpoint.query, query),
        body: parseInput(endpoint.body, body),
      }),
    );
  }
  const { member } = await login();
  if (!member) throw denied();
  const idempotencyKey = req.get(IDEMPOTENCY_HEADER);
  if (idempotencyKey && idempotencyKey.length > 200)
    throw invalid("Keep the Idempotency-Key to 200 characters.");
  const { upload } = endpoint;
  const readFile = upload && (() => readUpload(upload, req, res));
  return dispatch(platform, route, member, { id, query, body: req.body, idempotencyKey, readFile });
}

function checkAgainstContract({ method, path, response }: Endpoint, body: unknown): void {
  const error = typeof response === "string" ? undefined : response.safeParse(body).error;
  if (error) throw new Error(`${method} ${path} answered outside its contract: ${error.message}`);
}

function limitFor({ endpoint, roles }: Route): RequestHandler[] {
  const perNetwork = (minutes: number, limit: number) =>
    rateLimit({
      windowMs: minutes * MINUTE_MS,
      limit,
      validate: false,
      handler: (_req, _res, next) =>
        next(tooMany("Too many requests from this network. Try again in a few minutes.")),
    });
  if (endpoint.upload) return [perNetwork(1, LIMITS.uploadsPerMinute)];
  return roles === "anyone" && endpoint.method === "POST"
    ? [perNetwork(10, LIMITS.signInCallsPerNetworkPer10Minutes)]
    : [];
}

const firstSegment = (path: string): string => path.split("/", 2)[1]?.toLowerCase() ?? "";

export function mountRoutes(platform: Platform, routes: Route[]): RequestHandler {
  // A router tries its paths one by one, so each first segment has its own.
  const routers = new Map<string, Router>();
  // `/goals/board` must be tried before `/goals/:id`.
  const hasId = ({ endpoint }: Route) => Number(endpoint.path.includes(":"));
  for (const route of [...routes].sort((a, b) => hasId(a) - hasId(b))) {
    const { method, path, response } = route.endpoint;
    const router = routers.get(firstSegment(path)) ?? Router();
    routers.set(firstSegment(path), router);
    router[method.toLowerCase() as Lowercase<typeof method>](
      path,
      ...limitFor(route),
      async (req, res) => {
        const body = await answer(platform, route, req, res);
        if (platform.checkAnswers && body !== DONE) checkAgainstContract(route.endpoint, body);
        res.setHeader("Cache-Control", "no-store");
        if (typeof response === "string") res.type(response).send(body);
        else res.setHeader("Content-Type", JSON_TYPE).end(JSON.stringify(body));
      },
    );
  }
  return (req, res, next) => {
    const router = routers.get(firstSegment(req.path));
    return router ? router(req, res, next) : next();
  };
}
