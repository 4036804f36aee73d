import { z } from "zod";
import { endpoint } from "./endpoint";
import { done, id, instant, pageOf, pageQuery } from "./fields";

export const notification = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  at: instant,
  read: z.boolean(),
  /** What it is about, so that the app can open it. */
  topic: z.enum(["schedule", "goal", "invoice", "attendance"]).nullable(),
  topicId: id.nullable(),
});
export type AppNotification = z.infer<typeof notification>;

export const notificationsApi = {
  list: endpoint({
    method: "GET",
    path: "/notifications",
    summary: "The caller's notifications, newest first",
    query: pageQuery,
    response: pageOf(notification),
  }),
  markRead: endpoint({
    method: "POST",
    path: "/notifications/read",
    summary: "Mark the caller's notifications as read, up to a moment",
    body: z.object({ upTo: instant }),
    response: done,
  }),
};
