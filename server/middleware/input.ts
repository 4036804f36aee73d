import type { z } from "zod";
import { LIMITS } from "@shared/limits";
import { HttpError, invalid } from "../errors";

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Visits each string with the key it stands under, refusing what no route could store. */
export function eachText(
  value: unknown,
  visit: (key: string, text: string) => void,
  key = "",
  depth = 0,
): void {
  if (typeof value === "string") {
    if (UNSTORABLE.test(value))
      throw invalid("The text holds a character that cannot be saved.", key);
    visit(key, value);
  } else if (value && typeof value === "object") {
    if (depth > LIMITS.jsonDepth) throw invalid("The request is nested too deeply.");
    if (Array.isArray(value)) for (const inner of value) eachText(inner, visit, key, depth + 1);
    else for (const name in value) eachText(value[name as keyof object], visit, name, depth + 1);
  }
}

export function parseInput(schema: z.ZodType | undefined, given: unknown): unknown {
  const result = schema?.safeParse(given ?? {});
  if (!result?.error) return result?.data;
  const problems = result.error.issues
    .slice(0, 50)
    .map(({ path, message }) => [path.join("."), message] as const);
  const [field, message] = problems[0] ?? ["", ""];
  // The contract's own messages are sentences; zod's stock ones need the field's name.
  const sentence = message.endsWith(".") || !field ? message : `${field}: ${message}`;
  throw new HttpError(400, "invalid", sentence, Object.fromEntries(problems.reverse()));
}
