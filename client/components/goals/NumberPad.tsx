import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SWIM_TIME_DIGITS } from "@shared/rules/swimTimes";
import { Icon, Row, Stack, Text, Touchable } from "@/components";
import { RADIUS, SIZE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { haptics } from "@/lib/haptics";

interface Props {
  digits: string;
  onChange: (digits: string) => void;
  onNext: () => void;
}

const KEYS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["erase", "0", "next"],
];

/** Large keys for wet fingers. Unlike the phone's keypad, it has Next and never covers a row. */
export function NumberPad({ digits, onChange, onNext }: Props): ReactElement {
  const { t } = useTranslation("goals");
  const colors = useColors();

  function press(key: string): void {
    haptics.tap();
    if (key === "next") onNext();
    else if (key === "erase") onChange(digits.slice(0, -1));
    else onChange((digits + key).replace(/^0+/, "").slice(0, SWIM_TIME_DIGITS));
  }

  function face(key: string): ReactElement {
    if (key === "erase") return <Icon name="delete" size={24} tone="text" />;
    if (key !== "next") return <Text variant="heading">{key}</Text>;
    return (
      <Text variant="button" tone="accent">
        {t("batchTrial.next")}
      </Text>
    );
  }

  return (
    <Stack gap="xs" role="group" aria-label={t("batchTrial.pad")}>
      {KEYS.map((keys) => (
        <Row key={keys[0]} gap="xs">
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={key === "erase" ? t("batchTrial.erase") : undefined}
              onPress={() => press(key)}
              style={[
                styles.key,
                {
                  borderColor: colors.hairline,
                  backgroundColor: key === "next" ? colors.tint.accent : colors.card,
                },
              ]}
            >
              {face(key)}
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: SIZE.button,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
