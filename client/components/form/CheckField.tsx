import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { SIZE, SPACE } from "@/constants";
import { Icon } from "../Icon";
import { Stack } from "../Stack";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FieldError, type FieldProps } from "./Field";

export function CheckField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint } = props;
  const { field, fieldState } = useController({ control, name });
  const checked = field.value === true;
  return (
    <Stack gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={label}
        onPress={() => field.onChange(!checked)}
        style={styles.row}
      >
        <Icon
          name={checked ? "check-square" : "square"}
          size={24}
          tone={checked ? "accent" : "neutral"}
        />
        <Stack gap="none" grow>
          <Text>{label}</Text>
          {!!hint && <Text variant="meta">{hint}</Text>}
        </Stack>
      </Touchable>
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: SIZE.target },
});
