import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { z } from "zod";
import { addDays, formatClockTime } from "@shared/rules/calendar";
import { fitBlanks } from "../blanks";
import { clockTimeFrom, maskDay, readClockTime, readDay, writeDay } from "../typedDates";

describe("typed dates", () => {
  test("eight digits on a number pad give the date", () => {
    fc.assert(
      fc.property(fc.nat(40_000), (offset) => {
        const day = addDays("1950-01-01", offset);
        const digits = [...writeDay(day).replaceAll("/", "")];
        expect(readDay(digits.reduce((text, digit) => maskDay(text + digit)))).toBe(day);
        expect(readDay(maskDay(digits.join("")))).toBe(day);
        expect(readDay(maskDay(day))).toBe(day);
      }),
    );
  });

  test("the day comes first", () => expect(readDay("3/4/2014")).toBe("2014-04-03"));

  test.each(["31/02/2014", "01/13/2014", "09/03/14", "soon", ""])("%j is no date", (typed) => {
    expect(readDay(typed)).toBeNull();
  });
});

describe("typed times", () => {
  test("a time reads back as it is shown, or from its digits", () => {
    fc.assert(
      fc.property(fc.nat(23), fc.nat(59), (hours, minutes) => {
        const time = clockTimeFrom(hours, minutes);
        for (const typed of [time, formatClockTime(time), time.replace(":", "")]) {
          expect(readClockTime(typed)).toBe(time);
        }
      }),
    );
  });

  test("short forms", () => {
    expect(["530", "17", "5pm", "12 am"].map(readClockTime)).toEqual([
      "05:30",
      "17:00",
      "17:00",
      "00:00",
    ]);
  });

  test.each(["24:00", "5:60", "13 pm", "5:3", ""])("%j is no time", (typed) => {
    expect(readClockTime(typed)).toBeNull();
  });
});

test("an empty field becomes the blank that its schema takes", () => {
  const schema = z.object({
    note: z.string().optional(),
    terminal: z.string().trim().min(1).nullish(),
    sets: z.array(z.object({ rest: z.number().optional() })),
    name: z.string().min(1),
  });
  expect(fitBlanks(schema, { note: "", terminal: " ", sets: [{ rest: null }], name: "" })).toEqual({
    note: "",
    terminal: null,
    sets: [{ rest: undefined }],
    name: "",
  });
});
