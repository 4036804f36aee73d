import { swimmerDetails, type Gender } from "../contract/swimmers";
import { LIMITS } from "../limits";
import type { Day } from "../rules/calendar";
import { foldName } from "../rules/people";
import { isEmpty, readSwimmerNumber, withoutNumberFormat } from "./cells";
import { cellAt, columnsByName, requireColumns, type Columns, type Vocabulary } from "./columns";
import {
  dayIn,
  decideDateOrder,
  stampReader,
  type DateOrder,
  type DateReading,
  type OrderVerdict,
} from "./dates";
import { FileProblem, type RejectedRow } from "./problems";
import { openTable, sampleOf, type Pause, type Table } from "./table";

const SWIMMER = "(the)?(swimmer|student|child|member|trainee|athlete|player|candidate)s?";
const GUARDIAN = "(the)?(parent|guardian|father|mother|husband)s?";
const PHONE = "(mobile|mob|phone|ph|contact|cell|whatsapp)+(no|num|number)?1?";
const GUARDIAN_NAME = new RegExp(`^(${GUARDIAN})+(name)?$|^nameof(${GUARDIAN})+$`);
const GUARDIAN_PHONE = new RegExp(`^(${GUARDIAN})+${PHONE}$`);
/** Offices often keep two numbers in one cell. */
const BETWEEN_MOBILES = /[/,;&\n]|(?<=\d{10}|\d{5}[ -]\d{5})\s/;

const VOCABULARY = {
  name: [
    new RegExp(`^(${SWIMMER})?(full)?name$|^nameof${SWIMMER}$|^${SWIMMER}$`),
    /^firstname$/,
    /^नाम$/,
  ],
  middleName: [/^middlename$/],
  surname: [/^(last|sur|family)name$/],
  dob: [/^(dob|dateofbirth|birthdate|birthday|born)([dmy]{6,8})?$/, /^जन्मतिथि$/],
  gender: [/^(gender|sex)(mf)?$|^(mf|boygirl)$/, /^लिंग$/],
  batch: [/^(batch|group|squad)(name)?$/],
  guardianName: [GUARDIAN_NAME],
  guardianContact: [GUARDIAN_PHONE, new RegExp(`^${PHONE}$`), new RegExp(`${PHONE}$`)],
  otherGuardian: [GUARDIAN_NAME],
  otherContact: [GUARDIAN_PHONE],
  terminalId: [/^(terminal|machine|device|bio(metric)?|finger(print)?|punch)(id|code|no|number)$/],
  medicalNotes: [/^(medical|health)(notes?|history|conditions?|issues?|info)?$|^allergies$/],
  joinedOn: [/^(doj|joined(on)?|(joining|admission|join)date|dateof(joining|admission))$/],
} satisfies Vocabulary<string>;
type ListRole = keyof typeof VOCABULARY;

export interface ListedSwimmer {
  line: number;
  name: string;
  dob: Day;
  gender: Gender;
  /** As written; blank when the list names none. */
  batchName: string;
  guardianName: string;
  guardianContact: string;
  terminalId?: string | null;
  medicalNotes?: string;
  joinedOn?: Day;
}

interface SwimmerList {
  swimmers: ListedSwimmer[];
  rejected: RejectedRow[];
  dates: OrderVerdict;
}

const GENDERS: [RegExp, Gender][] = [
  [/^(f|female|g|girls?|w|wom[ae]n|महिला|लड़की)$/i, "female"],
  [/^(m|male|b|boys?|m[ae]n|पुरुष|लड़का)$/i, "male"],
  [/^(o|others?|x|t|trans(gender)?|non-?binary|अन्य)$/i, "other"],
];
/** What is left of letters that were saved in a character set without them. */
const LOST_LETTERS = /\uFFFD|\?\?/;
const listedDetails = swimmerDetails.omit({ batchId: true, photoUrl: true });

export const openSwimmerList = (bytes: Uint8Array): Table => openTable(bytes, VOCABULARY);

export function findListColumns(table: Table): Columns<ListRole> {
  // An empty "Guardian" column must not hide a filled "Father's name".
  const used = table.headings.map((heading, at) => (sampleOf(table, at).length > 0 ? heading : ""));
  return { ...columnsByName(table.headings, VOCABULARY), ...columnsByName(used, VOCABULARY) };
}

/** Two rows with the same name and birth date are one child. */
export const identityOf = (swimmer: { name: string; dob: Day }): string =>
  `${swimmer.dob} ${foldName(swimmer.name)}`;

function readSwimmer(
  cell: (role: ListRole) => string,
  dayAt: (role: ListRole) => Day | null,
  today: Day,
): Omit<ListedSwimmer, "line"> | string {
  const words = (...roles: ListRole[]): string =>
    roles.map(cell).join(" ").replace(/\s+/g, " ").trim();
  const first = words("name", "middleName");
  const name = foldName(first).endsWith(` ${foldName(cell("surname"))}`)
    ? first
    : words("name", "middleName", "surname");
  if (!name) return "The swimmer's name is missing.";
  const guardianName = words("guardianName") || words("otherGuardian");
  const mobiles = cell("guardianContact") || cell("otherContact");
  if (LOST_LETTERS.test(name + guardianName) || cell("medicalNotes").includes("\uFFFD")) {
    return 'Some letters were lost when the file was saved. Save it as "CSV UTF-8".';
  }
  const dob = dayAt("dob");
  if (!dob) return "The date of birth is missing or not a real date.";
  if (dob >= today) return "The date of birth is not in the past.";
  const joinedOn = cell("joinedOn") ? dayAt("joinedOn") : undefined;
  if (joinedOn === null) return "The joining date is not a real date.";
  const gender = GENDERS.find(([spelling]) => spelling.test(cell("gender")))?.[1];
  if (!gender) return "The gender is missing or not one of female, male and other.";

  const terminalId = /^0*$/.test(cell("terminalId")) ? undefined : cell("terminalId");
  const details = listedDetails.safeParse({
    name,
    dob,
    gender,
    guardianName,
    guardianContact: withoutNumberFormat(mobiles).split(BETWEEN_MOBILES)[0],
    terminalId: terminalId && (readSwimmerNumber(terminalId) ?? terminalId),
    medicalNotes: cell("medicalNotes"),
    joinedOn,
  });
  if (!details.success) return details.error.issues[0]?.message ?? details.error.message;
  return { ...details.data, batchName: words("batch").slice(0, LIMITS.nameLength) };
}

export async function readSwimmerList(
  table: Table,
  columns: Columns<ListRole>,
  today: Day,
  dateOrder?: DateOrder,
  pause?: Pause,
): Promise<SwimmerList> {
  requireColumns(columns, {
    name: "the swimmer's name",
    dob: "the date of birth",
    gender: "the gender",
    guardianName: "the guardian's name",
    guardianContact: "the guardian's mobile",
  });
  const readStamp = stampReader();
  const rows = [];
  const dated: { line: number; date: DateReading }[] = [];
  for (const { line, cells } of table.rows()) {
    const cell = (role: ListRole): string => {
      const text = cellAt(cells, columns[role]);
      return isEmpty(text) ? "" : text;
    };
    await pause?.();
    // Ruled sheets have rows with nothing but a serial number.
    if (cells.filter(Boolean).length === 1 && /^\d+$/.test(cells[0] ?? "")) continue;
    if (rows.push({ line, cell }) > LIMITS.swimmerListRows) {
      throw new FileProblem(
        "file_too_large",
        `A list can hold ${LIMITS.swimmerListRows.toLocaleString("en-IN")} swimmers at most. Split the file.`,
      );
    }
    for (const stamp of [readStamp(cell("dob")), readStamp(cell("joinedOn"))]) {
      if (stamp) dated.push({ line, date: stamp.date });
    }
  }
  const dates = decideDateOrder(dated, dateOrder);

  const list: SwimmerList = { swimmers: [], rejected: [], dates };
  for (const { line, cell } of rows) {
    await pause?.();
    const swimmer = readSwimmer(cell, (role) => dayIn(readStamp(cell(role)), dates.order), today);
    if (typeof swimmer === "string") list.rejected.push({ line, reason: swimmer });
    else list.swimmers.push({ line, ...swimmer });
  }
  return list;
}
