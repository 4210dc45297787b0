import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "@/app-root";
import { createDeviceServices } from "@/lib/services/device-services";

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
