export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { control: 8, card: 12, sheet: 20, round: 999 } as const;

export const SIZE = {
  target: 44,
  input: 48,
  button: 52,
  addButton: 56,
  row: 64,
  dialog: 400,
  sheet: 560,
  /** The widest that a screen's content grows. */
  content: 760,
  /** From this window width the tabs sit at the side. */
  wide: 900,
} as const;
