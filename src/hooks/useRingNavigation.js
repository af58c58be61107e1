import { router } from "expo-router";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import { selectIsRinging } from "@/store/ring.store";
import { useAppStore } from "./useApp";

/** Pushes the ring screen when an alarm starts to ring. The screen under it stays mounted with its unsaved text. */
export function useRingNavigation() {
  const isRinging = useAppStore("ring", selectIsRinging);
  const closeOverlays = useAppStore("overlays", (state) => state.closeOverlays);

  useEffect(() => {
    if (!isRinging) return;

    Keyboard.dismiss();
    closeOverlays();
    router.navigate("/ring");
  }, [isRinging, closeOverlays]);
}
