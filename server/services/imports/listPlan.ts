import type { SwimmerListReport } from "@shared/contract/imports";
import type { RejectedRow } from "@shared/formats/problems";
import { identityOf, type ListedSwimmer } from "@shared/formats/swimmerList";
import type { Day } from "@shared/rules/calendar";
import { foldName } from "@shared/rules/people";

export interface ListBatch {
  id: string;
  name: string;
  endsOn: Day | null;
}

interface ListSurroundings {
  batches: ListBatch[];
  /** For rows that name no batch. */
  fallbackBatch: ListBatch | undefined;
  registered: { name: string; dob: Day; code: string; terminalId: string | null }[];
  today: Day;
}

export interface ListPlan {
  accepted: (ListedSwimmer & { batchId: string })[];
  repeats: SwimmerListReport["repeats"];
  rejected: RejectedRow[];
}

const foldBatch = (name: string): string => foldName(name.replace(/[-–_]/g, " "));

function batchFor(written: string, around: ListSurroundings): ListBatch | string {
  if (!written) return around.fallbackBatch ?? "The row names no batch. Choose one for such rows.";
  const named = around.batches.filter((batch) => foldBatch(batch.name) === foldBatch(written));
  const [batch, twin] = named.filter(({ endsOn }) => endsOn === null || endsOn >= around.today);
  if (twin) return `Two batches are called "${batch?.name}". Rename one, then check again.`;
  if (batch) return batch;
  return named.length > 0
    ? `The batch "${named[0]?.name}" has ended.`
    : `There is no batch called "${written}". Create it or correct the name, then check again.`;
}

/** Decides which rows of a list are new swimmers, which are repeats and which cannot be taken. */
export function planList(swimmers: ListedSwimmer[], around: ListSurroundings): ListPlan {
  const plan: ListPlan = { accepted: [], repeats: [], rejected: [] };
  const lineOf = new Map<string, number | null>(
    around.registered.map((old) => [identityOf(old), null]),
  );
  const numbers = new Set(around.registered.flatMap((old) => [old.code, old.terminalId]));
  const batches = new Map<string, ListBatch | string>();

  for (const swimmer of swimmers) {
    const { line, name, dob, terminalId, batchName } = swimmer;
    const ofLine = lineOf.get(identityOf(swimmer));
    const batch = batches.get(batchName) ?? batchFor(batchName, around);
    batches.set(batchName, batch);
    if (ofLine !== undefined) {
      plan.repeats.push({ line, name, dob, ofLine });
    } else if (typeof batch === "string") {
      plan.rejected.push({ line, reason: batch });
    } else if (swimmer.joinedOn && swimmer.joinedOn < dob) {
      plan.rejected.push({ line, reason: "The joining date is before the date of birth." });
    } else if (terminalId && numbers.has(terminalId)) {
      plan.rejected.push({ line, reason: "The terminal id already belongs to another swimmer." });
    } else {
      plan.accepted.push({ ...swimmer, batchId: batch.id, batchName: batch.name });
      lineOf.set(identityOf(swimmer), line);
      if (terminalId) numbers.add(terminalId);
    }
  }
  return plan;
}
