import type { Poolside } from "@shared/contract/attendance";
import { unpackRegister } from "@shared/formats/poolside";
import { attended } from "@shared/rules/attendance";
import { overlayMarks, type UnseenWrite } from "../attendance/overlay";
import type { TurnoutChange } from "./preview";

const ANYONE = { uid: "", name: "" };

/**
 * How the marks in `waiting` change each enrolled swimmer's attendance. `counted` are earlier
 * marks that the goals have taken in and the kept registers have not.
 */
export function turnoutChanges(
  pack: Poolside,
  counted: readonly UnseenWrite[],
  waiting: readonly UnseenWrite[],
): (TurnoutChange & { swimmerId: string })[] {
  return [...new Set(waiting.map(({ mergeKey }) => mergeKey))].flatMap((sessionId = "") => {
    const register = unpackRegister(pack, sessionId);
    if (!register || register.session.status === "cancelled") return [];
    const { date, status } = register.session;
    const turnout = (writes: readonly UnseenWrite[]): Map<string, boolean> => {
      const rows = overlayMarks({ register, writes, swimmers: pack.swimmers, me: ANYONE });
      const held = status === "held" || rows.some(({ mark }) => mark);
      const enrolled = held ? rows.filter(({ guest }) => !guest) : [];
      return new Map(enrolled.map(({ id, mark }) => [id, attended(mark?.status)]));
    };
    const before = turnout(counted);
    return [...turnout([...counted, ...waiting])]
      .map(([swimmerId, came]) => ({
        swimmerId,
        date,
        was: before.get(swimmerId) ?? null,
        attended: came,
      }))
      .filter((change) => change.was !== change.attended);
  });
}
