import { useEffect } from "react";
import { academyApi } from "@shared/contract/academy";
import { swimmersApi } from "@shared/contract/swimmers";
import { DAY_MS } from "@shared/rules/calendar";
import { useOnline } from "@/hooks/useOnline";
import { prefetch, prefetchAll } from "@/lib/queries/reads";

/** Reads the swimmers and the pool's length from Home, so that a trial can be taken offline. */
export default function KeepSwimmersOffline(): null {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    void Promise.allSettled([
      prefetchAll(swimmersApi.list, {}, DAY_MS),
      prefetch(academyApi.get, {}, DAY_MS),
    ]);
  }, [online]);
  return null;
}
