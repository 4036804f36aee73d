import { z } from "zod";
import { LIMITS } from "../limits";

export const id = z.guid("Choose one from the list.");
/** A create may bring its own id, so that sending it twice makes one record. */
export const clientId = z.guid("An id must be a UUID.").optional();

export const day = z.iso
  .date({ error: ({ input }) => (input ? "That is not a valid date." : "Choose a date.") })
  .refine((value) => value >= "1900" && value < "2200", "Check the year.");
export const month = z
  .string("Choose a month.")
  .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, "Choose a month.");
export const clockTime = z
  .string("Choose a time.")
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Choose a time.");
export const instant = z.iso.datetime({
  offset: true,
  error: "Give a date and time with an offset, such as 2026-06-01T05:30:00+05:30.",
});

const tooLong = (max: number): string => `Keep this to ${max} characters.`;

/** Text that must be filled in; `missing` says what to type. */
export const requiredText = (missing: string, max: number = LIMITS.nameLength): z.ZodString =>
  z.string(missing).trim().min(1, missing).max(max, tooLong(max));
export const note = z.string().trim().max(LIMITS.noteLength, tooLong(LIMITS.noteLength));

export const course = z.enum(["25m", "50m"], "Choose the pool length.");
export type Course = z.infer<typeof course>;

export const photoUrl = z.string().regex(/^\/media\/[0-9a-f-]{36}$/, "Upload the photo first.");

/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()], "Use true or false.");

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  next: string | null;
}
export const pageOf = <T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;
export type Done = typeof DONE;
