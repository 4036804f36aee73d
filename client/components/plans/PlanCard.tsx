import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Row, StatusPill, Text } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import { useBatchNames } from "@/hooks/batches";
import type { ShownPlan } from "@/hooks/plans";
import { audience, dotted, workoutPreview, workoutSize } from "./wording";

export function PlanCard({ plan }: { plan: ShownPlan }): ReactElement {
  const { t } = useTranslation("plans");
  const navigation = useNavigation();
  const batchNames = useBatchNames();
  const { id: planId, date, mine, session, doneCount, sync } = plan;
  const preview = workoutPreview(plan.sets);
  const done = mine
    ? mine.completion && t("card.done")
    : doneCount > 0 && t("card.doneCount", { count: doneCount });
  return (
    <Card
      testID="plan-card"
      edge={plan.type === "swim" ? "water" : "accent"}
      title={plan.title}
      meta={dotted(audience(t, plan, batchNames), workoutSize(t, plan))}
      trailing={done && <StatusPill icon="check" tone="good" label={done} />}
      onPress={() => navigation.navigate("Plan", { planId, date })}
    >
      {!!preview && (
        <Text variant="meta" tone="text" numberOfLines={1}>
          {preview}
        </Text>
      )}
      {(sync || session?.cancelled) && (
        <Row wrap>
          {session?.cancelled && (
            <StatusPill icon="x-circle" tone="bad" label={t("card.cancelled")} />
          )}
          <SyncPill sync={sync} />
        </Row>
      )}
    </Card>
  );
}
