import type { Area } from "../manifest";

export type AccountParams = {
  SignIn: undefined;
  FirstRun: undefined;
  Settings: undefined;
  Sync: undefined;
  Notifications: undefined;
};

export const account: Area<AccountParams> = {
  screens: {},
};
