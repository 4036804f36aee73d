import { Platform, type TextStyle } from "react-native";

// A browser draws text before the font arrives, so it needs a stand-in.
const standIn = Platform.OS === "web" ? ", system-ui, sans-serif" : "";
const FONT = {
  semibold: `Montserrat_600SemiBold${standIn}`,
  bold: `Montserrat_700Bold${standIn}`,
} as const;

const tabular: TextStyle = { fontVariant: ["tabular-nums"] };

export const TYPE = {
  /** Read from arm's length on the pool deck. */
  display: { fontFamily: FONT.bold, fontSize: 36, lineHeight: 44, ...tabular },
  title: { fontFamily: FONT.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  figure: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 30, ...tabular },
  heading: { fontFamily: FONT.semibold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600", ...tabular },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  tab: { fontSize: 11, lineHeight: 16, fontWeight: "600" },
  meta: { fontSize: 13, lineHeight: 18, ...tabular },
  section: {
    fontFamily: FONT.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPE;
