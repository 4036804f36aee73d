import { readPersonNumber } from "./cells";
import { cellAt, columnsNamed, foldHeading, type Columns, type Vocabulary } from "./columns";
import { readTimes, stampReader } from "./dates";
import { sampleOf, type Table } from "./table";

export type TerminalRole = "person" | "date" | "time" | "outTime" | "name";

const NUMBER = "(id|code|no|num|number|pin)";
const DEVICE = "(device|machine|terminal)";
const BIOMETRIC = "(bio(metric)?|finger(print)?)";
const HOLDER = "(user|emp[a-z]*|enroll?(ment)?|person|student|member)";
const SURE_PERSON = [
  new RegExp(`${NUMBER}(in|on)${DEVICE}$|^(${DEVICE}|${BIOMETRIC})+${HOLDER}${NUMBER}$`),
  // Payroll software's name for the id that the device gave a person.
  /^attendancedeviceid/,
  /^swimmer(code|id|no|number)?$/,
  new RegExp(`^(en|ac|enroll?(ment)?|${BIOMETRIC}|punch(ing)?)${NUMBER}$`),
  new RegExp(`^badge${NUMBER}$`),
  new RegExp(`^(user|usr)${NUMBER}$|^pin$`),
  new RegExp(`^(e|emp(loyee)?|person(nel)?|staff|student|member|s?job)${NUMBER}$`),
];
/** These name the person in some exports and count the rows in others. */
const MAYBE_PERSON = /^(code|id|no|number|idnumber|uid|user|employee|person)$/;
/** Realtime's software calls the id a card number. Others mean a real card, and have an id too. */
const LAST_RESORT = [
  new RegExp(`^card${NUMBER}$`),
  new RegExp(`^(pay|roll|adm(ission)?|reg(istration)?)${NUMBER}$`),
];
/** The terminal's own number in most exports, and the person's number on it in some. */
const DEVICE_NUMBER = new RegExp(`^${DEVICE}${NUMBER}$`);
const PEOPLE_TO_TELL = 4;
/** Beside a punch's date and time, these say when the row reached the computer. */
const MAYBE_SYNC_TIME = /^(record|transaction)|^timestamp/;
/** A report's further punches of the day: Punch2, Out1, 2nd In. */
export const NUMBERED_PUNCH = /^(punch|in|out|time)\d\d?(time)?$|^\d(st|nd|rd|th)(in|out|punch)$/;
const ROWS_TO_TELL = 8;
const NEVER_PERSON =
  /^(s|sr|sl|tm|gm|mc)no$|serial|index|row|log|device|machine|terminal|location|card|mobile|phone|verify|mode|status|state|work|dept|department/;

export const TERMINAL_VOCABULARY: Vocabulary<TerminalRole> = {
  person: [...SURE_PERSON, MAYBE_PERSON, ...LAST_RESORT],
  date: [
    /^(punch|log|att|attendance|check|e|event|transaction|swipe|record|in)?(timestamp|date(and)?time)(ist)?$/,
    /^(punch|log|att|attendance|check|e|event|transaction|swipe|record|work|process|in)?date([dmy]{6,8})?$/,
  ],
  time: [
    /^(punch)?records$|^(all)?punches$/,
    /^(punch|log|att|attendance|check|e|event|transaction|swipe|record)?time(ist|hhmm(ss)?)?$/,
    /^(a|actual|first|clock|check|punch|time)?in(time|punch)?$|^first(punch|checkin)$|^arr(ival)?(time)?$/,
    /^punch$/,
    NUMBERED_PUNCH,
  ],
  outTime: [
    /^(a|actual|last|clock|check|punch|time)?out((date)?time|punch)?$|^last(punch|checkout)$|^dep(arture)?(time)?$/,
  ],
  name: [/^(swimmer|emp(loyee)?|user|usr|s|person|student|staff|member|first|full)?name$/],
};

const mostly = (values: string[], fits: (value: string) => boolean): boolean =>
  values.length > 0 && values.filter(fits).length * 2 >= values.length;
const onlyOne = (columns: number[]): number | undefined =>
  columns.length === 1 ? columns[0] : undefined;

function countsRows(values: string[]): boolean {
  const first = Number(values[0]);
  const step = Number(values[1]) - first;
  if (values.length < (first === 1 ? 3 : ROWS_TO_TELL) || Math.abs(step) !== 1) return false;
  return values.every((value, row) => Number(value) === first + row * step);
}

/**
 * Dates and times are known by their content, because headings mislead: "Time" often holds both.
 * Headings only choose between several that fit.
 */
function findMoment(table: Table, all: number[]): Columns<TerminalRole> {
  const named = (role: TerminalRole): number[] =>
    columnsNamed(table.headings, TERMINAL_VOCABULARY[role]);
  const readStamp = stampReader();
  const headed = [...named("date"), ...named("time")];
  const holding = (fits: (value: string) => boolean): number[] =>
    all.filter((column) =>
      // A bare number is a date or a time only under such a heading.
      mostly(
        sampleOf(table, column),
        (value) =>
          fits(value) && (headed.includes(column) || /[^\d.,]|\..*\.|^20\d{12}$/.test(value)),
      ),
    );
  const best = (fitting: number[], preferred: number[]): number | undefined =>
    preferred.find((column) => fitting.includes(column)) ?? onlyOne(fitting);

  const dates = holding((value) => readStamp(value) !== null);
  // A spreadsheet writes midnight after a bare date, which is not a time of punching.
  const stamps = holding((value) => Boolean(readStamp(value)?.time));
  const times = holding((value) => readTimes(value).length > 0).filter(
    (at) => !dates.includes(at) || named("time").includes(at),
  );
  const outTime = named("outTime").find((at) => stamps.includes(at) || times.includes(at));

  const time = best(times, named("time"));
  const date = best(
    dates.filter((column) => !stamps.includes(column)),
    named("date"),
  );
  const bothHeaded = [date, time].every((at) => at !== undefined && headed.includes(at));
  const outranked = bothHeaded ? columnsNamed(table.headings, [MAYBE_SYNC_TIME]) : [];
  const headedStamp = headed.find((at) => stamps.includes(at) && !outranked.includes(at));
  if (headedStamp !== undefined) return { date: headedStamp, outTime };
  if (time !== undefined && date !== undefined) {
    return { date, time, outTime: outTime === time ? undefined : outTime };
  }
  return { date: onlyOne(stamps) ?? named("date")[0] ?? date };
}

/** Each person in the first rows has one value in the column, and no two share it. */
function differsByPerson(table: Table, column: number, person: number): boolean {
  const pairs = table.sample
    .map(({ cells }) => [cellAt(cells, column), cellAt(cells, person)])
    .filter((pair) => pair.every(Boolean));
  const distinct = new Set(pairs.map((pair) => pair.join("\n"))).size;
  const oneToOne = [0, 1].every(
    (side) => new Set(pairs.map((pair) => pair[side])).size === distinct,
  );
  return oneToOne && distinct >= PEOPLE_TO_TELL;
}

function findPerson(
  table: Table,
  all: number[],
  { date, name }: Columns<TerminalRole>,
): number | undefined {
  const isNumber = (value: string): boolean => readPersonNumber(value) !== null;
  const sure = columnsNamed(table.headings, SURE_PERSON);
  const holdsNumbers = (column: number): boolean => sampleOf(table, column).some(isNumber);
  const surest = sure.find(holdsNumbers);
  const known = sure[0] ?? name;
  const onDevice = columnsNamed(table.headings, [DEVICE_NUMBER]).find(
    (at) => known !== undefined && holdsNumbers(at) && differsByPerson(table, at, known),
  );
  if (onDevice !== undefined || surest !== undefined) return onDevice ?? surest;

  const possible = all.filter((column) => {
    const values = sampleOf(table, column);
    const heading = foldHeading(table.headings[column] ?? "");
    return mostly(values, isNumber) && !countsRows(values) && !NEVER_PERSON.test(heading);
  });
  const maybe = columnsNamed(table.headings, [MAYBE_PERSON]).filter((at) => possible.includes(at));
  if (maybe.length > 0) return onlyOne(maybe);
  const [last] = columnsNamed(table.headings, LAST_RESORT).filter(holdsNumbers);
  if (last !== undefined || sure.length > 0) return last ?? sure[0];
  if (table.headings.some(Boolean)) return onlyOne(possible);
  // Logs with no header put the person before the time and their flags after it.
  const placed = date === 0 ? possible : possible.filter((at) => at < (date ?? 0));
  if (placed.length < 2 || table.sample.length < ROWS_TO_TELL) return onlyOne(placed);
  // A number that never changes is the terminal's own.
  return onlyOne(placed.filter((at) => new Set(sampleOf(table, at)).size > 1));
}

/** Leaves out whatever it cannot be sure of, so that the user is asked rather than misled. */
export function findTerminalColumns(table: Table): Columns<TerminalRole> {
  const all = table.headings.map((_, column) => column);
  const moment = findMoment(table, all);
  const rest = all.filter((column) => !Object.values(moment).includes(column));
  const [name] = columnsNamed(table.headings, TERMINAL_VOCABULARY.name);
  return { person: findPerson(table, rest, { ...moment, name }), ...moment, name };
}
