import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { SetupError } from "./errors";

const MIN_SECRET_LENGTH = 16;

const wholeNumber = (max: number, message: string) =>
  z.coerce.number(message).int(message).min(0, message).max(max, message);

const settingsSchema = z.object({
  PORT: wholeNumber(65535, "must be a port number, such as 5000").default(5000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  APP_SECRET: z
    .string()
    .trim()
    .min(MIN_SECRET_LENGTH, `must be at least ${MIN_SECRET_LENGTH} characters long`)
    .optional(),
  TRUST_PROXY: wholeNumber(10, "must be the number of proxies in front").default(0),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error:
        "must be an smtp:// or smtps:// address. Percent-encode the user and password: # is %23, / is %2F, ? is %3F and @ is %40",
    })
    .optional(),
  MAIL_FROM: z.string().default("Swim Academy <no-reply@localhost>"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});
export type Settings = z.output<typeof settingsSchema>;

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  throw new SetupError(
    error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join("\n"),
  );
}

/** Makes the data folder, for its owner only, and gives the secret: the setting's or the folder's. */
export function prepareDataDir({ DATA_DIR, APP_SECRET }: Settings): string {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  if (APP_SECRET) return APP_SECRET;
  const file = path.join(DATA_DIR, "secret");
  if (!existsSync(file))
    writeFileSync(file, randomBytes(32).toString("hex"), { mode: 0o600, flush: true });
  // An editor adds a newline to a secret that is pasted back.
  const secret = readFileSync(file, "utf8").trim();
  if (secret.length >= MIN_SECRET_LENGTH) return secret;
  throw new SetupError(
    `The secret in ${path.resolve(file)} is shorter than ${MIN_SECRET_LENGTH} characters. Put your copy back.\n` +
      "Or delete the file to get a new one: everyone then signs in again, open invites end and gateway keys must be entered again.",
  );
}
