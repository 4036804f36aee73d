import { tidyReceipts } from "../middleware/idempotency";
import type { Context } from "../services/context";
import { announceEndedGoals } from "../services/goals/announce";
import { rollSessionsOn } from "../services/schedule/generate";
import { billSwimmers } from "../services/fees/billing";
import { pollLinks } from "../services/fees/links";
import { tidyAcademy } from "./tidy";

interface Job {
  /** Called for each academy, in a transaction. It must be safe to run again. */
  run(ctx: Context): Promise<unknown>;
  /** The job opens its own transactions, because it waits on the network. */
  ownTransactions?: boolean;
}

export const jobs: Job[] = [
  { run: rollSessionsOn },
  { run: tidyAcademy },
  { run: tidyReceipts },
  { run: announceEndedGoals },
  // Links first, so that nobody is reminded of a fee they have paid.
  { run: pollLinks, ownTransactions: true },
  { run: billSwimmers },
];
