const sharedConfig = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // Jest's resolver misreads the "./*/*" pattern in this package's exports, so Node resolves its subpaths.
    "^chrono-node/en$": require.resolve("chrono-node/en"),
    "^chrono-node/fr$": require.resolve("chrono-node/fr"),
  },
  modulePathIgnorePatterns: ["<rootDir>/dev/dist"],
  // A lookup of a global is slow in Jest's sandbox, and React makes several for each element.
  sandboxInjectedGlobals: ["Array", "Error", "JSON", "Map", "Math", "Object", "Set", "Symbol"],
  testEnvironment: "<rootDir>/test/helpers/TimeZoneEnvironment.js",
};

/** Rules, SQL and services import nothing from React Native, so they run once, in plain Node. */
const nodeProject = {
  ...sharedConfig,
  displayName: "node",
  testMatch: ["<rootDir>/test/{db,domain,i18n,native,services,store,theme}/**/*.test.js"],
  setupFilesAfterEnv: ["<rootDir>/test/helpers/setupClock.js"],
};

function createPlatformProject(platformName) {
  return {
    ...sharedConfig,
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    testMatch: ["<rootDir>/test/{acceptance,platform,screens}/**/*.test.js"],
    testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
    setupFilesAfterEnv: ["<rootDir>/test/helpers/setupClock.js", "<rootDir>/test/helpers/setupNativeMocks.js"],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject("android"), createPlatformProject("ios")],
  maxWorkers: "100%",
  // The first render in a file transforms and loads every route.
  testTimeout: 180_000,
};
