import { type PlanTemplate, planTemplatesApi } from "@shared/contract/plans";
import { workoutMetres } from "@shared/rules/workout";
import type { Overlaid } from "@/lib/outbox/overlay";
import { type ApiList, useApiList } from "./useApi";
import { useOverlay } from "./usePending";

const measured = (template: Omit<PlanTemplate, "distanceM">): PlanTemplate => ({
  ...template,
  distanceM: workoutMetres(template.sets),
});

export function usePlanTemplates(): ApiList<Overlaid<PlanTemplate>> {
  return useOverlay(useApiList(planTemplatesApi.list, {}, { all: true }), {
    create: planTemplatesApi.create,
    draft: measured,
    update: planTemplatesApi.update,
    edit: (template, changes) => measured({ ...template, ...changes }),
    remove: planTemplatesApi.remove,
  });
}
