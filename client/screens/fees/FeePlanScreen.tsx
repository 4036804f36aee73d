import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { feePlansApi } from "@shared/contract/fees";
import { DeleteButton, EmptyState, IconButton, QueryState, Screen } from "@/components";
import { Assignments } from "@/components/fees/Assignments";
import { FeePlanSheet } from "@/components/fees/FeePlanSheet";
import { useFeePlans } from "@/hooks/fees";
import { useSave } from "@/hooks/useWrite";
import { priceOf } from "@/lib/fees/wording";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

export default function FeePlanScreen({ route }: ScreenProps<"FeePlan">): ReactElement {
  const { t } = useTranslation("fees");
  const admin = useMember().role === "admin";
  const plans = useFeePlans();
  const remove = useSave(feePlansApi.remove);
  const [editing, setEditing] = useState(false);
  const plan = plans.items.find(({ id }) => id === route.params.feePlanId);

  return (
    <Screen
      title={plan?.name ?? t("field.plan")}
      subtitle={plan && priceOf(plan)}
      actions={
        admin &&
        plan && (
          <>
            <IconButton icon="edit-2" label={t("plans.edit")} onPress={() => setEditing(true)} />
            <DeleteButton
              label={t("plans.delete")}
              message={t("plans.deleteMessage")}
              remove={(label) => remove({ id: plan.id, label })}
            />
          </>
        )
      }
    >
      <QueryState query={plans}>
        {() =>
          plan ? (
            <Assignments feePlanId={plan.id} />
          ) : (
            <EmptyState icon="tag" message={t("plans.gone")} />
          )
        }
      </QueryState>
      {editing && plan && <FeePlanSheet plan={plan} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
