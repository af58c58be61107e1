import { createContext, useContext } from "react";

export const ThemeContext = createContext(null);

const styleSheetsByTheme = new WeakMap();

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns createStyles(colors), built once per theme. createStyles must be defined at module level. */
export function useStyles(createStyles) {
  const theme = useTheme();
  if (!styleSheetsByTheme.has(theme)) styleSheetsByTheme.set(theme, new Map());

  const styleSheets = styleSheetsByTheme.get(theme);
  if (!styleSheets.has(createStyles)) styleSheets.set(createStyles, createStyles(theme.colors));
  return styleSheets.get(createStyles);
}
