import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { WorkoutRow } from "@shared/contract/workout";
import type { RowPath } from "@shared/rules/workout";
import { Text, Touchable } from "@/components";
import { SIZE, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { RoundBracket } from "../RoundBracket";
import { WorkoutLine } from "../WorkoutLine";

interface Props {
  row: WorkoutRow;
  path: RowPath;
  chosen: RowPath;
  onChoose: (path: RowPath) => void;
  faults: Map<string, string>;
  /** Shown under the chosen row. */
  tools: ReactNode;
}

export function EditableRow({ row, path, ...editing }: Props): ReactElement {
  const { t } = useTranslation("plans");
  const colors = useColors();
  const isChosen = path.join(".") === editing.chosen.join(".");
  const fault = editing.faults.get(path.join("."));
  return (
    <View>
      <View style={isChosen && { backgroundColor: colors.tint.accent }}>
        <Touchable
          aria-expanded={isChosen}
          onPress={() => editing.onChoose(isChosen ? [] : path)}
          style={styles.line}
        >
          <WorkoutLine row={row} />
          {row.kind === "note" && row.unread && (
            <Text variant="meta" tone="accent">
              {t("row.unread")}
            </Text>
          )}
          {!!fault && (
            <Text variant="meta" tone="bad">
              {fault}
            </Text>
          )}
        </Touchable>
        {isChosen && editing.tools}
      </View>
      {row.kind === "round" && (
        <RoundBracket>
          {row.sets.map((inner, index) => (
            <EditableRow key={index} row={inner} path={[...path, index]} {...editing} />
          ))}
        </RoundBracket>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: SIZE.target,
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
