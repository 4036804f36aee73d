import { useTranslation } from "react-i18next";
import { plansApi } from "@shared/contract/plans";
import type { Day } from "@shared/rules/calendar";
import type { Action } from "@/components";
import { useOnlineCall } from "@/hooks/useWrite";
import { toast, toastFailure } from "@/lib/feedback";

export function useCopyLastWeek(week: Day, batchId?: string): Action {
  const { t } = useTranslation("plans");
  const copy = useOnlineCall(plansApi.copyWeek);
  function report({ copied, alreadyPlanned, noSession }: NonNullable<typeof copy.data>): void {
    if (copied + alreadyPlanned + noSession === 0) return toastFailure(t("week.nothingToCopy"));
    const sentences = [
      t("week.copied", { count: copied }),
      alreadyPlanned && t("week.alreadyPlanned", { count: alreadyPlanned }),
      noSession && t("week.noSession", { count: noSession }),
    ];
    toast(sentences.filter(Boolean).join(" "));
  }
  return {
    icon: "copy",
    label: t("week.copy"),
    disabled: copy.isPending,
    onPress: () =>
      copy.mutate({ body: { week, batchId } }, { onSuccess: report, onError: toastFailure }),
  };
}
