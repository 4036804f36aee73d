import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type Meal, mealSlot } from "@shared/contract/diet";
import { addDays, formatWeekday } from "@shared/rules/calendar";
import { formatNumber } from "@shared/rules/numbers";
import { totalsOf } from "@shared/rules/nutrition";
import {
  Card,
  EmptyState,
  ListRow,
  PeriodStepper,
  QueryState,
  RowGroup,
  Section,
  Text,
} from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import { useMealsOfWeek } from "@/hooks/diet";
import { useToday } from "@/lib/clock";
import { energyOf } from "@/lib/diet/wording";
import type { Overlaid } from "@/lib/outbox/overlay";
import { DietTrend } from "./DietTrend";
import { NutrientTotals } from "./NutrientTotals";

function MealRow({ meal }: { meal: Overlaid<Meal> }): ReactElement {
  const { t } = useTranslation("fees");
  const navigation = useNavigation();
  const { id: mealId, swimmerId, date, slot, items, sync } = meal;
  const helpings = items.map(({ name, grams }) =>
    t("meal.helping", { name, grams: formatNumber(grams, 1) }),
  );
  return (
    <ListRow
      title={t(`slot.${slot}`)}
      meta={helpings.join(" · ")}
      value={energyOf(items)}
      onPress={() => navigation.navigate("MealForm", { swimmerId, date, mealId })}
    >
      {sync && <SyncPill sync={sync} />}
    </ListRow>
  );
}

export default function DietPanel({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("fees");
  const navigation = useNavigation();
  const today = useToday();
  const [daysBack, setDaysBack] = useState(0);
  const date = addDays(today, -daysBack);
  const week = useMealsOfWeek(swimmerId, date);
  const meals = mealSlot.options.flatMap((slot) =>
    week.items.filter((meal) => meal.date === date && meal.slot === slot),
  );
  const add = {
    label: t("meal.new"),
    onPress: () => navigation.navigate("MealForm", { swimmerId, date }),
  };
  const empty = week.data !== undefined && meals.length === 0;
  return (
    <>
      <PeriodStepper
        label={daysBack === 0 ? t("diet.today") : formatWeekday(date)}
        previousLabel={t("diet.previousDay")}
        nextLabel={t("diet.nextDay")}
        atEnd={daysBack === 0}
        onStep={(by) => setDaysBack(daysBack - by)}
      />
      {meals.length > 0 && (
        <NutrientTotals totals={totalsOf(meals.flatMap(({ items }) => items))} />
      )}
      <Section title={t("diet.meals")} action={empty ? undefined : add}>
        <QueryState query={week}>
          {() =>
            empty ? (
              <Card>
                <EmptyState icon="coffee" message={t("diet.empty")} action={add} />
              </Card>
            ) : (
              <RowGroup>
                {meals.map((meal) => (
                  <MealRow key={meal.id} meal={meal} />
                ))}
              </RowGroup>
            )
          }
        </QueryState>
      </Section>
      <DietTrend swimmerId={swimmerId} date={date} />
      <Text variant="meta">{t("diet.estimate")}</Text>
    </>
  );
}
