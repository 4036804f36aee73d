import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Food } from "@shared/contract/diet";
import { ListRow, ListScreen } from "@/components";
import { FoodSheet } from "@/components/diet/FoodSheet";
import { SyncPill } from "@/components/sync/SyncPill";
import { useOwnFoods } from "@/hooks/diet";
import { foodSummary } from "@/lib/diet/wording";

export default function FoodsScreen(): ReactElement {
  const { t } = useTranslation("fees");
  const foods = useOwnFoods();
  const [sheet, setSheet] = useState<{ food?: Food }>();
  const add = { label: t("foods.new"), onPress: () => setSheet({}) };
  return (
    <>
      <ListScreen
        title={t("foods.title")}
        subtitle={t("foods.hint")}
        add={[add]}
        query={foods}
        items={foods.data}
        keyOf={({ id }) => id}
        renderItem={(food) => (
          <ListRow title={food.name} meta={foodSummary(food)} onPress={() => setSheet({ food })}>
            {food.sync && <SyncPill sync={food.sync} />}
          </ListRow>
        )}
        empty={{ icon: "coffee", message: t("foods.empty"), action: add }}
      />
      {sheet && <FoodSheet food={sheet.food} onClose={() => setSheet(undefined)} />}
    </>
  );
}
