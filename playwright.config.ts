import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./scripts/browser/chromium";
import { VIEWPORTS } from "./scripts/browser/viewports";

const HOST = "127.0.0.1";
const PORT = 4173;
const BASE_URL = `http://${HOST}:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: "dot",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    launchOptions: getLaunchOptions(),
    viewport: VIEWPORTS.phone,
    timezoneId: "UTC",
    actionTimeout: 15_000,
  },
  webServer: {
    command: `sirv dist/web --single --quiet --host ${HOST} --port ${PORT}`,
    url: BASE_URL,
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    { name: "screenshots", testDir: "scripts/screenshots", testMatch: "capture.ts" },
    { name: "benchmark", testDir: "scripts/benchmark", testMatch: "run.ts", timeout: 0 },
  ],
});
