import type { z } from "zod";

export const isBlank = (value: unknown): boolean =>
  value === null || value === undefined || (typeof value === "string" && value.trim() === "");

function swapBlanks(value: unknown, paths: Set<string>, blank: unknown, at: string[]): unknown {
  if (isBlank(value)) return paths.has(at.join(".")) ? blank : value;
  const swap = (inner: unknown, key: string | number): unknown =>
    swapBlanks(inner, paths, blank, [...at, String(key)]);
  if (Array.isArray(value)) return value.map(swap);
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, swap(inner, key)]));
}

/** Gives each empty field the blank that its schema takes: an empty text, null, or left out. */
export function fitBlanks<Values>(schema: z.ZodType, values: Values): Values {
  const refusedIn = (tried: unknown): Set<string> =>
    new Set(schema.safeParse(tried).error?.issues.map(({ path }) => path.join(".")));
  let fitted: unknown = values;
  for (const blank of [null, undefined]) {
    const refused = refusedIn(fitted);
    for (const path of refusedIn(swapBlanks(fitted, refused, blank, []))) refused.delete(path);
    fitted = swapBlanks(fitted, refused, blank, []);
  }
  return fitted as Values;
}
