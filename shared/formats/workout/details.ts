import type { SwimSet } from "../../contract/workout";
import { ANY_TIME, readSeconds } from "./times";
import { nextWord, SWIM_WORDS, type Meaning } from "./words";

type Fields = Meaning & Pick<SwimSet, "effortPct" | "restS" | "sendOffS">;

/** One word or phrase after a set's quantity. */
export interface Detail {
  text: string;
  /** Null for a word that is not swimming vocabulary; empty for gear and asides. */
  fields: Fields | null;
}

const REST_WORD = "rest|r\\.?i|r";
export const REST = nextWord(
  `(?:with |w/ ?|@ ?)?(?:(?:${REST_WORD})(?: ?[-=]|:)?? ?(${ANY_TIME})|(${ANY_TIME}) ?(?:${REST_WORD})(?! ?:?\\d[\\d:]*(?:s|$| (?!%))))`,
);
const SEND_OFF = nextWord(`(?:@|on(?: the)?|every|go|send[ -]?off:?|interval:?) ?(${ANY_TIME})`);
const EFFORT = nextWord("(?:@ ?|at )?(\\d{1,3}) ?%(?: effort)?");
const ASIDE = /^\([^()]*\)/;

export const secondsIn = (match: RegExpExecArray): number =>
  readSeconds(match[1] ?? match[2] ?? "");

function nextDetail(text: string): Detail {
  const rest = REST.exec(text);
  if (rest) return { text: rest[0], fields: { restS: secondsIn(rest) } };
  for (const { pattern, meaning } of SWIM_WORDS) {
    const word = pattern.exec(text);
    if (word) return { text: word[0], fields: meaning };
  }
  const effort = EFFORT.exec(text);
  if (effort) return { text: effort[0], fields: { effortPct: Number(effort[1]) } };
  const sendOff = SEND_OFF.exec(text);
  if (sendOff) return { text: sendOff[0], fields: { sendOffS: secondsIn(sendOff) } };

  const aside = ASIDE.exec(text)?.[0];
  if (!aside) return { text: /^.[^ @(]*/.exec(text)?.[0] ?? text, fields: null };
  const [only, ...more] = splitDetails(aside.slice(1, -1));
  return { text: aside, fields: only && more.length === 0 && isTiming(only) ? only.fields : {} };
}

export function splitDetails(text: string): Detail[] {
  const details: Detail[] = [];
  const skipPunctuation = (rest: string): string => rest.replace(/^(?:[ ,;]|[-–—:] )+/, "");
  for (let rest = skipPunctuation(text); rest;) {
    const detail = nextDetail(rest);
    details.push(detail);
    rest = rest.slice(detail.text.length);
    const inProse = !isTiming(detail) && details.some(({ fields }) => !fields);
    rest = inProse ? rest.trimStart() : skipPunctuation(rest);
  }
  return details;
}

export const isTiming = ({ fields }: Detail): boolean =>
  fields?.restS !== undefined || fields?.sendOffS !== undefined;
export const isAside = ({ text }: Detail): boolean => ASIDE.test(text);

/**
 * Takes the fields that `candidates` state once, and returns the other details in their order.
 * Two strokes or two send-offs in one set both stay words: choosing one would be a guess.
 */
export function takeFields(
  details: Detail[],
  candidates: Detail[],
): { fields: Fields; left: Detail[] } {
  const slotOf = (detail: Detail): string | undefined =>
    isTiming(detail) ? "timing" : Object.keys(detail.fields ?? {})[0];
  const taken = candidates.filter(
    (detail) =>
      slotOf(detail) &&
      candidates.every((other) => other === detail || slotOf(other) !== slotOf(detail)),
  );
  return {
    fields: Object.assign({}, ...taken.map((detail) => detail.fields)),
    left: details.filter((detail) => !taken.includes(detail)),
  };
}

export const joinDetails = (details: Detail[]): string =>
  details
    .map(({ text }) => text)
    .join(" ")
    .replace(/ (?=[,;] )/g, "")
    .replace(/[ ,;:–—-]+$/, "");
