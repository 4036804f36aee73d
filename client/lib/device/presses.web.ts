import type { GestureResponderEvent, PressableProps } from "react-native";
import type { Presses } from "./presses";

const LONGEST_TAP_MS = 300;
/** A touch this soon after scrolling may be meant to stop it. */
const STILL_MS = 250;

let scrolledAt = -Infinity;
/** By finger, since one thumb may land before the other has lifted. */
const touchedAt = new Map<string, number>();

addEventListener("scroll", ({ timeStamp }) => (scrolledAt = timeStamp), true);

const fingersOf = ({ nativeEvent }: GestureResponderEvent): string[] =>
  Array.from(nativeEvent.changedTouches)
    .filter(({ target }) => target === nativeEvent.target)
    .map(({ identifier }) => identifier);

function forget(event: GestureResponderEvent): void {
  for (const finger of fingersOf(event)) touchedAt.delete(finger);
}

/**
 * Acts on a plain tap as the finger lifts, sparing the mouse events and focus change that a
 * browser plays before its click. Any touch that could be something else still waits for the click.
 */
export const promptly = ({ onPress, onLongPress }: Presses): PressableProps => ({
  onPress,
  onLongPress() {
    touchedAt.clear();
    onLongPress();
  },
  onTouchStart(event) {
    for (const finger of fingersOf(event)) touchedAt.set(finger, event.timeStamp);
  },
  onTouchMove: forget,
  onTouchCancel: forget,
  onTouchEnd(event) {
    const [start] = fingersOf(event).map((finger) => touchedAt.get(finger));
    forget(event);
    if (start === undefined || !event.cancelable) return;
    if (event.timeStamp - start > LONGEST_TAP_MS || start - scrolledAt < STILL_MS) return;
    event.preventDefault();
    onPress();
  },
});
