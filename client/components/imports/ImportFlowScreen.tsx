import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Columns } from "@shared/formats/columns";
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
  type IconName,
} from "@/components";
import { ColumnsSheet } from "./ColumnsSheet";
import { ImportProgress, type Progress } from "./ImportProgress";
import type { FileLayout } from "./layout";
import type { ImportFlow, ReadingChoices } from "./useImportFlow";

interface Props<Review> {
  title: string;
  icon: IconName;
  /** Says which file to choose. */
  prompt: string;
  flow: ImportFlow<ReadingChoices, Review>;
  layout: FileLayout;
  /** Under the prompt, until a file is chosen. */
  idle?: ReactNode;
  /** The review, once there is one. */
  children?: ReactNode;
  /** Pinned under the review: the save button, and what it depends on. */
  footer?: ReactNode;
  /** How far saving has come, while it goes on. */
  saving?: Progress;
}

/** The frame of every import: choose a file, review what was understood, save. */
export function ImportFlowScreen<Review extends { columns: Columns }>(
  props: Props<Review>,
): ReactElement {
  const { title, icon, prompt, flow, layout, idle, children, footer, saving } = props;
  const { file, review, problem, checking, sent } = flow;
  const { t } = useTranslation(["imports", "common"]);
  const [picking, setPicking] = useState(false);
  const busy = checking || saving !== undefined;
  const progress = busy && (
    <ImportProgress doing={checking ? "checking" : "saving"} sent={sent} {...saving} />
  );

  const remedy = (): ReactNode => {
    if (problem?.code === "columns_needed") {
      return <Button icon="columns" label={t("columns.choose")} onPress={() => setPicking(true)} />;
    }
    if (problem?.code === "mixed_dates") {
      return (["dmy", "mdy"] as const).map((dateOrder) => (
        <Button
          key={dateOrder}
          variant="secondary"
          label={t(`dates.read.${dateOrder}`)}
          onPress={() => flow.revise({ dateOrder })}
        />
      ));
    }
    return (
      !problem?.code && <Button icon="refresh-cw" label={t("common:retry")} onPress={flow.revise} />
    );
  };

  if (!file) {
    return (
      <Screen title={title}>
        {problem && <Banner tone="bad" message={problem.message} />}
        <Card>
          <EmptyState
            icon={icon}
            message={prompt}
            action={{ label: t("flow.choose"), icon: "upload", onPress: flow.choose }}
          />
        </Card>
        {idle}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={review ? t(saving ? "flow.stay" : "flow.nothingSaved") : undefined}
      onBack={saving === undefined ? flow.reset : undefined}
      footer={progress || (review && footer)}
    >
      <RowGroup>
        <ListRow
          icon="file-text"
          tone="water"
          title={file.name}
          trailing={
            <Button
              variant="text"
              label={t("flow.another")}
              aria-label={t("flow.anotherFile")}
              disabled={busy}
              onPress={flow.choose}
            />
          }
        />
      </RowGroup>
      {problem && (
        <>
          <Banner tone="bad" message={problem.message} />
          {remedy()}
        </>
      )}
      {review && (
        <>
          {children}
          <Button
            variant="text"
            icon="columns"
            label={t("columns.change")}
            disabled={busy}
            onPress={() => setPicking(true)}
          />
        </>
      )}
      {picking && (
        <ColumnsSheet
          file={file}
          layout={layout}
          current={review?.columns ?? flow.choices.columns}
          onClose={() => setPicking(false)}
          onChoose={(columns) => flow.revise({ columns })}
        />
      )}
    </Screen>
  );
}
