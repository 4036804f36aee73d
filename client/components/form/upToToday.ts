import { t } from "i18next";
import type { z } from "zod";
import type { Day } from "@shared/rules/calendar";
import { today } from "@/lib/clock";

/** The server refuses a future `date` too, but offline that would show only after the sync. */
export const upToToday = <Schema extends z.ZodType<{ date: Day }>>(schema: Schema): Schema =>
  schema.refine(({ date }) => date <= today(), { path: ["date"], error: () => t("form.future") });
