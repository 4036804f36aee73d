import { markInForce } from "@shared/rules/attendance";
import { loadHistories, PUNCH, type StoredMark } from "../attendance/history";
import type { MemberContext } from "../context";
import { append } from "./append";
import type { PunchEffect } from "./findings";
import type { DecidingPunch, Rematch } from "./rematch";

const COMPARED = ["id", "status", "markedAt", "markedBy"] as const;

function effectOf(
  punch: DecidingPunch,
  history: StoredMark[],
  markedBy: string,
  stays: boolean,
): PunchEffect {
  if (history.length === 0) return { punch, changesMark: true, tap: undefined, punchWins: true };
  const taps = history.filter(({ id }) => id !== PUNCH.id);
  const { swimmerId, status, markedAt } = punch;
  const before = markInForce(history);
  const after = markInForce(
    stays ? [...taps, { ...PUNCH, swimmerId, status, markedAt, markedBy }] : taps,
  );
  const cleared = taps.filter((mark) => mark.status === "cleared" && !mark.undoes);
  const clearing =
    after || cleared.length === 0
      ? undefined
      : { status: null, markedAt: Math.max(...cleared.map((mark) => mark.markedAt)) };
  return {
    punch,
    changesMark: COMPARED.some((key) => before?.[key] !== after?.[key]),
    tap: stays ? (markInForce(taps) ?? clearing) : undefined,
    punchWins: after?.id === PUNCH.id,
  };
}

/** What storing a rematch would do to the register. Call it before storing. */
export async function effectsOf(
  ctx: MemberContext,
  { written, removed }: Rematch,
): Promise<PunchEffect[]> {
  const going = new Set(removed);
  const bySession = new Map<string, DecidingPunch[]>();
  for (const punch of [...written, ...removed]) append(bySession, punch.sessionId, punch);
  const effects: PunchEffect[] = [];
  for (const [sessionId, punches] of bySession) {
    const swimmerIds = punches.map(({ swimmerId }) => swimmerId);
    const histories = await loadHistories(ctx, { sessionId, swimmerIds });
    for (const punch of punches) {
      effects.push(
        effectOf(punch, histories.get(punch.swimmerId) ?? [], ctx.member.uid, !going.has(punch)),
      );
    }
  }
  return effects;
}
