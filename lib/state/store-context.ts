import { createContext, use } from "react";
import { useStore } from "zustand";

import { requireValue } from "@/lib/domain/require-value";

import type { AppState } from "./app-state";
import type { AppActions, AppStore } from "./app-store";

export const StoreContext = createContext<AppStore | undefined>(undefined);

/** `selector` must return a primitive or a reference that is part of the state. */
export function useAppState<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useAppStore(), selector);
}

export function useAppActions(): AppActions {
  return useAppStore().actions;
}

function useAppStore(): AppStore {
  return requireValue(use(StoreContext), "StoreContext");
}
