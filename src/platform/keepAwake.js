import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** The screen stays on while at least one tag is active. */
export function createKeepAwake() {
  return { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake };
}
