import { deletionApi } from "@shared/contract/deletion";
import { signOut } from "@/lib/account";
import { call } from "@/lib/api/client";
import { dropSeenPhotos, sweepHeldPhotos } from "@/lib/photos";
import { useWorkspace } from "@/lib/session";

/** Erases on the server, then on this device, where an unsent write would bring a record back. */
export function useDeletion(what: keyof typeof deletionApi): (code: string) => Promise<void> {
  const { uid, outbox, reads } = useWorkspace();
  return async (code) => {
    await call(deletionApi[what], { body: { code } }, uid);
    await outbox.discard(outbox.all().map(({ id }) => id));
    await Promise.all([sweepHeldPhotos(uid, []), dropSeenPhotos()]);
    await (what === "academy" ? signOut() : reads.forget());
  };
}
