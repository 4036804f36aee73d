import { expect, test } from "vitest";
import { day } from "../fields";

test.each([
  [null, "Choose a date."],
  ["", "Choose a date."],
  ["31/02/2027", "That is not a valid date."],
  ["2027-02-31", "That is not a valid date."],
])("the date %j is refused with its own reason", (typed, reason) => {
  expect(day.safeParse(typed).error.issues[0].message).toBe(reason);
});
