import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { day } from "@shared/contract/fields";
import type { SwimmerListReport } from "@shared/contract/imports";
import { formatDay, type Day } from "@shared/rules/calendar";
import { formatNumber } from "@shared/rules/numbers";
import { Banner, ListRow, RowGroup } from "@/components";
import { DateField, FormSheet, OptionSheet, useZodForm } from "@/components/form";
import { useToday } from "@/lib/clock";
import { DateOrderBanner } from "./DateOrderBanner";
import { RejectedRows } from "./RejectedRows";
import { ReviewCounts } from "./ReviewCounts";
import { ReviewSection } from "./ReviewSection";
import type { ReadingChoices } from "./useImportFlow";

export interface ListChoices extends ReadingChoices {
  batchId?: string;
  joinedOn?: Day;
}

interface Props {
  report: SwimmerListReport;
  choices: ListChoices;
  onRevise: (changes: ListChoices) => void;
}

const joiningForm = z.object({ joinedOn: day });

function JoiningSheet(props: {
  joinedOn: Day;
  onRevise: Props["onRevise"];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("imports");
  const form = useZodForm(joiningForm, { joinedOn: props.joinedOn });
  return (
    <FormSheet
      title={t("list.joinedOn")}
      form={form}
      onClose={props.onClose}
      onSubmit={async (changes) => {
        props.onRevise(changes);
        props.onClose();
      }}
    >
      <DateField
        control={form.control}
        name="joinedOn"
        label={t("list.joinedOn")}
        hint={t("list.joinedOnHint")}
      />
    </FormSheet>
  );
}

export function SwimmerListReviewPanel({ report, choices, onRevise }: Props): ReactElement {
  const { t } = useTranslation("imports");
  const [asking, setAsking] = useState<"batch" | "joining">();
  const today = useToday();
  const joinedOn = choices.joinedOn ?? today;
  const batch = report.batchChoices.find(({ id }) => id === choices.batchId);
  const close = (): void => setAsking(undefined);
  return (
    <>
      <ReviewCounts
        title={t("flow.rows", { count: report.rows, rows: formatNumber(report.rows) })}
        counts={[
          { label: t("list.new"), count: report.swimmers.length, tone: "good" },
          { label: t("list.repeats"), count: report.repeats.length },
          { label: t("rejects.short"), count: report.rejectedCount, tone: "bad" },
        ]}
      />
      <DateOrderBanner dates={report.dates} onChange={(dateOrder) => onRevise({ dateOrder })} />
      {report.overCapacity.length > 0 && (
        <Banner
          tone="accent"
          message={t("list.overCapacity", { batches: report.overCapacity.join(", ") })}
        />
      )}
      <RowGroup>
        {report.batchChoices.length > 0 && (
          <ListRow
            icon="layers"
            title={t("list.batch")}
            meta={batch?.name ?? t("list.chooseBatch")}
            onPress={() => setAsking("batch")}
          />
        )}
        <ListRow
          icon="calendar"
          title={t("list.joinedOn")}
          meta={t("list.joinedOnEffect", { day: formatDay(joinedOn) })}
          onPress={() => setAsking("joining")}
        />
      </RowGroup>
      <RejectedRows groups={report.rejectGroups} />
      <ReviewSection title={t("list.new")} items={report.swimmers}>
        {({ line, name, dob, batchName }) => (
          <ListRow
            key={line}
            title={name}
            meta={t("list.born", { dob: formatDay(dob), batch: batchName })}
          />
        )}
      </ReviewSection>
      <ReviewSection title={t("list.repeats")} hint={t("list.repeatsHint")} items={report.repeats}>
        {({ line, name, ofLine }) => (
          <ListRow
            key={line}
            title={name}
            meta={t(ofLine ? "list.repeatOf" : "list.registered", { line, ofLine })}
          />
        )}
      </ReviewSection>
      {asking === "batch" && (
        <OptionSheet
          title={t("list.chooseBatch")}
          options={report.batchChoices.map(({ id, name }) => ({ value: id, label: name }))}
          chosen={[choices.batchId]}
          onChoose={(batchId) => onRevise({ batchId: String(batchId) })}
          onClose={close}
        />
      )}
      {asking === "joining" && (
        <JoiningSheet joinedOn={joinedOn} onRevise={onRevise} onClose={close} />
      )}
    </>
  );
}
