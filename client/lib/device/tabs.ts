import { createLocks, type Exclusively } from "../ports";

export const exclusively: Exclusively = createLocks();

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onOtherTabStore: (listener: (key: string) => void) => () => void = () => () =>
  undefined;
