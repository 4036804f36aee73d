import type { PressableProps } from "react-native";
import type { Presses } from "./presses";

const LONGEST_TAP_MS = 300;
/** A touch this soon after scrolling may be meant to stop it. */
const STILL_MS = 250;

let scrolledAt = -Infinity;
let touchedAt: number | null = null;

addEventListener("scroll", ({ timeStamp }) => (scrolledAt = timeStamp), true);

const forget = (): void => void (touchedAt = null);

/**
 * Acts on a plain tap as the finger lifts, sparing the mouse events and focus change that a
 * browser plays before its click. Any touch that could be something else still waits for the click.
 */
export const promptly = ({ onPress, onLongPress }: Presses): PressableProps => ({
  onPress,
  onLongPress() {
    forget();
    onLongPress();
  },
  onTouchStart({ nativeEvent: { touches }, timeStamp }) {
    touchedAt = touches.length === 1 ? timeStamp : null;
  },
  onTouchMove: forget,
  onTouchCancel: forget,
  onTouchEnd(event) {
    const start = touchedAt;
    forget();
    if (start === null || !event.cancelable) return;
    if (event.timeStamp - start > LONGEST_TAP_MS || start - scrolledAt < STILL_MS) return;
    event.preventDefault();
    onPress();
  },
});
