import { useMemo } from "react";
import { type Batch, batchesApi } from "@shared/contract/batches";
import { today } from "@/lib/clock";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from "./useApi";
import { useOverlay } from "./usePending";

/** Batches by name, with this device's unsent changes. Empty for a swimmer's login. */
export function useBatches(archived = false): ApiList<Overlaid<Batch>> {
  const { role, academyId } = useMember();
  const request = archived ? { query: { archived } } : {};
  const list = useApiList(batchesApi.list, request, { all: true, enabled: role !== "swimmer" });
  return useOverlay(list, {
    create: batchesApi.create,
    draft: (body) =>
      archived
        ? null
        : {
            ...body,
            academyId,
            coachName: "",
            moreSlots: body.moreSlots ?? [],
            timetable: [],
            placesTaken: 0,
            startsOn: body.startsOn ?? today(),
            endsOn: body.endsOn ?? null,
            archived,
          },
    update: batchesApi.update,
  });
}

/** One batch. Its row in the list comes first, since that is there offline. */
export function useBatch(id: string | undefined): ApiQuery<Overlaid<Batch>> {
  const listed = useBatches().items.find((batch) => batch.id === id);
  const query = useApiQuery(batchesApi.get, { id: id ?? "" }, { enabled: !!id && !listed });
  const read = { ...query, data: query.data && [query.data] };
  const [fetched] = useOverlay(read, { update: batchesApi.update }).items;
  return { ...query, data: listed ?? fetched };
}

export const useBatchOptions = (): { value: string; label: string }[] =>
  useBatches().items.map(({ id, name }) => ({ value: id, label: name }));

export function useBatchNames(): Map<string, string> {
  const { items } = useBatches();
  return useMemo(() => new Map(items.map((batch) => [batch.id, batch.name])), [items]);
}
