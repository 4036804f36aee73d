import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import jwt from "jsonwebtoken";
import { Client } from "pg";
import request from "supertest";
import { dayOf, instantOf } from "@shared/rules/calendar";
import { createApp } from "../app";
import { startGatewayStandIn } from "../demo/gatewayStandIn";
import { runJobs } from "../jobs/runner";
import { openPlatform } from "../platform";
import { signAccessToken } from "../services/unscoped/logins";
import { readSettings } from "../settings";

/** A new database on the PostgreSQL under test, or nothing when the suite runs on SQLite. */
export async function freshDatabaseUrl() {
  if (!process.env.TEST_DATABASE_URL) return undefined;
  const url = new URL(process.env.TEST_DATABASE_URL);
  const client = new Client(url.href);
  await client.connect();
  url.pathname = `test_${randomUUID().replaceAll("-", "")}`;
  await client.query(`create database ${url.pathname.slice(1)}`);
  await client.end();
  return url.href;
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** The real app on its own database. Its clock stands at noon on Monday 1 June 2026 until set. */
export async function startServer({ realClock = false, env = {}, ...options }: any = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), "swim-test-"));
  let time = realClock ? null : instantOf("2026-06-01", "12:00");
  const settings = readSettings({
    DATA_DIR: dataDir,
    LOG_LEVEL: "silent",
    DATABASE_URL: await freshDatabaseUrl(),
    ...env,
  });
  const platformOptions = {
    inMemory: true,
    checkAnswers: true,
    gatewayUrl: options.gatewayUrl ?? (await startGatewayStandIn()).url,
    clock: () => time ?? Date.now(),
    ...options,
  };
  let platform = await openPlatform(settings, platformOptions);
  let app = createApp(platform);
  const listener = createServer((req, res) => app(req, res))
    .listen(0, "127.0.0.1")
    .unref();
  await once(listener, "listening");
  const url = `http://127.0.0.1:${listener.address().port}`;

  /** Calls as whoever holds these tokens. The access token is renewed as the clock is moved. */
  function caller(signedIn: any = {}) {
    const token = () =>
      signedIn.accessToken &&
      signAccessToken(platform, jwt.decode(signedIn.accessToken).sid, signedIn.member);
    const start = (method, route, headers = {}) =>
      request(url)
        [method.toLowerCase()](route)
        .set(token() ? { Authorization: `Bearer ${token()}` } : {})
        .set(headers);
    const send = (method, route, body?, headers?) => start(method, route, headers).send(body);
    const succeeding = (method) => async (route, body?, headers?) => {
      const answer = await send(method, route, body, headers);
      if (!answer.ok) throw new Error(`${method} ${route}: ${answer.status} ${answer.text}`);
      return answer.body;
    };
    return {
      ...signedIn,
      ...signedIn.member,
      token,
      send,
      get: succeeding("GET"),
      post: succeeding("POST"),
      put: succeeding("PUT"),
      patch: succeeding("PATCH"),
      delete: succeeding("DELETE"),
      upload: (route, bytes, name = "file.csv") =>
        start("POST", route).attach("file", Buffer.from(bytes), name),
    };
  }
  const nobody = caller();

  function codeFor(email) {
    const mails = readFileSync(path.join(dataDir, "outbox.jsonl"), "utf8").trim().split("\n");
    return mails
      .map((line) => JSON.parse(line))
      .findLast(({ to }) => to === email)
      .text.match(/\d{6}/)[0];
  }
  async function signIn(email = newEmail()) {
    await nobody.post("/auth/otp/request", { email });
    return caller(await nobody.post("/auth/otp/verify", { email, code: codeFor(email) }));
  }
  const join = async (code, name?, email?) =>
    caller(await (await signIn(email)).post("/invites/redeem", { code, name }));

  async function academy(details = {}) {
    const founder = await signIn();
    const admin = caller(
      await founder.post("/academies", {
        name: "Marina Dolphins",
        city: "Chennai",
        adminName: "Ravi Menon",
        ...details,
      }),
    );
    return {
      id: admin.academyId,
      admin,
      coach: async (name = "Leela Nair") =>
        join((await admin.post("/invites", { role: "coach" })).code, name),
      batch: (more = {}) =>
        admin.post("/batches", {
          name: "Morning Juniors",
          coachUid: admin.uid,
          weekdays: [1, 3, 5],
          start: "05:30",
          end: "07:00",
          capacity: 30,
          ...more,
        }),
      swimmer: (batch, more = {}) =>
        admin.post("/swimmers", {
          name: "Asha Sample",
          dob: "2014-03-04",
          gender: "female",
          batchId: batch.id,
          guardianName: "Parent One",
          guardianContact: "9000000001",
          guardianConsent: true,
          ...more,
        }),
      login: async (swimmer, email?) =>
        join((await admin.post(`/swimmers/${swimmer.id}/invite`)).code, undefined, email),
    };
  }

  return {
    url,
    get app() {
      return app;
    },
    get platform() {
      return platform;
    },
    dataDir,
    nobody,
    caller,
    codeFor,
    signIn,
    academy,
    today: () => dayOf(platform.clock()),
    /** A day and an Indian clock time, or Unix milliseconds; null goes back to the real clock. */
    setTime(when, clockTime = "12:00") {
      time = typeof when === "string" ? instantOf(when, clockTime) : when;
    },
    runJobs: () =>
      runJobs(platform, (error) => {
        throw error;
      }),
    /** Only the database survives, so start the server with `inMemory: false`. */
    async restart() {
      await platform.database.unscoped.destroy();
      platform = await openPlatform(settings, platformOptions);
      app = createApp(platform);
    },
    async close() {
      listener.close().closeAllConnections();
      await platform.database.unscoped.destroy();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
