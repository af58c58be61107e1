const { defineConfig } = require("@playwright/test");
const { findChromium } = require("./scripts/findChromium");

const PORT = 8090;
/** Set PREVIEW_URL to use a running `npm run dev` instead of a new static build. */
const PREVIEW_URL = process.env.PREVIEW_URL;

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: "dark" },
  small: { viewport: { width: 320, height: 568 } },
  french: { viewport: { width: 320, height: 568 }, locale: "fr-FR" },
  long: { sampleSeed: "long" },
  tablet: { viewport: { width: 820, height: 1180 } },
};

module.exports = defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "line",
  fullyParallel: true,
  workers: 2,
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Europe/Berlin",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testDir: "test/screenshots",
      metadata: { variant },
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" }, ...use },
    })),
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist --single --quiet --port ${PORT}`,
        port: PORT,
        timeout: 600_000,
      },
});
