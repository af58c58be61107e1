import { useEffect } from "react";
import { usePlatform, useSettings } from "./useApp";

/** Applies the theme setting to what the system draws: pickers and the share sheet. */
export function useNativeColorScheme() {
  const platform = usePlatform();
  const { theme } = useSettings();

  useEffect(() => {
    platform.setColorScheme(theme);
  }, [platform, theme]);
}
