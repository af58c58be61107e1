import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "@/hooks/useTheme";
import { MAX_CONTENT_WIDTH } from "@/theme/metrics";

/** The background, safe-area insets and centered column of a screen. Routes use Screen, which builds on it. */
export function ScreenFrame({ hasBottomInset = true, backgroundColor, footer, children }) {
  const styles = useStyles(createStyles);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: hasBottomInset && !footer ? bottom : 0,
  };

  return (
    <View style={[styles.frame, insetStyle, backgroundColor && { backgroundColor }]}>
      <View style={[styles.column, styles.body]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.background },
    column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
    body: { flex: 1 },
    footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
    footerContent: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  });
