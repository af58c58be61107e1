import { createStore } from "zustand/vanilla";

const SNACKBAR_TIMEOUT_MS = 5000;

/** Snackbars stack, so a second delete does not take away the first one's Undo. */
export function createSnackbarsStore() {
  let nextId = 1;

  return createStore((set, get) => ({
    snackbars: [],

    /** Shows { message, onUndo }. onUndo is optional. */
    showSnackbar(snackbar) {
      const id = nextId++;
      set({ snackbars: [...get().snackbars, { ...snackbar, id }] });
      setTimeout(() => get().hideSnackbar(id), SNACKBAR_TIMEOUT_MS);
    },

    hideSnackbar(id) {
      set({ snackbars: get().snackbars.filter((snackbar) => snackbar.id !== id) });
    },
  }));
}
