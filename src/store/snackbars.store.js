import { createStore } from "zustand/vanilla";

const SNACKBAR_TIMEOUT_MS = 5000;

/** Snackbars stack, so a second delete does not take away the first one's Undo. */
export function createSnackbarsStore() {
  let nextId = 1;

  return createStore((set, get) => ({
    snackbars: [],

    /** Shows { message, onUndo, group }. Only message is required. A snackbar replaces the one of its group. */
    showSnackbar(snackbar) {
      const id = nextId++;
      const otherSnackbars = get().snackbars.filter(({ group }) => !group || group !== snackbar.group);
      set({ snackbars: [...otherSnackbars, { ...snackbar, id }] });
      setTimeout(() => get().hideSnackbar(id), SNACKBAR_TIMEOUT_MS);
    },

    hideSnackbar(id) {
      set({ snackbars: get().snackbars.filter((snackbar) => snackbar.id !== id) });
    },
  }));
}
