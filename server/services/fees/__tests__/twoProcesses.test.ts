import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";
import request from "supertest";
import { expect, onTestFinished, test } from "vitest";
import { addMonths } from "@shared/rules/calendar";
import { formatReceiptNo } from "@shared/rules/fees";
import { freshDatabaseUrl, startServer } from "@server/__tests__/harness";

async function startSecondProcess(env) {
  const child = spawn(process.execPath, ["--import", "tsx", "server/index.ts"], {
    env: { ...env, PATH: process.env.PATH, PORT: "0", LOG_LEVEL: "silent" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  onTestFinished(async () => {
    child.kill();
    await exited;
  });
  for await (const line of createInterface(child.stdout)) {
    const address = /http:\S+/.exec(line);
    if (address) return address[0];
  }
  throw new Error("The second server did not start.");
}

// Only PostgreSQL serves more than one process.
test.runIf(process.env.TEST_DATABASE_URL)(
  "M3: two processes paying the same invoices at once give one receipt each, in sequence",
  async () => {
    const env = {
      DATABASE_URL: await freshDatabaseUrl(),
      APP_SECRET: randomBytes(32).toString("hex"),
    };
    const server = await startServer({ realClock: true, env });
    onTestFinished(server.close);
    const urls = [server.url, await startSecondProcess({ ...env, DATA_DIR: server.dataDir })];
    const academy = await server.academy();
    const { admin } = academy;
    const swimmer = await academy.swimmer(await academy.batch());
    const plan = await admin.post("/fee-plans", {
      name: "Squad",
      amountPaise: 100,
      period: "monthly",
    });
    const startsOn = addMonths(server.today(), -23);
    await admin.post("/fee-assignments", { swimmerId: swimmer.id, feePlanId: plan.id, startsOn });
    const { items } = await admin.get("/invoices");
    expect(items).toHaveLength(24);

    const answers = await Promise.all(
      urls.flatMap((url) =>
        items
          .reverse()
          .map(({ id }) =>
            request(url)
              .post(`/invoices/${id}/payments`)
              .auth(admin.token(), { type: "bearer" })
              .send({ method: "cash" }),
          ),
      ),
    );
    const receipts = answers.filter(({ ok }) => ok).map(({ body }) => body.receiptNo);
    expect(receipts.sort()).toEqual(items.map((_, n) => formatReceiptNo(n + 1)));
    expect(answers.filter(({ status }) => status === 409)).toHaveLength(24);
    expect((await admin.get("/stray-payments")).items).toHaveLength(24);
  },
);
