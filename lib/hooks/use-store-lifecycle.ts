import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/lib/services/services-context";
import { createAppStore, type AppStore } from "@/lib/state/app-store";

/** Creates the store, loads it, and retries failed writes whenever the app changes state. */
export function useStoreLifecycle(): AppStore {
  const { storage } = useServices();
  const [store] = useState(() => createAppStore(storage));

  useEffect(() => {
    void store.actions.loadData();
    const subscription = AppState.addEventListener("change", store.actions.retryWrites);
    return () => subscription.remove();
  }, [store]);

  return store;
}
