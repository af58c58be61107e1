import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { ThemeContext } from "@/hooks/useTheme";
import { createTheme } from "@/theme/colors";

/** theme is "light", "dark" or "system". */
export function AppearanceProvider({ theme, accent, children }) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;
  const value = useMemo(() => createTheme(scheme, accent), [scheme, accent]);

  return (
    <ThemeContext value={value}>
      <StatusBar style={value.isDark ? "light" : "dark"} />
      <View style={[styles.root, { backgroundColor: value.colors.background }]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
