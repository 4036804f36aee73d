import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query";
import { expect, it } from "vitest";
import { serializeBounded } from "../queries/bounded";

it("keeps poolside reads first and then the newest, within the budget", () => {
  const client = new QueryClient();
  ["/sessions", "/invoices", "/meals", "/goals"].forEach((path, n) =>
    client.setQueryData([path], "x".repeat(10_000), { updatedAt: n + 1 }),
  );
  const text = serializeBounded(dehydrate(client), 25_000);
  const restored = new QueryClient();
  hydrate(restored, JSON.parse(text));

  expect(text.length).toBeLessThan(25_000);
  expect(restored.getQueriesData({}).map(([[path]]) => path)).toEqual(["/sessions", "/goals"]);
});
