import type { ExerciseSet, PlainRow, SwimSet } from "../../contract/workout";
import {
  isAside,
  isTiming,
  joinDetails,
  REST,
  secondsIn,
  splitDetails,
  takeFields,
  type Detail,
} from "./details";
import { CLEAR_TIME, readSeconds } from "./times";
import { DRYLAND_WORD, OTHER_LENGTH, UNMISTAKABLE_STROKE } from "./words";

interface Quantity {
  reps: number;
  amount: number;
  /** Missing for a bare number, which the words must settle. */
  unit?: ExerciseSet["unit"];
  multiplied: boolean;
  /** The rest of the set's text. */
  words: string;
}

export const TIMES = "(?:[x×✕]|\\*)";
const LENGTH_M = 25;
const COUNT = "\\d{1,2},\\d{3}|\\d{1,6}";
const AMOUNT = `(${CLEAR_TIME})|(\\d{1,2}(?:\\.\\d{1,3})?) ?kms?|(${COUNT})(?: ?(m(?:trs?|ts?|et(?:re|er)s?)?\\.?)| ?(reps?))?`;
const END = "(?=$|[ ,;@(]|[:.-](?: |$))";
// "8x100s" are hundreds, as swimmers say it, so that plural is tried before seconds.
const PLURAL = /^(\d+ ?[x×] ?(?:25|50|75|\d\d?[05]0))['’]?s(?= |$)/i;
const LEADING = new RegExp(
  `^(?:(\\d{1,6}) ?(?:${TIMES}|sets? (?:of|x)) ?)?(?:${AMOUNT})(?: ?${TIMES} ?(\\d{1,3}))?(?:${END}|(?<=00|[27]5|50)(?=fr|fly|b[kra]|im))`,
  "i",
);
const TRAILING_TIMES = new RegExp(
  ` (?:${TIMES} ?(\\d{1,3})|(\\d{1,3}) times)(?=$| (?:@|on |r))`,
  "i",
);
const WORDS_FIRST = new RegExp(`^([^\\d@(]+?):? (?:[-–] )?(?:${TIMES} ?)?(\\d.*)$`, "i");
const QUOTED_NAME = /^"((?:[^"]|"")+)"(.*)$/;
/** After these, numbers describe the parts of one rep. Before them, they may be another set. */
export const BREAKDOWN = /\b(?:as|by|every|each|per|last|first|odds?|evens?|with)\b/i;

const isLengths = (metres: number): boolean => metres % LENGTH_M === 0;

function readQuantity(text: string): Quantity | null {
  const match = LEADING.exec(DRYLAND_WORD.test(text) ? text : text.replace(PLURAL, "$1 "));
  if (!match) return null;
  const [whole, before, time, km, count = "", metres, reps, after] = match;
  const words = match.input.slice(whole.length).trim();
  const [trailing = "", sign, spelt] = TRAILING_TIMES.exec(` ${words}`) ?? [];
  const multipliers = [before, after, sign ?? spelt].filter((found) => found !== undefined);
  if (multipliers.length > 1 || OTHER_LENGTH.test(words)) return null;

  const quantity: Quantity = {
    reps: Number(multipliers[0] ?? 1),
    amount: Number(count.replace(",", "")),
    multiplied: multipliers.length > 0,
    words: ` ${words}`.replace(trailing, "").trim(),
  };
  if (time) return { ...quantity, amount: readSeconds(time), unit: "seconds" };
  if (km) return { ...quantity, amount: Math.round(Number(km) * 1000), unit: "metres" };
  if (metres || reps) return { ...quantity, unit: metres ? "metres" : "reps" };
  // "100 x 8": the distance comes first.
  return quantity.reps > 0 && isLengths(quantity.reps) && quantity.amount < LENGTH_M
    ? { ...quantity, reps: quantity.amount, amount: quantity.reps }
    : quantity;
}

/** `Kick 4x50` and `Squats 3x12` are turned round; other opening words make the line prose. */
function readWordsFirst(text: string): Quantity | null {
  const [, words = "", rest = ""] = WORDS_FIRST.exec(text) ?? [];
  const quantity = readQuantity(rest);
  const known = splitDetails(words).every(({ fields }) => fields) || DRYLAND_WORD.test(words);
  if (!quantity || !known || !splitDetails(quantity.words).every(({ fields }) => fields))
    return null;
  return { ...quantity, words: `${words} ${quantity.words}`.trim() };
}

function noteOf(details: Detail[]): { note?: string } {
  const [only, ...more] = details;
  const alone = only && more.length === 0 && isAside(only);
  const note = (alone ? only.text.slice(1, -1) : joinDetails(details)).trim();
  return note ? { note } : {};
}

/** Words count as fields only up to the first unknown one, since "last one fast" is not "fast". */
function knownRun(details: Detail[]): Detail[] {
  const firstUnknown = details.findIndex(({ fields }) => !fields);
  return firstUnknown < 0 ? details : details.slice(0, firstUnknown);
}

function readSwim({ reps, amount }: Quantity, details: Detail[]): SwimSet | null {
  const known = knownRun(details);
  const tail = details.slice(known.length);
  const [loose = ""] = joinDetails(tail.filter((detail) => !detail.fields)).split(BREAKDOWN);
  if (/(?:^|[ /+&])(?:\d+ ?[x×*] ?\d|\d*(?:00|[27]5|50)m?(?:$|[ ,]))/i.test(loose)) return null;
  const { fields, left } = takeFields(details, [...known, ...tail.filter(isTiming)]);
  return { kind: "swim", reps, distanceM: amount, ...fields, ...noteOf(left) };
}

function readExercise(quantity: Quantity, details: Detail[], quoted?: string): ExerciseSet | null {
  const named = details.filter((detail) => !isTiming(detail) && !isAside(detail));
  const effortWord = named.length > (quoted ? 0 : 1) ? named.slice(-1) : [];
  const { fields, left } = takeFields(details, [
    ...details.filter(isTiming),
    ...effortWord.filter((detail) => detail.fields?.intensity),
  ]);
  const nameParts = quoted ? [] : left.filter((detail) => named.includes(detail));
  const exercise = quoted ?? joinDetails(nameParts).replace(/^of /i, "");
  if (!exercise) return null;
  const { reps, amount, unit = "reps" } = quantity;
  const note = noteOf(left.filter((detail) => !nameParts.includes(detail)));
  return { kind: "exercise", reps, amount, unit, exercise, ...fields, ...note };
}

/** Whether the words make a quantity metres in the pool or an exercise; null if they leave doubt. */
function kindOf(quantity: Quantity, details: Detail[]): "swim" | "exercise" | null {
  const { amount, unit, multiplied, words } = quantity;
  const known = knownRun(details).filter((detail) => !isAside(detail));
  const allKnown = details.every(({ fields }) => fields);
  const plainlySwim = UNMISTAKABLE_STROKE.test(words);
  const dryland = DRYLAND_WORD.test(words.split(/\(| (?:with|then|after|\+) /i)[0] ?? "");
  const swimWords = known.length > 0 || details.some(({ fields }) => fields?.sendOffS);

  if (unit === "reps") return "exercise";
  if (unit === "seconds") return multiplied || dryland || swimWords ? "exercise" : null;
  if (dryland && !(plainlySwim && isLengths(amount))) return "exercise";
  if (unit === "metres") return swimWords || allKnown || multiplied ? "swim" : null;
  if (isLengths(amount)) return swimWords || allKnown ? "swim" : null;

  const fastWords = known.some(({ fields }) => fields?.stroke ?? fields?.intensity);
  if (amount % 5 === 0 && (plainlySwim || (allKnown && fastWords))) return "swim";
  const ownName = details.some(
    (detail) => !isAside(detail) && !Object.keys(detail.fields ?? {})[0],
  );
  return multiplied && ownName && !plainlySwim ? "exercise" : null;
}

/** One set or rest, with its numbers not yet checked; null when the text is not clearly one. */
export function readSet(text: string): PlainRow | null {
  const rest = REST.exec(text);
  if (rest?.[0] === text) return { kind: "rest", restS: secondsIn(rest) };

  const quantity = readQuantity(text) ?? readWordsFirst(text);
  if (!quantity || rest) return null;
  const [, quoted, afterName = ""] = QUOTED_NAME.exec(quantity.words) ?? [];
  if (quoted) return readExercise(quantity, splitDetails(afterName), quoted.replace(/""/g, '"'));

  const details = splitDetails(quantity.words);
  const kind = kindOf(quantity, details);
  if (!kind) return null;
  return kind === "swim" ? readSwim(quantity, details) : readExercise(quantity, details);
}
