import { createStore, type StoreApi } from "zustand/vanilla";

import { loadAppData } from "@/lib/persistence/loading";
import { repairAppData } from "@/lib/persistence/repair";
import type { KeyValueStorage } from "@/lib/persistence/storage";
import { createWriteQueue } from "@/lib/persistence/write-queue";

import { INITIAL_APP_STATE, type ActionContext, type AppState } from "./app-state";
import { createProfileActions, type ProfileActions } from "./profile-actions";
import { createResultActions, type ResultActions } from "./result-actions";
import { createSessionActions, type SessionActions } from "./session-actions";
import { createSettingsActions, type SettingsActions } from "./settings-actions";

type StorageActions = {
  loadData: () => Promise<void>;
  retryWrites: () => void;
  clearAllData: () => void;
};

export type AppActions = StorageActions &
  ProfileActions &
  SessionActions &
  ResultActions &
  SettingsActions;

export type AppStore = StoreApi<AppState> & { actions: AppActions };

export function createAppStore(storage: KeyValueStorage): AppStore {
  const store = createStore<AppState>(() => INITIAL_APP_STATE);

  const writeQueue = createWriteQueue({
    storage,
    onFlushSuccess: () => store.setState({ writeFailureCount: 0 }),
    onFlushFailure: () =>
      store.setState((state) => ({ writeFailureCount: state.writeFailureCount + 1 })),
  });

  const context: ActionContext = {
    getState: store.getState,
    commitChanges(changes) {
      const previousData = store.getState().data;
      store.setState(changes);
      writeQueue.saveChanges(previousData, changes.data);
    },
  };

  async function loadData(): Promise<void> {
    try {
      const storedData = await loadAppData(storage);
      const data = repairAppData(storedData);
      // With several profiles the picker opens first, so that nobody answers under another name.
      store.setState({ loadStatus: "ready", data, isProfileConfirmed: data.profiles.length === 1 });
      writeQueue.saveChanges(storedData, data);
    } catch {
      store.setState({ loadStatus: "failed" });
    }
  }

  function clearAllData(): void {
    store.setState({ ...INITIAL_APP_STATE, loadStatus: "ready" });
    writeQueue.clearStorage();
  }

  return {
    ...store,
    actions: {
      loadData,
      clearAllData,
      retryWrites: writeQueue.retryWrites,
      ...createProfileActions(context),
      ...createSessionActions(context),
      ...createResultActions(context),
      ...createSettingsActions(context),
    },
  };
}
