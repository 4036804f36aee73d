import type { Area } from "../manifest";

export type PlansParams = {
  Deck: { sessionId: string };
  PlanEditor: { sessionId?: string; planId?: string } | undefined;
};

export const plans: Area<PlansParams> = {
  screens: {},
};
