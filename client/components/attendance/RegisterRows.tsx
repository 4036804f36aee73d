import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Card, EmptyState, Stack, Text } from "@/components";
import type { ShownRow } from "@/lib/attendance/overlay";
import type { Day } from "@shared/rules/calendar";
import { foldName } from "@shared/rules/people";
import { RegisterRowView, type RowGestures } from "./RegisterRowView";

interface Props {
  rows: ShownRow[];
  date: Day;
  search: string;
  locked: boolean;
  gestures: RowGestures;
  onAddGuest: () => void;
}

/** These fill a phone and are drawn first. The rest follow without holding up a tap. */
const FIRST_ROWS = 10;

export function RegisterRows(props: Props): ReactElement {
  const { rows, date, search, locked, gestures, onAddGuest } = props;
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
  const note = (text: string): ReactNode =>
    !locked && (
      <Text variant="meta" align="center">
        {text}
      </Text>
    );
  return (
    <Stack gap="sm">
      {note(t("register.hint"))}
      <Card style={styles.rows}>
        {found.slice(0, drawn).map((row, index) => (
          <RegisterRowView key={row.id} {...{ row, date, locked, gestures }} first={index === 0} />
        ))}
      </Card>
      {note(t("register.saved"))}
    </Stack>
  );
}

// A browser lays out all the items of a flex box when one of them changes.
const NOT_FLEX: object = Platform.OS === "web" ? { display: "block" } : {};
const styles = StyleSheet.create({ rows: { padding: 0, gap: 0, ...NOT_FLEX } });
