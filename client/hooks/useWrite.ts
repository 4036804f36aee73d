import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { z } from "zod";
import type { Endpoint, RequestOf, ResponseOf } from "@shared/contract/endpoint";
import { call } from "@/lib/api/client";
import type { Transfer } from "@/lib/api/http";
import type { RequestParts } from "@/lib/api/request";
import { newId } from "@/lib/device/ids";
import { createdId, type NewWrite } from "@/lib/outbox/write";
import { useWorkspace } from "@/lib/session";

type QueuedRequest<E extends Endpoint> = RequestOf<E> & Pick<NewWrite, "label" | "mergeKey">;

/** `id` is that of the record created or changed, which is known offline too. */
type Saved<T> = { id: string } & (
  { status: "saved"; record: T } | { status: "queued"; record?: undefined }
);

/** Gives a create its id here, so that later writes can refer to it before the server has it. */
function toWrite<E extends Endpoint>(endpoint: E, request: QueuedRequest<E>): NewWrite {
  const { method, path, body: schema } = endpoint;
  const { id: targetId, query, body } = request as RequestParts;
  const write = {
    method,
    path,
    targetId,
    query,
    body,
    label: request.label,
    mergeKey: request.mergeKey,
  };
  const takesId = method === "POST" && schema instanceof z.ZodObject && "id" in schema.shape;
  return takesId
    ? { ...write, body: { ...(body as object), id: createdId(write) ?? newId() } }
    : write;
}

/** A form's write: stored first, then answered by the server or left queued. Throws a refusal. */
export function useSave<E extends Endpoint>(
  endpoint: E,
): (request: QueuedRequest<E>) => Promise<Saved<ResponseOf<E>>> {
  const { outbox } = useWorkspace();
  return useCallback(
    async (request) => {
      const write = toWrite(endpoint, request);
      const id = write.targetId ?? createdId(write) ?? "";
      const result = await outbox.submit(write);
      return result.status === "saved"
        ? { id, status: "saved", record: result.answer as ResponseOf<E> }
        : { id, status: "queued" };
    },
    [endpoint, outbox],
  );
}

/** A tap's write: resolves once it is stored, and throws only when the device is full. */
export function useEnqueue<E extends Endpoint>(
  endpoint: E,
): (request: QueuedRequest<E>) => Promise<void> {
  const { outbox } = useWorkspace();
  return useCallback((request) => outbox.enqueue(toWrite(endpoint, request)), [endpoint, outbox]);
}

/** A call that is never queued, such as an invite, an import or a download. */
export function useOnlineCall<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<ResponseOf<E>, Error, RequestOf<E> & Transfer> {
  const { uid, reads } = useWorkspace();
  return useMutation({
    mutationFn: (request: RequestOf<E> & Transfer) => call(endpoint, request, uid),
    // A write whose answer was lost may still have been applied.
    onSettled: endpoint.method === "GET" ? undefined : reads.invalidate,
  });
}
