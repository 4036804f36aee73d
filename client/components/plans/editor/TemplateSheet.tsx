import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PlanTemplate } from "@shared/contract/plans";
import { EmptyState, ListRow, QueryState, Sheet } from "@/components";
import { usePlanTemplates } from "@/hooks/planTemplates";
import { PLAN_ICONS, workoutSize } from "../wording";

interface Props {
  onChoose: (template: PlanTemplate) => void;
  onClose: () => void;
}

export function TemplateSheet({ onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation("plans");
  const templates = usePlanTemplates();
  return (
    <Sheet visible flush title={t("templates.title")} onClose={onClose}>
      <QueryState query={templates}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon="bookmark" message={t("templates.empty")} />
          ) : (
            items.map((template) => (
              <ListRow
                key={template.id}
                icon={PLAN_ICONS[template.type]}
                title={template.title}
                meta={workoutSize(t, template)}
                onPress={() => onChoose(template)}
              />
            ))
          )
        }
      </QueryState>
    </Sheet>
  );
}
