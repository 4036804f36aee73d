import {
  EMPTY_ROUND,
  plainRow,
  roundTimes,
  TOO_DEEP,
  TOO_MANY_ROWS,
  TOO_MANY_SETS,
  type Round,
  type WorkoutRow,
} from "../../contract/workout";
import { LIMITS } from "../../limits";
import { isSet, toOneLine } from "../../rules/workout";
import { isUnread, readLine, type Piece } from "./readLine";

export interface WorkoutReading {
  rows: WorkoutRow[];
  /** Lines kept as notes because they were not understood. Lines count from 1. */
  unread: { line: number; text: string }[];
  /** The first fault, at which reading stopped. `rows` is then incomplete and must not be saved. */
  fault: { line: number; message: string } | null;
}

interface OpenRound {
  round: Round;
  until: Extract<Piece, { kind: "open" }>["until"];
  line: number;
  text: string;
  indent: number;
  /** Whether its first row was indented under it, so that the indent's end is its end. */
  indented?: boolean;
}

class Fault extends Error {
  constructor(
    message: string,
    readonly line: number,
  ) {
    super(message);
  }
}

/** Builds the rows line by line, keeping track of the rounds that are still open. */
class RowBuilder {
  readonly rows: WorkoutRow[] = [];
  readonly unread: WorkoutReading["unread"] = [];
  private readonly open: OpenRound[] = [];
  private rowCount = 0;
  private setCount = 0;

  addLine(typed: string, next: string, line: number): void {
    if (typed.length > LIMITS.planLineLength) throw new Fault("This line is too long.", line);
    const text = toOneLine(typed);
    if (/^[-_=*~—. ]*$/.test(text)) return this.closeWhile(({ until }) => until !== "bracket");

    const indent = typed.search(/\S/);
    const innermost = this.open.at(-1);
    if (innermost?.until === "paragraph" && innermost.round.sets.length === 0) {
      if (/^[{[(]$/.test(text)) return void (innermost.until = "bracket");
      innermost.indented = indent > innermost.indent;
    }
    this.closeWhile((open) => !!open.indented && indent <= open.indent);

    const brackets = this.open.filter(({ until }) => until === "bracket").length;
    for (const piece of withoutSubtotal(readLine(text, brackets), next)) {
      this.addPiece(piece, { line, text, indent });
    }
    this.closeWhile(({ until }) => until === "line");
  }

  finish(): void {
    this.closeWhile(({ until }) => until !== "bracket");
    const unclosed = this.open.at(-1);
    if (unclosed) throw new Fault("Close this round with a bracket.", unclosed.line);
  }

  private addPiece(piece: Piece, place: Pick<OpenRound, "line" | "text" | "indent">): void {
    const { line } = place;
    if (piece.kind === "close") {
      this.closeWhile(({ until }) => until !== "bracket");
      return this.close();
    }
    if (piece.kind === "section" || (piece.kind === "open" && piece.until === "paragraph")) {
      this.closeWhile(({ until, indented }) => until === "paragraph" && !indented);
    }
    const checked =
      piece.kind === "open" ? roundTimes.safeParse(piece.times) : plainRow.safeParse(piece);
    const [issue] = checked.error?.issues ?? [];
    if (issue) throw new Fault(issue.message, line);
    if (piece.kind !== "open") return this.push(piece, line);

    if (this.open.length === LIMITS.planRoundDepth) throw new Fault(TOO_DEEP, line);
    const round: Round = { kind: "round", times: piece.times, sets: [] };
    this.push(round, line);
    this.open.push({ ...place, round, until: piece.until });
  }

  private get current(): WorkoutRow[] {
    return this.open.at(-1)?.round.sets ?? this.rows;
  }

  private push(row: WorkoutRow, line: number): void {
    if (isSet(row) && ++this.setCount > LIMITS.planSets) throw new Fault(TOO_MANY_SETS, line);
    if (++this.rowCount > LIMITS.planRows) throw new Fault(TOO_MANY_ROWS, line);
    if (row.kind === "note" && row.unread) this.unread.push({ line, text: row.text });
    this.current.push(row);
  }

  private closeWhile(ends: (open: OpenRound) => boolean): void {
    for (let open = this.open.at(-1); open && ends(open); open = this.open.at(-1)) this.close();
  }

  private close(): void {
    const closed = this.open.pop();
    if (!closed || closed.round.sets.length > 0) return;
    if (closed.until === "bracket") throw new Fault(EMPTY_ROUND, closed.line);
    // "3 rounds" with nothing under it may mean the sets above it.
    this.current.pop();
    this.push(
      { kind: "note", text: closed.text.slice(-LIMITS.planRowTextLength), unread: true },
      closed.line,
    );
  }
}

/** In "Warm-up: 800m" with sets under it, the distance is probably their sum and not a set. */
function withoutSubtotal(pieces: Piece[], nextLine: string): Piece[] {
  const [heading, set, ...more] = pieces;
  if (heading?.kind !== "section" || set?.kind !== "swim" || more.length > 0) return pieces;
  const { kind, reps, distanceM, ...described } = set;
  if (reps > 1 || Object.keys(described).length > 0) return pieces;
  const [following] = readLine(toOneLine(nextLine.slice(0, LIMITS.planLineLength)), 0);
  return following && following.kind !== "section" && !isUnread(following)
    ? [heading, { kind: "note", text: `${distanceM}m`, unread: true }]
    : pieces;
}

/** Turns typed or pasted workout notation into rows. */
export function readWorkout(text: string): WorkoutReading {
  const builder = new RowBuilder();
  const { rows, unread } = builder;
  try {
    if (text.length > LIMITS.planTextLength) throw new Fault("This is too long for one plan.", 1);
    const lines = text.split(/\r\n|[\r\n\u2028\u2029]/);
    lines.forEach((line, index) => builder.addLine(line, lines[index + 1] ?? "", index + 1));
    builder.finish();
    return { rows, unread, fault: null };
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    return { rows, unread, fault: { line: error.line, message: error.message } };
  }
}
