import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, ListScreen } from "@/components";
import { PLAN_ICONS, workoutSize } from "@/components/plans/wording";
import { SyncPill } from "@/components/sync/SyncPill";
import { usePlanTemplates } from "@/hooks/planTemplates";
import type { ScreenProps } from "@/navigation/routes";

export default function PlanTemplatesScreen({
  navigation,
}: ScreenProps<"PlanTemplates">): ReactElement {
  const { t } = useTranslation("plans");
  const templates = usePlanTemplates();
  const add = {
    icon: "plus",
    label: t("templates.new"),
    onPress: () => navigation.navigate("PlanTemplateEditor"),
  } as const;
  return (
    <ListScreen
      title={t("templates.title")}
      subtitle={t("templates.hint")}
      add={templates.items.length > 0 ? [add] : []}
      query={templates}
      items={templates.data}
      keyOf={({ id }) => id}
      empty={{ icon: "bookmark", message: t("templates.empty"), action: add }}
      renderItem={(template) => (
        <ListRow
          icon={PLAN_ICONS[template.type]}
          tone={template.type === "swim" ? "water" : "accent"}
          title={template.title}
          meta={workoutSize(t, template)}
          onPress={() => navigation.navigate("PlanEditor", { templateId: template.id })}
          action={{
            icon: "edit-2",
            label: t("templates.editNamed", { title: template.title }),
            onPress: () => navigation.navigate("PlanTemplateEditor", { templateId: template.id }),
          }}
        >
          {template.sync && <SyncPill sync={template.sync} />}
        </ListRow>
      )}
    />
  );
}
