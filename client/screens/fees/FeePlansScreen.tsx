import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, ListScreen } from "@/components";
import { FeePlanSheet } from "@/components/fees/FeePlanSheet";
import { SyncPill } from "@/components/sync/SyncPill";
import { useFeePlans } from "@/hooks/fees";
import { priceOf } from "@/lib/fees/wording";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

export default function FeePlansScreen({ navigation }: ScreenProps<"FeePlans">): ReactElement {
  const { t } = useTranslation("fees");
  const plans = useFeePlans();
  const [adding, setAdding] = useState(false);
  const open = (feePlanId: string): void => navigation.navigate("FeePlan", { feePlanId });
  const add =
    useMember().role === "admin"
      ? { label: t("plans.new"), onPress: () => setAdding(true) }
      : undefined;
  return (
    <>
      <ListScreen
        title={t("plans.title")}
        subtitle={t("plans.hint")}
        add={add && [add]}
        query={plans}
        items={plans.data}
        keyOf={({ id }) => id}
        renderItem={(plan) => (
          <ListRow
            icon="tag"
            title={plan.name}
            meta={`${priceOf(plan)} · ${t("plans.swimmers", { count: plan.swimmers })}`}
            onPress={() => open(plan.id)}
          >
            {plan.sync && <SyncPill sync={plan.sync} />}
          </ListRow>
        )}
        empty={{ icon: "tag", message: t(add ? "plans.empty" : "plans.none"), action: add }}
      />
      {adding && <FeePlanSheet onClose={() => setAdding(false)} onCreated={open} />}
    </>
  );
}
