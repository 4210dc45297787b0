import type { Services } from "@/lib/services/services";

import { createFakeReviewService, type FakeReviewService } from "./fake-review-service";
import { createFakeStorage, type FakeStorage } from "./fake-storage";

type FakeNetwork = Services["network"] & { isConnected: boolean };
type FakeBrowser = Services["browser"] & { openedUrls: string[]; shouldFail: boolean };
type FakeSharing = Services["sharing"] & { messages: string[]; shouldFail: boolean };
type FakeHaptics = Services["haptics"] & { effects: ("selection" | "success")[] };

type FakeServices = Services & {
  storage: FakeStorage;
  review: FakeReviewService;
  network: FakeNetwork;
  browser: FakeBrowser;
  sharing: FakeSharing;
  haptics: FakeHaptics;
};

/** In-memory services that record their calls and can be set to fail. */
export function createFakeServices(storageValues: Record<string, string> = {}): FakeServices {
  return {
    storage: createFakeStorage(storageValues),
    review: createFakeReviewService(),
    network: createFakeNetwork(),
    browser: createFakeBrowser(),
    sharing: createFakeSharing(),
    haptics: createFakeHaptics(),
    appInfo: { version: "1.2.3", donationUrl: "https://example.org/donate" },
  };
}

function createFakeNetwork(): FakeNetwork {
  const network: FakeNetwork = {
    isConnected: true,
    isOffline: () => Promise.resolve(!network.isConnected),
  };
  return network;
}

function createFakeBrowser(): FakeBrowser {
  const browser: FakeBrowser = {
    openedUrls: [],
    shouldFail: false,
    openUrl(url) {
      if (browser.shouldFail) {
        return Promise.reject(new Error("openUrl rejected because shouldFail is true"));
      }
      browser.openedUrls.push(url);
      return Promise.resolve();
    },
  };
  return browser;
}

function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    messages: [],
    shouldFail: false,
    shareText(message) {
      if (sharing.shouldFail) {
        return Promise.reject(new Error("shareText rejected because shouldFail is true"));
      }
      sharing.messages.push(message);
      return Promise.resolve();
    },
  };
  return sharing;
}

function createFakeHaptics(): FakeHaptics {
  const effects: FakeHaptics["effects"] = [];
  return {
    effects,
    playSelection: () => effects.push("selection"),
    playSuccess: () => effects.push("success"),
  };
}
