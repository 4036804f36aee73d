// npm runs `prepare` after every install. Only packing, or an install from a git URL (which npm's
// fetcher marks with this variable), needs the build; a checkout builds when it starts.
import { execSync } from "node:child_process";

if (["pack", "publish"].includes(process.env.npm_command) || process.env._PACOTE_NO_PREPARE_) {
  execSync("npm run build", { stdio: ["ignore", process.stderr, process.stderr] });
}
