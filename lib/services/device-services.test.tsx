import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { notificationAsync, selectionAsync } from "expo-haptics";
import { openBrowserAsync } from "expo-web-browser";
import { Linking, Platform, Share } from "react-native";

import { createDeviceServices } from "./device-services";
import { openDonation, openReview } from "./external-pages";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-haptics");
jest.mock("expo-web-browser");
jest.mock("expo-constants", () => ({
  expoConfig: {
    version: "1.2.3",
    extra: {
      donationUrl: "https://example.org/donate",
      appStoreId: "123",
      playStoreId: "org.example.app",
    },
  },
}));

const EXPECTED_STORE_URLS = Platform.select({
  ios: {
    reviewForm: "itms-apps://apps.apple.com/app/id123?action=write-review",
    storePage: "https://apps.apple.com/app/id123",
  },
  android: {
    reviewForm: "market://details?id=org.example.app",
    storePage: "https://play.google.com/store/apps/details?id=org.example.app",
  },
});

let services;

beforeEach(() => {
  NetInfo.refresh.mockResolvedValue({ isConnected: true, isInternetReachable: null });
  Linking.openURL.mockResolvedValue(true);
  openBrowserAsync.mockResolvedValue({ type: "opened" });
  selectionAsync.mockResolvedValue();
  notificationAsync.mockResolvedValue();
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  services = createDeviceServices();
});

test("reads the version and the donation URL from the app config", () => {
  expect(services.appInfo).toEqual({ version: "1.2.3", donationUrl: "https://example.org/donate" });
});

test("stores values in AsyncStorage", async () => {
  await services.storage.setItem("settings", "{}");

  expect(await AsyncStorage.getItem("settings")).toBe("{}");
});

describe("network", () => {
  test("turns off netinfo's reachability polling", () => {
    const [configuration] = NetInfo.configure.mock.lastCall;

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, false],
    [null, false],
    [false, true],
  ])("isConnected %s gives isOffline %s", async (isConnected, expected) => {
    NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

    expect(await services.network.isOffline()).toBe(expected);
  });
});

describe("openDonation", () => {
  test("opens the page without a fetch while reachability is unknown", async () => {
    const fetchSpy = jest.spyOn(globalThis, "fetch").mockResolvedValue({ status: 204 });

    expect(await openDonation(services)).toBe("opened");

    expect(openBrowserAsync.mock.calls).toEqual([["https://example.org/donate"]]);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test("opens nothing while offline", async () => {
    NetInfo.refresh.mockResolvedValue({ isConnected: false });

    expect(await openDonation(services)).toBe("unreachable");
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });

  test("does not report a browser that is already open as a failure", async () => {
    openBrowserAsync.mockResolvedValue({ type: "locked" });

    expect(await openDonation(services)).toBe("opened");
  });

  test("reports a browser that rejects", async () => {
    openBrowserAsync.mockRejectedValue(new Error("No browser is installed"));

    expect(await openDonation(services)).toBe("unreachable");
  });
});

describe("openReview", () => {
  test("opens the review form in the platform's store app", async () => {
    expect(await openReview(services)).toBe("opened");

    expect(Linking.openURL.mock.calls).toEqual([[EXPECTED_STORE_URLS.reviewForm]]);
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });

  describe("without a store app", () => {
    beforeEach(() => {
      Linking.openURL.mockRejectedValue(new Error("No app handles the URL"));
    });

    test("opens the store page in the browser", async () => {
      expect(await openReview(services)).toBe("opened");

      expect(openBrowserAsync.mock.calls).toEqual([[EXPECTED_STORE_URLS.storePage]]);
    });

    test("reports a store page that fails to open", async () => {
      openBrowserAsync.mockRejectedValue(new Error("No browser is installed"));

      expect(await openReview(services)).toBe("unreachable");
    });
  });
});

describe("sharing", () => {
  test("passes the text to the share sheet", async () => {
    await services.sharing.shareText("My result");

    expect(Share.share.mock.calls).toEqual([[{ message: "My result" }]]);
  });

  test("resolves if the user cancels", async () => {
    Share.share.mockResolvedValue({ action: "dismissedAction" });

    await expect(services.sharing.shareText("My result")).resolves.toBeUndefined();
  });

  test("rejects if the share sheet fails", async () => {
    Share.share.mockRejectedValue(new Error("Share sheet failed"));

    await expect(services.sharing.shareText("My result")).rejects.toThrow("Share sheet failed");
  });
});

describe.each([
  ["playSelection", selectionAsync, []],
  ["playSuccess", notificationAsync, ["success"]],
])("haptics.%s", (methodName, nativeFunction, expectedArguments) => {
  test("plays the native effect", () => {
    services.haptics[methodName]();

    expect(nativeFunction.mock.calls).toEqual([expectedArguments]);
  });

  test("handles a rejection of the native call", () => {
    const rejection = Promise.reject(new Error("Haptics are unavailable"));
    jest.spyOn(rejection, "catch");
    nativeFunction.mockReturnValue(rejection);

    services.haptics[methodName]();

    expect(rejection.catch).toHaveBeenCalledTimes(1);
  });
});
