import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { SetupError } from "@server/errors";
import { openPlatform } from "@server/platform";
import { exitWith, serve } from "@server/serve";
import { readSettings } from "@server/settings";

async function main(): Promise<void> {
  const network = Object.values(networkInterfaces())
    .flat()
    .find((found) => found?.family === "IPv4" && !found.internal);
  if (!network)
    throw new SetupError("Join the phone's Wi-Fi first: this computer is on no network.");
  const settings = readSettings({ HOST: network.address, ...process.env });
  const platform = await openPlatform(settings);
  // `--clear`, because Metro caches the server's address.
  const metro = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", "--lan", "--clear"],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: `http://${network.address}:${settings.PORT}`,
      },
      stdio: "inherit",
    },
  );
  metro.on("exit", () => process.kill(process.pid, "SIGTERM"));
  await serve(platform).finally(() => metro.kill());
}

main().catch(exitWith);
