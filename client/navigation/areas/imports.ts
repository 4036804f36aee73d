import type { Area } from "../manifest";

export type ImportsParams = {
  TerminalImport: undefined;
  SwimmerImport: undefined;
};

export const imports: Area<ImportsParams> = {
  screens: {},
};
