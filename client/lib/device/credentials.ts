import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { TokenStore } from "../api/auth";

const KEY = "tokens";
const KEYCHAIN = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const serverAddress: string = process.env.EXPO_PUBLIC_API_URL ?? "";
export const tokenHeaders: Record<string, string> = {};

export const tokenStore: TokenStore = {
  load: async () => JSON.parse((await getItemAsync(KEY, KEYCHAIN)) ?? "null"),
  save: (tokens) =>
    tokens ? setItemAsync(KEY, JSON.stringify(tokens), KEYCHAIN) : deleteItemAsync(KEY, KEYCHAIN),
};
