import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query";
import { expect, it } from "vitest";
import { serializeBounded } from "../queries/bounded";

/** Of reads made in this order, those that a store with room for two keeps. */
function twoKeptOf(...paths) {
  const client = new QueryClient();
  paths.forEach((path, n) => client.setQueryData([path], "x".repeat(10_000), { updatedAt: n + 1 }));
  const text = serializeBounded(dehydrate(client), 25_000);
  expect(text.length).toBeLessThan(25_000);
  const restored = new QueryClient();
  hydrate(restored, JSON.parse(text));
  return restored.getQueriesData({}).map(([[path]]) => path);
}

it("keeps poolside reads first and then the newest, within the budget", () => {
  expect(twoKeptOf("/sessions", "/invoices", "/meals", "/goals")).toEqual(["/sessions", "/goals"]);
});

it("never lets a long calendar push out the registers or the plans", () => {
  const poolside = ["/attendance/poolside", "/plans"];
  expect(twoKeptOf(...poolside, "/sessions", "/sessions/:id")).toEqual(poolside);
});
