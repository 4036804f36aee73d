import { NavigationContext } from "@react-navigation/native";
import { startTransition, useContext, useEffect, useState } from "react";

/** A sheet in a portal has no screen of its own, and counts as in view. */
export function useInView(): boolean {
  const navigation = useContext(NavigationContext);
  const [inView, setInView] = useState(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    if (!navigation) return;
    // This redraws whole screens, which must not hold up the move from one to the other.
    const follow = (): void => startTransition(() => setInView(navigation.isFocused()));
    const stops = [navigation.addListener("focus", follow), navigation.addListener("blur", follow)];
    follow();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return inView;
}
