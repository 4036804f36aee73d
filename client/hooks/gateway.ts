import { useEffect } from "react";
import { AppState } from "react-native";
import { gatewayApi, type GatewayStatus } from "@shared/contract/gateway";
import { type ApiQuery, useApiQuery } from "./useApi";
import { useOnlineCall } from "./useWrite";

export const useGateway = (): ApiQuery<GatewayStatus> => useApiQuery(gatewayApi.get, {});

/**
 * Has the server ask the gateway about an invoice's link, now and whenever the payer comes back to
 * the app. A check that fails needs no message: the server repeats it by itself.
 */
export function usePaymentCheck(id: string, enabled: boolean): () => void {
  const { mutate } = useOnlineCall(gatewayApi.check);
  useEffect(() => {
    if (!enabled) return;
    mutate({ id });
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") mutate({ id });
    });
    return () => listener.remove();
  }, [id, enabled, mutate]);
  return () => mutate({ id });
}
