import { readdirSync, readFileSync } from "node:fs";

const folder = new URL("samples/", import.meta.url);

export const sample = (name) => readFileSync(new URL(name, folder));
export const TERMINAL_SAMPLES = readdirSync(new URL("terminals", folder)).map(
  (name) => `terminals/${name}`,
);
export const textFile = (...lines) => Buffer.from(lines.join("\n"));
