import { addDays } from "@shared/rules/calendar";
import { expect, test, today } from "./harness";

const press = (page, name) => page.getByRole("button", { name }).last().click();

async function choose(page, name, lines) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Choose file");
  await (
    await chooser
  ).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) });
}

test("a terminal file is previewed, an id linked, and the import saved and undone", async ({
  academy,
  open,
}) => {
  const day = addDays(today(), -2);
  const batch = await academy.batch({ weekdays: [0, 1, 2, 3, 4, 5, 6], startsOn: day });
  await academy.swimmer(batch, { name: "Asha Sample", terminalId: "101", joinedOn: day });
  await academy.swimmer(batch, { name: "Kabir Rao", joinedOn: day });
  const summary = () => academy.admin.get(`/attendance/summary?from=${day}&to=${day}`);

  const page = await open(await academy.coach(), "/app/imports/terminal");
  await choose(page, "attlog.csv", [
    "User ID,Date/Time",
    `101,${day} 05:25`,
    `999,${day} 05:45`,
    `101,${day} 17:35`,
  ]);
  await expect(page.getByRole("button", { name: "Save 1 mark" })).toBeVisible();
  await expect(page.getByText("Line 4")).toBeVisible();

  await press(page, "Link id 999");
  await page.getByRole("radio", { name: /Kabir/ }).click();
  await expect(page.getByText("1 present and 1 late of 2")).toBeVisible();
  expect(await summary()).toMatchObject({ held: 0 });

  await press(page, "Save 2 marks");
  await expect(page.getByText("2 marks saved")).toBeVisible();
  expect(await summary()).toMatchObject({ held: 2, present: 1, late: 1 });

  await press(page, "Undo attlog.csv");
  await press(page, "Undo import");
  await expect(page.getByText("Import undone: 2 marks changed")).toBeVisible();
  expect(await summary()).toMatchObject({ held: 0 });
});

test("a swimmer list is registered with one confirmation of consent", async ({ academy, open }) => {
  await academy.batch();
  const page = await open(academy.admin, "/app/imports/swimmers");
  await choose(page, "list.csv", [
    "Student Name,DOB,Sex,Batch,Parent Name,Mobile No",
    "Asha Sample,14/03/2014,F,Morning Juniors,Parent One,9000000001",
    "Kabir Rao,09/03/2013,M,Morning Juniors,Parent Two,9000000002",
  ]);
  await expect(page.getByRole("button", { name: "Register 2 swimmers" })).toBeDisabled();
  await page.getByRole("checkbox", { name: /consented/ }).click();
  await press(page, "Register 2 swimmers");
  await expect(page.getByText("2 swimmers registered")).toBeVisible();
  expect((await academy.admin.get("/swimmers")).items).toHaveLength(2);
});
