const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// These are published only as ES modules.
const ALSO_TRANSFORMED = "color|gifted-charts-core|@shopify|@exodus|react-error-boundary|";

module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/client"],
    testMatch: ["**/__tests__/native/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/client/__tests__/native/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/client/$1",
      "^@shared/(.*)$": "<rootDir>/shared/$1",
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ALSO_TRANSFORMED}`),
    ),
  })),
};
