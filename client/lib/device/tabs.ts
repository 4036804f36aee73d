import { createLocks, type Exclusively } from "../ports";

export const exclusively: Exclusively = createLocks();

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onOtherTabStore: (listener: (key: string) => void) => () => void = () => () =>
  undefined;

/** A phone has no address bar: a new navigator starts at Home by itself. */
export const resetAddress = (): void => undefined;
