import { type ReactElement, useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { PlanTemplate } from "@shared/contract/plans";
import { Button, Section, Segmented } from "@/components";
import { FieldError } from "@/components/form";
import { toastFailure } from "@/lib/feedback";
import { canSwitchView, draftIn, readDraft, type WorkoutDraft } from "@/lib/plans/draft";
import type { WorkoutValues } from "@/lib/plans/forms";
import { TotalsCard } from "../TotalsCard";
import type { SessionTimes } from "../wording";
import { RowsView } from "./RowsView";
import { TemplateSheet } from "./TemplateSheet";
import { TextView } from "./TextView";

/** The workout of the surrounding form, as text or rows, with its totals. */
export function WorkoutEditor({ session }: { session?: SessionTimes }): ReactElement {
  const { t } = useTranslation("plans");
  const { getValues, setValue } = useFormContext<WorkoutValues>();
  const { field, fieldState } = useController<WorkoutValues, "workout">({ name: "workout" });
  const type = useWatch<WorkoutValues, "type">({ name: "type" });
  const [choosing, setChoosing] = useState(false);
  const { value: draft, onChange } = field;
  const reading = readDraft(draft);
  const isEmpty = reading.rows.length === 0 && !reading.fault;

  function show(view: WorkoutDraft["view"]): void {
    if (view === draft.view) return;
    if (canSwitchView(reading)) onChange(draftIn(view, reading.rows));
    else toastFailure(t("editor.mendFirst"));
  }
  function startFrom(template: PlanTemplate): void {
    if (!getValues("title")) setValue("title", template.title, { shouldValidate: true });
    setValue("type", template.type);
    onChange(draftIn("rows", template.sets));
    setChoosing(false);
  }

  return (
    <Section title={t("editor.workout")}>
      <Segmented
        label={t("editor.view")}
        value={draft.view}
        onChange={show}
        options={[
          { value: "text", label: t("editor.text") },
          { value: "rows", label: t("editor.rows") },
        ]}
      />
      {draft.view === "text" ? (
        <TextView
          text={draft.text}
          onChange={(text) => onChange({ view: "text", text })}
          reading={reading}
          type={type}
        />
      ) : (
        <RowsView
          rows={draft.rows}
          onChange={(rows) => onChange({ view: "rows", rows })}
          faults={reading.rowFaults}
          type={type}
        />
      )}
      {(fieldState.invalid || !isEmpty) && <FieldError message={reading.planFault ?? undefined} />}
      {isEmpty && (
        <Button
          variant="text"
          icon="bookmark"
          label={t("templates.start")}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && <TemplateSheet onChoose={startFrom} onClose={() => setChoosing(false)} />}
      {!reading.fault && <TotalsCard rows={reading.rows} session={session} />}
    </Section>
  );
}
