import { t } from "i18next";
import type { BatchPreview, Warning } from "@shared/contract/batches";
import { formatWeekday } from "@shared/rules/calendar";
import { isOffline } from "@/lib/api/failure";
import { confirm } from "@/lib/feedback";

type Preview = Pick<BatchPreview, "warnings"> & Partial<BatchPreview>;
const MOST_NAMED = 5;

function warningLines(warnings: Warning[]): string[] {
  const lines = warnings
    .slice(0, MOST_NAMED)
    .map((warning) =>
      warning.kind === "full"
        ? t("schedule:check.full", warning)
        : t(`schedule:check.${warning.kind}`, { ...warning, date: formatWeekday(warning.date) }),
    );
  const count = warnings.length - lines.length;
  return count > 0 ? [...lines, t("schedule:check.more", { count })] : lines;
}

function countLines(preview: Preview): string[] {
  const lines = (["changed", "added", "cancelled"] as const).flatMap((effect) =>
    preview[effect] ? [t(`schedule:check.${effect}`, { count: preview[effect] })] : [],
  );
  return lines.length > 0 ? lines : [t("schedule:check.unchanged")];
}

async function unlessOffline(request: Promise<Preview>): Promise<Preview | null> {
  try {
    return await request;
  } catch (error) {
    if (isOffline(error)) return null;
    throw error;
  }
}

/** Names clashes and full batches before a save, and with `counted` the sessions it changes. */
export async function confirmChange(request: Promise<Preview>, counted = false): Promise<boolean> {
  const preview = await unlessOffline(request);
  const lines = preview
    ? [...(counted ? countLines(preview) : []), ...warningLines(preview.warnings)]
    : [t("schedule:check.offline")];
  if (lines.length === 0) return true;
  const isClear = preview?.warnings.length === 0;
  return confirm({
    title: t("schedule:check.title"),
    message: lines.join("\n"),
    confirmLabel: t(isClear ? "schedule:check.apply" : "schedule:check.anyway"),
  });
}
