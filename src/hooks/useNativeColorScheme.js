import { useEffect } from "react";
import { usePlatform, useSettings } from "./useApp";

/** Applies the theme setting to what the system draws: pickers, the share sheet and the navigation bar. */
export function useNativeColorScheme() {
  const platform = usePlatform();
  const { theme } = useSettings();

  useEffect(() => {
    platform.setColorScheme(theme);
  }, [platform, theme]);
}
