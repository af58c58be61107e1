import { createStore } from "zustand/vanilla";

/** Holds the open bottom sheets, outermost first, and the confirmation dialog. */
export function createOverlaysStore() {
  return createStore((set, get) => ({
    sheets: [],
    dialog: null,

    /** Registers an open sheet, { id, close }, and returns the function that unregisters it. */
    registerSheet(sheet) {
      set({ sheets: [...get().sheets, sheet] });
      return () => set({ sheets: get().sheets.filter((openSheet) => openSheet !== sheet) });
    },

    /** Shows { title, message, confirmLabel, cancelLabel, isDestructive } and resolves to true on confirmation. */
    requestConfirmation(options) {
      get().answerDialog(false);
      return new Promise((resolve) => set({ dialog: { ...options, resolve } }));
    },

    answerDialog(isConfirmed) {
      get().dialog?.resolve(isConfirmed);
      set({ dialog: null });
    },

    closeOverlays() {
      get().answerDialog(false);
      get().sheets.forEach((sheet) => sheet.close());
    },
  }));
}
