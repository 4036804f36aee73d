import type { SwimSet } from "../../contract/workout";

export type Meaning = Pick<SwimSet, "stroke" | "mode" | "intensity">;

/** Matches one of the spellings as the whole next word. */
export const nextWord = (spellings: string): RegExp =>
  new RegExp(`^(?:${spellings})(?=$|[ ,;@(]|[.!]+(?: |$))[.!]*`, "i");

const UNMISTAKABLE_STROKES = {
  free: "free[ -]?style|free|fr|fs|f/s|fc|(?:front ?)?crawl",
  breast: "breast[ -]?stroke|breast|breaststoke|brst|br",
  im: "individual medley|medley|i\\.?m",
};

const SPELLINGS: [string, Meaning][] = [
  // Gear and variations that are kept as the set's note. The longer phrases must come first.
  ["(?:reverse |rev )?im order|reverse im|rimo|imo|kick ?board|pull ?buoy|no (?:free|board)", {}],
  ["(?:descend(?:ing)?|desc|ascend(?:ing)?|asc)\\.?(?: \\d{1,2} ?(?:-|to) ?\\d{1,2})?", {}],
  ["\\d{2,3}% ?(?:-|to) ?\\d{2,3} ?%|\\d{2,3} ?(?:-|to) ?\\d{2,3} ?%|@? ?\\d{2,4}m? pace", {}],
  ["warm[ -]?(?:up|down)|cool[ -]?down|swim[ -]?down|loosen(?:ing)?|neg(?:ative)? split", {}],
  ["(?:w/ ?|with )?(?:fins|flippers|paddles|pads|snorkel|board|buoy|band)|swim(?:ming)?", {}],
  ["build|dps|scull(?:ing)?|under ?water|uw|dolphin|flutter|streamline|hypoxic|catch[ -]?up", {}],
  [
    "dives?|starts|turns|relay|mix(?:ed)?|time trial|for time|non[ -]?stop|continuous|[ze]n?\\d",
    {},
  ],
  ["(?:kick|pull|drill|swim|free|fr|back|bk|breast|br|fly|easy|ez|fast)(?:/[a-z]+)+", {}],

  [UNMISTAKABLE_STROKES.free, { stroke: "free" }],
  ["back[ -]?stroke|back ?crawl|back|bk", { stroke: "back" }],
  [UNMISTAKABLE_STROKES.breast, { stroke: "breast" }],
  ["butter[ -]?fly|b/?fly|fly|fl", { stroke: "fly" }],
  [UNMISTAKABLE_STROKES.im, { stroke: "im" }],
  ["(?:own )?choice|ch|any stroke", { stroke: "choice" }],

  ["kick(?:s|ing)?|legs(?: only)?|k", { mode: "kick" }],
  ["pull(?:s|ing)?|arms(?: only)?|p", { mode: "pull" }],
  ["drills?|dr", { mode: "drill" }],

  ["easy|ez|slow|relaxed|recovery", { intensity: "easy" }],
  ["moderate|mod|medium|steady", { intensity: "moderate" }],
  ["aerobic|aer", { intensity: "aerobic" }],
  ["threshold|thresh|thr|css", { intensity: "threshold" }],
  ["fast|hard|strong", { intensity: "fast" }],
  ["sprints?|max(?: effort)?|all[ -]out", { intensity: "sprint" }],
  ["race pace|race|rp", { intensity: "race" }],
];

export const SWIM_WORDS = SPELLINGS.map(([spellings, meaning]) => ({
  pattern: nextWord(spellings),
  meaning,
}));

/** Unlike `back`, `fly` and `pull`, these begin the name of no exercise. */
export const UNMISTAKABLE_STROKE = nextWord(Object.values(UNMISTAKABLE_STROKES).join("|"));

export const DRYLAND_WORD = new RegExp(
  `\\b(?:${[
    "(?:push|pull|sit|chin|step|press|v)[ -]?ups?|pull[ -]?(?:downs?|aparts?|overs?)",
    "squats?|lunges?|planks?|burpees?|crunch(?:es)?|dips|deadlifts?|rows?|press(?:es)?|curls?",
    "raises?|extensions?|rotations?|twists?|bridges?|slams?|swings?|throws?|climbers?|supermans?",
    "jumps|jumping|jacks|skips|skipping|run(?:s|ning)?|jog(?:s|ging)?|shuttles?|cycling",
    "stretch(?:es|ing)?|yoga|namaskars?|mobility|core|abs|hollow|wall sits?|dead ?bugs?",
    "dumbbells?|barbell|kettlebell|med(?:icine)? ball|chest|bear crawls?|high knees",
  ].join("|")})\\b`,
  "i",
);

/** Their length in metres depends on the pool, so a line with one is never read as a set. */
export const OTHER_LENGTH = /^(?:laps?|lengths?|widths?|breadths?|y|yds?|yards?)\b/i;

export const SECTION_NAME = [
  "warm(?:ing)?[ -]?(?:up|down)|cool(?:ing)?[ -]?down|swim[ -]?down|w/?u|c/?d|dry[ -]?land",
  "(?:pre|post|main|kick|pull|drill|sprint|speed|test|skill)[ -]?set(?: \\d{1,2}(?=:|$))?",
  "main|set \\d{1,2}(?=:|$)",
].join("|");
