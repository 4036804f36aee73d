import { markInForce } from "@shared/rules/attendance";
import { markOfPunch, PUNCH_ID, type Histories, type StoredMark } from "../attendance/history";
import type { DecidingPunch } from "../attendance/punches";
import type { PunchEffect } from "./findings";
import type { PunchChange, Rematch } from "./rematch";

const COMPARED = ["id", "status", "markedAt", "markedBy"] as const;

const inForceWith = (taps: StoredMark[], punch: DecidingPunch | undefined): StoredMark | null =>
  markInForce(punch ? [...taps, markOfPunch(punch)] : taps);

function effectOf(sessionId: string, change: PunchChange, history: StoredMark[]): PunchEffect {
  const punch = change.after;
  const taps = history.filter(({ id }) => id !== PUNCH_ID);
  if (taps.length === 0 && !change.before) {
    return { sessionId, punch, changesMark: true, tap: undefined, punchWins: true };
  }
  const before = inForceWith(taps, change.before);
  const after = inForceWith(taps, punch);
  const cleared = taps.filter((mark) => mark.status === "cleared" && !mark.undoes);
  const clearing =
    after || cleared.length === 0
      ? undefined
      : { status: null, markedAt: Math.max(...cleared.map((mark) => mark.markedAt)) };
  return {
    sessionId,
    punch,
    changesMark: COMPARED.some((key) => before?.[key] !== after?.[key]),
    tap: markInForce(taps) ?? clearing,
    punchWins: after?.id === PUNCH_ID,
  };
}

/** What a rematch does to the register. The histories may be from before storing it, or after. */
export function effectsOf({ changes }: Rematch, histories: Map<string, Histories>): PunchEffect[] {
  const effects: PunchEffect[] = [];
  for (const [sessionId, changed] of changes) {
    const ofSession = histories.get(sessionId);
    for (const change of changed) {
      effects.push(effectOf(sessionId, change, ofSession?.get(change.swimmerId) ?? []));
    }
  }
  return effects;
}
