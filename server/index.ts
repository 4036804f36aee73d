import { openPlatform } from "./platform";
import { exitWith, serve } from "./serve";
import { readSettings } from "./settings";

async function main(): Promise<void> {
  await serve(await openPlatform(readSettings(process.env)));
}

main().catch(exitWith);
