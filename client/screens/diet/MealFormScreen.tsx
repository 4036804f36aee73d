import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Meal, mealDetails, mealsApi, mealSlot, type MealSlot } from "@shared/contract/diet";
import { day } from "@shared/contract/fields";
import { clockTimeOf, type Day, formatDayMonth } from "@shared/rules/calendar";
import { DeleteButton, EmptyState, QueryState, Screen } from "@/components";
import { HelpingFields } from "@/components/diet/HelpingFields";
import { ChoiceField, DateField, FormScreen, upToToday, useZodForm } from "@/components/form";
import { useMealsOfWeek } from "@/hooks/diet";
import { useSwimmer } from "@/hooks/swimmers";
import { useSave } from "@/hooks/useWrite";
import { serverNow, useToday } from "@/lib/clock";
import { toastSaved } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

type Props = ScreenProps<"MealForm">;

function likelySlot(): MealSlot {
  const time = clockTimeOf(serverNow());
  if (time < "11:00") return "breakfast";
  if (time < "15:30") return "lunch";
  return time < "19:00" ? "snack" : "dinner";
}

function MealForm(props: Props & { date: Day; meal?: Meal }): ReactElement {
  const { route, navigation, date, meal } = props;
  const { t } = useTranslation("fees");
  const today = useToday();
  const staff = useMember().role !== "swimmer";
  const swimmerName = useSwimmer(route.params.swimmerId).data?.name;
  const form = useZodForm(upToToday(mealDetails), meal ?? { date, slot: likelySlot(), items: [] });
  const { control } = form;
  const create = useSave(mealsApi.create);
  const update = useSave(mealsApi.update);
  const remove = useSave(mealsApi.remove);

  return (
    <FormScreen
      title={t(meal ? "meal.edit" : "meal.new")}
      subtitle={staff ? swimmerName : undefined}
      form={form}
      actions={
        meal && (
          <DeleteButton
            label={t("meal.delete")}
            message={t("meal.deleteMessage")}
            remove={(label) => remove({ id: meal.id, label })}
          />
        )
      }
      onSubmit={async (body) => {
        const label = t("meal.label", {
          slot: t(`slot.${body.slot}`),
          date: formatDayMonth(body.date),
        });
        const saved = meal
          ? await update({ id: meal.id, body, label })
          : await create({ body: { ...body, swimmerId: route.params.swimmerId }, label });
        toastSaved(saved, t("meal.saved"));
        navigation.goBack();
      }}
    >
      <DateField control={control} name="date" label={t("meal.date")} max={today} />
      <ChoiceField
        control={control}
        name="slot"
        label={t("meal.slot")}
        options={mealSlot.options.map((value) => ({ value, label: t(`slot.${value}`) }))}
      />
      <HelpingFields control={control} had={meal?.items} />
    </FormScreen>
  );
}

export default function MealFormScreen(props: Props): ReactElement {
  const { t } = useTranslation("fees");
  const today = useToday();
  const { swimmerId, mealId } = props.route.params;
  const date = day.catch(today).parse(props.route.params.date);
  const week = useMealsOfWeek(swimmerId, date);
  const meal = week.items.find(({ id }) => id === mealId);
  if (meal || !mealId) return <MealForm {...props} date={date} meal={meal} />;
  return (
    <Screen title={t("meal.edit")}>
      <QueryState query={week}>
        {() => <EmptyState icon="coffee" message={t("meal.gone")} />}
      </QueryState>
    </Screen>
  );
}
