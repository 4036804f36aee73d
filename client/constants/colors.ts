/** `good`, `late` and `bad` are also present, late and absent. `water` is for swim figures. */
export type Tone = "neutral" | "accent" | "water" | "good" | "late" | "bad";

export interface Colors extends Record<Tone, string> {
  canvas: string;
  card: string;
  /** Lighter than the neutral tint that it lies on. */
  raised: string;
  hairline: string;
  /** The edge of an input, at least 3:1 against the card. */
  outline: string;
  text: string;
  /** Text on a fill of any tone. */
  onTone: string;
  scrim: string;
  /** A ground on which the same tone's text stays above 4.5:1. */
  tint: Record<Tone, string>;
}

export const LIGHT: Colors = {
  canvas: "#F5F5F7",
  card: "#FFFFFF",
  raised: "#FFFFFF",
  hairline: "#E5E5EA",
  outline: "#949499",
  text: "#121212",
  onTone: "#FFFFFF",
  scrim: "rgba(0, 0, 0, 0.45)",
  neutral: "#636366",
  accent: "#B45309",
  water: "#0369A1",
  good: "#15803D",
  late: "#6D28D9",
  bad: "#C62828",
  tint: {
    neutral: "#EAEAEE",
    accent: "#FFF4E3",
    water: "#E4F2FB",
    good: "#EAF9EE",
    late: "#F1EBFD",
    bad: "#FDECEC",
  },
};

export const DARK: Colors = {
  canvas: "#121212",
  card: "#1C1C1E",
  raised: "#414144",
  hairline: "#333333",
  outline: "#6C6C70",
  text: "#ECEDEE",
  onTone: "#121212",
  scrim: "rgba(0, 0, 0, 0.65)",
  neutral: "#A1A1A6",
  accent: "#F59E0B",
  water: "#38BDF8",
  good: "#4ADE80",
  late: "#C4B5FD",
  bad: "#F87171",
  tint: {
    neutral: "#2C2C2E",
    accent: "#382A12",
    water: "#14303E",
    good: "#183323",
    late: "#2D2843",
    bad: "#3B2021",
  },
};

/** For progress fills and achievements only. */
export const REWARD_GRADIENT = ["#D97706", "#FF8A00"] as const;

export const MEDAL_COLORS = { gold: "#C28E0E", silver: "#8E949E", bronze: "#B0693A" } as const;

export const SHADOW = {
  card: "0 1px 3px rgba(0, 0, 0, 0.04)",
  floating: "0 4px 14px rgba(0, 0, 0, 0.2)",
} as const;
