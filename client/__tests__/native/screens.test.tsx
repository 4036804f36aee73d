import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import "@/locales";
import { App } from "@/App";
import { auth, latestAccount } from "@/lib/api/client";
import { startData } from "@/lib/DataProvider";
import { signedInAs, writes } from "./cannedApi";

configure({ asyncUtilTimeout: 60_000 });

async function press(name, role = "button") {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(target));
}
async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
const openTab = async (name) => fireEvent.press(await screen.findByLabelText(name));

async function openAs(role) {
  render(<App />);
  await screen.findByLabelText("Email");
  await act(() => auth.adopt(signedInAs(role)));
}

beforeAll(startData);
afterEach(() => act(async () => latestAccount.setState({ account: null })));

test("an admin sees the dashboard, a swimmer's records and their ID card", async () => {
  await openAs("admin");
  expect(await screen.findByText("₹1,25,000")).toBeOnTheScreen();
  expect(screen.getByText("86.7%")).toBeOnTheScreen();

  await openTab("Swimmers");
  await press(/Ananya Iyer/);
  expect(await screen.findByText("Carries an inhaler.")).toBeOnTheScreen();
  await press("ID card");
  expect(await screen.findByLabelText("QR code of swimmer code 10001")).toBeOnTheScreen();
});

test("a coach who refuses the camera gets a hint, and registers a swimmer with no photo", async () => {
  await openAs("coach");
  fireEvent.press(await screen.findByTestId("add-button"));
  await press(/Register swimmer/);
  await press("Register");
  expect(await screen.findByText("Enter the swimmer's name.")).toBeOnTheScreen();

  await press(/Add photo/);
  await press(/Take a photo/);
  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  await type("Full name", "Kabir Rao");
  await type("Date of birth", "09032014");
  await press("Male", "radio");
  await press("Batch");
  await press("Seniors", "radio");
  await type("Guardian's name", "Asha Rao");
  await type("Guardian's mobile", "98765 43210");
  await press(/guardian consents/, "checkbox");
  await press("Register");

  expect(await screen.findByText("KXM4T7QP")).toBeOnTheScreen();
  expect(writes.at(-1)).toMatchObject({
    url: "/swimmers",
    body: { name: "Kabir Rao", dob: "2014-03-09", guardianContact: "+919876543210" },
  });
  expect(writes.at(-1).body.photoUrl).toBeFalsy();
});

test("a coach takes the register from Home", async () => {
  await openAs("coach");
  fireEvent.press(await screen.findByTestId("session-at-hand"));
  await press("Ananya Iyer, Not marked, Medical notes");
  await waitFor(() =>
    expect(writes.at(-1)).toMatchObject({ url: "/attendance", body: [{ status: "present" }] }),
  );
});

test("a swimmer has their own tabs and no roster", async () => {
  await openAs("swimmer");
  expect(await screen.findByRole("heading", { name: "Ananya Iyer" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Swimmers")).toBeNull();
  for (const tab of ["Training", "Progress", "More"]) {
    await openTab(tab);
    expect(await screen.findByRole("heading", { name: tab })).toBeOnTheScreen();
  }
});
