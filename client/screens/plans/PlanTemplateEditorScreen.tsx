import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type PlanTemplate, planTemplatesApi } from "@shared/contract/plans";
import { Button, EmptyState, QueryState, Screen } from "@/components";
import { FormScreen, useZodForm } from "@/components/form";
import { TitleFields } from "@/components/plans/editor/TitleFields";
import { WorkoutEditor } from "@/components/plans/editor/WorkoutEditor";
import { usePlanTemplates } from "@/hooks/planTemplates";
import { useSave } from "@/hooks/useWrite";
import { confirm, toast, toastFailure } from "@/lib/feedback";
import { contentOf, workoutForm, type WorkoutValues, workoutValues } from "@/lib/plans/forms";
import type { ScreenProps } from "@/navigation/routes";

function TemplateForm({ template }: { template?: PlanTemplate }): ReactElement {
  const { t } = useTranslation(["plans", "common"]);
  const navigation = useNavigation();
  const create = useSave(planTemplatesApi.create);
  const update = useSave(planTemplatesApi.update);
  const remove = useSave(planTemplatesApi.remove);
  const form = useZodForm(workoutForm, workoutValues(template));

  async function save(values: WorkoutValues): Promise<void> {
    const request = {
      body: contentOf(values),
      label: t("templates.label", { title: values.title }),
    };
    await (template ? update({ ...request, id: template.id }) : create(request));
    toast(t("templates.saved"));
    navigation.goBack();
  }
  async function deleteTemplate({ id, title }: PlanTemplate): Promise<void> {
    const question = { title: t("templates.deleteTitle"), message: t("templates.deleteMessage") };
    if (!(await confirm({ ...question, confirmLabel: t("common:delete"), destructive: true })))
      return;
    await remove({ id, label: t("templates.deleteLabel", { title }) });
    toast(t("templates.deleted"));
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        compact
        title={t(template ? "templates.edit" : "templates.new")}
        form={form}
        submitLabel={t("editor.saveTemplate")}
        onSubmit={save}
      >
        <TitleFields />
        <WorkoutEditor />
        {template && (
          <Button
            variant="text"
            tone="bad"
            icon="trash-2"
            label={t("templates.delete")}
            onPress={() => void deleteTemplate(template).catch(toastFailure)}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}

export default function PlanTemplateEditorScreen({
  route,
}: ScreenProps<"PlanTemplateEditor">): ReactElement {
  const { t } = useTranslation("plans");
  const templateId = route.params?.templateId;
  const templates = usePlanTemplates();
  const template = templates.items.find(({ id }) => id === templateId);
  if (template || !templateId) return <TemplateForm template={template} />;
  return (
    <Screen compact title={t("templates.edit")}>
      <QueryState query={templates}>
        {() => <EmptyState icon="bookmark" message={t("templates.deleted")} />}
      </QueryState>
    </Screen>
  );
}
