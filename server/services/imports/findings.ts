import type {
  Disagreement,
  ImportedSession,
  SessionLabel,
  TerminalReport,
  UnclearPunch,
} from "@shared/contract/imports";
import { LIMITS } from "@shared/limits";
import { toIso, type Day } from "@shared/rules/calendar";
import { markFromPunch, type PunchMatch } from "@shared/rules/punches";
import type { DecidingPunch } from "../attendance/punches";
import type { FilePunch } from "./placement";
import type { Rematch } from "./rematch";
import type { TimedSession, Timetable } from "./timetable";

/** What a change of deciding punch does to the register. */
export interface PunchEffect {
  sessionId: string;
  /** None when the swimmer is left without one. */
  punch: DecidingPunch | undefined;
  changesMark: boolean;
  /** The coach's own latest mark for that swimmer, if any. */
  tap: { status: Disagreement["tapStatus"]; markedAt: number } | undefined;
  punchWins: boolean;
}

type Findings = Pick<
  TerminalReport,
  | "matched"
  | "repeats"
  | "withdrawn"
  | "sessionCount"
  | "sessions"
  | "disagreementCount"
  | "disagreements"
  | "unclearCount"
  | "unclear"
>;

interface FindingsInput {
  swimmerNames: Map<string, string>;
  graceMinutes: number;
}

interface FindingsBook {
  add(days: Map<Day, FilePunch[]>, rematched: Rematch, effects: PunchEffect[]): void;
  close(): Findings;
}

const STRAY = { mostPunches: 5, shareOfRoster: 1 / 3 };

const labelOf = (session: TimedSession): SessionLabel => ({
  sessionId: session.id,
  date: session.date,
  start: session.startTime,
  batchName: session.batchName,
});

const laterFirst = (a: string, b: string): number => (a > b ? -1 : Number(a < b));
const newestFirst = (a: SessionLabel, b: SessionLabel): number =>
  laterFirst(a.date, b.date) || laterFirst(a.start, b.start);

/** Gathers, a few days at a time and oldest first, what the preview tells the coach. */
export function findingsBook({ swimmerNames, graceMinutes }: FindingsInput): FindingsBook {
  const counts = { matched: 0, repeats: 0, withdrawn: 0, disagreementCount: 0, unclearCount: 0 };
  const sessions = new Map<string, ImportedSession>();
  const alreadyHeld = new Set<string>();
  let disagreements: Disagreement[] = [];
  let unclear: Omit<UnclearPunch, "makesHeld">[] = [];
  const statusOf = ({ punch, session }: PunchMatch<TimedSession>): "present" | "late" =>
    markFromPunch(punch.at, session, graceMinutes).status;

  function tally(session: TimedSession, timetable: Timetable): ImportedSession {
    const known = sessions.get(session.id);
    if (known) return known;
    if (session.held) alreadyHeld.add(session.id);
    const roster = timetable.rosterOf(session).length;
    const entry = { ...labelOf(session), present: 0, late: 0, changed: 0, roster, stray: false };
    sessions.set(session.id, entry);
    return entry;
  }

  function addPunch(
    punch: FilePunch,
    match: PunchMatch<TimedSession>,
    matches: PunchMatch<TimedSession>[],
    { timetable, deciding }: Rematch,
  ): void {
    const first = matches.find(
      ({ kind, session }) => kind === "first" && session === match.session,
    );
    if (match === first) {
      counts.matched++;
      // A punch that was saved before keeps the grace that it was judged by.
      const decided = deciding.get(match.session.id)?.get(punch.swimmerId);
      tally(match.session, timetable)[decided?.status ?? statusOf(match)]++;
    } else if (match.kind === "repeat" || (first && statusOf(first) === statusOf(match))) {
      // An unclear punch is not worth a question when the mark is the same either way.
      counts.repeats++;
    } else {
      counts.unclearCount++;
      if (match.session.held) alreadyHeld.add(match.session.id);
      const { key, line, swimmerId, at } = punch;
      const swimmerName = swimmerNames.get(swimmerId) ?? "";
      unclear.push({ ...labelOf(match.session), key, line, swimmerName, punchedAt: toIso(at) });
    }
  }

  function addEffect(
    { sessionId, punch, changesMark, tap, punchWins }: PunchEffect,
    timetable: Timetable,
  ): void {
    const session = timetable.session(sessionId);
    if (changesMark) tally(session, timetable).changed++;
    if (changesMark && !punch) counts.withdrawn++;
    if (!punch || !tap || tap.status === punch.status) return;
    counts.disagreementCount++;
    disagreements.push({
      ...labelOf(session),
      swimmerId: punch.swimmerId,
      swimmerName: swimmerNames.get(punch.swimmerId) ?? "",
      punchedAt: toIso(punch.punchedAt),
      punchStatus: punch.status,
      tappedAt: toIso(tap.markedAt),
      tapStatus: tap.status,
      punchWins,
    });
  }

  return {
    add(days, rematched, effects) {
      const { matches, timetable } = rematched;
      for (const [day, punches] of days) {
        const bySwimmer = matches.get(day);
        const seen = new Set<PunchMatch<TimedSession>>();
        for (const punch of punches) {
          const own = bySwimmer?.get(punch.swimmerId) ?? [];
          const match = own.find((candidate) => candidate.punch.at === punch.at);
          if (!match) continue;
          if (seen.has(match)) counts.repeats++;
          else addPunch(punch, match, own, rematched);
          seen.add(match);
        }
      }
      for (const effect of effects) addEffect(effect, timetable);
      disagreements = disagreements.slice(-LIMITS.importListed);
      unclear = unclear.slice(-LIMITS.importListed);
    },
    close() {
      const all = [...sessions.values()];
      for (const entry of all) {
        const few = Math.min(STRAY.mostPunches, entry.roster * STRAY.shareOfRoster);
        const makesHeld = entry.changed > 0 && !alreadyHeld.has(entry.sessionId);
        entry.stray = makesHeld && entry.present + entry.late <= few;
      }
      const weight = (entry: ImportedSession): number =>
        Number(entry.stray) + Number(entry.changed > 0);
      all.sort((a, b) => weight(b) - weight(a) || newestFirst(a, b));
      return {
        ...counts,
        sessionCount: all.length,
        sessions: all.slice(0, LIMITS.importListed),
        disagreements: disagreements.sort(
          (a, b) => newestFirst(a, b) || a.swimmerName.localeCompare(b.swimmerName),
        ),
        unclear: unclear.sort(newestFirst).map((punch) => ({
          ...punch,
          makesHeld: !alreadyHeld.has(punch.sessionId) && !sessions.has(punch.sessionId),
        })),
      };
    },
  };
}
