import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TerminalImport } from "@shared/contract/imports";
import { formatInstant } from "@shared/rules/calendar";
import { formatNumber } from "@shared/rules/numbers";
import {
  Button,
  ListRow,
  QueryState,
  RowGroup,
  Section,
  ShowMore,
  StatusPill,
  Text,
} from "@/components";
import { useImports, useUndoImport } from "@/hooks/imports";
import { confirm, toast, toastFailure } from "@/lib/feedback";
import { daysCovered } from "./labels";

export function ImportHistory(): ReactElement {
  const { t } = useTranslation(["imports", "common"]);
  const imports = useImports();
  const undo = useUndoImport();

  async function undoImport({ id, fileName }: TerminalImport): Promise<void> {
    const agreed = await confirm({
      title: t("history.undoTitle"),
      message: t("history.undoMessage", { fileName }),
      confirmLabel: t("history.undoIt"),
      destructive: true,
    });
    if (!agreed) return;
    const { changed } = await undo.mutateAsync({ id });
    toast(t("history.undone", { count: changed, marks: formatNumber(changed) }));
  }

  const row = (entry: TerminalImport): ReactElement => (
    <ListRow
      key={entry.id}
      title={entry.fileName}
      meta={[
        `${daysCovered(entry)} · ${t("history.changed", { count: entry.changed, marks: formatNumber(entry.changed) })}`,
        `${entry.importedByName} · ${formatInstant(Date.parse(entry.importedAt))}`,
      ].join("\n")}
      trailing={
        <Button
          variant="text"
          label={t("common:undo")}
          aria-label={t("history.undoFile", entry)}
          busy={undo.isPending && undo.variables.id === entry.id}
          disabled={undo.isPending}
          onPress={() => undoImport(entry).catch(toastFailure)}
        />
      }
    >
      {entry.status !== "saved" && (
        <StatusPill icon="alert-triangle" tone="accent" label={t(`history.${entry.status}`)} />
      )}
    </ListRow>
  );

  return (
    <Section title={t("history.title")}>
      <QueryState query={imports}>
        {(items) =>
          items.length > 0 ? (
            <RowGroup>{items.map(row)}</RowGroup>
          ) : (
            <Text tone="neutral">{t("history.empty")}</Text>
          )
        }
      </QueryState>
      <ShowMore list={imports} />
    </Section>
  );
}
