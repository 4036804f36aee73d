import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { PlanType } from "@shared/contract/plans";
import type { WorkoutRow } from "@shared/contract/workout";
import type { RowPath } from "@shared/rules/workout";
import { moveRow, rowAt, shiftPath, spliceRows } from "@shared/rules/workoutEdits";
import { Button, Card, IconButton, Row, RowGroup, Stack, Text } from "@/components";
import { toast } from "@/lib/feedback";
import { haptics } from "@/lib/haptics";
import { EditableRow } from "./EditableRow";
import { RowSheet } from "./RowSheet";

type Kind = WorkoutRow["kind"];
const KINDS: Record<PlanType, Kind[]> = {
  swim: ["swim", "round", "section", "rest", "note", "exercise"],
  dryland: ["exercise", "round", "section", "rest", "note"],
};

interface Props {
  rows: WorkoutRow[];
  onChange: (rows: WorkoutRow[]) => void;
  faults: Map<string, string>;
  type: PlanType;
}

export function RowsView({ rows, onChange, faults, type }: Props): ReactElement {
  const { t } = useTranslation("plans");
  const [path, choose] = useState<RowPath>([]);
  const [sheet, setSheet] = useState<{ kind: Kind; row?: WorkoutRow } | null>(null);
  const chosen = rowAt(rows, path);

  function apply(change: { rows: WorkoutRow[]; path: RowPath } | null): void {
    if (!change) return;
    haptics.tap();
    onChange(change.rows);
    choose(change.path);
  }
  const put = (place: RowPath, replacing: number, ...added: WorkoutRow[]): void =>
    apply({ rows: spliceRows(rows, place, replacing, ...added), path: added.length ? place : [] });
  function remove(): void {
    put(path, 1);
    toast(t("editor.removed"), { undo: () => onChange(rows) });
  }

  const [addLabel, addAt] =
    chosen?.kind === "round"
      ? [t("editor.addInside"), [...path, chosen.sets.length]]
      : chosen
        ? [t("editor.addAfter"), shiftPath(path, 1)]
        : [t("editor.addAtEnd"), [rows.length]];
  const [up, down] = [moveRow(rows, path, -1), moveRow(rows, path, 1)];
  const tools = chosen && (
    <Row gap="none" justify="space-around" wrap>
      <IconButton
        icon="edit-2"
        tone="accent"
        label={t("editor.editRow")}
        onPress={() => setSheet({ kind: chosen.kind, row: chosen })}
      />
      <IconButton icon="arrow-up" label={t("editor.up")} disabled={!up} onPress={() => apply(up)} />
      <IconButton
        icon="arrow-down"
        label={t("editor.down")}
        disabled={!down}
        onPress={() => apply(down)}
      />
      <IconButton
        icon="copy"
        label={t("editor.duplicate")}
        onPress={() => put(shiftPath(path, 1), 0, chosen)}
      />
      <IconButton icon="trash-2" tone="bad" label={t("editor.remove")} onPress={remove} />
    </Row>
  );

  return (
    <Stack>
      {rows.length === 0 ? (
        <Card>
          <Text tone="neutral">{t("editor.noRows")}</Text>
        </Card>
      ) : (
        <RowGroup>
          {rows.map((row, index) => (
            <EditableRow
              key={index}
              row={row}
              path={[index]}
              chosen={path}
              onChoose={choose}
              faults={faults}
              tools={tools}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="label">{addLabel}</Text>
      <Row wrap>
        {KINDS[type].map((kind) => (
          <Button
            key={kind}
            small
            variant="secondary"
            icon="plus"
            label={t(`kinds.${kind}`)}
            aria-label={t("editor.addKind", { kind: t(`kinds.${kind}`).toLowerCase() })}
            onPress={() => setSheet({ kind })}
          />
        ))}
      </Row>
      {sheet && (
        <RowSheet
          {...sheet}
          onClose={() => setSheet(null)}
          onSave={(saved) => {
            if (sheet.row) put(path, 1, ...saved);
            else put(addAt, 0, ...saved);
            setSheet(null);
          }}
        />
      )}
    </Stack>
  );
}
