import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Food, foodDetails, foodsApi, type Nutrient } from "@shared/contract/diet";
import { Button, SectionLabel } from "@/components";
import { FieldPair, FormSheet, NumberField, TextField, useZodForm } from "@/components/form";
import { useSave } from "@/hooks/useWrite";
import { unitOf } from "@/lib/diet/wording";
import { onceConfirmed, toastSaved } from "@/lib/feedback";

const MACROS: Nutrient[][] = [
  ["kcal", "proteinG"],
  ["carbsG", "fatG"],
];
const MICROS: Nutrient[][] = [["ironMg", "calciumMg"], ["vitC_mg"]];

export function FoodSheet({ food, onClose }: { food?: Food; onClose: () => void }): ReactElement {
  const { t } = useTranslation("fees");
  const schema = foodDetails.refine(
    ({ portionName, portionGrams }) => !portionName === !portionGrams,
    {
      path: ["portionName"],
      message: t("foods.portionBoth"),
    },
  );
  const form = useZodForm(schema, food ?? { name: "", per100g: {} });
  const { control } = form;
  const create = useSave(foodsApi.create);
  const update = useSave(foodsApi.update);
  const remove = useSave(foodsApi.remove);

  const deleteFood = ({ id, name }: Food): Promise<void> =>
    onceConfirmed({ title: t("foods.deleteTitle", { name }), message: t("foods.editHint") }, () =>
      remove({ id, label: t("foods.delete") }).then(onClose),
    );

  return (
    <FormSheet
      title={t(food ? "foods.edit" : "foods.new")}
      form={form}
      onClose={onClose}
      footer={
        food && (
          <Button
            variant="text"
            tone="bad"
            label={t("foods.delete")}
            onPress={() => void deleteFood(food)}
          />
        )
      }
      onSubmit={async (body) => {
        const request = { body, label: t("foods.label", { name: body.name }) };
        toastSaved(
          await (food ? update({ id: food.id, ...request }) : create(request)),
          t("foods.saved"),
        );
        onClose();
      }}
    >
      <TextField
        control={control}
        name="name"
        label={t("foods.name")}
        hint={food && t("foods.editHint")}
      />
      <SectionLabel title={t("foods.per100g")} />
      {[...MACROS, ...MICROS].map((pair) => (
        <FieldPair key={pair[0]}>
          {pair.map((nutrient) => (
            <NumberField
              key={nutrient}
              control={control}
              name={`per100g.${nutrient}`}
              label={t(`nutrient.${nutrient}`)}
              unit={unitOf(nutrient)}
              optional={MICROS.includes(pair)}
              decimal
            />
          ))}
        </FieldPair>
      ))}
      <SectionLabel title={t("foods.portion")} />
      <FieldPair>
        <TextField
          control={control}
          name="portionName"
          label={t("foods.portionName")}
          placeholder={t("foods.portionExample")}
          autoCapitalize="none"
          optional
        />
        <NumberField
          control={control}
          name="portionGrams"
          label={t("foods.portionGrams")}
          unit={t("unit.g")}
          optional
          decimal
        />
      </FieldPair>
    </FormSheet>
  );
}
