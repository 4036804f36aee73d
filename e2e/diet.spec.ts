import { expect, test } from "./harness";

const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

async function startMeal(page, food) {
  await button(page, "Log a meal").click();
  await button(page, "Add a food").click();
  await page.getByLabel("Search foods").fill(food);
}

async function openDiet(academy, open) {
  const swimmer = await academy.swimmer(await academy.batch());
  return open(await academy.login(swimmer), `/app/swimmers/${swimmer.id}?tab=diet`);
}

test("Acceptance 7: nutrient totals", async ({ academy, open }) => {
  const coach = await open(await academy.coach(), "/app/foods");
  await button(coach, "New food").first().click();
  const figures = { Name: "Ragi mudde", Energy: "200", Protein: "10", Carbs: "30", Fat: "4" };
  for (const [label, value] of Object.entries(figures))
    await coach.getByLabel(label, { exact: true }).fill(value);
  await button(coach, "Save").click();
  await expect(coach.getByText("Food saved")).toBeVisible();

  const page = await openDiet(academy, open);
  await startMeal(page, "ragi");
  await button(page, /Ragi mudde/).click();
  await page.getByLabel("Weight of Ragi mudde").fill("250");
  await button(page, "Save").click();
  await expect(page.getByTestId("nutrient-totals")).toContainText(/Protein\s*25 g/);
});

test("a meal logged offline by portions counts at once, syncs, and can be deleted", async ({
  academy,
  open,
}) => {
  const page = await openDiet(academy, open);
  await startMeal(page, "idly");
  await page.context().setOffline(true);
  await button(page, /^Idli/).click();
  await page.getByLabel("Portions of Idli").fill("3");
  await expect(page.getByLabel("Weight of Idli")).toHaveValue("114");
  await button(page, "Save").click();
  await expect(page.getByTestId("nutrient-totals")).toContainText("146 kcal");
  await page.context().setOffline(false);
  const meals = async () => (await academy.admin.get("/meals")).items;
  await expect.poll(meals).toMatchObject([{ items: [{ name: "Idli", grams: 114 }] }]);

  await button(page, /Idli 114/).click();
  await button(page, "Delete meal").click();
  await button(page, "Delete").click();
  await expect(page.getByText("Nothing logged for this day.")).toBeVisible();
  await expect.poll(meals).toEqual([]);
});
