import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components";
import { RADIUS, SIZE, SPACE, TYPE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { useIsWide } from "@/hooks/useIsWide";
import { useMember } from "@/lib/session";
import HomeScreen from "@/screens/home/HomeScreen";
import MoreScreen from "@/screens/home/MoreScreen";
import { COVERING } from "./covering";
import { EVERYONE } from "./manifest";
import { TAB_ROOTS } from "./registry";
import type { TabName, TabParams } from "./routes";

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<TabName, IconName> = {
  Home: "home",
  Schedule: "calendar",
  Swimmers: "users",
  Training: "clipboard",
  Log: "edit-3",
  Progress: "trending-up",
  More: "menu",
};
export const TAB_NAMES = Object.keys(ICONS) as TabName[];

const ROOTS = [
  { name: "Home" as const, roles: EVERYONE, Component: HomeScreen },
  ...TAB_ROOTS,
  { name: "More" as const, roles: EVERYONE, Component: MoreScreen },
].sort((a, b) => TAB_NAMES.indexOf(a.name) - TAB_NAMES.indexOf(b.name));

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { role } = useMember();
  const wide = useIsWide();
  const height = SIZE.row + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      detachInactiveScreens={COVERING?.detachInactiveScreens}
      screenLayout={COVERING?.screenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarPosition: wide ? "left" : "bottom",
        tabBarLabelPosition: wide ? "beside-icon" : "below-icon",
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.neutral,
        tabBarActiveBackgroundColor: wide ? colors.tint.accent : undefined,
        tabBarStyle: wide ? styles.rail : [styles.bar, { height }],
        tabBarItemStyle: wide && styles.railItem,
        tabBarLabelStyle: wide ? TYPE.button : styles.label,
        tabBarAllowFontScaling: wide,
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[route.name]} size={22} tone={focused ? "accent" : "neutral"} />
        ),
      })}
    >
      {ROOTS.filter(({ roles }) => roles.includes(role)).map(({ name, Component }) => (
        <Tab.Screen key={name} name={name} component={Component} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 0, elevation: 0, paddingTop: SPACE.xs },
  // Into the item's padding, which "Swimmers" needs on a narrow phone.
  label: { ...TYPE.tab, maxWidth: "116%" },
  rail: { minWidth: 220, paddingTop: SPACE.xl },
  railItem: { borderRadius: RADIUS.card, marginBottom: SPACE.xs },
});
