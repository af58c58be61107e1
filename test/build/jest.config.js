/** Assertions on the output of `expo prebuild` and `expo export`. They take minutes, so `npm test` leaves them out. */
module.exports = {
  rootDir: "../..",
  roots: ["<rootDir>/test/build"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  globalSetup: "<rootDir>/test/build/runPrebuild.js",
  globalTeardown: "<rootDir>/test/build/removePrebuild.js",
  testTimeout: 1_200_000,
};
