import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatClockTime } from "@shared/rules/calendar";
import { ChoiceField, DateField, SelectField } from "@/components/form";
import { SwimmerField } from "@/components/swimmers/SwimmerPicker";
import type { Session } from "@shared/contract/sessions";
import { useBatchNames } from "@/hooks/batches";
import type { PlanValues } from "@/lib/plans/forms";
import { dotted } from "../wording";

/** When a plan is swum and by whom. `sessions` are those of the chosen date. */
export function AudienceFields({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation("plans");
  const { control } = useFormContext<PlanValues>();
  const audience = useWatch({ control, name: "audience" });
  const batchNames = useBatchNames();
  return (
    <>
      <DateField control={control} name="date" label={t("editor.date")} />
      <ChoiceField
        control={control}
        name="audience"
        label={t("editor.for")}
        options={[
          { value: "session", label: t("editor.forSession") },
          { value: "assignees", label: t("editor.forAssignees") },
        ]}
      />
      {audience === "session" ? (
        <SelectField
          control={control}
          name="sessionId"
          label={t("editor.session")}
          hint={sessions.length === 0 ? t("editor.noSessions") : undefined}
          options={sessions.map(({ id, start, batchId }) => ({
            value: id,
            label: dotted(formatClockTime(start), batchNames.get(batchId)),
          }))}
        />
      ) : (
        <>
          <SelectField
            control={control}
            name="batchIds"
            label={t("editor.batches")}
            multiple
            options={[...batchNames].map(([value, label]) => ({ value, label }))}
          />
          <SwimmerField control={control} name="swimmerIds" label={t("editor.swimmers")} multiple />
        </>
      )}
    </>
  );
}
