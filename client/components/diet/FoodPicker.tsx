import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Food } from "@shared/contract/diet";
import { findFoods } from "@shared/rules/nutrition";
import { EmptyState, Icon, ListRow, SearchBar, Sheet, ShowMore } from "@/components";
import { foodSummary } from "@/lib/diet/wording";

interface Props {
  foods: readonly Food[];
  onChoose: (food: Food) => void;
  onClose: () => void;
}

const PAGE = 30;

export function FoodPicker({ foods, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation("fees");
  const [search, setSearch] = useState("");
  const [shown, setShown] = useState(PAGE);
  const matches = findFoods(foods, search);
  const loadMore = (): void => setShown(shown + PAGE);
  return (
    <Sheet
      visible
      flush
      tall
      title={t("meal.addFood")}
      onClose={onClose}
      header={<SearchBar label={t("foods.search")} value={search} onChange={setSearch} />}
    >
      {matches.slice(0, shown).map((food) => (
        <ListRow
          key={food.id}
          title={food.name}
          meta={[foodSummary(food), food.alsoCalled].filter(Boolean).join(" · ")}
          trailing={<Icon name="plus" tone="accent" />}
          onPress={() => {
            onChoose(food);
            onClose();
          }}
        />
      ))}
      <ShowMore list={{ hasMore: matches.length > shown, isLoadingMore: false, loadMore }} />
      {matches.length === 0 && <EmptyState icon="search" message={t("foods.noMatch")} />}
    </Sheet>
  );
}
