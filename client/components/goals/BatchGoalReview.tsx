import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type BaselineSuggestion, type BatchGoal, goalsApi, newGoal } from "@shared/contract/goals";
import { type Day, formatDay } from "@shared/rules/calendar";
import { formatFigure, goalProblems, improvedBy } from "@shared/rules/goalTerms";
import { formatEvent } from "@shared/rules/swimTimes";
import { Button, ListRow, QueryState, RowGroup, Screen } from "@/components";
import { FieldPair, FormSheet, useZodForm } from "@/components/form";
import { useBaselines } from "@/hooks/goals";
import { useBusyPress } from "@/hooks/useBusyPress";
import { useSave } from "@/hooks/useWrite";
import { newId } from "@/lib/device/ids";
import { toastSaved } from "@/lib/feedback";
import { reportProblems } from "@/lib/goals/reportProblems";
import { NoSwimmersYet } from "./BatchChoice";
import { FigureField } from "./FigureField";

/** `percent` is the gain on each baseline, or for attendance the target itself. */
export type BatchAim = Omit<BatchGoal, "swimmers"> & {
  batchId: string;
  startsOn: Day;
  percent: number;
};
type Figures = Pick<BatchGoal["swimmers"][number], "baseline" | "target">;
type Line = BaselineSuggestion & { figures: Figures | undefined; included: boolean };

function proposedFigures(aim: BatchAim, baseline: number | null): Figures | undefined {
  if (aim.metric === "attendancePct") return { baseline: baseline ?? 0, target: aim.percent };
  if (baseline === null) return undefined;
  const figures = { baseline, target: improvedBy(aim.metric, baseline, aim.percent) };
  return goalProblems({ ...aim, ...figures }).target ? undefined : figures;
}

interface SheetProps {
  aim: BatchAim;
  line: Line;
  onChange: (figures: Figures) => void;
  onClose: () => void;
}

function FiguresSheet({ aim, line, onChange, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation(["goals", "common"]);
  const schema = newGoal.pick({ baseline: true, target: true }).superRefine((figures, context) => {
    reportProblems({ ...aim, ...figures }, context);
  });
  const form = useZodForm(schema, line.figures);
  const field = { control: form.control, metric: aim.metric };
  return (
    <FormSheet
      title={line.swimmerName}
      form={form}
      submitLabel={t("common:done")}
      onSubmit={onChange}
      onClose={onClose}
    >
      <FieldPair>
        <FigureField {...field} name="baseline" label={t("field.baseline")} />
        <FigureField {...field} name="target" label={t("field.target")} />
      </FieldPair>
    </FormSheet>
  );
}

interface Props {
  aim: BatchAim;
  onBack: () => void;
  onSaved: () => void;
}

export function BatchGoalReview({ aim, onBack, onSaved }: Props): ReactElement {
  const { t } = useTranslation("goals");
  const { batchId, percent, ...terms } = aim;
  const { metric, event, course } = terms;
  const baselines = useBaselines({
    batchId,
    metric,
    event: event ?? undefined,
    course: course ?? undefined,
  });
  const [changes, setChanges] = useState<Record<string, Partial<Line>>>({});
  const [editing, setEditing] = useState<Line>();
  const change = ({ swimmerId }: Line, part: Partial<Line>): void =>
    setChanges({ ...changes, [swimmerId]: { ...changes[swimmerId], ...part } });

  const lines = baselines.items.map((suggestion): Line => {
    const figures = proposedFigures(aim, suggestion.baseline);
    return {
      ...suggestion,
      figures,
      included: !!figures && !suggestion.hasGoal,
      ...changes[suggestion.swimmerId],
    };
  });
  const chosen = lines.flatMap(({ swimmerId, figures, included }) =>
    included && figures ? [{ swimmerId, ...figures }] : [],
  );

  const create = useSave(goalsApi.createMany);
  async function save(): Promise<void> {
    const swimmers = chosen.map((one) => ({ ...one, id: newId() }));
    const label = t("batchGoal.label", { count: swimmers.length });
    const saved = await create({ body: { ...terms, swimmers }, label });
    toastSaved(saved, t("batchGoal.saved", { count: swimmers.length }));
    onSaved();
  }
  const saving = useBusyPress(save);

  const describe = ({ figures, hasGoal }: Line): string =>
    [
      figures
        ? `${formatFigure(metric, figures.baseline)} → ${formatFigure(metric, figures.target)}`
        : t("batchGoal.noBaseline"),
      hasGoal && t("batchGoal.hasGoal"),
    ]
      .filter(Boolean)
      .join("\n");

  return (
    <Screen
      title={t("batchGoal.review")}
      subtitle={t(`batchGoal.summary.${metric as Exclude<typeof metric, "weight">}`, {
        percent,
        event: formatEvent(event ?? ""),
        date: formatDay(aim.deadline),
      })}
      onBack={onBack}
      footer={
        <Button
          label={t("batchGoal.save", { count: chosen.length })}
          disabled={chosen.length === 0}
          {...saving}
        />
      }
    >
      <QueryState query={baselines}>
        {() =>
          lines.length === 0 ? (
            <NoSwimmersYet batchId={batchId} />
          ) : (
            <RowGroup>
              {lines.map((line) => (
                <ListRow
                  key={line.swimmerId}
                  title={line.swimmerName}
                  meta={describe(line)}
                  choice={{ role: "checkbox", checked: line.included }}
                  onPress={() =>
                    line.figures ? change(line, { included: !line.included }) : setEditing(line)
                  }
                  action={{
                    icon: "edit-2",
                    label: t("batchGoal.adjust", { name: line.swimmerName }),
                    onPress: () => setEditing(line),
                  }}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
      {editing && (
        <FiguresSheet
          aim={aim}
          line={editing}
          onClose={() => setEditing(undefined)}
          onChange={(figures) => {
            change(editing, { figures, included: true });
            setEditing(undefined);
          }}
        />
      )}
    </Screen>
  );
}
