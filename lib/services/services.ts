import type { KeyValueStorage } from "@/lib/persistence/storage";

export type ReviewService = {
  /** Opens the review form in the store app. */
  requestReview: () => Promise<"opened" | "unavailable">;
  /** Opens the store listing in the browser. Rejects if the page cannot be opened. */
  openStorePage: () => Promise<void>;
};

/** Everything that the app needs from the device. The entry point provides the implementations. */
export type Services = {
  storage: KeyValueStorage;
  review: ReviewService;
  network: { isOffline: () => Promise<boolean> };
  /** `openUrl` rejects if the page cannot be opened. */
  browser: { openUrl: (url: string) => Promise<void> };
  /** `shareText` resolves if the user cancels, and rejects if the share sheet cannot be opened. */
  sharing: { shareText: (message: string) => Promise<void> };
  haptics: { playSelection: () => void; playSuccess: () => void };
  appInfo: { version: string; donationUrl: string };
};
