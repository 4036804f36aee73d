const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");

const tests = ["**/__tests__/**", "e2e/**"];
const ban = (message, ...group) => ({ group, message });
const noClient = ban("The app's code stays in the app.", "@/*", "**/client/**");
const noServer = ban("The server's code stays on the server.", "@server/*", "**/server/**");
const noDrivers = ban("Only server/db knows the engine.", "pg", "better-sqlite3");
const restrict = (files, ignores, ...patterns) => ({
  files,
  ignores: [...tests, ...ignores],
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

module.exports = defineConfig([
  { ignores: ["dist*/", "data*/", ".expo/", "test-results/"] },
  expo,
  prettier,
  {
    rules: {
      "no-empty": "error",
      // The compiler checks imports, and does it far faster.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  restrict(
    ["shared/**"],
    [],
    noClient,
    noServer,
    ban("Shared code has no I/O, React or Node.", "node:*", "react", "react-*", "expo*"),
  ),
  restrict(["client/**"], [], noServer),
  restrict(
    ["client/screens/**", "client/components/**"],
    [],
    noServer,
    ban("Screens reach the server through a hook.", "axios", "@/lib/api/client"),
  ),
  restrict(["server/**"], ["server/db/**"], noClient, noDrivers),
  restrict(
    ["server/routes/**", "server/services/**"],
    ["server/services/unscoped/**"],
    noClient,
    noDrivers,
    ban("Use the academy's own handle, ctx.db.", "@server/db/database", "**/db/database"),
  ),
]);
