import { z } from "zod";
import { LIMITS } from "../limits";
import { daysBetween } from "../rules/calendar";
import { endpoint } from "./endpoint";
import { clientId, clockTime, day, id, instant, month, pageOf, pageQuery } from "./fields";

const status = z.enum(["present", "late", "absent"]);
const statusOrCleared = z.enum(
  [...status.options, "cleared"],
  "A mark is present, late, absent or cleared.",
);
const method = z.enum(["tap", "qr", "biometric"], "The method is tap, qr or biometric.");

const newMark = z.object({
  id: clientId,
  sessionId: id,
  swimmerId: id,
  status: statusOrCleared,
  method,
  markedAt: instant,
  /** Made by "mark the rest", so it only fills a gap. */
  fill: z.boolean().optional(),
  /** Withdraws the caller's mark with this id. `status` is then only what the phone shows. */
  undoes: id.optional(),
});
export type NewMark = z.output<typeof newMark>;

const newMarks = z
  .array(newMark)
  .min(1, "Send at least one mark.")
  .max(LIMITS.marksPerSave, "Send fewer marks at once.")
  .refine(
    (marks) => marks.every(({ sessionId }) => sessionId === marks[0]?.sessionId),
    "Send one session's marks at a time.",
  );

const shownMark = z.object({
  id: z.string(),
  status,
  method,
  fill: z.boolean(),
  markedAt: instant,
  markedBy: id,
  markedByName: z.string(),
});
export type ShownMark = z.infer<typeof shownMark>;

const mark = shownMark.extend({ sessionId: id, swimmerId: id });
export type Mark = z.infer<typeof mark>;

const pastMark = shownMark.extend({
  status: statusOrCleared,
  inForce: z.boolean(),
  undone: z.boolean(),
});
export type PastMark = z.infer<typeof pastMark>;

const marksAnswer = z.object({
  /** What is now in force for the swimmers in the request. */
  items: z.array(mark.omit({ markedByName: true })),
  /** Swimmers whose mark from this request gave way to someone else's. */
  lost: z.array(
    z.object({ swimmerId: id, swimmerName: z.string(), status: statusOrCleared, by: z.string() }),
  ),
});
export type MarksAnswer = z.infer<typeof marksAnswer>;

const registerSession = z.object({
  id,
  batchId: id,
  batchName: z.string(),
  /** The substitute, when there is one. */
  coachUid: id,
  date: day,
  start: clockTime,
  end: clockTime,
  status: z.enum(["planned", "held", "cancelled"]),
});
export type RegisterSession = z.infer<typeof registerSession>;

const registerSwimmer = z.object({
  id,
  name: z.string(),
  code: z.string(),
  photoUrl: z.string().nullable(),
  medicalNotes: z.string(),
  /** The body parts with an injury that is not cleared. */
  injuries: z.array(z.string()),
});
export type RegisterSwimmer = z.infer<typeof registerSwimmer>;

const registerRow = registerSwimmer.extend({ guest: z.boolean(), mark: shownMark.nullable() });
export type RegisterRow = z.infer<typeof registerRow>;

const register = z.object({ session: registerSession, rows: z.array(registerRow) });
export type Register = z.infer<typeof register>;

/** The swimmer's and the marker's places in their lists, and the instant in milliseconds. */
const packedMark = z.tuple([z.int(), z.int(), status, method, z.boolean(), z.int()]);

/** Many registers in little room: each swimmer, roster and marker appears once. */
const poolside = z.object({
  swimmers: z.array(registerSwimmer),
  markers: z.array(z.object({ uid: id, name: z.string() })),
  rosters: z.array(z.array(z.int())),
  sessions: z.array(registerSession.extend({ roster: z.int(), marks: z.array(packedMark) })),
});
export type Poolside = z.infer<typeof poolside>;

const counts = z.object({
  held: z.int(),
  present: z.int(),
  late: z.int(),
  absent: z.int(),
  pct: z.number().nullable(),
});
const summary = counts.extend({ extra: z.int() });
export type Summary = z.infer<typeof summary>;

const calendarEntry = registerSession
  .pick({ id: true, batchName: true, date: true, start: true })
  .extend({ status: status.nullable(), guest: z.boolean() });
export type CalendarEntry = z.infer<typeof calendarEntry>;

const breakdown = z.object({
  total: summary,
  batches: z.array(counts.extend({ batchId: id, name: z.string(), sessions: z.int() })),
  days: z.array(counts.extend({ date: day })),
});
export type Breakdown = z.infer<typeof breakdown>;

const swimmerAtRisk = counts.extend({
  swimmerId: id,
  name: z.string(),
  photoUrl: z.string().nullable(),
  guardianName: z.string(),
  guardianContact: z.string(),
  absentRunning: z.int(),
});
export type SwimmerAtRisk = z.infer<typeof swimmerAtRisk>;

const range = z
  .object({ from: day, to: day, batchId: id.optional() })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "End on or after the start." })
  .refine(({ from, to }) => !(daysBetween(from, to) > LIMITS.reportDays), {
    path: ["to"],
    error: "Choose a shorter period.",
  });

export const attendanceApi = {
  mark: endpoint({
    method: "POST",
    path: "/attendance",
    summary: "Mark one swimmer, or send an array of one session's marks",
    body: z.union([newMark, newMarks], {
      // A union would only say that neither shape fits.
      error(issue) {
        const shapes = issue.code === "invalid_union" ? issue.errors : [];
        const first = shapes[Number(Array.isArray(issue.input))]?.[0];
        return first && `Check ${first.path.join(".") || "the marks"}: ${first.message}`;
      },
    }),
    response: marksAnswer,
  }),
  list: endpoint({
    method: "GET",
    path: "/attendance",
    summary: "The marks in force for a session or a swimmer, newest first",
    query: pageQuery.extend({ sessionId: id.optional(), swimmerId: id.optional() }),
    response: pageOf(mark),
  }),
  history: endpoint({
    method: "GET",
    path: "/attendance/history",
    summary: "Every mark made for one swimmer in one session, newest first",
    query: z.object({ sessionId: id, swimmerId: id }),
    response: pageOf(pastMark),
  }),
  register: endpoint({
    method: "GET",
    path: "/sessions/:id/register",
    summary: "A session's roster and guests, with their marks and medical flags",
    response: register,
  }),
  poolside: endpoint({
    method: "GET",
    path: "/attendance/poolside",
    summary: "The registers that the caller's phone keeps for use with no signal",
    response: poolside,
  }),
  summary: endpoint({
    method: "GET",
    path: "/attendance/summary",
    summary: "Pooled attendance of the academy, a batch or a swimmer",
    query: range.safeExtend({ swimmerId: id.optional() }),
    response: summary,
  }),
  calendar: endpoint({
    method: "GET",
    path: "/attendance/calendar",
    summary: "One swimmer's held sessions in a month",
    query: z.object({ swimmerId: id, month }),
    response: z.object({ summary, sessions: z.array(calendarEntry) }),
  }),
  breakdown: endpoint({
    method: "GET",
    path: "/attendance/breakdown",
    summary: "Attendance by batch and by day",
    query: range,
    response: breakdown,
  }),
  notTaken: endpoint({
    method: "GET",
    path: "/attendance/not-taken",
    summary: "Sessions that ended with no register taken, newest first",
    query: range.safeExtend(pageQuery.shape),
    response: pageOf(registerSession),
  }),
  atRisk: endpoint({
    method: "GET",
    path: "/attendance/at-risk",
    summary: "Swimmers under 75% or absent three times running in the last 30 days, lowest first",
    query: z.object({ batchId: id.optional() }),
    response: pageOf(swimmerAtRisk),
  }),
  monthCsv: endpoint({
    method: "GET",
    path: "/attendance/register.csv",
    summary: "A month's register, one line for each swimmer in each batch",
    query: z.object({ month, batchId: id.optional() }),
    response: "text/csv",
  }),
};
