import type { UseMutationResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { Endpoint, RequestOf, ResponseOf } from "@shared/contract/endpoint";
import { importsApi, type TerminalImport } from "@shared/contract/imports";
import { swimmersApi } from "@shared/contract/swimmers";
import type { Transfer } from "@/lib/api/http";
import { useApiList, type ApiList } from "./useApi";
import { useOnlineCall } from "./useWrite";

type Call<E extends Endpoint> = UseMutationResult<ResponseOf<E>, Error, RequestOf<E> & Transfer>;

const PROGRESS_POLL_MS = 300;

export const useImports = (): ApiList<TerminalImport> =>
  useApiList(importsApi.list, { query: { limit: 20 } });
export const useTerminalImport = (): Call<typeof importsApi.run> => useOnlineCall(importsApi.run);
export const useUndoImport = (): Call<typeof importsApi.undo> => useOnlineCall(importsApi.undo);
export const useSwimmerListImport = (): Call<typeof importsApi.swimmers> =>
  useOnlineCall(importsApi.swimmers);

/** Not queued like other edits: the file is checked again as soon as the link is made. */
export const useLinkTerminalId = (): Call<typeof swimmersApi.update> =>
  useOnlineCall(swimmersApi.update);

/** How much of the newest import the server has stored, from 0 to 1. */
export function useStoredShare(watching: boolean): number {
  const { mutate: ask } = useOnlineCall(importsApi.list);
  const [share, setShare] = useState(0);
  useEffect(() => {
    if (!watching) return undefined;
    let stopped = false;
    function poll(): void {
      if (stopped) return;
      ask(
        { query: { limit: 1 } },
        {
          onSuccess({ items: [newest] }) {
            if (!stopped && newest?.status === "saving") setShare(newest.progress);
          },
          onSettled: () => setTimeout(poll, PROGRESS_POLL_MS),
        },
      );
    }
    poll();
    return () => {
      stopped = true;
      setShare(0);
    };
  }, [watching, ask]);
  return share;
}
