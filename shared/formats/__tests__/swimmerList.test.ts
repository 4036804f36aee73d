import { expect, test } from "vitest";
import { findListColumns, identityOf, openSwimmerList, readSwimmerList } from "../swimmerList";
import { sample, textFile } from "./files";

async function read(bytes) {
  const table = openSwimmerList(bytes);
  return readSwimmerList(table, findListColumns(table), "2026-06-01");
}
const HEADER = "Name,DOB,Gender,Guardian,Phone";

test("an office's list is read as it is kept", async () => {
  const { swimmers, rejected } = await read(sample("swimmers.csv"));
  expect(
    swimmers.map((s) => [s.line, s.name, s.dob, s.gender, s.guardianContact, s.terminalId]),
  ).toEqual([
    [3, "Asha Sample", "2014-03-04", "female", "+919000000001", "101"],
    [4, "कबीर नमूना", "2013-07-21", "male", "+919000000002", "102"],
    [5, "Sample, Meera", "2012-11-13", "female", "+919000000003", undefined],
    [6, "Tenzin", "2015-01-09", "male", "+919000000004", "104"],
    [7, "ASHA SAMPLE", "2014-03-04", "female", "+919000000001", "101"],
  ]);
  expect(identityOf(swimmers[4])).toBe(identityOf(swimmers[0]));
  expect(rejected).toEqual([{ line: 8, reason: expect.stringMatching(/date of birth/) }]);
});

test("split names, two mobiles, notes and a joining date are understood", async () => {
  const { swimmers, rejected } = await read(
    textFile(
      "Sr,First Name,Last Name,Date of Birth (DD/MM/YYYY),M/F,Guardian,Father's Name,Father's Mobile No.,Medical History,Date of Joining",
      '1,Asha,Sample,4-Mar-85,G,,Parent One,9000000001 / 9000000002,"Asthma,',
      'has an inhaler",46113',
      "2,,,,,,,,,",
    ),
  );
  expect(rejected).toEqual([]);
  expect(swimmers).toMatchObject([
    {
      name: "Asha Sample",
      dob: "1985-03-04",
      gender: "female",
      guardianName: "Parent One",
      guardianContact: "+919000000001",
      medicalNotes: "Asthma,\nhas an inhaler",
      joinedOn: "2026-04-01",
    },
  ]);
});

test.each([
  [",2014-03-04,F,Parent,9000000001", /name is missing/],
  ["???? ?????,2014-03-04,F,Parent,9000000001", /CSV UTF-8/],
  ["Asha,2014,F,Parent,9000000001", /date of birth/],
  ["Asha,2030-03-04,F,Parent,9000000001", /not in the past/],
  ["Asha,2014-03-04,,Parent,9000000001", /gender/],
  ["Asha,2014-03-04,F,,9000000001", /guardian's name/],
  ["Asha,2014-03-04,F,Parent,9.19E+11", /mobile/],
])("%s is rejected", async (row, reason) => {
  expect((await read(textFile(HEADER, row))).rejected).toEqual([
    { line: 2, reason: expect.stringMatching(reason) },
  ]);
});

test("a name saved in an old Windows character set is rejected, not garbled", async () => {
  const file = Buffer.from(`${HEADER}\nRenée,2014-03-04,F,Parent,9000000001`, "latin1");
  expect((await read(file)).rejected[0].reason).toMatch(/CSV UTF-8/);
});

test("a missing column is named", async () => {
  await expect(
    read(textFile("Name,DOB,Gender,Guardian", "Asha,2014-03-04,F,Parent")),
  ).rejects.toThrow(/guardian's mobile/);
});

test("a row with no father takes the mother, and the first of two mobiles is kept", async () => {
  const { swimmers } = await read(
    textFile(
      "Name,DOB,Gender,Father's Name,Mother's Name,Father Mobile,Mother Mobile",
      "Asha,2014-03-04,F,,Mother One,,9000000001",
      "Kabir,2014-03-04,M,Father Two,Mother Two,9000000002 9000000008,9000000009",
      "Meera,2014-03-04,F,Father Three,,+91 90000 00003 +91 90000 00008,",
    ),
  );
  expect(swimmers.map((s) => `${s.guardianName} ${s.guardianContact}`)).toEqual([
    "Mother One +919000000001",
    "Father Two +919000000002",
    "Father Three +919000000003",
  ]);
});
