import type { Services } from "./services";

export type OpenOutcome = "opened" | "unreachable";

export function openDonation({ network, browser, appInfo }: Services): Promise<OpenOutcome> {
  return openIfOnline(network, () => browser.openUrl(appInfo.donationUrl));
}

/** Opens the store's review form, or the store page if the form is unavailable. */
export function openReview({ network, review }: Services): Promise<OpenOutcome> {
  return openIfOnline(network, async () => {
    if ((await review.requestReview()) === "unavailable") {
      await review.openStorePage();
    }
  });
}

async function openIfOnline(
  network: Services["network"],
  openPage: () => Promise<void>,
): Promise<OpenOutcome> {
  try {
    if (await network.isOffline()) {
      return "unreachable";
    }
    await openPage();
    return "opened";
  } catch {
    return "unreachable";
  }
}
