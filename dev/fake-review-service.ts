import type { ReviewService } from "@/lib/services/services";

export type FakeReviewService = ReviewService & {
  calls: (keyof ReviewService)[];
  isAvailable: boolean;
};

export function createFakeReviewService(): FakeReviewService {
  const service: FakeReviewService = {
    calls: [],
    isAvailable: true,
    requestReview() {
      service.calls.push("requestReview");
      return Promise.resolve(service.isAvailable ? "opened" : "unavailable");
    },
    openStorePage() {
      service.calls.push("openStorePage");
      return Promise.resolve();
    },
  };
  return service;
}
