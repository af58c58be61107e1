import { DefaultTheme, ThemeProvider } from "expo-router";
import { useMemo } from "react";
import { useTheme } from "@/hooks/useTheme";

/** Colors the navigators' own containers, which show around a screen during a transition or a back swipe. */
export function NavigationThemeProvider({ children }) {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [isDark, colors.background],
  );

  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
