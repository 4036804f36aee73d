import type { Overlaid } from "@/lib/outbox/overlay";
import { today } from "@/lib/clock";
import { useMember } from "@/lib/session";
import { swimmersApi, type Registration, type Swimmer } from "@shared/contract/swimmers";
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from "./useApi";
import { useOverlay } from "./usePending";

const CHANGES = { update: swimmersApi.update };

/** One swimmer. Until that is fetched, and so offline too, their row in the full list stands in. */
export function useSwimmer(id: string): ApiQuery<Overlaid<Swimmer>> {
  const query = useApiQuery(swimmersApi.get, { id }, { enabled: !!id });
  const everyone = useApiList(swimmersApi.list, {}, { all: true, enabled: false });
  const known = query.data ?? everyone.items.find((swimmer) => swimmer.id === id);
  const readAt = query.data ? query.readAt : everyone.readAt;
  const [data] = useOverlay({ data: known && [known], readAt }, CHANGES).items;
  return { ...query, data };
}

/** Every active swimmer by name, kept on the device so that pickers work offline. Staff only. */
export const useAllSwimmers = (): Swimmer[] =>
  useApiList(swimmersApi.list, {}, { all: true }).items;

/** A registration that is still on this device has no code yet. */
const unsent = (body: Registration & { id: string }, academyId: string): Swimmer => ({
  ...body,
  academyId,
  code: "",
  batchName: "",
  consentAt: "",
  terminalId: body.terminalId ?? null,
  medicalNotes: body.medicalNotes ?? "",
  photoUrl: body.photoUrl ?? null,
  joinedOn: body.joinedOn ?? today(),
  leftOn: null,
  active: true,
});

/** The whole of a list, so that it can be searched offline. */
export function useSwimmerList(active: boolean, batchId?: string): ApiList<Overlaid<Swimmer>> {
  const { academyId } = useMember();
  const request = active && !batchId ? {} : { query: { active, batchId } };
  const list = useApiList(swimmersApi.list, request, { all: true });
  const everyone = useApiList(swimmersApi.list, {}, { all: true, enabled: false });
  const inBatch = (swimmer: { batchId: string }): boolean =>
    !batchId || swimmer.batchId === batchId;
  const data = list.data ?? (active ? everyone.data?.filter(inBatch) : undefined);
  return useOverlay(
    { ...list, data },
    {
      ...CHANGES,
      create: swimmersApi.register,
      draft: (body) => (active && inBatch(body) ? unsent(body, academyId) : null),
    },
  );
}
