import type { JSONColumnType } from "kysely";
import type { MealItem, MealSlot, Nutrients } from "@shared/contract/diet";
import { academyTable, type Owned, type Schema } from "../columns";

export interface DietTables {
  foods: Owned & {
    id: string;
    name: string;
    per100g: JSONColumnType<Nutrients>;
    portionName: string | null;
    portionGrams: number | null;
    /** The row stays, since a meal waiting on a phone may name it. */
    deleted: boolean;
  };
  meals: Owned & {
    id: string;
    swimmerId: string;
    date: string;
    slot: MealSlot;
    items: JSONColumnType<MealItem[]>;
  };
}

export async function createDietTables(schema: Schema): Promise<void> {
  await academyTable(schema, "foods", {
    columns: {
      id: "text",
      name: "text",
      per100g: "json",
      portionName: "text?",
      portionGrams: "real?",
      deleted: "bool",
    },
  });
  await academyTable(schema, "meals", {
    columns: { id: "text", swimmerId: "text", date: "text", slot: "text", items: "json" },
    references: { swimmerId: "swimmers" },
    indexes: [
      ["swimmerId", "date", "id"],
      ["date", "id"],
    ],
  });
}
