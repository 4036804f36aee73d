import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager, replaceEqualDeep } from "@tanstack/react-query";
import type { SignedIn } from "@shared/contract/auth";
import type { Account } from "./api/auth";
import { auth, latestAccount } from "./api/client";
import { serverClock } from "./clock";
import { onOtherTabStore, resetAddress } from "./device/tabs";
import { forgetAllSent } from "./outbox/store";
import { dropSeenPhotos } from "./photos";
import { createLocks } from "./ports";
import { dropStoredReads } from "./queries/cache";
import { NOBODY, useSession } from "./session";
import { openWorkspace } from "./workspace";

const KEY = "account";
const inTurn = createLocks();

const remembered = async (): Promise<Account | null> =>
  JSON.parse((await AsyncStorage.getItem(KEY)) ?? "null");

/** Brings the session, and what is stored, in line with who is signed in. */
async function follow(account: Account | null): Promise<void> {
  const before = useSession.getState().workspace;
  const uid = account?.member?.uid;
  const workspace = !uid ? null : uid === before?.uid ? before : await openWorkspace(uid);

  if (account) {
    // A refresh nearly always names the same member, and a new object would redraw every screen.
    const { email, member, memberships } = useSession.getState();
    const same = replaceEqualDeep({ email, member, memberships }, account);
    useSession.setState({ ...same, workspace, status: workspace ? "ready" : "noMember" });
  } else {
    useSession.setState({ ...NOBODY, status: "signedOut" });
  }
  if (before !== workspace) before?.close();

  await (account
    ? AsyncStorage.setItem(KEY, JSON.stringify(account))
    : AsyncStorage.removeItem(KEY));
  if (!workspace)
    await Promise.all([dropStoredReads(), forgetAllSent(AsyncStorage), dropSeenPhotos()]);
}

/** The server may be out of reach; the app then carries on as whoever it remembers. */
async function checkWithServer(): Promise<void> {
  const signedOut = useSession.getState().status === "signedOut";
  await Promise.allSettled([auth.settleSignOut(), signedOut || auth.refresh()]);
}

/** Opens as the remembered member without waiting on the network, then asks the server. */
export async function startSession(): Promise<void> {
  latestAccount.subscribe(
    ({ account }) => void inTurn(KEY, () => follow(account)).catch(console.warn),
  );
  onlineManager.subscribe((online) => void (online && checkWithServer()));
  onOtherTabStore(async (key) => {
    if (key !== KEY) return;
    auth.forget();
    latestAccount.setState({ account: await remembered() });
  });

  await serverClock.restore();
  const account = await remembered();
  if (account) latestAccount.setState({ account });
  await checkWithServer();
  if (!latestAccount.getState().account) latestAccount.setState({ account: null });
}

/** Opens the app as whoever a sign-in, a new academy, an invite or a switch answered with. */
export async function enter(answer: SignedIn): Promise<void> {
  resetAddress();
  await auth.adopt(answer);
  await inTurn(KEY, async () => undefined);
}

/** Clears cached records and parks this member's unsent writes. It works offline. */
export async function signOut(): Promise<void> {
  await auth.signOut();
  resetAddress();
  latestAccount.setState({ account: null });
  void Promise.allSettled([auth.settleSignOut()]);
}
