import { attendanceApi } from "@shared/contract/attendance";
import { type AttendanceStatus, statusAfterTap } from "@shared/rules/attendance";
import { toIso } from "@shared/rules/calendar";
import { type NewWrite } from "../outbox/write";
import type { OwnMark, ShownRow, UnseenWrite } from "./overlay";

type Change = Pick<OwnMark, "swimmerId" | "status"> &
  Partial<Pick<OwnMark, "method" | "fill" | "undoes">>;

interface MarkerPorts {
  sessionId: string;
  /** The rows as shown, with these writes, which are still being stored, laid over them too. */
  rows(storing: UnseenWrite[]): ShownRow[];
  enqueue(write: NewWrite): Promise<void>;
  label(marks: OwnMark[]): string;
  nextStamp(after: number): number;
  newId(): string;
}

/** Each action resolves once it is stored, and throws when the device is full. */
export interface Marker {
  tap(swimmerId: string): Promise<void>;
  set(swimmerId: string, status: OwnMark["status"]): Promise<void>;
  scan(swimmerId: string): Promise<void>;
  markRest(status: AttendanceStatus): Promise<void>;
  /** Says what was taken back, if anything. */
  undo(): Promise<string | undefined>;
  canUndo(): boolean;
}

/** Turns a coach's gestures on one register into marks. It uses neither React nor React Native. */
export function createMarker(ports: MarkerPorts): Marker {
  const { method, path } = attendanceApi.mark;
  // A second tap can come before the first is stored, and must still build on it.
  const storing = new Set<UnseenWrite>();
  const steps: { made: OwnMark[]; before: ShownRow[] }[] = [];
  const shown = (): ShownRow[] => ports.rows([...storing]);
  const markOf = (rows: ShownRow[], swimmerId: string): ShownRow["mark"] | undefined =>
    rows.find(({ id }) => id === swimmerId)?.mark;

  function stamp(changes: Change[], rows: ShownRow[]): OwnMark[] {
    // A tap comes after the mark that the coach is looking at, whatever this phone's clock says.
    const seen = changes.flatMap(({ swimmerId }) => markOf(rows, swimmerId)?.markedAt ?? []);
    const markedAt = toIso(ports.nextStamp(Math.max(0, ...seen.map(Date.parse))));
    const { sessionId, newId } = ports;
    return changes.map((change) => ({
      id: newId(),
      sessionId,
      method: "tap",
      markedAt,
      ...change,
    }));
  }

  async function store(marks: OwnMark[]): Promise<void> {
    const write = { method, path, body: marks, mergeKey: ports.sessionId };
    const unstored = { ...write, state: "pending" as const };
    storing.add(unstored);
    await ports
      .enqueue({ ...write, label: ports.label(marks) })
      .finally(() => storing.delete(unstored));
  }

  async function act(changesTo: (rows: ShownRow[]) => Change[]): Promise<void> {
    const before = shown();
    const changes = changesTo(before);
    if (changes.length === 0) return;
    const step = { made: stamp(changes, before), before };
    steps.push(step);
    await store(step.made).catch((error: unknown) => {
      if (steps.includes(step)) steps.splice(steps.indexOf(step), 1);
      throw error;
    });
  }

  return {
    tap: (swimmerId) =>
      act((rows) => [{ swimmerId, status: statusAfterTap(markOf(rows, swimmerId)?.status) }]),
    set: (swimmerId, status) => act(() => [{ swimmerId, status }]),
    scan: (swimmerId) => act(() => [{ swimmerId, status: "present", method: "qr" }]),
    markRest: (status) =>
      act((rows) =>
        rows
          .filter(({ mark, guest }) => !mark && !guest)
          .map(({ id }) => ({ swimmerId: id, status, fill: true })),
      ),
    canUndo: () => steps.length > 0,
    async undo() {
      const step = steps.pop();
      if (!step) return undefined;
      const rows = shown();
      const changes = step.made.map(({ id, swimmerId, status }): Change => {
        const now = markOf(rows, swimmerId)?.status ?? "cleared";
        const before = markOf(step.before, swimmerId)?.status ?? "cleared";
        return { swimmerId, undoes: id, status: now === status ? before : now };
      });
      const marks = stamp(changes, rows);
      await store(marks).catch((error: unknown) => {
        steps.push(step);
        throw error;
      });
      return ports.label(marks);
    },
  };
}
