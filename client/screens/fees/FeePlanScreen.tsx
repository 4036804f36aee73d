import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type FeePlan, feePlansApi } from "@shared/contract/fees";
import { EmptyState, IconButton, QueryState, Screen } from "@/components";
import { Assignments } from "@/components/fees/Assignments";
import { FeePlanSheet } from "@/components/fees/FeePlanSheet";
import { useFeePlans } from "@/hooks/fees";
import { useSave } from "@/hooks/useWrite";
import { onceConfirmed } from "@/lib/fees/outcomes";
import { priceOf } from "@/lib/fees/wording";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

export default function FeePlanScreen({ route, navigation }: ScreenProps<"FeePlan">): ReactElement {
  const { t } = useTranslation("fees");
  const admin = useMember().role === "admin";
  const plans = useFeePlans();
  const remove = useSave(feePlansApi.remove);
  const [editing, setEditing] = useState(false);
  const plan = plans.items.find(({ id }) => id === route.params.feePlanId);

  const deletePlan = ({ id, name }: FeePlan): Promise<void> =>
    onceConfirmed(
      { title: t("plans.deleteTitle", { name }), message: t("plans.deleteMessage") },
      () => remove({ id, label: t("plans.delete") }).then(navigation.goBack),
    );

  return (
    <Screen
      title={plan?.name ?? t("field.plan")}
      subtitle={plan && priceOf(plan)}
      actions={
        admin &&
        plan && (
          <>
            <IconButton
              icon="trash-2"
              label={t("plans.delete")}
              onPress={() => void deletePlan(plan)}
            />
            <IconButton icon="edit-2" label={t("plans.edit")} onPress={() => setEditing(true)} />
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
