import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const folder = (name: string) => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: {
    alias: { "@": folder("client"), "@server": folder("server"), "@shared": folder("shared") },
  },
  test: {
    include: ["{client,server,shared,ops}/**/*.test.ts"],
    setupFiles: ["shared/__tests__/seed.ts"],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
