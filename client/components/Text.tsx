import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import { TYPE, type TextVariant, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { sharedStyle } from "./sharedStyle";

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone | "text" | "onTone";
  align?: "left" | "center" | "right";
  /** Takes the spare width of a row. */
  grow?: boolean;
}

export function Text({ variant = "body", tone, align, grow, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const color = colors[tone ?? (variant === "meta" || variant === "section" ? "neutral" : "text")];
  const look = sharedStyle({
    color,
    textAlign: align,
    ...(grow ? { flex: 1 } : { flexShrink: 1 }),
  });
  return <NativeText {...rest} style={[variants[variant], look, style]} />;
}

const variants = StyleSheet.create(TYPE);
