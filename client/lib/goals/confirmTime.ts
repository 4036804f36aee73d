import { t } from "i18next";
import { formatEvent, formatSwimTime, isTooFast } from "@shared/rules/swimTimes";
import { confirm } from "@/lib/feedback";

/** Asks before saving a time that would wrongly achieve a goal and tell the swimmer's family. */
export async function confirmTime({
  event,
  timeMs,
}: {
  event: string;
  timeMs: number;
}): Promise<boolean> {
  if (!isTooFast(event, timeMs)) return true;
  return confirm({
    title: t("goals:tooFast.title", { event: formatEvent(event), time: formatSwimTime(timeMs) }),
    message: t("goals:tooFast.message"),
    confirmLabel: t("goals:tooFast.save"),
    cancelLabel: t("goals:tooFast.correct"),
    destructive: true,
  });
}
