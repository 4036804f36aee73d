/** Three weeks of registers must fit in a phone's small store, so what repeats is written once. */
import type { Poolside, Register, RegisterSession, ShownMark } from "../contract/attendance";
import { toIso } from "../rules/calendar";

export interface SessionToPack {
  session: RegisterSession;
  rosterIds: string[];
  marks: (Omit<ShownMark, "id" | "markedAt"> & { swimmerId: string; markedAt: number })[];
}

function distinct<T>(): { items: T[]; placeOf: (key: string, item: T) => number } {
  const places = new Map<string, number>();
  const items: T[] = [];
  return {
    items,
    placeOf(key, item) {
      if (!places.has(key)) places.set(key, items.push(item) - 1);
      return places.get(key) ?? 0;
    },
  };
}

/** Rosters take the order of `swimmers`, which must hold everyone that the sessions mention. */
export function packRegisters(swimmers: Poolside["swimmers"], toPack: SessionToPack[]): Poolside {
  const places = new Map(swimmers.map(({ id }, place) => [id, place]));
  const placeOf = (swimmerId: string): number => places.get(swimmerId) ?? -1;
  const rosters = distinct<number[]>();
  const markers = distinct<Poolside["markers"][number]>();
  const sessions = toPack.map(({ session, rosterIds, marks }): Poolside["sessions"][number] => {
    const roster = rosterIds.map(placeOf).sort((a, b) => a - b);
    return {
      ...session,
      roster: rosters.placeOf(roster.join(), roster),
      marks: marks.map((mark) => [
        placeOf(mark.swimmerId),
        markers.placeOf(mark.markedBy, { uid: mark.markedBy, name: mark.markedByName }),
        mark.status,
        mark.method,
        mark.fill,
        mark.markedAt,
      ]),
    };
  });
  return { swimmers, sessions, rosters: rosters.items, markers: markers.items };
}

export function unpackRegister(pack: Poolside, sessionId: string): Register | undefined {
  const packed = pack.sessions.find(({ id }) => id === sessionId);
  if (!packed) return undefined;
  const { roster, marks, ...session } = packed;
  const enrolled = new Set(pack.rosters[roster]);
  const markOf = new Map(
    marks.map(([place, marker, status, method, fill, at]): [number, ShownMark] => {
      const { uid: markedBy = "", name: markedByName = "" } = pack.markers[marker] ?? {};
      return [place, { id: "", status, method, fill, markedAt: toIso(at), markedBy, markedByName }];
    }),
  );
  const rows = [...new Set([...enrolled, ...markOf.keys()])].flatMap((place) => {
    const swimmer = pack.swimmers[place];
    return swimmer
      ? { ...swimmer, guest: !enrolled.has(place), mark: markOf.get(place) ?? null }
      : [];
  });
  return { session, rows };
}
