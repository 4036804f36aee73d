import type { IconName } from "@/components";
import type { Loader } from "@/components/deferred";
import type { Tone } from "@/constants";
import type { Role } from "@shared/contract/members";
import type { Navigation, RootParams, ScreenProps, TabName, TabProps } from "./routes";

export type Audience = Role | "signedOut" | "noMember";

export const ADMIN = ["admin"] as const;
export const STAFF = ["admin", "coach"] as const;
export const SWIMMER = ["swimmer"] as const;
export const EVERYONE = ["admin", "coach", "swimmer"] as const;

export interface Placed {
  /** Lower comes first. */
  order: number;
  roles: readonly Role[];
}

export const LOG_VIEWS = ["activity", "diet", "health", "injuries"] as const;
export type LogView = (typeof LOG_VIEWS)[number];

/** A row that opens a screen. */
export interface Link extends Placed {
  /** The view of the Log tab that lists what this adds. */
  logView?: LogView;
  icon: IconName;
  tone?: Tone;
  title: () => string;
  hint?: () => string;
  /** `swimmerId` is the login's own swimmer, and undefined for staff. */
  open: (navigation: Navigation, swimmerId: string | undefined) => void;
}

export const MORE_GROUPS = ["training", "academy", "account"] as const;

export const PANEL_TABS = [
  "overview",
  "activity",
  "diet",
  "health",
  "trials",
  "competitions",
  "injuries",
  "attendance",
  "fees",
] as const;
export type PanelTab = (typeof PANEL_TABS)[number];

/** Everything that one area adds to the app. */
export interface Area<Params> {
  screens: {
    [Name in keyof Params & keyof RootParams]?: {
      /** Under /app, such as `sessions/:sessionId`. Other params go in the query. */
      path: string;
      roles: readonly Audience[];
      load: Loader<ScreenProps<Name>>;
    };
  };
  tabs?: {
    [Name in TabName]: { name: Name; roles: readonly Role[]; load: Loader<TabProps<Name>> };
  }[TabName][];
  moreRows?: (Link & { group: (typeof MORE_GROUPS)[number] })[];
  addActions?: (Link & { tabs: readonly TabName[] })[];
  panels?: (Placed & { tab: PanelTab; load: Loader<{ swimmerId: string }> })[];
}
