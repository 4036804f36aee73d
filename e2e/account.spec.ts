import { newEmail } from "@server/__tests__/harness";
import { expect, test } from "./harness";
import { press, shown, signIn } from "./steps/account";

test("Acceptance 2: coach invite", async ({ page, server, academy, open }) => {
  const adminPage = await open(academy.admin, "/app/coaches");
  await press(adminPage, "Invite a coach");
  await press(adminPage, "Create invite code");
  const code = await adminPage.getByTestId("invite-code").innerText();

  await page.goto("/app/");
  await signIn(page, server, newEmail());
  await page.getByRole("radio", { name: "I have an invite code" }).click();
  await press(page, "Next");
  await page.getByLabel("Invite code").fill(code.toLowerCase());
  await page.getByLabel("Your name").fill("Divya Iyer");
  await press(page, "Join academy");
  await expect(shown(page, "Marina Dolphins")).toBeVisible();

  expect((await academy.admin.get("/members")).items).toContainEqual(
    expect.objectContaining({ name: "Divya Iyer", role: "coach" }),
  );
  await adminPage.reload();
  await expect(shown(adminPage, "Divya Iyer")).toBeVisible();
});

test("P2: one email joins a second academy and switches back", async ({
  server,
  academy,
  open,
}) => {
  const other = await server.academy({ name: "Pune Sharks" });
  const { code } = await other.admin.post("/invites", { role: "coach" });
  const page = await open(academy.admin, "/app/settings");
  await page.getByRole("button", { name: "Add a membership" }).click();
  await press(page, "Next");
  await page.getByLabel("Invite code").fill(code);
  await press(page, "Join academy");
  await expect(shown(page, "Pune Sharks")).toBeVisible();

  await page.goto("/app/settings");
  await page.getByRole("button", { name: "Marina Dolphins" }).click();
  await expect(shown(page, "Active swimmers")).toBeVisible();
  await page.reload();
  await expect(shown(page, "Marina Dolphins")).toBeVisible();
  await expect(page.getByText("Pune Sharks")).toHaveCount(0);
});

test("P8: sign-out parks unsent changes until that member returns", async ({
  server,
  academy,
  open,
}) => {
  const coach = await academy.coach();
  const page = await open(academy.admin, "/app/settings");
  const names = async () => (await coach.get("/members")).items.map(({ name }) => name);
  const signOut = async (warning) => {
    await press(page, "Sign out");
    await expect(shown(page, warning)).toBeVisible();
    await press(page, "Sign out");
    await expect(shown(page, "Send code")).toBeVisible();
  };

  await page.getByRole("button", { name: "Profile" }).click();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.getByLabel("Your name").fill("Ravi M");
  await press(page, "Save");
  await expect(shown(page, "1 pending sync")).toBeVisible();
  await page.reload();
  await signOut("1 change has not synced");

  await page.context().setOffline(false);
  await page.reload();
  await signIn(page, server, coach.email);
  await expect(shown(page, "Active swimmers")).toBeVisible();
  await page.goto("/app/settings");
  await expect(shown(page, "Everything is synced")).toBeVisible();
  await signOut("will be cleared from this device");
  expect(await names()).toEqual(["Leela Nair", "Ravi Menon"]);

  await signIn(page, server, academy.admin.email);
  await expect.poll(names).toEqual(["Leela Nair", "Ravi M"]);
});

test("P3: a removed coach's open app signs out", async ({ academy, open }) => {
  const coachPage = await open(await academy.coach());
  await expect(shown(coachPage, "Active swimmers")).toBeVisible();
  const page = await open(academy.admin, "/app/coaches");
  await page.getByRole("button", { name: "Remove Leela Nair" }).click();
  await press(page, "Remove");
  await expect(shown(page, "Leela Nair was removed")).toBeVisible();
  await expect(shown(coachPage, "Send code")).toBeVisible();
});

test("a renamed academy shows its new name", async ({ academy, open }) => {
  const page = await open(academy.admin, "/app/settings");
  await page.getByRole("button", { name: "Academy settings" }).click();
  await page.getByLabel("Academy name").fill("Marina Marlins");
  await press(page, "Save");
  await expect(shown(page, "Admin · Marina Marlins")).toBeVisible();
});
