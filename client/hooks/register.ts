import { t } from "i18next";
import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import {
  attendanceApi,
  type Poolside,
  type Register,
  type RegisterSession,
  type RegisterSwimmer,
} from "@shared/contract/attendance";
import { unpackRegister } from "@shared/formats/poolside";
import { createMarker, type Marker } from "@/lib/attendance/marker";
import { overlayMarks, type OverlayInput, type ShownRow } from "@/lib/attendance/overlay";
import { nextStamp } from "@/lib/clock";
import { newId } from "@/lib/device/ids";
import { toastFailure } from "@/lib/feedback";
import { isUnseen } from "@/lib/outbox/overlay";
import { localPhoto } from "@/lib/photos";
import { prefetch } from "@/lib/queries/reads";
import { useMember, useWorkspace } from "@/lib/session";
import type { Workspace } from "@/lib/workspace";
import { type ApiQuery, useApiQuery } from "./useApi";
import { useOnline } from "./useOnline";
import { useWriteAnswers, useWrites } from "./usePending";

const NOBODY: RegisterSwimmer[] = [];
/** Leaves a slow network time to show another coach's mark within 15 seconds. */
const REGISTER_POLL_MS = 10_000;

/** A register as the server last gave it. */
export type RegisterRead = Omit<OverlayInput, "writes"> & { readAt: number };

export interface LiveRegister {
  session: RegisterSession;
  rows: ShownRow[];
  /** Everyone who could be a guest. */
  swimmers: readonly RegisterSwimmer[];
}

function useRead(
  register: Register | undefined,
  readAt: number,
  swimmers: RegisterSwimmer[] = NOBODY,
): RegisterRead | undefined {
  const me = useMember();
  return useMemo(
    () => register && { register, swimmers, me, readAt },
    [register, swimmers, me, readAt],
  );
}

/** The register with this device's marks laid over it. Whatever uses this redraws at each tap. */
export function useLiveRegister(read: RegisterRead): LiveRegister {
  const writes = useWrites(read.readAt);
  const { register, swimmers } = read;
  const rows = useMemo(() => overlayMarks({ ...read, writes }), [read, writes]);
  return { session: register.session, rows, swimmers };
}

/** A register from the copy kept for the poolside. */
export function useKeptRegister(pack: ApiQuery<Poolside>, id: string): RegisterRead | undefined {
  const { data, readAt } = pack;
  const register = useMemo(() => data && unpackRegister(data, id), [data, id]);
  return useRead(register, readAt, data?.swimmers);
}

/** Opens at once from whichever copy is newer, then follows other coaches' marks. */
export function useRegister(id: string): ApiQuery<RegisterRead> {
  const fetched = useApiQuery(attendanceApi.register, { id }, { poll: REGISTER_POLL_MS });
  // The kept copy is large, so it is renewed on opening and not after every tap.
  const { data: pack, readAt: packedAt } = useApiQuery(
    attendanceApi.poolside,
    {},
    { enabled: false },
  );
  useEffect(() => void Promise.allSettled([prefetch(attendanceApi.poolside, {}, Infinity)]), []);

  const kept = useMemo(() => pack && unpackRegister(pack, id), [pack, id]);
  const keptIsNewer = !!kept && packedAt > fetched.readAt;
  const readAt = keptIsNewer ? packedAt : fetched.readAt;
  return {
    ...fetched,
    readAt,
    data: useRead(keptIsNewer ? kept : fetched.data, readAt, pack?.swimmers),
  };
}

function openMarker(
  { outbox }: Workspace,
  opened: RegisterRead,
): Marker & { follow: (read: RegisterRead) => void } {
  const { session } = opened.register;
  let read = opened;
  const marker = createMarker({
    sessionId: session.id,
    enqueue: outbox.enqueue,
    nextStamp,
    newId,
    rows(storing) {
      const stored = outbox.all().filter((write) => isUnseen(write, read.readAt));
      return overlayMarks({ ...read, writes: [...stored, ...storing] });
    },
    label(marks) {
      const swimmer = [...read.register.rows, ...read.swimmers].find(
        ({ id }) => id === marks[0]?.swimmerId,
      );
      const change = marks[0]?.undoes ? "undone" : (marks[0]?.status ?? "cleared");
      return t("attendance:write", {
        count: marks.length,
        name: swimmer?.name ?? "",
        change: t(`attendance:status.${change}`),
        batch: session.batchName,
      });
    },
  });
  return { ...marker, follow: (newer) => void (read = newer) };
}

/** The same object for the screen's life, so that a tap draws only its own row again. */
export function useMarker(read: RegisterRead): Marker {
  const workspace = useWorkspace();
  const [marker] = useState(() => openMarker(workspace, read));
  useLayoutEffect(() => marker.follow(read), [marker, read]);
  return marker;
}

/** Keeps every row in the place where it first appeared. Newcomers go at the end. */
export function useSteadyRows(rows: ShownRow[]): ShownRow[] {
  const [placed, setPlaced] = useState(rows);
  const current = new Map(rows.map((row) => [row.id, row]));
  const known = new Set(placed.map(({ id }) => id));
  const all = [...placed, ...rows.filter(({ id }) => !known.has(id))];
  if (all.length > placed.length) setPlaced(all);
  return all.map(
    (row) => current.get(row.id) ?? { ...row, guest: true, mark: null, sync: undefined },
  );
}

/** Tells the coach when their mark gave way to another. The server also leaves a notification. */
export function useLostMarkNotice(): void {
  useWriteAnswers(attendanceApi.mark, ({ lost }) => {
    const [first] = lost;
    if (!first) return;
    const status = t(`attendance:status.${first.status}`).toLowerCase();
    const { swimmerName: name, by } = first;
    toastFailure(t("attendance:lost", { count: lost.length, name, status, by }));
  });
}

/** Downloads the photos on a coach's own rosters, one at a time, while there is a signal. */
export function useKeepPhotosOffline(pack: Poolside | undefined): void {
  const { uid } = useMember();
  const online = useOnline();
  useEffect(() => {
    if (!pack || !online) return;
    const own = pack.sessions.filter(({ coachUid }) => coachUid === uid);
    const places = new Set(own.flatMap(({ roster }) => pack.rosters[roster] ?? []));
    let wanted = true;
    void (async () => {
      for (const place of places) {
        const url = pack.swimmers[place]?.photoUrl;
        if (wanted && url) await localPhoto(uid, url);
      }
    })();
    return () => {
      wanted = false;
    };
  }, [pack, online, uid]);
}
