import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { plansApi } from "@shared/contract/plans";
import { dayOf, formatWeekday } from "@shared/rules/calendar";
import { Button, IconButton, IconTile, Row, Stack, Text } from "@/components";
import type { ShownPlan } from "@/hooks/plans";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { confirm, toastFailure } from "@/lib/feedback";
import { MarkDoneSheet } from "./MarkDoneSheet";

/** A swimmer's own tick on a plan. */
export function CompletionBar({
  plan,
  swimmerId,
}: {
  plan: ShownPlan;
  swimmerId: string;
}): ReactElement {
  const { t } = useTranslation("plans");
  const [open, setOpen] = useState(false);
  const undo = useSave(plansApi.undoCompletion);
  const today = useToday();
  const completion = plan.mine?.completion ?? null;

  async function markNotDone(): Promise<void> {
    const question = { title: t("done.undoTitle"), message: t("done.undoMessage") };
    if (!(await confirm({ ...question, confirmLabel: t("done.undo"), destructive: true }))) return;
    await undo({
      id: plan.id,
      query: { swimmerId },
      label: t("done.undoLabel", { title: plan.title }),
    });
  }

  if (!completion && plan.date > today) {
    return (
      <Text variant="meta" align="center">
        {t("done.later", { date: formatWeekday(plan.date) })}
      </Text>
    );
  }
  return (
    <>
      {completion ? (
        <Row>
          <IconTile name="check" tone="good" />
          <Stack gap="none" grow>
            <Text variant="strong">
              {t("done.on", { date: formatWeekday(dayOf(Date.parse(completion.doneAt))) })}
            </Text>
            {completion.logged && <Text variant="meta">{t("done.logged")}</Text>}
            {!!completion.note && (
              <Text variant="meta" numberOfLines={1}>
                {completion.note}
              </Text>
            )}
          </Stack>
          <IconButton icon="edit-2" label={t("done.edit")} onPress={() => setOpen(true)} />
          <IconButton
            icon="rotate-ccw"
            label={t("done.undo")}
            onPress={() => void markNotDone().catch(toastFailure)}
          />
        </Row>
      ) : (
        <Button icon="check" label={t("done.mark")} onPress={() => setOpen(true)} />
      )}
      {open && (
        <MarkDoneSheet
          plan={plan}
          swimmerId={swimmerId}
          completion={completion}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
