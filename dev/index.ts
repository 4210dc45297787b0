import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "@/app-root";
import { createDeviceServices } from "@/lib/services/device-services";

import { createFakeReviewService } from "./fake-review-service";

// A development build has no store listing to open.
const services = { ...createDeviceServices(), review: createFakeReviewService() };

registerRootComponent(() => createElement(AppRoot, { services }));
