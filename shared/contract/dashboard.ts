import { z } from "zod";
import { endpoint } from "./endpoint";
import { day, id } from "./fields";

export const dashboard = z.object({
  activeSwimmers: z.int(),
  attendanceTodayPct: z.number(),
  feesOverduePaise: z.int(),
  goalsOnTrack: z.int(),
  openTickets: z.int(),
  /** Swim metres logged in each of the last six weeks, oldest first. */
  training: z.array(z.object({ week: day, distanceM: z.int() })),
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardApi = {
  get: endpoint({
    method: "GET",
    path: "/dashboard",
    summary: "The academy's figures, for all batches or one",
    query: z.object({ batchId: id.optional() }),
    response: dashboard,
  }),
};
