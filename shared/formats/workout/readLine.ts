import type { PlainRow } from "../../contract/workout";
import { isSet } from "../../rules/workout";
import { BREAKDOWN, readSet, TIMES } from "./readSet";
import { SECTION_NAME } from "./words";

/** What a line says, in order. A round with no bracket ends with its line or its paragraph. */
export type Piece =
  | PlainRow
  | { kind: "open"; times: number; until: "bracket" | "line" | "paragraph" }
  | { kind: "close" };

const EMOJI = "(?:[\\u2190-\\u2BFF\\uFE0F\\u200D]|[\\uD83C-\\uD83E][\\uDC00-\\uDFFF])";
const CHAT_STAMP =
  /^\[[\d/.]{3,10},? [^\]]{4,20}\] [^:]{1,40}: |^\[\d\d?:\d\d[^\]]{4,20}\] [^:]{1,40}: /;
const BULLET = new RegExp(`^(?:[-–•·*>] |•|\\d{1,2}(?:\\) ?|\\. )|[a-h]\\) |${EMOJI}+ ?)+(?=.)`);
const EMPHASIS = /(^| )([*_])(?=\S)([^*_]+)\2(?=$|[ :,])/g;

const ROUNDS = `(\\d{1,6}) ?(?:${TIMES}|rounds?|rds?|times|sets)(?: (?:of|through|thru))?`;
const REPEAT = `(?:repeat )?(?:${ROUNDS}|${TIMES} ?(\\d{1,6}))`;
const ROUND_LINE = new RegExp(`^(?:${ROUNDS}:?|\\(?${REPEAT}\\)?:)$`, "i");
const ROUND_INLINE = new RegExp(
  `^(?:${REPEAT}: |(\\d{1,6}) rounds? (?:of )?|(\\d{1,6}) ?${TIMES} ?(?=\\d+ ?${TIMES} ?\\d))(?=\\d)`,
  "i",
);
const ROUND_BRACKET = new RegExp(`(?:^|[ ,;+]+|(?<=[{[(]))${REPEAT}:? ?([{[(])|[{[(}\\])]`, "gi");
const ROUND_AFTER = new RegExp(`^([{[(].*[}\\])]) ?${TIMES} ?(\\d{1,6})$`, "i");
const ROUND_HEADING = new RegExp(`^(\\D+?)(?::| -)? \\(?${REPEAT}\\)?:?$`, "i");
const KNOWN_HEADING = new RegExp(`^(${SECTION_NAME})(?:$|(?: ?:-?| ?[-–—]| (?=\\d)) ?(.*)$)`, "i");
// The comma of 1,500 separates nothing, nor does one inside an aside.
const SEPARATOR = /(;|,(?!\d00)|(?<!(?:^|[ x×])\d),| \+| and(?= \d)| then| &(?= \d)) ?(?![^(]*\))/i;
const COMMENT = /^(\d[^"]{0,20} "(?:[^"]|"")+")?(.*?)(?:(?:^| )\/\/ ?(.*))?$/;

const unread = (text: string): PlainRow => ({ kind: "note", text, unread: true });
export const isUnread = (piece: Piece): boolean => piece.kind === "note" && !!piece.unread;
const firstNumber = (text: string): number => Number(/\d+/.exec(text)?.[0]);

/** Sets between commas. If one of them is unclear all stay text, since they may be parts of it. */
function readSets(text: string): PlainRow[] {
  const parts: string[] = [];
  const split = text.split(SEPARATOR);
  for (let index = 0; index < split.length; index += 2) {
    const part = split[index]?.trim() ?? "";
    const last = parts.at(-1);
    if (last === undefined || startsNewSet(last, part)) parts.push(part);
    else parts[parts.length - 1] = `${last}${split[index - 1]} ${part}`.trim();
  }
  const rows = parts.flatMap((part) => readSet(part) ?? []);
  return rows.length === parts.length ? rows : [unread(text)];
}

function startsNewSet(last: string, part: string): boolean {
  const row = readSet(part);
  if (row?.kind === "rest") {
    const before = readSet(last);
    return !before || !isSet(before) || (before.restS ?? before.sendOffS) !== undefined;
  }
  if (!row) return /^\d+(?: ?[x×*]|m? [a-z])/i.test(part) && !BREAKDOWN.test(last);
  return !/ (?:as|by) \d/i.test(last) || (isSet(row) && row.reps > 1);
}

/** Brackets after a multiplier open a round. Other brackets are part of the text around them. */
function readBrackets(text: string, openRounds: number): Piece[] {
  const pieces: Piece[] = [];
  let [from, asides, open] = [0, 0, openRounds];
  const readUpTo = (end: number): void => {
    const sets = text.slice(from, end).replace(/^[ ,;+]+|[ ,;+]+$/g, "");
    if (sets) pieces.push(...readSets(sets));
  };
  for (const match of text.matchAll(ROUND_BRACKET)) {
    const opens = /[{[(]$/.test(match[0]);
    const afterWords = /^ /.test(match[0]) && /^ ?[x×*]/i.test(match[0].trimStart());
    if (opens && (!match[3] || asides > 0 || afterWords)) asides += 1;
    else if (!opens && asides > 0) asides -= 1;
    else if (opens || open > 0) {
      readUpTo(match.index);
      from = match.index + match[0].length;
      open += opens ? 1 : -1;
      const times = firstNumber(match[0]);
      pieces.push(opens ? { kind: "open", times, until: "bracket" } : { kind: "close" });
    }
  }
  readUpTo(text.length);
  return pieces;
}

function readBody(text: string, openRounds: number): Piece[] {
  const times = firstNumber(text);
  if (ROUND_LINE.test(text)) return [{ kind: "open", times, until: "paragraph" }];
  const inline = ROUND_INLINE.exec(text)?.[0];
  if (!inline) return readBrackets(text.replace(ROUND_AFTER, "$2x $1"), openRounds);
  const inside = readBrackets(text.slice(inline.length), 0);
  return inside.some(isUnread)
    ? [unread(text)]
    : [{ kind: "open", times, until: "line" }, ...inside];
}

function readWithHeading(text: string, openRounds: number): Piece[] {
  const [, name, after] = KNOWN_HEADING.exec(text) ?? [];
  const [, title, before, behind] = ROUND_HEADING.exec(text) ?? [];
  if (title && (text.endsWith(":") || KNOWN_HEADING.test(title))) {
    const round: Piece = { kind: "open", times: Number(before ?? behind), until: "paragraph" };
    return ROUND_LINE.test(text) ? [round] : [{ kind: "section", title }, round];
  }
  if (name)
    return [{ kind: "section", title: name }, ...(after ? readBody(after, openRounds) : [])];
  const body = readBody(text, openRounds);
  const heading = /^(.*[^: ]) ?:-?$/.exec(text)?.[1];
  return heading && !/^\d/.test(heading) && body.every(isUnread)
    ? [{ kind: "section", title: heading }]
    : body;
}

/** Reads one tidied line. `openRounds` counts the brackets that earlier lines left open. */
export function readLine(line: string, openRounds: number): Piece[] {
  const typed = line.replace(CHAT_STAMP, "");
  const [, mark, marked] = /^(# |note ?:|\/\/) ?(.+)$/i.exec(typed) ?? [];
  if (marked)
    return [mark === "# " ? { kind: "section", title: marked } : { kind: "note", text: marked }];

  const [, quoted = "", rest = "", comment] = COMMENT.exec(typed) ?? [];
  const pieces = quoted
    ? [readSet(quoted + rest) ?? unread(quoted + rest)]
    : readWithHeading(rest.replace(BULLET, "").replace(EMPHASIS, "$1$3"), openRounds);
  const last = pieces.at(-1);
  if (!last || (pieces.length === 1 && isUnread(last))) return [unread(typed)];
  if (!comment) return pieces;
  return last.kind === "swim" || last.kind === "exercise"
    ? [...pieces.slice(0, -1), { ...last, note: last.note ? `${last.note}, ${comment}` : comment }]
    : [...pieces, { kind: "note", text: comment }];
}
