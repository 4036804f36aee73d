import { expect, it } from "vitest";
import { swimmersApi } from "@shared/contract/swimmers";
import { isUnseen, overlay } from "../outbox/overlay";
import { outboxRig } from "./outboxRig";

const { register, update, deactivate } = swimmersApi;
const rules = {
  create: register,
  draft: (body) => (body.name === "Elsewhere" ? null : body),
  update,
  remove: deactivate,
};
const write = ({ method, path }, state, rest) => ({ method, path, state, ...rest });
const rows = [
  { id: "a", name: "Asha" },
  { id: "b", name: "Bala" },
];

it("lays creates, edits and deletes over a list", () => {
  const writes = [
    write(register, "pending", { body: { id: "c", name: "Charu" } }),
    write(register, "pending", { body: { id: "e", name: "Elsewhere" } }),
    write(update, "sent", { targetId: "a", body: { name: "Asha R" } }),
    write(deactivate, "pending", { targetId: "b" }),
  ];
  expect(overlay(rows, writes, rules)).toEqual([
    { id: "c", name: "Charu", sync: "pending" },
    { id: "a", name: "Asha R" },
  ]);
});

it("shows the server's record under a refused edit or delete", () => {
  const writes = [
    write(update, "failed", { targetId: "a", body: { name: "Wrong" } }),
    write(deactivate, "failed", { targetId: "b" }),
  ];
  expect(overlay(rows, writes, rules)).toEqual(rows.map((row) => ({ ...row, sync: "failed" })));
});

it("does not double a create that the read already has", () => {
  expect(overlay(rows, [write(register, "sent", { body: { id: "b", name: "B" } })], rules)).toEqual(
    rows,
  );
});

it("keeps a sent write over reads that started before its answer, also after a restart", async () => {
  const rig = await outboxRig();
  const before = rig.outbox.tick();
  await rig.outbox.submit({ method: "POST", path: "/swimmers", label: "Charu", body: {} });
  await rig.restart();
  const [sent] = rig.outbox.all();
  expect([isUnseen(sent, before), isUnseen(sent, rig.outbox.tick())]).toEqual([true, false]);
});
