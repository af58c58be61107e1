import { useWindowDimensions } from "react-native";

const COMPACT_WINDOW_HEIGHT = 700;

/** True on a short screen, where secondary parts shrink to keep the main ones in view. */
export function useIsCompactHeight() {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
