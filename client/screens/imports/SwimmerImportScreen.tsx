import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SwimmerListReport } from "@shared/contract/imports";
import { formatNumber } from "@shared/rules/numbers";
import { Button, ListRow, RowGroup } from "@/components";
import { ImportFlowScreen } from "@/components/imports/ImportFlowScreen";
import { fileLayout } from "@/components/imports/layout";
import {
  SwimmerListReviewPanel,
  type ListChoices,
} from "@/components/imports/SwimmerListReviewPanel";
import { readingQuery, useImportFlow } from "@/components/imports/useImportFlow";
import { useSwimmerListImport } from "@/hooks/imports";
import type { PickedFile } from "@/lib/device/types";
import { toast, toastFailure } from "@/lib/feedback";
import type { ScreenProps } from "@/navigation/routes";

const COLUMNS = {
  needed: ["name", "dob", "gender", "guardianName", "guardianContact"],
  optional: [
    "batch",
    "terminalId",
    "medicalNotes",
    "joinedOn",
    "middleName",
    "surname",
    "otherGuardian",
    "otherContact",
  ],
} as const;

export default function SwimmerImportScreen({
  navigation,
}: ScreenProps<"SwimmerImport">): ReactElement {
  const { t } = useTranslation("imports");
  const preview = useSwimmerListImport();
  const saving = useSwimmerListImport();
  const [sent, setSent] = useState(0);
  // Consent is given for one list, so choosing another file withdraws it.
  const [consentFor, setConsentFor] = useState<PickedFile | null>(null);
  const flow = useImportFlow<ListChoices, SwimmerListReport>((file, choices, onProgress) =>
    preview.mutateAsync({
      file: file.upload,
      onProgress,
      query: { ...choices, ...readingQuery(choices), dryRun: true },
    }),
  );
  const { file, choices, review } = flow;
  const guardianConsent = file !== null && consentFor === file;
  const count = review?.swimmers.length ?? 0;

  async function save(): Promise<void> {
    const { swimmers } = await saving.mutateAsync({
      file: file?.upload,
      onProgress: setSent,
      query: { ...choices, ...readingQuery(choices), guardianConsent },
    });
    toast(t("list.saved", { count: swimmers.length, swimmers: formatNumber(swimmers.length) }));
    navigation.popTo("Tabs", { screen: "Swimmers" });
  }

  return (
    <ImportFlowScreen
      title={t("list.title")}
      icon="users"
      prompt={t("list.prompt")}
      flow={flow}
      layout={fileLayout("swimmers", COLUMNS, (role) => t(`list.columns.${role}`))}
      saving={saving.isPending ? { sent } : undefined}
      footer={
        <>
          {count > 0 && (
            <RowGroup>
              <ListRow
                title={t("list.consent")}
                choice={{ role: "checkbox", checked: guardianConsent }}
                onPress={() => setConsentFor(guardianConsent ? null : file)}
              />
            </RowGroup>
          )}
          <Button
            icon="check"
            label={t("list.save", { count, swimmers: formatNumber(count) })}
            disabled={count === 0 || !guardianConsent}
            onPress={() => save().catch(toastFailure)}
          />
        </>
      }
    >
      {review && (
        <SwimmerListReviewPanel report={review} choices={choices} onRevise={flow.revise} />
      )}
    </ImportFlowScreen>
  );
}
