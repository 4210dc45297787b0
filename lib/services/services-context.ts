import { createContext, use } from "react";

import { requireValue } from "@/lib/domain/require-value";

import type { Services } from "./services";

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return requireValue(use(ServicesContext), "ServicesContext");
}
