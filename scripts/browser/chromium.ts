import { execFileSync } from "node:child_process";

import type { LaunchOptions } from "@playwright/test";

/** Uses the Chromium at `CHROMIUM_PATH`, or the one on `PATH`. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
    // Phones position glyphs without hinting, so text has the same width as it has there.
    args: ["--font-render-hinting=none"],
  };
}
