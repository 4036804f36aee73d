import { expect, test } from "vitest";
import { readPunches, textFile } from "./files";

const MORNING = ["101 2026-06-01T05:25", "102 2026-06-01T05:41"];
const IN_AND_OUT = ["101 2026-06-01T05:25", "101 2026-06-01T07:05", "102 2026-06-01T05:41"];

const LOGS = {
  "Realtime raw punches, where the card number is the id on the terminal": [
    "Tran_MachineRawPunchId,CardNo,PunchDatetime,P_Day,ISManual,PayCode,MachineNo",
    "8812,00000101,2026-06-01 05:25:00.000,N,N,7001,1",
    "8815,00000102,2026-06-01 05:41:00.000,N,N,7002,1",
  ],
  "Realtime machine report": [
    "Machine Raw Punch Report From 01/06/2026 To 30/06/2026",
    "Sr.No.,Card No.,Employee Name,Punch Date,Punch Time,Machine No",
    "1,00000101,Asha,01/06/2026,05:25,1",
    "2,00000102,Kabir,01/06/2026,05:41,1",
  ],
  "Realtime and Mantra GLog": [
    "No\tTMNo\tEnNo\tName\t\tGMNo\tMode\tIn/Out\tAntipass\tProxyWork\tDateTime\t",
    "0\t1\t00000101\tAsha      \t1\t1\tDutyOn\t0\t0\t2026-06-01 05:25:00",
    "1\t1\t00000102\t          \t1\t1\tDutyOn\t0\t0\t2026-06-01 05:41:00",
  ],
  "a log whose header has extra tabs and whose rows end in one": [
    "No\tMchn\t\tEnNo\t\tName\t\tMode\tIOMd\tDateTime\t",
    "000001\t1\t000000101\tAsha\t001\t001\t2026/06/01  05:25:00\t",
    "000002\t1\t000000102\t\t001\t001\t2026/06/01  05:41:00\t",
  ],
  "Mantra PayTime punches": [
    "Emp ID,Punch ID,Emp Name,Punch Date Time,Device ID,Mode",
    "7001,101,Asha,01-06-2026 05:25:00 AM,1,Finger",
    "7002,102,Kabir,01-06-2026 05:41:00 AM,1,Finger",
  ],
  "Matrix COSEC events, with the time of download": [
    "IndexNo|UserID|UserName|EDate|ETime|EntryExitType|MasterControllerID|IDateTime",
    "501|101|Asha|01/06/2026|05:25:00|0|1|06/09/2026 10:00:00",
    "502|102|Kabir|01/06/2026|05:41:00|0|1|06/09/2026 10:00:00",
  ],
  "Matrix COSEC events with one stamp": [
    "USRID,USRNAME,EDATETIME,IDATETIME,IOTYPE",
    "101,Asha,01/06/2026 05:25:00,09/06/2026 10:00:00,0",
    "102,Kabir,01/06/2026 05:41:00,09/06/2026 10:00:00,0",
  ],
  "day-first digits": ["UserID,EventDateTime", "101,01062026052500", "102,01062026054100"],
  "day-first digits, less the zeros that a spreadsheet drops": [
    "User ID,Date,Time",
    "101,1062026,525",
    "102,1062026,54100",
  ],
  "eSSL device logs": [
    "DeviceLogId,DownloadDate,DeviceId,UserId,LogDate,Direction,AttDirection,C1",
    "77,2026-06-09 10:00:00,14,101,2026-06-01 05:25:00,in,NULL,",
    "78,2026-06-09 10:00:00,14,102,2026-06-01 05:41:00,in,NULL,",
  ],
  "ZKTime with an RFID card": [
    "Department,Name,No.,Date/Time,Location ID,ID Number,VerifyCode,CardNo",
    "OUR COMPANY,Asha,101,1/6/2026 5:25:00 AM,1,,Fingerprint,5531902",
    "OUR COMPANY,Kabir,102,1/6/2026 5:41:00 AM,1,,Fingerprint,5531977",
  ],
  "ZKTime's CHECKINOUT table, whose USERID is only a key": [
    "USERID,Badgenumber,CHECKTIME,CHECKTYPE,VERIFYCODE,SENSORID",
    "1,101,01/06/2026 05:25:00,I,1,1",
    "2,102,01/06/2026 05:41:00,I,1,1",
  ],
  "a Hikvision USB export": [
    "sName,sJobNo,sCard,Date,Time,IN/OUT,ReadID,EventMainCode",
    "'Asha,'101,'NULL,2026-06-01,05:25:00,IN,1,5",
    "'Kabir,'102,'NULL,2026-06-01,05:41:00,IN,1,5",
  ],
  "times on a database's day zero": [
    "Emp Code,Att Date,Punch Time",
    "101,01/06/2026,30/12/1899 05:25:00",
    "102,01/06/2026,1900-01-01 05:41:00.000",
  ],
  "a spreadsheet's day numbers and fractions": [
    "Emp Code,Date,Time",
    "101,46174,0.225694444",
    "102,46174,0.236805556",
  ],
  "a spreadsheet's empty first column and merged headings": [
    ",Attendance Log,,,,",
    ",Emp Code,,Name,,Log Date",
    ",101,,Asha,,01-06-2026 05:25",
    ",102,,Kabir,,01-06-2026 05:41",
  ],
  "a USB log that a spreadsheet held in one column": [
    '"      101\t2026-06-01 05:25:00\t1\t0\t1\t0"',
    '"      102\t2026-06-01 05:41:00\t1\t0\t1\t0"',
  ],
  "a CSV that a spreadsheet held in one column": [
    '"User ID,Time"',
    '"101,2026-06-01 05:25"',
    '"102,2026-06-01 05:41"',
  ],
  "a header over columns set apart by spaces": [
    "No    Mchn  EnNo      Date        Time",
    "----  ----  --------  ----------  --------",
    "17    1     00000101  01/06/2026  05:25:00",
    "19    1     00000102  01/06/2026  05:41:00",
  ],
  ...Object.fromEntries(
    ["Biometric User ID", "Device Enroll No", "Attendance Device ID (Biometric/RF tag ID)"].map(
      (heading) => [
        `a member's number beside ${heading}`,
        [`Member ID,${heading},Time`, "102,101,2026-06-01 05:25", "103,102,2026-06-01 05:41"],
      ],
    ),
  ),
  "a punch's date and time beside the time of syncing": [
    "User ID,Punch Date,Punch Time,Record Time",
    "101,01/06/2026,05:25,01/06/2026 06:30:00",
    "102,01/06/2026,05:41,01/06/2026 06:30:00",
  ],
  "a punch beside a timestamp": [
    "Timestamp,Roll No,Date,Punch",
    "2026-06-03 05:30:00,101,01/06/2026,05:25",
    "2026-06-03 05:30:00,102,01/06/2026,05:41",
  ],
  "a column for each part of the time": [
    "TMNo,EnNo,Year,Month,Day,Hour,Minute,Second",
    "1,101,2026,6,1,5,25,0",
    "1,102,2026,6,1,5,41,7",
  ],
  "a date with the hour and minute apart": [
    "User ID,Date,Hour,Min",
    "101,01/06/2026,05,25",
    "102,01/06/2026,05,41",
  ],
  "the id and name in one cell": [
    "Employee,Date Time",
    "101(Asha),01/06/2026 05:25",
    "Kabir Rao (102),01/06/2026 05:41",
  ],
};

const REPORTS = {
  "eTimeOffice in and out": [
    "Empcode,Name,INTime,OUTTime,WorkTime,Status,DateString",
    "0101,Asha,05:25,07:05,01:40,P,01/06/2026",
    "0102,Kabir,05:41,--:--,00:00,P,01/06/2026",
  ],
  "eSSL punch records": [
    "Date,Employee Code,Employee Name,Last Punch,Direction,Punch Records,Status",
    '01-Jun-2026,101,Asha,07:05,out,"05:25:in(TD),07:05:out(TD),",Present',
    '01-Jun-2026,102,Kabir,05:41,in,"05:41:(TD),",Present',
  ],
  "ZKTime's times in one cell": [
    "AC-No,Name,Department,Date,Time",
    "101,Asha,Juniors,01/06/2026,05:25 07:05",
    "102,Kabir,Juniors,01/06/2026,05:41",
  ],
  "Matrix COSEC numbered punches": [
    "User ID,Name,Process Date,Shift Start,Punch1,Punch2,Punch3,Punch4,Work Hrs",
    "101,Asha,01/06/2026,05:30,05:25,,07:05,,01:40",
    "102,Kabir,01/06/2026,05:30,05:41,,,,00:00",
  ],
  "in and out, each with its date": [
    "Emp Code,In Time,Out Time",
    "101,01/06/2026 05:25,01/06/2026 07:05",
    "102,01/06/2026 05:41,",
  ],
  "eSSL's daily report, with the date above its rows": [
    "Daily Attendance Report (Basic Report)",
    "Company:,Kaveri Aquatics,,Printed On : Jun 09 2026 10:00",
    "Attendance Date :,,01-Jun-2026",
    "Department,Juniors",
    "SNo,E. Code,Name,Shift,InTime,OutTime,Work Dur.,Status",
    "1,101,Asha,GS,05:25,07:05,1:40,Present",
    "2,102,Kabir,GS,05:41,,00:00,Present",
  ],
  "eSSL's summary, with each person above their rows": [
    "Employee Code:,,101,,Employee Name :,Asha",
    "Date,InTime,OutTime,Shift,Total Duration,Status",
    "01-Jun-2026,05:25,07:05,GS,01:40,Present",
    "Employee Code:,,102,,Employee Name :,Kabir",
    "Date,InTime,OutTime,Shift,Total Duration,Status",
    "01-Jun-2026,05:41,,GS,00:00,Present",
  ],
  "eSSL's log records, with each id and name above their rows": [
    "Employee,101 : Asha",
    "Log Date,Direction,Device Name",
    "01-Jun-2026 05:25:00,in,Pool",
    "01-Jun-2026 07:05:00,out,Pool",
    "Employee,102 : Kabir",
    "01-Jun-2026 05:41:00,in,Pool",
  ],
  "arrival and departure": [
    "Emp Code,Date,Shift In,Arr. Time,Dep. Time,Wrk Hrs",
    "101,01/06/2026,05:30,05:25,07:05,01:40",
    "102,01/06/2026,05:30,05:41,,",
  ],
  "in and out, each with a date and a time": [
    "Emp Code,In Date,In Time,Out Date,Out Time",
    "101,01/06/2026,05:25,01/06/2026,07:05",
    "102,01/06/2026,05:41,,",
  ],
  "in and out stamps": [
    "Emp Code,In Date Time,Out Date Time",
    "101,01/06/2026 05:25,01/06/2026 07:05",
    "102,01/06/2026 05:41,",
  ],
};

test.each(Object.entries(LOGS))("%s is read with no questions", async (_, lines) => {
  expect(await readPunches(textFile(...lines))).toMatchObject({ punches: MORNING, rejected: [] });
});

test.each(Object.entries(REPORTS))("%s gives every punch of the day", async (_, lines) => {
  const read = await readPunches(textFile(...lines));
  expect(read).toMatchObject({ punches: IN_AND_OUT, rejected: [] });
});

test("with no header, a number that never changes is the terminal's own", async () => {
  const ids = [101, 105, 102, 101, 109, 104, 103, 102];
  const { punches } = await readPunches(textFile(...ids.map((id) => `1\t${id}\t2026-06-01 05:25`)));
  expect(punches).toEqual(ids.map((id) => `${id} 2026-06-01T05:25`));
});

test("a date above rows holds until the next one, and an unreadable one is not skipped", async () => {
  const { punches, rejected } = await readPunches(
    textFile(
      "Attendance Date : 01-Jun-2026",
      "E. Code,InTime",
      "101,05:25",
      "Attendance Date : 03-Jun-2026",
      "101,05:40",
      "Attendance Date :,########",
      "101,05:30",
    ),
  );
  expect(punches).toEqual(["101 2026-06-01T05:25", "101 2026-06-03T05:40"]);
  expect(rejected.map(({ line }) => line)).toEqual([7]);
});

test("a device's number is the person's only when each person has their own", async () => {
  const idsOf = async (devices) => {
    const rows = devices.map((device, at) => `${7001 + at * 3},${device},2026-06-01 05:25`);
    const { punches } = await readPunches(textFile("Employee ID,Device Code,Log Date", ...rows));
    return punches.map((punch) => Number.parseInt(punch));
  };
  expect(await idsOf([104, 101, 109, 102])).toEqual([104, 101, 109, 102]);
  expect(await idsOf([1, 2, 3, 1])).toEqual([7001, 7004, 7007, 7010]);
  expect(await idsOf([1, 2])).toEqual([7001, 7004]);
});

test("a bare date above rows is theirs if it changes, and otherwise the day of printing", async () => {
  const report = (second) =>
    readPunches(
      textFile("Date : 01/06/2026", "E. Code,InTime", "101,05:25", `Date : ${second}`, "101,05:40"),
    );
  expect((await report("03/06/2026")).punches).toEqual([
    "101 2026-06-01T05:25",
    "101 2026-06-03T05:40",
  ]);
  await expect(report("01/06/2026")).rejects.toMatchObject({ code: "columns_needed" });
});
