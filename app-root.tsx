import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import type { Services } from "@/lib/services/services";
import { ServicesContext } from "@/lib/services/services-context";

const routeContext = require.context("./app");

type AppRootProps = { services: Services };

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
