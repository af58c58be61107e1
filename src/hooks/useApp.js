import { createContext, useContext } from "react";
import { useStore } from "zustand";

/** Provides { context, stores } for one app instance. */
export const AppContext = createContext(null);

/** Returns the first parameter of every service function. */
export function useServiceContext() {
  return useContext(AppContext).context;
}

export function usePlatform() {
  return useServiceContext().platform;
}

/** Subscribes to part of a store. storeName is a key of the object that createStores returns. */
export function useAppStore(storeName, selectState) {
  return useStore(useContext(AppContext).stores[storeName], selectState);
}

export function useSettings() {
  return useAppStore("settings", (state) => state.settings);
}
