import {
  attendanceApi,
  type NewMark,
  type Register,
  type RegisterRow,
  type RegisterSwimmer,
  type ShownMark,
} from "@shared/contract/attendance";
import { type HistoryMark, markInForce } from "@shared/rules/attendance";
import { toIso } from "@shared/rules/calendar";
import { isWriteTo, type Overlaid } from "../outbox/overlay";
import type { Write } from "../outbox/write";

export type ShownRow = Overlaid<RegisterRow>;
export type OwnMark = NewMark & { id: string };
export type UnseenWrite = Pick<Write, "method" | "path" | "body" | "mergeKey" | "state">;

export interface OverlayInput {
  register: Register;
  /** This device's writes that the read may lack. */
  writes: readonly UnseenWrite[];
  /** Names a guest who is only on this device so far. */
  swimmers: readonly RegisterSwimmer[];
  me: { uid: string; name: string };
}

type Candidate = HistoryMark & Pick<ShownMark, "fill" | "markedBy" | "markedByName">;

/** A register's rows as they will be once the outbox is through. Untouched rows are not copied. */
export function overlayMarks({ register, writes, swimmers, me }: OverlayInput): ShownRow[] {
  const unseen = new Map<string, { mark: OwnMark; state: Write["state"] }[]>();
  for (const write of writes) {
    if (write.mergeKey !== register.session.id || !isWriteTo(write as Write, attendanceApi.mark))
      continue;
    for (const mark of write.body as OwnMark[]) {
      const earlier = unseen.get(mark.swimmerId) ?? [];
      unseen.set(mark.swimmerId, [...earlier, { mark, state: write.state }]);
    }
  }

  // The phone lacks the history that an undo uncovers, so it shows the status that the undo expects.
  const candidate = ({ id, status, method, fill = false, markedAt }: OwnMark): Candidate => ({
    ...{ id, status, method, fill, markedAt: Date.parse(markedAt) },
    markedBy: me.uid,
    markedByName: me.name,
  });

  function laidOver(row: RegisterRow): ShownRow {
    const own = unseen.get(row.id);
    if (!own) return row;
    unseen.delete(row.id);
    const history = own
      .filter(({ state }) => state !== "failed")
      .map(({ mark }) => candidate(mark));
    if (row.mark) history.push({ ...row.mark, markedAt: Date.parse(row.mark.markedAt) });
    const winner = markInForce(history);
    const sync = (["failed", "pending"] as const).find((s) => own.some(({ state }) => state === s));
    return { ...row, sync, mark: winner && { ...winner, markedAt: toIso(winner.markedAt) } };
  }

  const rows = register.rows.map(laidOver);
  const guests = unseen.size > 0 ? swimmers.filter(({ id }) => unseen.has(id)) : [];
  return [...rows, ...guests.map((guest) => laidOver({ ...guest, guest: true, mark: null }))];
}
