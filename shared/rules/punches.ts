/** Which session a fingerprint punch belongs to, and what mark it makes there. */
import { MINUTE_MS } from "./calendar";

export const WINDOW_MINUTES = 30;
const EXIT_MINUTES = 15;

/** A session as two instants. */
export interface SessionSpan {
  id: string;
  start: number;
  end: number;
}

export interface Punch {
  at: number;
  /** The session that a coach chose for an unclear punch. */
  assignedTo?: string;
}

interface PunchMark {
  status: "present" | "late";
  markedAt: number;
}

export interface PunchMatch<S extends SessionSpan> {
  punch: Punch;
  /** The first punch for a session makes its mark. An unclear one names the session it might be for. */
  kind: "first" | "repeat" | "unclear";
  session: S;
}

/** Spreadsheets drop seconds, so the same punch must be judged alike with and without them. */
const wholeMinute = (at: number): number => Math.floor(at / MINUTE_MS) * MINUTE_MS;

export const fitsSession = (at: number, session: SessionSpan): boolean =>
  wholeMinute(at) >= session.start - WINDOW_MINUTES * MINUTE_MS &&
  wholeMinute(at) <= session.end + WINDOW_MINUTES * MINUTE_MS;

export function markFromPunch(at: number, session: SessionSpan, graceMinutes: number): PunchMark {
  const minute = wholeMinute(at);
  const leaving = minute > session.start && minute >= session.end - EXIT_MINUTES * MINUTE_MS;
  // An exit says nothing about arriving, so any tap made during the session outranks it.
  if (leaving) return { status: "present", markedAt: session.start };
  const late = minute > session.start + graceMinutes * MINUTE_MS;
  return { status: late ? "late" : "present", markedAt: at };
}

const byStart = (a: SessionSpan, b: SessionSpan): number =>
  a.start - b.start || (a.id < b.id ? -1 : 1);

const distance = (at: number, { start }: SessionSpan): number => Math.abs(wholeMinute(at) - start);

/** Halfway between two starts, the earlier session wins. */
export function nearestStart<S extends SessionSpan>(at: number, sessions: S[]): S | undefined {
  if (sessions.length < 2) return sessions[0];
  return [...sessions].sort((a, b) => distance(at, a) - distance(at, b) || byStart(a, b))[0];
}

/** Where an unclear punch goes when a coach says that it was not for the earliest session. */
export const laterSession = <S extends SessionSpan>(at: number, fitting: S[]): S | undefined =>
  fitting.length < 2 ? undefined : nearestStart(at, [...fitting].sort(byStart).slice(1));

const assignment = (punch: Punch): string => punch.assignedTo ?? "";

/** Oldest first, and once each however many files hold them. */
function inOrder(punches: Punch[]): Punch[] {
  if (punches.length < 2) return punches;
  return [...punches]
    .sort((a, b) => a.at - b.at || assignment(b).localeCompare(assignment(a)))
    .filter((punch, index, sorted) => punch.at !== sorted[index - 1]?.at);
}

/**
 * Matches one swimmer's punches to their own sessions. The answer depends only on the set of
 * punches, so files can be imported and undone in any order. Punches that fit nothing are dropped.
 */
export function matchPunches<S extends SessionSpan>(
  punches: Punch[],
  sessions: S[],
): PunchMatch<S>[] {
  const punched: S[] = [];
  const matches: PunchMatch<S>[] = [];
  for (const punch of inOrder(punches)) {
    const fitting = sessions.filter((session) => fitsSession(punch.at, session));
    const assigned = fitting.find((session) => session.id === punch.assignedTo);
    const nearest = assigned ?? nearestStart(punch.at, fitting);
    if (!nearest) continue;
    // Someone who came for the earlier session may be leaving it or staying for the later.
    const later = assigned ? undefined : laterSession(punch.at, fitting);
    const stayed =
      later && !punched.includes(later) && fitting.some((session) => punched.includes(session));
    if (stayed) {
      matches.push({ punch, kind: "unclear", session: later });
    } else {
      const kind = punched.includes(nearest) ? "repeat" : "first";
      matches.push({ punch, kind, session: nearest });
      if (kind === "first") punched.push(nearest);
    }
  }
  return matches;
}
