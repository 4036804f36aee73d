import { DefaultTheme, type Theme } from "@react-navigation/native";
import { DefaultTheme as base, type MD3Theme } from "react-native-paper";
import { DARK, type Colors } from "./colors";
import { RADIUS } from "./layout";
import { TYPE } from "./type";

/** Dark is built on the default theme too: importing Paper's dark one bundles all of Paper. */
export function paperTheme(colors: Colors): MD3Theme {
  const { card } = colors;
  const buttonFont = { ...TYPE.button, fontWeight: "normal" } as const;
  return {
    ...base,
    dark: colors === DARK,
    roundness: RADIUS.control,
    fonts: {
      ...base.fonts,
      labelLarge: buttonFont,
      // The calendar's month and days.
      titleSmall: buttonFont,
      bodySmall: { ...base.fonts.bodyLarge, fontFamily: "System" },
    },
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onTone,
      primaryContainer: colors.tint.accent,
      onPrimaryContainer: colors.accent,
      secondaryContainer: colors.tint.accent,
      onSecondaryContainer: colors.accent,
      tertiaryContainer: colors.tint.accent,
      onTertiaryContainer: colors.accent,
      background: colors.canvas,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.tint.neutral,
      // The calendar fades this, which would take the neutral grey under 4.5:1.
      onSurfaceVariant: colors.text,
      surfaceDisabled: colors.tint.neutral,
      onSurfaceDisabled: colors.neutral,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.bad,
      backdrop: colors.scrim,
      elevation: {
        ...base.colors.elevation,
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const navigationTheme = (colors: Colors): Theme => ({
  ...DefaultTheme,
  dark: colors === DARK,
  colors: {
    primary: colors.accent,
    background: colors.canvas,
    card: colors.card,
    text: colors.text,
    border: colors.hairline,
    notification: colors.bad,
  },
});
