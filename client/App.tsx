import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import Feather from "@expo/vector-icons/Feather";
import { loadAsync, useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Platform, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashNotice } from "@/components/deferred";
import { FeedbackHost } from "@/components/FeedbackHost";
import PaperIcon from "@/components/PaperIcon";
import { DARK, LIGHT } from "@/constants";
import { paperTheme } from "@/constants/themes";
import { ColorsContext } from "@/hooks/useColors";
import { DataProvider } from "@/lib/DataProvider";
import { RootNavigator } from "@/navigation/RootNavigator";

const FONTS = { Montserrat_600SemiBold, Montserrat_700Bold, ...Feather.font };
// Text that a browser lays out before it knows of the fonts is laid out twice.
if (Platform.OS === "web") loadAsync(FONTS).catch(console.warn);
const PAPER_SETTINGS = { icon: PaperIcon };

export function App(): ReactElement {
  const colors = useColorScheme() === "dark" ? DARK : LIGHT;
  const theme = useMemo(() => paperTheme(colors), [colors]);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  // A browser swaps fonts in as they arrive; a phone must have them before it draws text.
  const canDraw = Platform.OS === "web" || fontsLoaded || fontError !== null;
  return (
    <SafeAreaProvider>
      <ColorsContext value={colors}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <View style={{ flex: 1, backgroundColor: colors.canvas }}>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashNotice}>
              <DataProvider>{canDraw && <RootNavigator />}</DataProvider>
            </ErrorBoundary>
            <FeedbackHost />
          </View>
        </PaperProvider>
      </ColorsContext>
    </SafeAreaProvider>
  );
}
