import { PostgresDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";

export function postgresDialect(connectionString: string): PostgresDialect {
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  numbers.setTypeParser(types.builtins.NUMERIC, Number);
  const pool = new Pool({ connectionString, types: numbers, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query; an unheard event would end the process too.
  const report = (error: Error) => console.error(`PostgreSQL connection lost: ${error.message}`);
  pool.on("error", report).on("connect", (client) => client.on("error", report));
  return new PostgresDialect({ pool });
}
