import { expect } from "@playwright/test";

export const press = (page, name) => page.getByRole("button", { name, exact: true }).last().click();

/** Earlier screens stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export async function enterEmailedCode(page, server, email) {
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
  await page.getByLabel("Six-digit code").fill(server.codeFor(email));
}

export async function signIn(page, server, email) {
  await page.getByLabel("Email").fill(email);
  await press(page, "Send code");
  await enterEmailedCode(page, server, email);
  await press(page, "Sign in");
}
