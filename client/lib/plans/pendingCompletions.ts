import { type Completion, plansApi } from "@shared/contract/plans";
import type { BodyOf, QueryOf } from "@shared/contract/endpoint";
import { isWriteTo, type SyncState } from "../outbox/overlay";
import type { Write } from "../outbox/write";

interface CompletionState {
  completion: Completion | null;
  sync?: SyncState;
}

/** A swimmer's completion as it will be once this device's ticks and undos are through. */
export function completionAfter(
  writes: readonly Write[],
  { planId, swimmerId }: Pick<Completion, "planId" | "swimmerId">,
  saved: Completion | null,
): CompletionState {
  let state: CompletionState = { completion: saved };
  for (const write of writes) {
    const body = write.body as BodyOf<typeof plansApi.complete>;
    const query = write.query as QueryOf<typeof plansApi.undoCompletion>;
    const ticks = isWriteTo(write, plansApi.complete) && body.swimmerId === swimmerId;
    const undoes = isWriteTo(write, plansApi.undoCompletion) && query.swimmerId === swimmerId;
    if (write.targetId !== planId || !(ticks || undoes)) continue;

    const before = state.completion;
    const after = ticks
      ? {
          planId,
          swimmerId,
          doneAt: before?.doneAt ?? body.doneAt ?? "",
          note: body.note ?? before?.note ?? "",
          logged: !!before?.logged || body.logDurationS !== undefined,
        }
      : null;
    state = {
      completion: write.state === "failed" ? before : after,
      sync: write.state === "sent" ? undefined : write.state,
    };
  }
  return state;
}
