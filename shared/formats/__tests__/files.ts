import { readdirSync, readFileSync } from "node:fs";
import { instantOf, toIso } from "../../rules/calendar";
import { decideDateOrder } from "../dates";
import { openTerminalFile, readTerminalLog } from "../terminal";
import { findTerminalColumns } from "../terminalColumns";

const folder = new URL("samples/", import.meta.url);

export const sample = (name) => readFileSync(new URL(name, folder));
export const TERMINAL_SAMPLES = readdirSync(new URL("terminals", folder)).map(
  (name) => `terminals/${name}`,
);
export const textFile = (...lines) => Buffer.from(lines.join("\n"));

export async function readPunches(bytes, { columns, order } = {}) {
  const table = openTerminalFile(bytes);
  const log = await readTerminalLog(table, columns ?? findTerminalColumns(table));
  const dates = decideDateOrder(log.punches, order);
  const punches = log.punches.map(
    ({ number, date, time }) =>
      `${number} ${toIso(instantOf(date[dates.order]) + time).slice(0, 16)}`,
  );
  return { punches, lines: log.punches.map((punch) => punch.line), rejected: log.rejected, dates };
}
