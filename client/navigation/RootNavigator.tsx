import { NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Loading } from "@/components";
import { navigationTheme } from "@/constants/themes";
import { useColors } from "@/hooks/useColors";
import { useSession } from "@/lib/session";
import { COVERING } from "./covering";
import type { Audience } from "./manifest";
import { SCREENS } from "./registry";
import type { RootParams } from "./routes";
import { TAB_NAMES, TabNavigator } from "./TabNavigator";

const Root = createNativeStackNavigator<RootParams>();

function routesFor(audience: Audience): {
  hasTabs: boolean;
  screens: typeof SCREENS;
  linking: LinkingOptions<RootParams>;
} {
  const hasTabs = audience !== "signedOut" && audience !== "noMember";
  const screens = SCREENS.filter(({ roles }) => roles.includes(audience));
  const tabPaths = Object.fromEntries(TAB_NAMES.map((name) => [name, name.toLowerCase()]));
  const config = {
    path: "app",
    // A link opened afresh still has somewhere to go back to.
    initialRouteName: hasTabs ? ("Tabs" as const) : screens[0]?.name,
    screens: {
      ...(hasTabs && { Tabs: { screens: tabPaths } }),
      ...Object.fromEntries(screens.map(({ name, path }) => [name, path])),
    },
  };
  return { hasTabs, screens, linking: { prefixes: ["swimacademy://"], config } };
}

function AudienceNavigator({ audience }: { audience: Audience }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const { hasTabs, screens, linking } = useMemo(() => routesFor(audience), [audience]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t("appName") }}
    >
      <Root.Navigator
        screenLayout={COVERING?.screenLayout}
        screenOptions={{ headerShown: false, presentation: COVERING?.presentation }}
      >
        {hasTabs && <Root.Screen name="Tabs" component={TabNavigator} />}
        {screens.map(({ name, Component }) => (
          <Root.Screen key={name} name={name} component={Component} />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}

/** Holds only the screens that the current user may open. */
export function RootNavigator(): ReactElement {
  const audience = useSession(({ status, member }) => (status === "ready" ? member?.role : status));
  if (!audience || audience === "loading") return <Loading />;
  return <AudienceNavigator key={audience} audience={audience} />;
}
