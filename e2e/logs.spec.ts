import { addDays, monthOf } from "@shared/rules/calendar";
import { expect, test, today } from "./harness";

async function swimmerOf(academy) {
  const swimmer = await academy.swimmer(await academy.batch());
  return { swimmerId: swimmer.id, own: await academy.login(swimmer) };
}
const press = (page, name) => page.getByRole("button", { name, exact: true }).click();
const visible = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function chooseWatchFile(page, lines) {
  await page.getByRole("button", { name: /^Watch sync/ }).click();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose/ }).click();
  const buffer = Buffer.from(lines.join("\n"));
  await (await chooser).setFiles({ name: "swim.csv", mimeType: "text/csv", buffer });
}

test("Acceptance 6: BMI", async ({ academy, open }) => {
  const { own } = await swimmerOf(academy);
  const page = await open(own, "/app/log");
  await page.getByRole("tab", { name: "Health" }).click();
  async function enter(weight) {
    await press(page, "Record health");
    await page.getByRole("textbox", { name: "Height" }).fill("160");
    await page.getByRole("textbox", { name: "Weight" }).fill(weight);
  }

  await enter("50");
  await expect(page.getByTestId("bmi")).toContainText("19.5");
  await press(page, "Save");
  await visible(page, "BMI 19.5");

  await enter("51");
  await press(page, "Save");
  await visible(page, "This month already has a record");
  expect((await own.get("/health-metrics")).items).toMatchObject([{ weightKg: 50, bmi: 19.5 }]);
});

test("Acceptance 9: watch import", async ({ academy, open }) => {
  const { swimmerId, own } = await swimmerOf(academy);
  const date = today();
  await own.post("/activities", { swimmerId, date, kind: "swim", distanceM: 250, durationS: 300 });
  const laps = ["1,50,40,32", "2,50,40,32", "3,0,30,0", "4,100,100,68"];
  const file = ["date,lap,distanceM,durationS,strokes", ...laps.map((lap) => `${date},${lap}`)];
  const page = await open(own, "/app/log");

  await chooseWatchFile(page, file);
  await expect(page.getByTestId("import-counts")).toContainText(
    /3\s*Laps to save\s*1\s*Rows rejected/,
  );
  await visible(page, "1:30 /100 m");
  await visible(page, "The distance must be more than 0.");
  await page.getByRole("checkbox", { name: /Replace 250 m/ }).click();
  await press(page, "Save 3 laps");
  await visible(page, "3 laps saved");
  const { items } = await own.get("/activities");
  expect(items).toMatchObject([
    { source: "watch", distanceM: 200, laps: [{ n: 1 }, { n: 2 }, { n: 4 }] },
  ]);

  await chooseWatchFile(page, file);
  await visible(page, "already saved");
  await expect(page.getByRole("button", { name: "Nothing to save" })).toBeDisabled();
});

test("a splits file asks for its date and unit", async ({ academy, open }) => {
  const { own } = await swimmerOf(academy);
  const page = await open(own, "/app/log");
  await chooseWatchFile(page, [
    "Intervals,Swim Stroke,Distance,Time,Total Strokes",
    "1,Freestyle,100,1:35.4,52",
    "1.1,Freestyle,25,0:23,13",
  ]);
  await page.getByRole("textbox", { name: "Date of the swim" }).fill("2024-03-09");
  await page.getByRole("tab", { name: "Yards" }).click();
  await visible(page, "91 m");
  await press(page, "Save 1 lap");
  await visible(page, "1 lap saved");
  expect((await own.get("/activities")).items).toMatchObject([
    { date: "2024-03-09", laps: [{ distanceM: 91.44, durationS: 95.4 }] },
  ]);
});

test("columns picked by hand are used for the next file like it", async ({ academy, open }) => {
  const { own } = await swimmerOf(academy);
  const page = await open(own, "/app/log");
  await chooseWatchFile(page, ["Doori,Samay", "50,40", "50,42"]);
  await press(page, "Choose the columns");
  for (const [field, heading] of [
    ["Distance", "Doori"],
    ["Duration", "Samay"],
  ]) {
    await page.getByRole("dialog").getByRole("button", { name: field }).click();
    await page.getByRole("radio", { name: heading }).click();
  }
  await page.getByRole("button", { name: /^Use/ }).click();
  await press(page, "Save 2 laps");
  await visible(page, "2 laps saved");

  await page.reload();
  await chooseWatchFile(page, ["Doori,Samay", "100,95"]);
  await visible(page, "1:35 /100 m");
});

test("an activity is logged and corrected offline, then syncs", async ({ academy, open }) => {
  const { own } = await swimmerOf(academy);
  const page = await open(own, "/app/log");
  await press(page, "Log activity");
  await page.getByRole("textbox", { name: "Distance" }).fill("1800");
  await page.getByRole("textbox", { name: "Duration" }).fill("45");
  await page.context().setOffline(true);
  await press(page, "Save");
  const row = page.getByRole("button", { name: /1,800 m/ });
  await expect(row).toContainText(/pending sync/i);
  await row.click();
  await page.getByRole("radio", { name: "Dryland" }).click();
  await press(page, "Save");
  await visible(page, /^Dryland ·/);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await own.get("/activities")).items, { timeout: 20_000 })
    .toMatchObject([{ kind: "dryland", distanceM: 0, durationS: 2700 }]);
});

test("a coach records, clears and deletes an injury", async ({ academy, open }) => {
  const { swimmerId, own } = await swimmerOf(academy);
  const page = await open(await academy.coach(), `/app/swimmers/${swimmerId}?tab=injuries`);
  await press(page, "Record injury");
  await page.getByRole("textbox", { name: "Body part" }).fill("Left knee");
  await page.getByRole("radio", { name: "Moderate" }).click();
  await press(page, "Save");
  await page.getByRole("button", { name: /Left knee.*Active/ }).click();
  await page.getByRole("radio", { name: "Cleared" }).click();
  await press(page, "Save");
  await page.getByRole("button", { name: /Left knee.*Cleared/ }).click();
  await press(page, "Delete injury");
  await press(page, "Delete");
  await visible(page, "No injuries.");
  await expect.poll(async () => (await own.get("/injuries")).items).toEqual([]);
});

test("the Log tab turns to the view that lists what is being added", async ({ academy, open }) => {
  const page = await open((await swimmerOf(academy)).own, "/app/log");
  await press(page, "Add");
  await page.getByRole("button", { name: /^Record health/ }).click();
  await page.getByRole("textbox", { name: /^Height/ }).fill("160");
  await page.getByRole("textbox", { name: /^Weight/ }).fill("48");
  await press(page, "Save");
  await expect(page.getByRole("tab", { name: "Health", selected: true })).toBeVisible();
});

test("a chart's line follows a change of reading", async ({ academy, open }) => {
  const { swimmerId, own } = await swimmerOf(academy);
  const record = (daysAgo, heightCm, weightKg) =>
    own.post("/health-metrics", {
      swimmerId,
      month: monthOf(addDays(today(), -daysAgo)),
      heightCm,
      weightKg,
    });
  await record(40, 158, 52);
  await record(0, 160, 50);
  const page = await open(own, "/app/log");
  await page.getByRole("tab", { name: "Health" }).click();
  const rises = () =>
    page
      .getByRole("img", { name: /trend|by month/i })
      .locator("path[stroke-width='2.5']")
      .evaluate(
        (line) => line.getPointAtLength(line.getTotalLength()).y < line.getPointAtLength(0).y,
      );

  await expect.poll(rises).toBe(false);
  await page.getByText("Height", { exact: true }).first().click();
  await expect.poll(rises).toBe(true);
});
