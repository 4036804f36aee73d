import { z } from "zod";
import { LIMITS } from "../limits";
import { endpoint } from "./endpoint";
import { clockTime, day, flag, id, instant, pageOf, pageQuery } from "./fields";

const dateOrder = z.enum(["dmy", "mdy"], "Use dmy or mdy.");

/** Values with commas between them in a query string. */
const listOf = <T>(item: z.ZodType<T, string>): z.ZodOptional<z.ZodType<T[], string>> =>
  z
    .string()
    .transform((text) => (text ? text.split(",") : []))
    .pipe(z.array(item).max(LIMITS.importListed))
    .optional();

const readingQuery = z.object({
  dryRun: flag.default(false),
  dateOrder: dateOrder.optional(),
  /** Such as `person:2,date:3`, counting from 0. Saving remembers it for files of this layout. */
  columns: z
    .string()
    .regex(/^\w{1,20}:\d\d?(,\w{1,20}:\d\d?){0,19}$/, "Write columns as person:0,date:1.")
    .optional(),
  /** Leaves `rejected` empty, for a caller that shows only the groups. */
  brief: flag.default(false),
});

const lines = z.array(z.int());

const fileReading = z.object({
  rows: z.int(),
  rejected: z.array(z.object({ line: z.int(), reason: z.string() })),
  rejectedCount: z.int(),
  /** With the first few lines of each. */
  rejectGroups: z.array(z.object({ reason: z.string(), count: z.int(), lines })),
  columns: z.record(z.string(), z.int().optional()),
  /** `open` when the file could be read in the other order too. */
  dates: z.object({ order: dateOrder, open: z.boolean() }),
});
export type FileReading = z.infer<typeof fileReading>;

const sessionLabel = z.object({
  sessionId: id,
  date: day,
  start: clockTime,
  batchName: z.string(),
});
export type SessionLabel = z.infer<typeof sessionLabel>;
const punchStatus = z.enum(["present", "late"]);

const importedSession = sessionLabel.extend({
  present: z.int(),
  late: z.int(),
  roster: z.int(),
  changed: z.int(),
  /** A few punches would make it held, and everyone else absent. */
  stray: z.boolean(),
});
export type ImportedSession = z.infer<typeof importedSession>;

const disagreement = sessionLabel.extend({
  swimmerId: id,
  swimmerName: z.string(),
  punchedAt: instant,
  punchStatus,
  tappedAt: instant,
  /** Null for a mark that was cleared. */
  tapStatus: z.enum(["present", "late", "absent"]).nullable(),
  punchWins: z.boolean(),
});
export type Disagreement = z.infer<typeof disagreement>;

const unclearPunch = sessionLabel.extend({
  /** Pass this in `assign` to count the punch for the session named here. */
  key: z.int(),
  line: z.int(),
  swimmerName: z.string(),
  punchedAt: instant,
  /** The session has no other mark, so counting this punch makes everyone else absent. */
  makesHeld: z.boolean(),
});
export type UnclearPunch = z.infer<typeof unclearPunch>;

const unknownId = z.object({ number: z.string(), name: z.string(), count: z.int(), lines });
export type UnknownId = z.infer<typeof unknownId>;

/** Its lists stop at a few hundred entries; `sessionCount` and the other counts are complete. */
const terminalReport = fileReading.extend({
  /** Null in a dry run. */
  id: id.nullable(),
  /** Marks made or altered. */
  changed: z.int(),
  /** Punches that are a swimmer's first for a session, whether or not they were known before. */
  matched: z.int(),
  repeats: z.int(),
  /** Marks of earlier files that this one takes back, as when their id has moved to another swimmer. */
  withdrawn: z.int(),
  /** The days of the first and last session that the file has punches for. */
  from: day.nullable(),
  to: day.nullable(),
  /** One row's date and time as written, and as understood. */
  example: z.object({ written: z.string(), readAs: instant }).nullable(),
  /** One id, the heading of its column and the swimmer who has it. */
  idExample: z
    .object({ heading: z.string(), number: z.string(), swimmerName: z.string() })
    .nullable(),
  /** A dry run found that the other order of day and month would match more sessions. */
  otherOrderFitsBetter: z.boolean(),
  sessionCount: z.int(),
  sessions: z.array(importedSession),
  disagreementCount: z.int(),
  disagreements: z.array(disagreement),
  unclearCount: z.int(),
  unclear: z.array(unclearPunch),
  unknownIds: z.array(unknownId),
});
export type TerminalReport = z.infer<typeof terminalReport>;

const terminalImport = z.object({
  id,
  fileName: z.string(),
  /** An import that stays `saving` or `undoing` was interrupted, and can be run again. */
  status: z.enum(["saving", "saved", "undoing"]),
  /** The share of its days that are stored, from 0 to 1. */
  progress: z.number(),
  rows: z.int(),
  changed: z.int(),
  from: day.nullable(),
  to: day.nullable(),
  importedAt: instant,
  importedByName: z.string(),
});
export type TerminalImport = z.infer<typeof terminalImport>;

const listedSwimmer = z.object({ line: z.int(), name: z.string(), dob: day });

const swimmerListReport = fileReading.extend({
  /** Registered, or to be registered after a dry run, which gives no `id` or `code`. */
  swimmers: z.array(
    listedSwimmer.extend({
      batchName: z.string(),
      id: id.optional(),
      code: z.string().optional(),
    }),
  ),
  /** `ofLine` is null for a swimmer who is already registered. */
  repeats: z.array(listedSwimmer.extend({ ofLine: z.int().nullable() })),
  /** What `batchId` may be; empty when every row names its batch. */
  batchChoices: z.array(z.object({ id, name: z.string() })),
  /** Batches that the list would take over their capacity. */
  overCapacity: z.array(z.string()),
});
export type SwimmerListReport = z.infer<typeof swimmerListReport>;

export const importsApi = {
  run: endpoint({
    method: "POST",
    path: "/attendance/imports",
    summary: "Import a fingerprint terminal's file, or preview it with `dryRun=true`",
    upload: "table",
    query: readingQuery.extend({
      leaveOut: listOf(id),
      assign: listOf(
        z
          .string()
          .regex(/^\d{1,6}$/, "Use the keys of unclear punches.")
          .transform(Number),
      ),
    }),
    response: terminalReport,
  }),
  list: endpoint({
    method: "GET",
    path: "/attendance/imports",
    summary: "Imported terminal files, newest first",
    query: pageQuery,
    response: pageOf(terminalImport),
  }),
  undo: endpoint({
    method: "DELETE",
    path: "/attendance/imports/:id",
    summary: "Undo an import, restoring the marks that would stand without it",
    response: z.object({ changed: z.int() }),
  }),
  swimmers: endpoint({
    method: "POST",
    path: "/swimmers/imports",
    summary: "Register the swimmers of a list, or preview it with `dryRun=true`",
    upload: "table",
    query: readingQuery.extend({
      /** For rows that name no batch. */
      batchId: id.optional(),
      /** For rows that have no joining date; today by default. */
      joinedOn: day.optional(),
      guardianConsent: flag.default(false),
    }),
    response: swimmerListReport,
  }),
};
