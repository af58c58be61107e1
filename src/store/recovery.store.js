import { createStore } from "zustand/vanilla";

/** isCorrupt becomes true when a statement first fails on a corrupt page. */
export function createRecoveryStore(context) {
  const store = createStore(() => ({ isCorrupt: false }));
  context.corruption.subscribe(() => store.setState({ isCorrupt: true }));
  return store;
}
