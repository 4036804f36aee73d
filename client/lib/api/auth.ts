import { authApi, type SignedIn } from "@shared/contract/auth";
import type { Exclusively, KeyValueStore } from "../ports";
import { ApiError, failureOf, isRefusal } from "./failure";
import type { Http, HttpRequest } from "./http";

const SIGN_OUT_OWED_KEY = "sign-out-owed";

export type Account = Omit<SignedIn, "accessToken" | "refreshToken">;

export interface Tokens {
  accessToken: string;
  refreshToken?: string;
  /** The membership that the access token is bound to. */
  uid: string | null;
}

export interface TokenStore {
  load(): Promise<Tokens | null>;
  save(tokens: Tokens | null): Promise<void>;
}

interface AuthOptions {
  http: Http;
  tokenStore: TokenStore;
  storage: KeyValueStore;
  exclusively: Exclusively;
  /** Told who the server says is signed in, or null once it refuses a refresh. */
  onAccount: (account: Account | null) => void;
}

interface Auth {
  /** Sends with the access token, refreshing it once. With `uid`, only ever as that member. */
  send(request: HttpRequest, uid?: string): Promise<unknown>;
  refresh(): Promise<void>;
  /** Takes up the tokens of a sign-in, a new academy, an invite or a switch. */
  adopt(answer: SignedIn): Promise<void>;
  /** Takes effect at once; `settleSignOut` then tells the server. */
  signOut(): Promise<void>;
  settleSignOut(): Promise<void>;
  /** Drops the token in memory, after another tab has changed who is signed in. */
  forget(): void;
}

const signedOut = (): ApiError => new ApiError({ kind: "signedOut" });
const isUnauthorised = (error: unknown): boolean => failureOf(error).kind === "signedOut";

export function createAuth({
  http,
  tokenStore,
  storage,
  exclusively,
  onAccount,
}: AuthOptions): Auth {
  let tokens: Tokens | null = null;
  let refreshing: Promise<void> | null = null;
  // Counts sign-ins and sign-outs, so that a slow refresh cannot undo one.
  let era = 0;
  const owesSignOut = async (): Promise<boolean> => !!(await storage.getItem(SIGN_OUT_OWED_KEY));

  const postRefreshToken = async (url: string): Promise<unknown> =>
    http({ method: "POST", url, body: { refreshToken: (await tokenStore.load())?.refreshToken } });

  async function keep({
    accessToken,
    refreshToken,
    email,
    member,
    memberships,
  }: SignedIn): Promise<void> {
    const keptIn = era;
    tokens = { accessToken, refreshToken, uid: member?.uid ?? null };
    await tokenStore.save(tokens);
    if (keptIn === era) onAccount({ email, member, memberships });
  }

  async function renew(): Promise<void> {
    const startedIn = era;
    try {
      if (await owesSignOut()) throw signedOut();
      const answer = (await postRefreshToken(authApi.refresh.path)) as SignedIn;
      if (startedIn === era) await keep(answer);
    } catch (error) {
      if (!isUnauthorised(error) && !isRefusal(failureOf(error))) throw error;
      if (startedIn === era) {
        tokens = null;
        onAccount(null);
      }
      throw signedOut();
    }
  }

  const refresh = (): Promise<void> =>
    (refreshing ??= exclusively("auth", renew).finally(() => (refreshing = null)));

  function accessTokenOf(uid?: string): string {
    if (!tokens || (uid && tokens.uid !== uid)) throw signedOut();
    return tokens.accessToken;
  }

  return {
    refresh,

    async send(request, uid) {
      if (!tokens && !(await owesSignOut())) {
        const stored = await tokenStore.load();
        tokens ??= stored;
      }
      if (!tokens || (uid && tokens.uid !== uid)) await refresh();
      const used = accessTokenOf(uid);
      try {
        return await http(request, used);
      } catch (error) {
        if (!isUnauthorised(error)) throw error;
        if (tokens?.accessToken === used) await refresh();
        return http(request, accessTokenOf(uid));
      }
    },

    async adopt(answer) {
      era++;
      await storage.removeItem(SIGN_OUT_OWED_KEY);
      await keep(answer);
    },

    async signOut() {
      era++;
      // A browser's cookie outlives an offline sign-out; this note stops it from being used.
      await storage.setItem(SIGN_OUT_OWED_KEY, "1");
      tokens = null;
    },

    forget() {
      tokens = null;
    },

    settleSignOut: () =>
      exclusively("auth", async () => {
        if (!(await owesSignOut())) return;
        await postRefreshToken(authApi.signOut.path);
        await tokenStore.save(null);
        await storage.removeItem(SIGN_OUT_OWED_KEY);
      }),
  };
}
