import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import type { IconName } from "./Icon";

const FEATHER_NAMES: Record<string, IconName> = {
  close: "x",
  pencil: "edit-2",
  "pencil-outline": "edit-2",
  "calendar-blank": "calendar",
  "clock-outline": "clock",
  "keyboard-outline": "type",
  "menu-down": "chevron-down",
  "menu-up": "chevron-up",
};

interface Props {
  name: string;
  color?: string;
  size: number;
}

/** Draws Paper's icons in Feather. Metro gives this to Paper in place of its own icon font. */
export default function PaperIcon({ name, color, size }: Props): ReactElement {
  const glyph = FEATHER_NAMES[name] ?? (name as IconName);
  return <Feather aria-hidden name={glyph} color={color} size={size} />;
}
