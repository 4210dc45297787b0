import { launchApp, pressButton } from "@/tests/support/app-driver";
import { ANA, buildAnsweredSession } from "@/tests/support/app-fixtures";
import { setReducedMotion } from "@/tests/support/device-mocks";
import { listAnimatedProperties, listStackScreens } from "@/tests/support/screen-queries";

describe.each([
  ["full motion", false, ["opacity", "transform"], "default"],
  ["reduced motion", true, ["opacity"], "fade"],
])("%s", (_, isMotionReduced, expectedProperties, expectedTransition) => {
  beforeEach(async () => {
    setReducedMotion(isMotionReduced);
    const sessions = [buildAnsweredSession("riasec")];
    await launchApp({ profiles: [ANA], sessions, settings: { defaultAnswerMode: "emoji" } });
    await pressButton("Continue");
  });

  test(`animates ${expectedProperties.join(" and ")} on Home, Question and Result`, async () => {
    expect(listAnimatedProperties()).toEqual(expectedProperties);

    await pressButton("Next");

    expect(listAnimatedProperties()).toEqual(expectedProperties);
  });

  test(`opens a screen with the ${expectedTransition} transition`, () => {
    expect(listStackScreens().at(-1)).toHaveProp("stackAnimation", expectedTransition);
  });
});
