import { createSecretKey, type KeyObject } from "node:crypto";
import { pino, type Logger } from "pino";
import { backUp } from "./db/backups";
import { openDatabase, type Database } from "./db/database";
import { refuseLost, refuseMoved } from "./db/dataFolder";
import { migrate } from "./db/migrations";
import { createMailer, type Mailer } from "./mailer";
import { prepareDataDir, type Settings } from "./settings";

/** What the whole process shares. */
export interface Platform {
  settings: Settings;
  database: Database;
  secret: KeyObject;
  mailer: Mailer;
  log: Logger;
  clock(): number;
  /** The address of a stand-in gateway. No setting can give it, so a real run never has one. */
  gatewayUrl?: string;
  /** Tests have every answer checked against the contract. */
  checkAnswers?: boolean;
}
type PlatformOptions = Partial<Pick<Platform, "clock" | "gatewayUrl" | "checkAnswers">> & {
  inMemory?: boolean;
};

export async function openPlatform(
  settings: Settings,
  { inMemory, ...options }: PlatformOptions = {},
): Promise<Platform> {
  if (!settings.DATABASE_URL && !inMemory) {
    refuseMoved(settings);
    refuseLost(settings);
  }
  const secret = createSecretKey(prepareDataDir(settings), "utf8");
  const database = openDatabase(settings, inMemory);
  await migrate(
    database,
    async () => database.engine === "sqlite" && backUp(settings, "before-migration", Date.now()),
  );
  const log = pino({ level: settings.LOG_LEVEL, base: undefined });
  return {
    settings,
    database,
    secret,
    mailer: createMailer(settings),
    log,
    clock: Date.now,
    ...options,
  };
}
