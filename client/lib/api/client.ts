import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { createStore } from "zustand";
import type { Endpoint, RequestOf, ResponseOf } from "@shared/contract/endpoint";
import { serverClock } from "../clock";
import { serverAddress, tokenHeaders, tokenStore } from "../device/credentials";
import { exclusively } from "../device/tabs";
import { type Account, createAuth } from "./auth";
import { ApiError } from "./failure";
import { createHttp, type Http, type Transfer } from "./http";
import { toHttpRequest } from "./request";

const network = createHttp({
  baseURL: serverAddress,
  headers: tokenHeaders,
  onServerTime: serverClock.observe,
});
const http: Http = (request, accessToken) =>
  onlineManager.isOnline()
    ? network(request, accessToken)
    : Promise.reject(new ApiError({ kind: "offline" }));

/** Who is signed in, by the latest word from the server or the user. The session follows it. */
export const latestAccount = createStore<{ account: Account | null }>(() => ({ account: null }));

export const auth = createAuth({
  http,
  tokenStore,
  storage: AsyncStorage,
  exclusively,
  onAccount: (account) => latestAccount.setState({ account }),
});

/** Calls the API as the signed-in member. With `uid`, fails rather than call as anyone else. */
export const call = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> & Transfer,
  uid: string | undefined = latestAccount.getState().account?.member?.uid,
): Promise<ResponseOf<E>> =>
  auth.send(toHttpRequest(endpoint, request), uid) as Promise<ResponseOf<E>>;

export const callSignedOut = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
): Promise<ResponseOf<E>> => http(toHttpRequest(endpoint, request)) as Promise<ResponseOf<E>>;
