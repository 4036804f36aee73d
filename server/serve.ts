import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { createApp } from "./app";
import { SetupError } from "./errors";
import { startJobs } from "./jobs/runner";
import type { Platform } from "./platform";

const SHUTDOWN_GRACE_MS = 10_000;

/** Serves until a signal comes, then lets requests and jobs finish. */
export async function serve(platform: Platform): Promise<void> {
  const { PORT, HOST } = platform.settings;
  const server = createApp(platform).listen(PORT, HOST);
  await once(server, "listening").catch((error: Error) => {
    throw new SetupError(`Cannot listen on ${HOST}:${PORT} (${error.message}). Set PORT or HOST.`);
  });
  console.log(`Swim Academy is at http://${HOST}:${(server.address() as AddressInfo).port}`);
  const stopJobs = startJobs(platform);

  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await Promise.all([once(server.close(), "close"), stopJobs()]);
  await platform.database.unscoped.destroy();
}

export function exitWith(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
