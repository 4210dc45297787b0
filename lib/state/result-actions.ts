import type { ActionContext } from "./app-state";

export type ResultActions = {
  deleteResult: (resultId: string) => void;
  restoreDeletedResult: () => void;
};

export function createResultActions({ getState, commitChanges }: ActionContext): ResultActions {
  return {
    deleteResult(resultId) {
      const { data } = getState();
      const deletedResult = data.results.find((result) => result.id === resultId);
      if (deletedResult) {
        const results = data.results.filter((result) => result !== deletedResult);
        commitChanges({ data: { ...data, results }, deletedResult });
      }
    },

    restoreDeletedResult() {
      const { data, deletedResult } = getState();
      if (deletedResult) {
        const results = [...data.results, deletedResult];
        commitChanges({ data: { ...data, results }, deletedResult: null });
      }
    },
  };
}
