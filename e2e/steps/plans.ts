import { expect } from "@playwright/test";

/** 2,600 m, with one paced set: a best of 1:08.00 in 100 free gives the target 1:20.00. */
export const PASTED_WORKOUT = [
  "*Warm up*",
  "400 free easy",
  "4 × 50 fly kick r:20",
  "Main set:",
  "8x100 fr @1:40 85%",
  "3x { 200 IM, 4x50 bk on 1:00 }",
  "bring your fins",
].join("\n");

export async function pastePlanOnSession(page, sessionId, title, workout = PASTED_WORKOUT) {
  await page.goto(`/app/plan-editor?sessionId=${sessionId}`);
  await page.getByLabel("Title").fill(title);
  await page.getByRole("textbox", { name: "Workout" }).fill(workout);
  await page.getByRole("button", { name: "Save plan" }).click();
  await expect(page.getByText("Plan saved")).toBeVisible();
}

/** Copies the week before `day` into the week of `day`. */
export async function copyLastWeekInto(page, day) {
  await page.goto(`/app/plans?date=${day}`);
  await page.getByRole("button", { name: "Copy last week" }).click();
  await expect(page.getByText(/^Copied \d+ plans?\./)).toBeVisible();
}

/** Opens one of this week's plans on a swimmer's login. */
export async function openOwnPlan(page, title) {
  await page.goto("/app/training");
  await page.getByRole("button", { name: title }).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}

export async function markOpenPlanDone(page, note) {
  await page.getByRole("button", { name: "Mark done" }).click();
  await page.getByLabel("Note for your coach").fill(note);
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText(/^Done on/)).toBeVisible();
}
