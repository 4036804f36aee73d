import { Migrator, type Kysely } from "kysely";
import { SetupError } from "../errors";
import type { Schema } from "./columns";
import type { Database } from "./database";
import { fixStatistics } from "./statistics";
import { createIdentityTables } from "./schema/identity";
import { createCoreTables } from "./schema/core";
import { createScheduleTables } from "./schema/schedule";
import { createLogsTables } from "./schema/logs";
import { createAttendanceTables } from "./schema/attendance";
import { createImportsTables } from "./schema/imports";
import { createPlansTables } from "./schema/plans";
import { createGoalsTables } from "./schema/goals";
import { createFeesTables } from "./schema/fees";
import { createDietTables } from "./schema/diet";
import { createMaintenanceTables } from "./schema/maintenance";

/** Run in the order of their names. One that has been released is never edited. */
export const MIGRATIONS: Record<string, (schema: Schema) => Promise<void>> = {
  async "0001-first-tables"(schema) {
    await createIdentityTables(schema);
    await createCoreTables(schema);
    await createScheduleTables(schema);
    await createLogsTables(schema);
    await createAttendanceTables(schema);
    await createImportsTables(schema);
    await createPlansTables(schema);
    await createGoalsTables(schema);
    await createFeesTables(schema);
    await createDietTables(schema);
    await createMaintenanceTables(schema);
  },
};

export async function migrate(
  { unscoped, engine }: Database,
  beforeUpgrade: () => Promise<unknown>,
): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, change]) => {
    const up = async (db: Kysely<unknown>) => {
      await change({ db, engine });
      if (engine === "sqlite") await fixStatistics(db);
    };
    return [name, { up }] as const;
  });
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const migrator = new Migrator({ db: unscoped, provider });
  const known = await migrator.getMigrations();
  if (known[0]?.executedAt && !known.at(-1)?.executedAt) await beforeUpgrade();
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new SetupError("This database was written by a newer version. Upgrade before starting.");
  }
  if (error) throw error;
}
