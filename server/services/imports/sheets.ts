import { createHash } from "node:crypto";
import type { Day } from "@shared/rules/calendar";
import type { Punch } from "@shared/rules/punches";

export interface SheetPunch extends Punch {
  swimmerId: string;
  /** The code or terminal id that the file gave. */
  number: string;
}

/**
 * One file's punches of one day. A terminal exports its whole memory each time, so sheets are
 * named by their content and a day that every export repeats is stored once.
 */
export interface Sheet {
  id: string;
  day: Day;
  punches: string;
}

export type SheetName = Pick<Sheet, "id" | "day">;

type Stored = [swimmerId: string, number: string, at: number, assignedTo?: string];

export const digestOf = (text: string): string =>
  createHash("sha256").update(text).digest("base64url");

export function sheetOf(day: Day, punches: SheetPunch[]): Sheet {
  const stored = [...punches]
    .sort((a, b) => a.at - b.at || (a.swimmerId < b.swimmerId ? -1 : 1))
    .map(({ swimmerId, number, at, assignedTo }): Stored =>
      assignedTo ? [swimmerId, number, at, assignedTo] : [swimmerId, number, at],
    );
  const text = JSON.stringify(stored);
  return { id: digestOf(day + text), day, punches: text };
}

export const punchCount = ({ punches }: Sheet): number => JSON.parse(punches).length;

export function punchesByDay(
  sheets: Omit<Sheet, "id">[],
  besides: Iterable<[Day, SheetPunch[]]> = [],
): Map<Day, SheetPunch[]> {
  const days = new Map(besides);
  for (const { day, punches } of sheets) {
    const stored: Stored[] = JSON.parse(punches);
    const read = stored.map(([swimmerId, number, at, assignedTo]) => ({
      swimmerId,
      number,
      at,
      assignedTo,
    }));
    days.set(day, days.get(day)?.concat(read) ?? read);
  }
  return days;
}
