import { useSyncExternalStore } from "react";
import { usePlatform } from "./useApp";

export function useIsForeground() {
  const { appState } = usePlatform();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
