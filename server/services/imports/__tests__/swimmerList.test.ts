import { expect, test } from "vitest";
import { sample, textFile } from "@shared/formats/__tests__/files";
import { startServer } from "@server/__tests__/harness";

const server = await startServer();
const HEADER = "Name,DOB,Gender,Guardian,Mobile,Terminal id,Joining date";

async function start(batchDetails = {}) {
  const academy = await server.academy();
  const batch = await academy.batch(batchDetails);
  const send = (bytes, query) => academy.admin.upload(`/swimmers/imports?${query}`, bytes);
  const registered = async () => (await academy.admin.get("/swimmers")).items;
  return { batch, send, registered };
}

test("a list is previewed, needs consent, and registers each child once", async () => {
  const { send, registered } = await start({ capacity: 3 });
  const list = sample("swimmers.csv");
  const preview = (await send(list, "dryRun=true")).body;
  expect(preview.swimmers).toHaveLength(4);
  expect(preview).toMatchObject({
    repeats: [{ line: 7, ofLine: 3 }],
    overCapacity: ["Morning Juniors"],
  });
  expect((await send(list, "")).status).toBe(400);
  expect(await registered()).toEqual([]);

  const consented = "guardianConsent=true";
  await Promise.all([send(list, consented), send(list, consented)]);
  expect((await registered()).map(({ code }) => code).sort()).toEqual([
    "10001",
    "10002",
    "10003",
    "10004",
  ]);
  expect((await send(list, consented)).body.swimmers).toEqual([]);
});

test("A12: a new code skips a terminal id further down, and a bad row stops no other", async () => {
  const { batch, send, registered } = await start();
  const list = textFile(
    HEADER,
    "Asha,2014-03-04,F,Parent,9000000001,,",
    "Bala,2014-03-04,M,Parent,9000000002,,2013-01-01",
    "Chitra,2014-03-04,F,Parent,9000000003,10001,2026-04-01",
  );
  expect((await send(list, "dryRun=true")).body).toMatchObject({
    swimmers: [],
    batchChoices: [{ id: batch.id }],
  });
  const { body } = await send(list, `guardianConsent=true&batchId=${batch.id}&joinedOn=2026-05-01`);
  expect(body.rejected).toEqual([
    { line: 3, reason: "The joining date is before the date of birth." },
  ]);
  expect(await registered()).toMatchObject([
    { name: "Asha", code: "10002", joinedOn: "2026-05-01" },
    { name: "Chitra", code: "10003", terminalId: "10001", joinedOn: "2026-04-01" },
  ]);
  expect((await (await start()).send(list, `dryRun=true&batchId=${batch.id}`)).status).toBe(403);
});
