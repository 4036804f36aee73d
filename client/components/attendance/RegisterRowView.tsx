import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Avatar, Icon, IconButton, Row, Stack, Text, Touchable } from "@/components";
import { sharedStyle } from "@/components/sharedStyle";
import { SYNC_LOOKS } from "@/components/sync/SyncPill";
import { RADIUS, SIZE, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import type { ShownRow } from "@/lib/attendance/overlay";
import { promptly } from "@/lib/device/presses";
import { markLine, STATUS_LOOKS } from "./wording";

export interface RowGestures {
  tap: (swimmerId: string) => void;
  hold: (swimmerId: string) => void;
  open: (swimmerId: string) => void;
}

interface Props {
  row: ShownRow;
  first: boolean;
  locked: boolean;
  gestures: RowGestures;
}

const HOLD_MS = 400;
const TICK = 34;

// A mark changes none of these three, so a tap does not draw them again.
const SteadyAvatar = memo(Avatar);

const NameLine = memo(function NameLine(props: {
  name: string;
  medical: boolean;
  injured: boolean;
}) {
  return (
    <Row gap="xs">
      <Text variant="strong" numberOfLines={1}>
        {props.name}
      </Text>
      {props.medical && <Icon name="heart" size={15} tone="bad" />}
      {props.injured && <Icon name="alert-triangle" size={15} tone="accent" />}
    </Row>
  );
});

const DetailsButton = memo(function DetailsButton({
  id,
  name,
  open,
}: Pick<ShownRow, "id" | "name"> & Pick<RowGestures, "open">) {
  const { t } = useTranslation("attendance");
  return (
    <IconButton
      icon="more-vertical"
      tone="neutral"
      label={t("register.details", { name })}
      onPress={() => open(id)}
    />
  );
});

// The name and its line are one line each, so that a mark never changes a row's height.
function RowView({ row, first, locked, gestures }: Props): ReactElement {
  const { t } = useTranslation("attendance");
  const colors = useColors();
  const { id, name, mark, guest, sync } = row;
  const look = mark && STATUS_LOOKS[mark.status];
  const status = t(`status.${mark?.status ?? "unmarked"}`);
  const injured = row.injuries.length > 0;
  const line = [guest && t("guest"), mark ? markLine(t, mark) : row.code]
    .filter(Boolean)
    .join(" · ");
  const spoken = [
    name,
    status,
    row.medicalNotes && t("flags.medical"),
    injured && t("flags.injury"),
    sync && t(`sync.${sync}`),
  ];
  const ground = look ? colors.tint[look.tone] : colors.card;
  const tick = look
    ? { backgroundColor: colors[look.tone], borderColor: colors[look.tone] }
    : { borderColor: colors.outline };
  return (
    <Row
      gap="none"
      style={[
        styles.skippable,
        !first && styles.divided,
        sharedStyle({ backgroundColor: ground, borderColor: colors.hairline }),
      ]}
    >
      <Touchable
        testID="register-row"
        aria-label={spoken.filter(Boolean).join(", ")}
        delayLongPress={HOLD_MS}
        {...(locked
          ? { onPress: () => gestures.open(id) }
          : promptly({ onPress: () => gestures.tap(id), onLongPress: () => gestures.hold(id) }))}
        style={styles.row}
      >
        <SteadyAvatar name={name} photoUrl={row.photoUrl} size={SIZE.target} />
        <Stack gap="none" grow>
          <NameLine name={name} medical={!!row.medicalNotes} injured={injured} />
          <Row gap="xs">
            {sync && <Icon name={SYNC_LOOKS[sync].icon} tone={SYNC_LOOKS[sync].tone} size={13} />}
            <Text variant="meta" numberOfLines={1}>
              {line}
            </Text>
          </Row>
        </Stack>
        <Stack gap="none" align="center" style={styles.status}>
          <View style={[styles.tick, sharedStyle(tick)]}>
            {look && <Icon name={look.icon} size={20} tone="onTone" />}
          </View>
          <Text variant="caption" tone={look?.tone ?? "neutral"} numberOfLines={1}>
            {look ? status : t("register.tap")}
          </Text>
        </Stack>
      </Touchable>
      <DetailsButton id={id} name={name} open={gestures.open} />
    </Row>
  );
}

/** Each read makes new row objects, so they are compared by what they hold. */
export const RegisterRowView = memo(
  RowView,
  (before, after) =>
    before.locked === after.locked &&
    before.first === after.first &&
    (before.row === after.row || JSON.stringify(before.row) === JSON.stringify(after.row)),
);

// A browser then neither lays out, paints nor hit-tests the rows that are out of view.
const SKIPPED_OUT_OF_VIEW: object = {
  contentVisibility: "auto",
  containIntrinsicSize: `auto ${SIZE.row}px`,
};

const styles = StyleSheet.create({
  skippable: Platform.OS === "web" ? SKIPPED_OUT_OF_VIEW : {},
  divided: { borderTopWidth: 1 },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.row,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
    userSelect: "none",
    outlineOffset: -2,
  },
  status: { minWidth: SIZE.input },
  tick: {
    width: TICK,
    height: TICK,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    borderWidth: 2,
  },
});
