import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { t } from "i18next";
import { academyApi } from "@shared/contract/academy";
import { attendanceApi } from "@shared/contract/attendance";
import { membersApi } from "@shared/contract/members";
import { auth } from "./api/client";
import { newId } from "./device/ids";
import { exclusively, onOtherTabStore } from "./device/tabs";
import { toastFailure } from "./feedback";
import { openOutbox, type Outbox } from "./outbox/outbox";
import { type OutboxEvent, sentTo } from "./outbox/replay";
import { outboxPrefix } from "./outbox/store";
import { sweepHeldPhotos, waitingPhotos } from "./photos";
import { dropStoredReads, openReadCache, type ReadCache } from "./queries/cache";

/** Long enough for the form's own "Saved" to show first. */
const PHOTO_HINT_AFTER_MS = 1500;

/** All that the app holds for one membership. Nothing in it is shared with another. */
export interface Workspace {
  uid: string;
  reads: ReadCache;
  outbox: Outbox;
  close(): void;
}

/** The member's and the academy's names come with the tokens, so a change to either renews them. */
function renewNames(event: OutboxEvent): void {
  if (sentTo(event, membersApi.updateProfile) || sentTo(event, academyApi.update))
    auth.refresh().catch(console.warn);
}

function hintAtDroppedPhoto(event: OutboxEvent): void {
  if (event.type !== "photoDropped") return;
  setTimeout(
    () => toastFailure(t("account:photo.dropped", { label: event.write.label })),
    PHOTO_HINT_AFTER_MS,
  );
}

export async function openWorkspace(uid: string): Promise<Workspace> {
  const reads = await openReadCache(uid);
  const outbox = await openOutbox({
    uid,
    storage: AsyncStorage,
    send: (request) => auth.send(request, uid),
    photos: waitingPhotos(uid),
    exclusively,
    isOnline: () => onlineManager.isOnline(),
    makeRoom: dropStoredReads,
    now: () => Date.now(),
    lastReadAt: reads.lastReadAt,
    after(delayMs, task) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
    newId,
  });

  const syncWhen = (ready: boolean): void => void (ready && outbox.syncNow());
  const subscriptions = [
    // A refusal, too, means that the server knows something this device does not.
    outbox.onEvent((event) =>
      sentTo(event, attendanceApi.mark) ? reads.invalidateAtLull() : reads.invalidate(),
    ),
    outbox.onEvent(renewNames),
    outbox.onEvent(hintAtDroppedPhoto),
    onlineManager.subscribe(syncWhen),
    focusManager.subscribe(syncWhen),
    onOtherTabStore((key) => {
      if (key.startsWith(outboxPrefix(uid))) void outbox.reload().then(reads.invalidate);
    }),
  ];
  sweepHeldPhotos(
    uid,
    outbox.all().flatMap((write) => write.photos),
  ).catch(console.warn);
  void outbox.flush();

  return {
    uid,
    reads,
    outbox,
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      outbox.close();
      reads.close();
    },
  };
}
