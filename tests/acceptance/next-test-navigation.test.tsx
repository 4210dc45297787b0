import { buildResult } from "@/dev/sample-records";
import {
  launchApp,
  openTestIntro,
  performSystemBack,
  pressButton,
} from "@/tests/support/app-driver";
import { ANA } from "@/tests/support/app-fixtures";
import { getHeading } from "@/tests/support/screen-queries";

test("Back leads to Home from a test that an earlier result suggested", async () => {
  await launchApp({ profiles: [ANA], results: [buildResult(ANA, "intro")] });
  await openTestIntro("intro");
  await pressButton("View last result");
  await pressButton("Open Emotional intelligence");
  await pressButton("Start");

  await performSystemBack();

  expect(getHeading("Tests")).toBeVisible();
});
