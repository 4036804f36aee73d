import type { PressableProps } from "react-native";

export interface Presses {
  onPress(): void;
  onLongPress(): void;
}

/** A phone already reports a press as the finger lifts. */
export const promptly = (presses: Presses): PressableProps => presses;
