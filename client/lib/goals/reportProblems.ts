import type { z } from "zod";
import { goalProblems } from "@shared/rules/goalTerms";

/** Shows each problem of a goal's terms at its field of the form. */
export function reportProblems(
  terms: Parameters<typeof goalProblems>[0],
  context: z.RefinementCtx,
): void {
  for (const [field, message] of Object.entries(goalProblems(terms))) {
    context.addIssue({ code: "custom", path: [field], message });
  }
}
