import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { day } from "@shared/contract/fields";
import { QueryState, Screen } from "@/components";
import { PlanForm } from "@/components/plans/editor/PlanForm";
import { useScheduledSession } from "@/hooks/sessions";
import { usePlan } from "@/hooks/plans";
import { usePlanTemplates } from "@/hooks/planTemplates";
import { useToday } from "@/lib/clock";
import { type PlanValues, workoutValues } from "@/lib/plans/forms";
import type { ScreenProps } from "@/navigation/routes";

export default function PlanEditorScreen({
  route,
  navigation,
}: ScreenProps<"PlanEditor">): ReactElement {
  const { t } = useTranslation("plans");
  const { planId, copyOf, sessionId, templateId, date } = route.params ?? {};
  const today = useToday();
  const plan = usePlan(planId ?? copyOf, date);
  const session = useScheduledSession(sessionId);
  const templates = usePlanTemplates();
  const title = t(planId ? "editor.edit" : copyOf ? "editor.copy" : "editor.new");
  const awaited = (planId ?? copyOf) ? plan : sessionId ? session : templateId ? templates : null;

  // Taken once, so that a refetch can never replace a form that is being filled in.
  const [initial, setInitial] = useState<PlanValues>();
  if (!initial && (!awaited || awaited.data)) {
    const source = plan.data;
    setInitial({
      ...workoutValues(source ?? templates.items.find(({ id }) => id === templateId)),
      date:
        (planId && source?.date) ||
        (session.data?.date ?? (copyOf ? today : (day.safeParse(date).data ?? today))),
      audience: source && !source.sessionId ? "assignees" : "session",
      sessionId: (planId ? source?.sessionId : sessionId) ?? null,
      batchIds: source?.assignees.batchIds ?? [],
      swimmerIds: source?.assignees.swimmerIds ?? [],
    });
  }

  if (!initial) {
    return (
      <Screen compact title={title}>
        {awaited && <QueryState<unknown> query={awaited}>{() => null}</QueryState>}
      </Screen>
    );
  }
  return (
    <PlanForm
      title={title}
      planId={planId}
      initial={initial}
      onSaved={(saved) =>
        (planId ?? sessionId) && navigation.canGoBack()
          ? navigation.goBack()
          : navigation.replace("Plan", saved)
      }
    />
  );
}
