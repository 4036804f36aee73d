import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";
import { startServer } from "./harness";

const server = await startServer();
let academy, admin, pump;
const raise = (more = {}) =>
  admin.post("/tickets", { equipmentId: pump.id, issue: "Seal leaks", priority: "high", ...more });
const openCount = async (query = "") => (await admin.get(`/dashboard${query}`)).openTickets;
const statusOf = async (caller, ...call) => (await caller.send(...call)).status;
async function photo(caller = admin) {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  return (await caller.upload("/media", png, "leak.png")).body.url;
}

beforeEach(async () => {
  academy = await server.academy();
  admin = academy.admin;
  pump = await admin.post("/equipment", { name: "Filter pump", location: "Plant room" });
});

test("a ticket counts as open until it is done, and an edit changes only what it names", async () => {
  const ticket = await raise({ costPaise: 185_050 });
  expect(ticket).toMatchObject({ status: "open", batchId: null, photoUrls: [] });
  await admin.patch(`/tickets/${ticket.id}`, { status: "in_progress" });
  expect(await openCount()).toBe(1);
  expect(await admin.patch(`/tickets/${ticket.id}`, { status: "done" })).toEqual({
    ...ticket,
    status: "done",
  });
  expect(await openCount()).toBe(0);
  expect(await admin.patch(`/tickets/${ticket.id}`, {})).toMatchObject({ status: "done" });
  expect(await admin.patch(`/tickets/${ticket.id}`, { costPaise: null })).toMatchObject({
    costPaise: null,
  });
  expect((await admin.get("/tickets?status=open")).items).toEqual([]);
});

test("a ticket that names no batch counts for every batch", async () => {
  const [juniors, seniors] = [await academy.batch(), await academy.batch({ name: "Seniors" })];
  await raise();
  await raise({ batchId: juniors.id });
  expect(await openCount(`?batchId=${juniors.id}`)).toBe(2);
  expect(await openCount(`?batchId=${seniors.id}`)).toBe(1);
  expect((await admin.get(`/tickets?batchId=${seniors.id}`)).items).toHaveLength(1);
});

test("P1: coaches only read; swimmers and other academies get nothing", async () => {
  const ticket = await raise({ photoUrls: [await photo()] });
  const coach = await academy.coach();
  const child = await academy.swimmer(await academy.batch(), { photoUrl: await photo() });
  const parent = await academy.login(child);
  const stranger = (await server.academy()).admin;
  expect(await coach.get(`/tickets/${ticket.id}`)).toEqual(ticket);
  expect(await statusOf(coach, "GET", ticket.photoUrls[0])).toBe(200);
  expect((await stranger.get("/tickets")).items).toEqual([]);
  for (const [caller, ...call] of [
    [coach, "PATCH", `/tickets/${ticket.id}`, { status: "done" }],
    [coach, "POST", "/equipment", { name: "Clock", location: "Deck" }],
    [parent, "GET", "/tickets"],
    [parent, "GET", ticket.photoUrls[0]],
    [stranger, "GET", `/tickets?equipmentId=${pump.id}`],
    [stranger, "POST", "/tickets", { equipmentId: pump.id, issue: "x", priority: "low" }],
    [admin, "PATCH", `/tickets/${ticket.id}`, { photoUrls: [await photo(stranger)] }],
    [admin, "POST", "/tickets", { ...ticket, id: child.id, photoUrls: [] }],
  ]) {
    expect(await statusOf(caller, ...call), call.join(" ")).toBe(403);
  }
});

test("photos stay through an edit, and go when removed or with their ticket", async () => {
  const [first, second] = [await photo(), await photo()];
  const { id } = await raise({ photoUrls: [first, second] });
  expect((await admin.patch(`/tickets/${id}`, { status: "done" })).photoUrls).toEqual([
    first,
    second,
  ]);
  await admin.patch(`/tickets/${id}`, { photoUrls: [second] });
  expect(await statusOf(admin, "GET", first)).toBe(403);
  expect(await statusOf(admin, "GET", second)).toBe(200);
  await admin.delete(`/tickets/${id}`);
  expect(await statusOf(admin, "GET", second)).toBe(403);
});

test("equipment is edited, and deleted only once it has no tickets", async () => {
  await admin.patch(`/equipment/${pump.id}`, { purchasedAt: "2024-02-29" });
  expect((await admin.get("/equipment")).items).toEqual([{ ...pump, purchasedAt: "2024-02-29" }]);
  const { id } = await raise();
  expect(await statusOf(admin, "DELETE", `/equipment/${pump.id}`)).toBe(409);
  await admin.delete(`/tickets/${id}`);
  await admin.delete(`/equipment/${pump.id}`);
  expect((await admin.get("/equipment")).items).toEqual([]);
});

test.each([
  ["issue", " "],
  ["priority", "urgent"],
  ["costPaise", -1],
  ["costPaise", 10.5],
  ["costPaise", 1e15],
])("%s of %j is refused at its field", async (field, value) => {
  const body = { equipmentId: pump.id, issue: "Leak", priority: "low", [field]: value };
  const { status, body: answer } = await admin.send("POST", "/tickets", body);
  expect([status, Object.keys(answer.error.fields)]).toEqual([400, [field]]);
});

test("a purchase is a date, or an instant that falls on one in India", async () => {
  const bought = async (purchasedAt) =>
    (await admin.patch(`/equipment/${pump.id}`, { purchasedAt })).purchasedAt;
  expect(await bought("2026-04-30")).toBe("2026-04-30");
  expect(await bought("2026-04-30T23:45:00Z")).toBe("2026-05-01");
  await expect(bought("9999-12-31T23:45:00Z")).rejects.toThrow("400");
});
