import { Linking, Platform } from "react-native";

import type { AppConfig } from "./app-config";
import type { ReviewService, Services } from "./services";

/** Uses store links, because the stores may skip their in-app review dialog without reporting it. */
export function createDeviceReviewService(
  { appStoreId, playStoreId }: AppConfig["extra"],
  browser: Services["browser"],
): ReviewService {
  const { reviewUrl, storePageUrl } =
    Platform.OS === "ios"
      ? {
          reviewUrl: `itms-apps://apps.apple.com/app/id${appStoreId}?action=write-review`,
          storePageUrl: `https://apps.apple.com/app/id${appStoreId}`,
        }
      : {
          reviewUrl: `market://details?id=${playStoreId}`,
          storePageUrl: `https://play.google.com/store/apps/details?id=${playStoreId}`,
        };

  return {
    async requestReview() {
      try {
        await Linking.openURL(reviewUrl);
        return "opened";
      } catch {
        return "unavailable";
      }
    },
    openStorePage: () => browser.openUrl(storePageUrl),
  };
}
