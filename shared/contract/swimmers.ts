import { z } from "zod";
import { LIMITS } from "../limits";
import { normaliseMobile, normaliseSwimmerNumber } from "../rules/people";
import { endpoint } from "./endpoint";
import {
  clientId,
  day,
  flag,
  id,
  instant,
  note,
  pageOf,
  pageQuery,
  photoUrl,
  requiredText,
} from "./fields";
import { issuedInvite } from "./members";

export const gender = z.enum(["female", "male", "other"], "Choose a gender.");
export type Gender = z.infer<typeof gender>;

export const swimmer = z.object({
  id,
  academyId: id,
  code: z.string(),
  terminalId: z.string().nullable(),
  name: z.string(),
  dob: day,
  gender,
  /** The main batch. */
  batchId: id,
  batchName: z.string(),
  guardianName: z.string(),
  guardianContact: z.string(),
  consentAt: instant,
  medicalNotes: z.string(),
  photoUrl: z.string().nullable(),
  joinedOn: day,
  leftOn: day.nullable(),
  active: z.boolean(),
});
export type Swimmer = z.infer<typeof swimmer>;

const tidied = (tidy: (typed: string) => string | null, message: string): z.ZodString =>
  z
    .string(message)
    .max(40, { error: message, abort: true })
    .refine((typed) => tidy(typed) !== null, message)
    .overwrite((typed) => tidy(typed) ?? typed);

const terminalId = tidied(normaliseSwimmerNumber, "A terminal id is a number above zero.");

export const swimmerDetails = z.object({
  name: requiredText("Enter the swimmer's name."),
  dob: day,
  gender,
  batchId: id,
  guardianName: requiredText("Enter the guardian's name."),
  guardianContact: tidied(normaliseMobile, "Enter a ten-digit mobile number."),
  medicalNotes: note.optional(),
  photoUrl: photoUrl.nullish(),
  terminalId: terminalId.nullish(),
  joinedOn: day.optional(),
});

export const registrationForm = swimmerDetails.extend({
  id: clientId,
  guardianConsent: z.literal(true, "The guardian's consent is needed to register a child."),
});
export type Registration = z.output<typeof registrationForm>;

export const swimmersApi = {
  list: endpoint({
    method: "GET",
    path: "/swimmers",
    summary: "Swimmers by name; active ones unless `active=false`",
    query: pageQuery.extend({
      search: z.string().max(LIMITS.nameLength).optional(),
      batchId: id.optional(),
      active: flag.default(true),
    }),
    response: pageOf(swimmer),
  }),
  get: endpoint({
    method: "GET",
    path: "/swimmers/:id",
    summary: "One swimmer",
    response: swimmer,
  }),
  register: endpoint({
    method: "POST",
    path: "/swimmers",
    summary: "Register a swimmer",
    body: registrationForm,
    response: swimmer.extend({ inviteCode: z.string() }),
  }),
  update: endpoint({
    method: "PATCH",
    path: "/swimmers/:id",
    summary: "Edit a swimmer; a new `batchId` is a transfer, and `active` takes them off or back",
    body: swimmerDetails
      .partial()
      .extend({ active: z.boolean().optional(), effectiveOn: day.optional() }),
    response: swimmer,
  }),
  deactivate: endpoint({
    method: "DELETE",
    path: "/swimmers/:id",
    summary: "Mark a swimmer inactive, keeping their history and invoices",
    response: swimmer,
  }),
  reissueInvite: endpoint({
    method: "POST",
    path: "/swimmers/:id/invite",
    summary: "Issue a new invite code for the swimmer's login, ending the old one",
    response: issuedInvite,
  }),
};
