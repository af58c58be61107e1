import { createStore } from "zustand/vanilla";
import { watchTopics } from "@/services/changes.service";

/**
 * Resolves to a store that holds the result of loadState(previousState, scope) and reloads after each change to topics.
 * A failed first load rejects. A failed reload keeps the previous data and sets loadError.
 */
export async function createDataStore(context, topics, loadState) {
  const initialState = await loadState(null);
  const store = createStore(() => ({ ...initialState, loadError: null, reloadState }));

  async function reloadState(scope) {
    try {
      store.setState({ ...(await loadState(store.getState(), scope)), loadError: null });
    } catch (loadError) {
      store.setState({ loadError });
    }
  }

  watchTopics(context, topics, reloadState);
  return store;
}
