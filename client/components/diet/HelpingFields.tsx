import { type ReactElement, useState } from "react";
import { type Control, useFieldArray, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import type { Food, mealDetails, MealItem } from "@shared/contract/diet";
import { formatNumber, parseNumber } from "@shared/rules/numbers";
import { withFigures } from "@shared/rules/nutrition";
import { Button, Card, IconButton } from "@/components";
import { FieldError, FieldPair, NumberField, ParsedField } from "@/components/form";
import { useFoods } from "@/hooks/diet";
import { energyOf, usualGrams } from "@/lib/diet/wording";
import { FoodPicker } from "./FoodPicker";

type MealControl = Control<z.infer<typeof mealDetails>>;

interface HelpingProps {
  control: MealControl;
  index: number;
  item: MealItem;
  food: Food | undefined;
  onRemove: () => void;
}

/** Portions and grams are two views of one value, so typing either fills the other. */
function HelpingCard({ control, index, item, food, onRemove }: HelpingProps): ReactElement {
  const { t } = useTranslation("fees");
  const field = { control, name: `items.${index}.grams` as const, selectTextOnFocus: true };
  const grams = useWatch({ control, name: field.name });
  const { name, per100g } = item;
  const each = food?.portionGrams;
  const portion =
    each && food.portionName && t("meal.portion", { name: food.portionName, grams: each });
  return (
    <Card
      title={name}
      meta={[energyOf([{ grams: grams > 0 ? grams : 0, per100g }]), portion]
        .filter(Boolean)
        .join(" · ")}
      trailing={
        <IconButton
          icon="x"
          tone="neutral"
          label={t("meal.removeFood", { name })}
          onPress={onRemove}
        />
      }
    >
      <FieldPair>
        {!!portion && (
          <ParsedField
            {...field}
            label={t("meal.portions")}
            aria-label={t("meal.portionsOf", { name })}
            inputMode="decimal"
            parse={(typed) =>
              typed.trim() ? Math.round(parseNumber(typed) * each * 10) / 10 : null
            }
            format={(value: number) => (Number.isNaN(value) ? "" : formatNumber(value / each, 2))}
          />
        )}
        <NumberField
          {...field}
          label={t("meal.grams")}
          aria-label={t("meal.gramsOf", { name })}
          unit={t("unit.g")}
          decimal
        />
      </FieldPair>
    </Card>
  );
}

/** `had` is what the meal held before this edit. */
export function HelpingFields({
  control,
  had,
}: {
  control: MealControl;
  had?: MealItem[];
}): ReactElement {
  const { t } = useTranslation("fees");
  const foods = useFoods();
  const { fields, append, remove } = useFieldArray({ control, name: "items" });
  const problem = useFormState({ control, name: "items" }).errors.items;
  const [picking, setPicking] = useState(false);
  return (
    <>
      {fields.map((helping, index) =>
        withFigures([helping], foods, had).map((item) => (
          <HelpingCard
            key={helping.id}
            {...{ control, index, item }}
            food={foods.find(({ id }) => id === item.foodId)}
            onRemove={() => remove(index)}
          />
        )),
      )}
      <Button
        variant="secondary"
        icon="plus"
        label={t("meal.addFood")}
        onPress={() => setPicking(true)}
      />
      <FieldError message={problem?.message ?? problem?.root?.message} />
      {picking && (
        <FoodPicker
          foods={foods}
          onChoose={(food) =>
            append({ foodId: food.id, grams: usualGrams(food) }, { shouldFocus: false })
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
