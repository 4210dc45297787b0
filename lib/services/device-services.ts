import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { openBrowserAsync } from "expo-web-browser";
import { Share } from "react-native";

import { readAppConfig } from "./app-config";
import { createDeviceReviewService } from "./device-review-service";
import type { Services } from "./services";

export function createDeviceServices(): Services {
  // By default, netinfo polls a Google address on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const { version, extra } = readAppConfig();
  const browser: Services["browser"] = {
    async openUrl(url) {
      // The result is ignored: "locked" means that a page is already open, which is not a failure.
      await openBrowserAsync(url);
    },
  };

  return {
    storage: AsyncStorage,
    review: createDeviceReviewService(extra, browser),
    network: {
      // `isConnected` is `null` while the state is unknown, which does not count as offline.
      // `refresh` skips the cached state, which iOS does not update in the background.
      isOffline: async () => (await NetInfo.refresh()).isConnected === false,
    },
    browser,
    sharing: {
      async shareText(message) {
        await Share.share({ message });
      },
    },
    haptics: {
      playSelection: () => ignoreRejection(selectionAsync()),
      playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
    },
    appInfo: { version, donationUrl: extra.donationUrl },
  };
}

/** Haptic feedback is optional, so its failure must not surface as an unhandled rejection. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}
