import { plansApi, planTemplatesApi } from "@shared/contract/plans";
import { completePlan, undoCompletion } from "../services/plans/completions";
import { copyLastWeek } from "../services/plans/copyWeek";
import { getPlan, listPlans } from "../services/plans/read";
import { planSquad } from "../services/plans/squad";
import {
  createTemplate,
  deleteTemplate,
  listTemplates,
  updateTemplate,
} from "../services/plans/templates";
import { createPlan, deletePlan, updatePlan } from "../services/plans/write";
import { EVERYONE, route, STAFF, type Route } from "./route";

const staff = { roles: STAFF };
const staffPlan = { roles: STAFF, record: "plans" } as const;
// A plan has many swimmers, so its services check that it is for the one who asks.
const ownPlan = { roles: EVERYONE, record: "plans" } as const;
const template = { roles: STAFF, record: "planTemplates" } as const;

export const plansRoutes: Route[] = [
  route(plansApi.list, { roles: EVERYONE }, ({ ctx, query }) => listPlans(ctx, query)),
  route(plansApi.get, ownPlan, ({ ctx, record }) => getPlan(ctx, record.id)),
  route(plansApi.create, staff, ({ ctx, body }) => createPlan(ctx, body)),
  route(plansApi.update, staffPlan, ({ ctx, record, body }) => updatePlan(ctx, record.id, body)),
  route(plansApi.remove, staffPlan, ({ ctx, record }) => deletePlan(ctx, record.id)),
  route(plansApi.copyWeek, staff, ({ ctx, body }) => copyLastWeek(ctx, body)),
  route(plansApi.squad, staffPlan, ({ ctx, record }) => planSquad(ctx, record.id)),
  route(plansApi.complete, ownPlan, ({ ctx, record, body }) => completePlan(ctx, record.id, body)),
  route(plansApi.undoCompletion, ownPlan, ({ ctx, record, query }) =>
    undoCompletion(ctx, record.id, query.swimmerId),
  ),

  route(planTemplatesApi.list, staff, ({ ctx, query }) => listTemplates(ctx, query)),
  route(planTemplatesApi.create, staff, ({ ctx, body }) => createTemplate(ctx, body)),
  route(planTemplatesApi.update, template, ({ ctx, record, body }) =>
    updateTemplate(ctx, record, body),
  ),
  route(planTemplatesApi.remove, template, ({ ctx, record }) => deleteTemplate(ctx, record.id)),
];
