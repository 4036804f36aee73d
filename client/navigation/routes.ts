import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { AccountParams } from "./areas/account";
import type { AttendanceParams } from "./areas/attendance";
import type { FeesParams } from "./areas/fees";
import type { GoalsParams } from "./areas/goals";
import type { ImportsParams } from "./areas/imports";
import type { LogsParams } from "./areas/logs";
import type { PlansParams } from "./areas/plans";
import type { ScheduleParams } from "./areas/schedule";
import type { SwimmersParams } from "./areas/swimmers";
import type { UpkeepParams } from "./areas/upkeep";

export type TabParams = {
  Home: undefined;
  Schedule: { date?: string; batchId?: string } | undefined;
  Swimmers: { batchId?: string } | undefined;
  Training: { view?: string } | undefined;
  Log: undefined;
  Progress: undefined;
  More: undefined;
};
export type TabName = keyof TabParams;

/** Params travel in links, so each is a string. */
export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  AttendanceParams &
  FeesParams &
  GoalsParams &
  ImportsParams &
  LogsParams &
  PlansParams &
  ScheduleParams &
  SwimmersParams &
  UpkeepParams;

export type Navigation = Pick<NativeStackNavigationProp<RootParams>, "navigate">;
export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
export type TabProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootParams>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootParams {}
  }
}
