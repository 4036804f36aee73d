import { memo, useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row, Stack, Text } from "@/components";
import { SYNC_LOOKS } from "@/components/sync/SyncPill";
import type { ShownRow } from "@/lib/attendance/overlay";
import type { Day } from "@shared/rules/calendar";
import { markLine } from "./wording";

interface Props {
  row: ShownRow;
  /** The session's. */
  date: Day;
}

/** A longer name gets two smaller lines, so that its last word tells namesakes apart. */
const LETTERS_IN_A_LINE = 18;

const Lines = memo(function Lines({ row, date }: Props) {
  const { t } = useTranslation("attendance");
  const { name, mark, guest, sync } = row;
  const long = name.length > LETTERS_IN_A_LINE;
  const line = [guest && t("guest"), mark ? markLine(t, mark, date) : row.code];
  return (
    <Stack gap="none" grow>
      <Row gap="xs">
        <Text variant={long ? "label" : "strong"} numberOfLines={long ? 2 : 1}>
          {name}
        </Text>
        {!!row.medicalNotes && <Icon name="heart" size={15} tone="bad" />}
        {row.injuries.length > 0 && <Icon name="alert-triangle" size={15} tone="accent" />}
      </Row>
      <Row gap="xs">
        {sync && <Icon name={SYNC_LOOKS[sync].icon} tone={SYNC_LOOKS[sync].tone} size={13} />}
        {/* One line, so that a mark never changes a row's height. */}
        <Text variant="meta" numberOfLines={1}>
          {line.filter(Boolean).join(" · ")}
        </Text>
      </Row>
    </Stack>
  );
});

/** The swimmer's name and how they were marked, which follows a frame behind the tick. */
export function RegisterRowLines({ row, date }: Props): ReactElement {
  return <Lines row={useDeferredValue(row)} date={date} />;
}
