import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TerminalReport } from "@shared/contract/imports";
import { formatNumber } from "@shared/rules/numbers";
import { Button } from "@/components";
import { ImportFlowScreen } from "@/components/imports/ImportFlowScreen";
import { ImportHistory } from "@/components/imports/ImportHistory";
import { fileLayout } from "@/components/imports/layout";
import { TerminalReviewPanel, type Decisions } from "@/components/imports/TerminalReviewPanel";
import {
  readingQuery,
  useImportFlow,
  type ReadingChoices,
} from "@/components/imports/useImportFlow";
import { useStoredShare, useTerminalImport } from "@/hooks/imports";
import { toast, toastFailure } from "@/lib/feedback";

const COLUMNS = { needed: ["person", "date"], optional: ["time", "outTime", "name"] } as const;
const UNDECIDED: Decisions = { leaveOut: [], assign: [] };

/** Worked out here, so that ticking a box does not send a long file again. */
function changesAfter(
  { changed, sessions, unclear }: TerminalReport,
  { leaveOut, assign }: Decisions,
): number {
  const leftOut = sessions.filter((session) => leaveOut.includes(session.sessionId));
  const assigned = unclear.filter(
    (punch) => assign.includes(punch.key) && !leaveOut.includes(punch.sessionId),
  );
  return changed - leftOut.reduce((sum, session) => sum + session.changed, 0) + assigned.length;
}

export default function TerminalImportScreen(): ReactElement {
  const { t } = useTranslation("imports");
  const preview = useTerminalImport();
  const saving = useTerminalImport();
  const stored = useStoredShare(saving.isPending);
  const [sent, setSent] = useState(0);
  const flow = useImportFlow<ReadingChoices, TerminalReport>((file, choices, onProgress) =>
    preview.mutateAsync({
      file: file.upload,
      onProgress,
      query: { ...readingQuery(choices), dryRun: true },
    }),
  );
  const { file, choices, review } = flow;

  // Linking an id keeps the answers given so far; another file or another reading of it does not.
  const [answers, setAnswers] = useState({ choices, decisions: UNDECIDED });
  const decisions = answers.choices === choices ? answers.decisions : UNDECIDED;
  const changes = review ? changesAfter(review, decisions) : 0;

  async function save(): Promise<void> {
    setSent(0);
    const { changed } = await saving.mutateAsync({
      file: file?.upload,
      onProgress: setSent,
      query: {
        ...readingQuery(choices),
        leaveOut: decisions.leaveOut.join(),
        assign: decisions.assign.join(),
      },
    });
    toast(t("terminal.saved", { count: changed, marks: formatNumber(changed) }));
    flow.reset();
  }

  return (
    <ImportFlowScreen
      title={t("terminal.title")}
      icon="hard-drive"
      prompt={t("terminal.prompt")}
      flow={flow}
      layout={fileLayout("terminal", COLUMNS, (role) => t(`terminal.columns.${role}`))}
      idle={<ImportHistory />}
      saving={saving.isPending ? { sent, stored } : undefined}
      footer={
        <Button
          icon="check"
          label={t("terminal.save", { count: changes, marks: formatNumber(changes) })}
          disabled={!review?.from}
          onPress={() => save().catch(toastFailure)}
        />
      }
    >
      {review && (
        <TerminalReviewPanel
          report={review}
          decisions={decisions}
          changes={changes}
          onDecide={(decided) => setAnswers({ choices, decisions: decided })}
          onRecheck={flow.revise}
        />
      )}
    </ImportFlowScreen>
  );
}
