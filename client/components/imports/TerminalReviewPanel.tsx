import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportedSession, TerminalReport } from "@shared/contract/imports";
import type { DateOrder } from "@shared/formats/dates";
import { formatInstant } from "@shared/rules/calendar";
import { formatNumber } from "@shared/rules/numbers";
import { Banner, ListRow, StatusPill, Text } from "@/components";
import { toggled } from "@/components/form";
import { DateOrderBanner } from "./DateOrderBanner";
import { daysCovered, sessionWhen, timeOfDay } from "./labels";
import { RejectedRows } from "./RejectedRows";
import { ReviewCounts } from "./ReviewCounts";
import { ReviewSection } from "./ReviewSection";
import { UnknownIds } from "./UnknownIds";

/** The coach's answers to the review's questions. They travel with the save. */
export interface Decisions {
  leaveOut: string[];
  assign: number[];
}

interface Props {
  report: TerminalReport;
  decisions: Decisions;
  /** The marks that saving would change, given the decisions. */
  changes: number;
  onDecide: (decisions: Decisions) => void;
  onRecheck: (choices?: { dateOrder: DateOrder }) => void;
}

export function TerminalReviewPanel({
  report,
  decisions,
  changes,
  onDecide,
  onRecheck,
}: Props): ReactElement {
  const { t } = useTranslation("imports");
  const { leaveOut, assign } = decisions;
  const { example, idExample, withdrawn } = report;
  const rows = t("terminal.rows", {
    count: report.rows,
    rows: formatNumber(report.rows),
    matched: formatNumber(report.matched),
  });
  const whose =
    idExample &&
    t("terminal.idExample", { ...idExample, heading: idExample.heading || t("terminal.id") });
  const turnout = (session: ImportedSession): string =>
    `${session.batchName}\n${t("sessions.turnout", session)}`;
  return (
    <>
      <ReviewCounts
        title={daysCovered(report)}
        meta={whose ? `${rows}\n${whose}` : rows}
        counts={[
          { label: t("terminal.changes"), count: changes, tone: "good" },
          { label: t("terminal.repeats"), count: report.repeats },
          { label: t("rejects.short"), count: report.rejectedCount, tone: "bad" },
        ]}
      />
      <DateOrderBanner
        dates={report.dates}
        example={
          example
            ? { written: example.written, readAs: formatInstant(Date.parse(example.readAs)) }
            : undefined
        }
        otherFitsBetter={report.otherOrderFitsBetter}
        onChange={(dateOrder) => onRecheck({ dateOrder })}
      />
      {withdrawn > 0 && (
        <Banner
          tone="accent"
          message={t("terminal.withdrawn", { count: withdrawn, marks: formatNumber(withdrawn) })}
        />
      )}
      <UnknownIds ids={report.unknownIds} onLinked={onRecheck} />
      <ReviewSection
        title={t("stray.title")}
        hint={t("stray.hint")}
        items={report.sessions.filter((session) => session.stray)}
      >
        {(session) => (
          <ListRow
            key={session.sessionId}
            icon="alert-triangle"
            title={t("stray.leaveOut", { when: sessionWhen(session) })}
            meta={turnout(session)}
            choice={{ role: "checkbox", checked: leaveOut.includes(session.sessionId) }}
            onPress={() => onDecide({ assign, leaveOut: toggled(leaveOut, session.sessionId) })}
          />
        )}
      </ReviewSection>
      <ReviewSection
        title={t("unclear.title")}
        hint={t("unclear.hint")}
        items={report.unclear}
        total={report.unclearCount}
      >
        {(punch) => (
          <ListRow
            key={punch.key}
            icon="shuffle"
            title={t("unclear.punch", {
              name: punch.swimmerName,
              time: timeOfDay(punch.punchedAt),
            })}
            meta={t("unclear.countFor", {
              batch: punch.batchName,
              when: sessionWhen(punch),
              line: punch.line,
            })}
            choice={{ role: "checkbox", checked: assign.includes(punch.key) }}
            onPress={() => onDecide({ leaveOut, assign: toggled(assign, punch.key) })}
          >
            {punch.makesHeld && (
              <Text variant="meta" tone="accent">
                {t("unclear.makesHeld")}
              </Text>
            )}
          </ListRow>
        )}
      </ReviewSection>
      <ReviewSection
        title={t("disagree.title")}
        hint={t("disagree.hint")}
        items={report.disagreements}
        total={report.disagreementCount}
      >
        {(entry) => {
          const punch = t(`status.${entry.punchStatus}`);
          const tap = t(`status.${entry.tapStatus ?? "cleared"}`);
          const times = {
            punchedAt: timeOfDay(entry.punchedAt),
            tappedAt: timeOfDay(entry.tappedAt),
          };
          return (
            <ListRow
              key={entry.sessionId + entry.swimmerId}
              title={entry.swimmerName}
              meta={`${sessionWhen(entry)}\n${t("disagree.both", { punch, tap, ...times })}`}
            >
              {entry.punchWins ? (
                <StatusPill
                  icon="refresh-cw"
                  tone="accent"
                  label={t("disagree.becomes", { punch })}
                />
              ) : (
                <StatusPill icon="lock" label={t("disagree.stays", { tap })} />
              )}
            </ListRow>
          );
        }}
      </ReviewSection>
      <ReviewSection
        title={t("sessions.title")}
        items={report.sessions}
        total={report.sessionCount}
      >
        {(session) => (
          <ListRow
            key={session.sessionId}
            title={sessionWhen(session)}
            meta={turnout(session)}
            trailing={
              leaveOut.includes(session.sessionId) ? (
                <StatusPill icon="minus-circle" label={t("sessions.leftOut")} />
              ) : (
                session.changed > 0 && (
                  <StatusPill
                    icon="check"
                    tone="good"
                    label={t("sessions.changed", { count: session.changed })}
                  />
                )
              )
            }
          />
        )}
      </ReviewSection>
      <RejectedRows groups={report.rejectGroups} />
    </>
  );
}
