import { attendanceApi as api } from "@shared/contract/attendance";
import { monthRange } from "@shared/rules/calendar";
import { summarise, summaryOf, swimmerSessions, tallyOf } from "../services/attendance/counts";
import { saveMarks } from "../services/attendance/marking";
import { monthCsv } from "../services/attendance/monthCsv";
import {
  listMarks,
  readHistory,
  readPoolside,
  readRegister,
} from "../services/attendance/register";
import { listAtRisk, listNotTaken, readBreakdown } from "../services/attendance/reports";
import { swimmerInView } from "../services/context";
import { EVERYONE, route, STAFF, type Route } from "./route";

const staff = { roles: STAFF };
const everyone = { roles: EVERYONE };

export const attendanceRoutes: Route[] = [
  route(api.mark, { ...staff, ownIds: true }, ({ ctx, body }) => saveMarks(ctx, [body].flat())),
  route(api.list, everyone, ({ ctx, query }) => listMarks(ctx, query)),
  route(api.history, staff, ({ ctx, query }) => readHistory(ctx, query)),
  route(api.register, { ...staff, record: "sessions" }, ({ ctx, record }) =>
    readRegister(ctx, record.id),
  ),
  route(api.poolside, staff, ({ ctx }) => readPoolside(ctx)),
  route(api.summary, everyone, ({ ctx, query }) =>
    summarise(ctx, query, swimmerInView(ctx, query.swimmerId)),
  ),
  route(api.calendar, everyone, async ({ ctx, query }) => {
    const sessions = await swimmerSessions(ctx, query.swimmerId, monthRange(query.month));
    return { sessions, summary: summaryOf(sessions.map(tallyOf)) };
  }),
  route(api.breakdown, staff, ({ ctx, query }) => readBreakdown(ctx, query)),
  route(api.notTaken, staff, ({ ctx, query }) => listNotTaken(ctx, query)),
  route(api.atRisk, staff, ({ ctx, query }) => listAtRisk(ctx, query.batchId)),
  route(api.monthCsv, staff, ({ ctx, query }) => monthCsv(ctx, query.month, query.batchId)),
];
