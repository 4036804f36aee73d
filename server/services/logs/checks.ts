import type { z } from "zod";
import type { Day, Month } from "@shared/rules/calendar";
import { invalid } from "../../errors";
import type { Context } from "../context";

export function requirePast(ctx: Context, when: Day | Month, field = "date"): void {
  if (when > ctx.today) throw invalid(`This ${field} is in the future.`, field);
}

/** An edit may name one field, so rules that join several are checked on the whole record. */
export function edited<Output>(schema: z.ZodType<Output>, record: object, changes: object): Output {
  const result = schema.safeParse({ ...record, ...changes });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalid(issue?.message ?? result.error.message, issue?.path.join("."));
}
