import { test as baseTest, expect } from "@playwright/test";
import { createLocale } from "@/i18n";
import { DEFAULT_NOW } from "./constants";

export { expect };

/** Playwright's test, with fixtures for the preview. Every test fails on a page error or a request to another origin. */
export const test = baseTest.extend({
  sampleSeed: ["sample", { option: true }],

  page: async ({ page, baseURL }, provide) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.context().on("request", (request) => {
      const url = new URL(request.url());
      if (url.protocol !== "data:" && url.origin !== new URL(baseURL).origin) problems.push(`Request to ${url}`);
    });
    await page.clock.install({ time: DEFAULT_NOW });
    await provide(page);
    expect(problems).toEqual([]);
  },

  /** Translates a text key into the language of the running project. */
  t: async ({ locale }, provide) => {
    await provide(createLocale(locale.slice(0, 2), {}).t);
  },

  /** openApp(path, { hasSampleData, ...searchParams }) loads the preview and waits for its first heading. */
  openApp: async ({ page, sampleSeed }, provide) => {
    await provide(async (path, { hasSampleData = false, ...searchParams } = {}) => {
      await page.goto(
        `${path}?${new URLSearchParams({ ...searchParams, ...(hasSampleData && { seed: sampleSeed }) })}`,
      );
      await page.getByRole("heading").first().waitFor({ timeout: 60_000 });
    });
  },

  /** failStatements() makes all later SQL fail. In a browser, expo-sqlite posts each statement to a worker. */
  failStatements: async ({ page }, provide) => {
    await provide(() => page.evaluate("Worker.prototype.postMessage = null"));
  },

  /** captureScreen(name) writes screenshots/<variant>/<name>.png. */
  captureScreen: async ({ page }, provide, testInfo) => {
    await provide(async (name) => {
      await page.evaluate("document.fonts.ready");
      // Lists measure their rows over a few frames and expose no signal for the end of that.
      await page.waitForTimeout(400);
      await page.screenshot({ path: `screenshots/${testInfo.project.metadata.variant}/${name}.png` });
    });
  },
});
