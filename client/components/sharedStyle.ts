import { StyleSheet, type TextStyle } from "react-native";

const made = new Map<string, TextStyle>();

/**
 * One registered style for each set of values. A browser then gets ready-made classes, where an
 * inline style is converted anew for each element at each render. Only for values from a small set.
 */
export function sharedStyle<Style extends TextStyle>(style: Style): Style {
  const key = JSON.stringify(style);
  if (!made.has(key)) made.set(key, StyleSheet.create({ style }).style);
  return made.get(key) as Style;
}
