import { randomUUID } from "node:crypto";
import path from "node:path";
import express, { type Express } from "express";
import staticCompressed from "express-static-gzip";
import helmet from "helmet";
import { SERVER_TIME_HEADER } from "@shared/contract/auth";
import { LIMITS } from "@shared/limits";
import { HttpError } from "./errors";
import { answerErrors } from "./middleware/errors";
import { mountRoutes, rawBodies } from "./middleware/mount";
import { describeApi } from "./openapi";
import type { Platform } from "./platform";
import { routes } from "./routes";

const WEB_APP = path.resolve(__dirname, "../dist");
const HASHED_NAME = /[-.][0-9a-f]{32}\./;

const POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  connectSrc: ["'self'", "data:", "blob:"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export function createApp(platform: Platform): Express {
  const { log, settings } = platform;
  const app = express().set("trust proxy", settings.TRUST_PROXY).set("etag", false);

  app.use((req, res, next) => {
    const requestId = randomUUID();
    const started = performance.now();
    res.setHeader("X-Request-Id", requestId).setHeader(SERVER_TIME_HEADER, platform.clock());
    res.on("finish", () => {
      const ms = Math.round(performance.now() - started);
      // The route's pattern, never the URL: a query can hold a child's name.
      const entry = {
        requestId,
        method: req.method,
        route: req.route?.path,
        status: res.statusCode,
        ms,
      };
      log[res.statusCode < 400 ? "debug" : "info"](entry, "request");
    });
    next();
  });
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: POLICY } }));
  app.use(
    express.json({
      limit: LIMITS.jsonBytes,
      verify: (req, _res, bytes) => rawBodies.set(req, bytes),
    }),
  );
  app.use(mountRoutes(platform, routes));

  app.get("/healthz", async (_req, res) => {
    await platform.database.unscoped.selectFrom("academies").select("academyId").limit(1).execute();
    res.json({ ok: true });
  });
  let description: object | undefined;
  app.get("/openapi.json", (_req, res) => res.json((description ??= describeApi(routes))));

  app.get("/", (_req, res) => res.redirect("/app/"));
  app.use(
    "/app",
    staticCompressed(WEB_APP, {
      enableBrotli: true,
      orderPreference: ["br"],
      serveStatic: {
        setHeaders: (res, file) =>
          res.setHeader(
            "Cache-Control",
            HASHED_NAME.test(file) ? "max-age=31536000, immutable" : "no-cache",
          ),
      },
    }),
  );
  app.get(/^\/app\/[^.]*$/, (_req, res, next) =>
    res.sendFile("index.html", { root: WEB_APP }, (error) => error && !res.headersSent && next()),
  );

  app.use(() => {
    throw new HttpError(404, "not_found", "There is nothing at this address.");
  });
  return app.use(answerErrors(log, platform.checkAnswers ? console.error : undefined));
}
