import { test as baseTest, expect } from "@playwright/test";

/** Fails a test if the page logs an error, throws, or sends a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errors = [];
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("request", (request) => {
      if (new URL(request.url()).origin !== baseURL) {
        errors.push(`Cross-origin request to ${request.url()}`);
      }
    });

    await runTest(page);

    expect(errors).toEqual([]);
  },
});
