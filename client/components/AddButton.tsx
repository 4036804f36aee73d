import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS, SHADOW, SIZE, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { haptics } from "@/lib/haptics";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { ActionSheet } from "./Sheet";
import { Touchable } from "./Touchable";

/** Does a single action at once, and offers several in a sheet. */
export function AddButton({ actions }: { actions: Action[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const only = actions.length === 1 ? actions[0] : undefined;
  return (
    <>
      <Touchable
        aria-label={only?.label ?? t("add")}
        testID="add-button"
        onPress={() => {
          haptics.tap();
          if (only) only.onPress();
          else setOpen(true);
        }}
        style={[styles.button, { backgroundColor: useColors().accent }]}
      >
        <Icon name="plus" size={26} tone="onTone" />
      </Touchable>
      <ActionSheet
        visible={open}
        title={t("add")}
        actions={actions}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: SIZE.addButton,
    height: SIZE.addButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    boxShadow: SHADOW.floating,
  },
});
