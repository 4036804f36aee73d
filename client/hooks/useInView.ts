import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext } from "react";
import { useStoreSoon } from "./useStoreSoon";

/** A sheet in a portal has no screen of its own, and counts as in view. */
export function useInView(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [
        navigation?.addListener("focus", changed),
        navigation?.addListener("blur", changed),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const isFocused = useCallback(() => navigation?.isFocused() ?? true, [navigation]);
  return useStoreSoon(subscribe, isFocused);
}
