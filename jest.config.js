const sourceAlias = { "^@/(.*)$": "<rootDir>/src/$1" };

function createIgnorePattern(transformedPackages) {
  return `/node_modules/(?!(${transformedPackages.join("|")}))`;
}

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: "node",
    moduleNameMapper: sourceAlias,
    transform: { "\\.[jt]s$": "@swc/jest" },
    // These packages are published only as ES modules.
    transformIgnorePatterns: [
      createIgnorePattern(["p-limit", "p-retry", "p-timeout", "is-network-error", "yocto-queue"]),
    ],
  };
}

function createScreenProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpScreenTests.ts"],
    moduleNameMapper: {
      ...sourceAlias,
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      // The source, as in Metro. The worklets of the CommonJS build load every native module.
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts",
      // expo-router's testing library installs this mock, which crashes the bottom sheet.
      "^react-native-reanimated/mock$": "<rootDir>/dev/testing/actualReanimated.js",
    },
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      createIgnorePattern([
        "react-native",
        "@react-native",
        "expo",
        "@expo",
        "standard-navigation",
        "nativewind",
        "@gorhom",
        "@shopify/flash-list",
        "firebase/",
        "@firebase",
        "uuid",
        "p-timeout",
      ]),
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Each screen test file leaves about 250 MB of garbage. An unbounded worker grows past 1.5 GB,
  // and freeing that takes longer than the 500 ms that Jest allows it to exit.
  workerIdleMemoryLimit: "512MB",
  projects: [
    createNodeProject("unit", ["<rootDir>/{src,scripts}/**/*.test.ts"]),
    createNodeProject("functions", ["<rootDir>/{functions/src,dev}/**/*.test.ts"]),
    createNodeProject("rules", ["<rootDir>/firestore.rules.test.ts"]),
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
