import type { Area, PanelTab } from "../manifest";

export type SwimmersParams = {
  Swimmer: { swimmerId: string; tab?: PanelTab };
  SwimmerForm: { swimmerId?: string; batchId?: string } | undefined;
  IdCard: { swimmerId: string };
  SwimmerLogin: { swimmerId: string };
};

export const swimmers: Area<SwimmersParams> = {
  screens: {},
};
