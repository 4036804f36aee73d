import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, EmptyState, Text } from "@/components";
import type { ShownRow } from "@/lib/attendance/overlay";
import { foldName } from "@shared/rules/people";
import { RegisterRowView, type RowGestures } from "./RegisterRowView";

interface Props {
  rows: ShownRow[];
  search: string;
  locked: boolean;
  gestures: RowGestures;
  onAddGuest: () => void;
}

/** These fill a phone and are drawn first. The rest follow without holding up a tap. */
const FIRST_ROWS = 10;

export function RegisterRows({ rows, search, locked, gestures, onAddGuest }: Props): ReactElement {
  const { t } = useTranslation("attendance");
  const drawn = useDeferredValue(Infinity, FIRST_ROWS);
  const wanted = foldName(search);
  const found = wanted
    ? rows.filter(({ name, code }) => foldName(`${name} ${code}`).includes(wanted))
    : rows;
  if (found.length === 0) {
    return (
      <EmptyState
        icon="users"
        message={t(wanted ? "register.noMatch" : "register.empty")}
        action={locked ? undefined : { label: t("register.addGuest"), onPress: onAddGuest }}
      />
    );
  }
  return (
    <>
      <Card style={styles.rows}>
        {found.slice(0, drawn).map((row, index) => (
          <RegisterRowView
            key={row.id}
            row={row}
            first={index === 0}
            locked={locked}
            gestures={gestures}
          />
        ))}
      </Card>
      {!locked && (
        <Text variant="meta" align="center">
          {t("register.hint")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { padding: 0, gap: 0 } });
