import { z } from "zod";
import { endpoint } from "./endpoint";
import { course, id, instant, requiredText } from "./fields";

export const academy = z.object({
  id,
  name: z.string(),
  city: z.string(),
  course,
  lateAfterMinutes: z.int(),
  invoiceDueDays: z.int(),
  ownerUid: id,
  createdAt: instant,
});
export type Academy = z.infer<typeof academy>;

const upTo = (max: number, message: string): z.ZodInt =>
  z.int(message).min(0, message).max(max, message);

export const academySettings = z.object({
  name: requiredText("Enter the academy's name."),
  city: requiredText("Enter the city."),
  course,
  lateAfterMinutes: upTo(60, "Enter 0 to 60 minutes."),
  invoiceDueDays: upTo(90, "Enter 0 to 90 days."),
});

export const academyApi = {
  get: endpoint({
    method: "GET",
    path: "/academy",
    summary: "The caller's academy",
    response: academy,
  }),
  update: endpoint({
    method: "PATCH",
    path: "/academy",
    summary: "Change the academy's details and settings",
    body: academySettings.partial(),
    response: academy,
  }),
};
