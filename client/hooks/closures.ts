import { type Closure, closuresApi } from "@shared/contract/closures";
import type { Overlaid } from "@/lib/outbox/overlay";
import { type ApiList, useApiList } from "./useApi";
import { useOverlay } from "./usePending";

export const useClosures = (): ApiList<Overlaid<Closure>> =>
  useOverlay(useApiList(closuresApi.list, {}, { all: true }), {
    create: closuresApi.create,
    draft: (body) => ({ ...body, batchIds: body.batchIds ?? [] }),
    remove: closuresApi.remove,
  });
