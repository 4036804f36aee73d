import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { WorkoutRow } from "@shared/contract/workout";
import { formatMetres } from "@shared/rules/numbers";
import { splitSections, workoutMetres } from "@shared/rules/workout";
import { Row, RowGroup, Stack, Text } from "@/components";
import { SPACE } from "@/constants";
import { RoundBracket } from "./RoundBracket";
import { type LineLook, WorkoutLine } from "./WorkoutLine";

function Lines({ row, ...look }: LineLook & { row: WorkoutRow }): ReactElement {
  return (
    <Fragment>
      <View style={styles.line}>
        <WorkoutLine row={row} {...look} />
      </View>
      {row.kind === "round" && (
        <RoundBracket>
          {row.sets.map((inner, index) => (
            <Lines key={index} row={inner} {...look} />
          ))}
        </RoundBracket>
      )}
    </Fragment>
  );
}

/** A workout to read, each section in its own card. */
export function WorkoutView({ rows, ...look }: LineLook & { rows: WorkoutRow[] }): ReactElement {
  return (
    <Stack gap="lg">
      {splitSections(rows).map((section, sectionIndex) => {
        const metres = workoutMetres(section.rows);
        return (
          <RowGroup key={sectionIndex}>
            {section.title !== null && (
              <Row style={styles.line}>
                <Text
                  variant={look.large ? "heading" : "section"}
                  tone="accent"
                  role="heading"
                  grow
                >
                  {section.title}
                </Text>
                {metres > 0 && (
                  <Text variant={look.large ? "heading" : "label"}>{formatMetres(metres)}</Text>
                )}
              </Row>
            )}
            {section.rows.map((row, index) => (
              <Lines key={index} row={row} {...look} />
            ))}
          </RowGroup>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
