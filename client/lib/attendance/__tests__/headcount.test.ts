import { expect, test } from "vitest";
import { headcountOf } from "../sessions";

const row = (status, guest = false) => ({ mark: status && { status }, guest });

test("a guest never makes a register look complete, or overfull", () => {
  const guests = [row("present", true), row(null, true)];
  expect(headcountOf([row("late"), row(null), ...guests])).toMatchObject({
    here: 2,
    expected: 3,
    roster: 2,
    unmarked: 1,
  });
  expect(headcountOf([row("late"), row("present"), ...guests])).toMatchObject({
    here: 3,
    expected: 3,
  });
});
