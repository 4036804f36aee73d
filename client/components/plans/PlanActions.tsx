import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type Plan, plansApi, planTemplatesApi } from "@shared/contract/plans";
import { writeWorkout } from "@shared/formats/workout/write";
import { formatWeekday } from "@shared/rules/calendar";
import { ActionSheet, IconButton } from "@/components";
import { useSave } from "@/hooks/useWrite";
import { shareText } from "@/lib/device/files";
import { confirm, toast, toastFailure } from "@/lib/feedback";
import { dotted, workoutSize } from "./wording";

const reporting = (task: () => Promise<void>) => (): void => void task().catch(toastFailure);

/** The buttons at the top of a plan: sharing for everyone, and the rest for staff. */
export function PlanActions({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation(["plans", "common"]);
  const { t: tPlans } = useTranslation("plans");
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const saveTemplate = useSave(planTemplatesApi.create);
  const remove = useSave(plansApi.remove);
  const { id, title, type, sets, date } = plan;

  const share = reporting(async () => {
    const heading = dotted(title, formatWeekday(date), workoutSize(tPlans, plan));
    if ((await shareText(`${heading}\n\n${writeWorkout(sets)}`)) === "copied")
      toast(t("detail.copiedText"));
  });
  const keepAsTemplate = reporting(async () => {
    await saveTemplate({ body: { title, type, sets }, label: t("templates.label", { title }) });
    toast(t("templates.saved"));
  });
  const deletePlan = reporting(async () => {
    const question = { title: t("detail.deleteTitle"), message: t("detail.deleteMessage") };
    if (!(await confirm({ ...question, confirmLabel: t("common:delete"), destructive: true })))
      return;
    navigation.goBack();
    await remove({ id, label: t("detail.deleteLabel", { title }) });
    toast(t("detail.deleted"));
  });

  const shareButton = <IconButton icon="share-2" label={t("detail.share")} onPress={share} />;
  if (plan.mine) return shareButton;
  return (
    <>
      {shareButton}
      <IconButton
        icon="edit-2"
        label={t("editor.edit")}
        onPress={() => navigation.navigate("PlanEditor", { planId: id, date })}
      />
      <IconButton icon="more-vertical" label={t("detail.more")} onPress={() => setOpen(true)} />
      <ActionSheet
        visible={open}
        title={title}
        onClose={() => setOpen(false)}
        actions={[
          {
            icon: "copy",
            label: t("detail.copy"),
            hint: t("detail.copyHint"),
            onPress: () => navigation.navigate("PlanEditor", { copyOf: id, date }),
          },
          {
            icon: "bookmark",
            label: t("templates.saveAs"),
            hint: t("templates.newHint"),
            onPress: keepAsTemplate,
          },
          { icon: "trash-2", tone: "bad", label: t("detail.delete"), onPress: deletePlan },
        ]}
      />
    </>
  );
}
