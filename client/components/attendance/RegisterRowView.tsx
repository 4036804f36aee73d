import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Avatar, Icon, IconButton, Row, Stack, Text, Touchable } from "@/components";
import { sharedStyle } from "@/components/sharedStyle";
import { RADIUS, SIZE, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import type { ShownRow } from "@/lib/attendance/overlay";
import { promptly } from "@/lib/device/presses";
import type { Day } from "@shared/rules/calendar";
import { RegisterRowLines } from "./RegisterRowLines";
import { STATUS_LOOKS } from "./wording";

export interface RowGestures {
  tap: (swimmerId: string) => void;
  hold: (swimmerId: string) => void;
  open: (swimmerId: string) => void;
}

interface Props {
  row: ShownRow;
  date: Day;
  first: boolean;
  locked: boolean;
  gestures: RowGestures;
}

const HOLD_MS = 400;
const TICK = 34;

// A mark changes neither of these, so a tap does not draw them again.
const SteadyAvatar = memo(Avatar);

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

function RowView({ row, date, first, locked, gestures }: Props): ReactElement {
  const { t } = useTranslation("attendance");
  const colors = useColors();
  const { id, name, mark, sync } = row;
  const look = mark && STATUS_LOOKS[mark.status];
  const status = t(`status.${mark?.status ?? "unmarked"}`);
  const spoken = [
    name,
    status,
    row.medicalNotes && t("flags.medical"),
    row.injuries.length > 0 && t("flags.injury"),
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
        styles.contained,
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
        <RegisterRowLines row={row} date={date} />
        {(look || !locked) && (
          <Stack gap="none" align="center" style={styles.status}>
            <View style={[styles.tick, sharedStyle(tick)]}>
              {look && <Icon name={look.icon} size={20} tone="onTone" />}
            </View>
            <Text variant="caption" tone={look?.tone ?? "neutral"}>
              {look ? status : t("register.tap")}
            </Text>
          </Stack>
        )}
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
    before.date === after.date &&
    (before.row === after.row || JSON.stringify(before.row) === JSON.stringify(after.row)),
);

// A browser then lays out a tapped row alone, and spends nothing on those that are out of view.
const SELF_CONTAINED: object = { height: SIZE.row, contain: "strict", contentVisibility: "auto" };

const styles = StyleSheet.create({
  contained: Platform.OS === "web" ? SELF_CONTAINED : {},
  divided: { borderTopWidth: 1 },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.row,
    paddingLeft: SPACE.md,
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
