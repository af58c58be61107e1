import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";
import { ANIMATION_MS, RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Shows the snackbars store on the focused screen. */
export function Snackbars() {
  const isFocused = useIsFocused();
  const snackbars = useAppStore("snackbars", (state) => state.snackbars);

  return isFocused ? snackbars.map((snackbar) => <Snackbar key={snackbar.id} {...snackbar} />) : null;
}

function Snackbar({ id, message, onUndo }) {
  const { t } = useLocale();
  const styles = useStyles(createStyles);
  const hideSnackbar = useAppStore("snackbars", (state) => state.hideSnackbar);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function handleUndo() {
    hideSnackbar(id);
    onUndo();
  }

  return (
    <Animated.View entering={FadeInDown.duration(ANIMATION_MS)} style={styles.snackbar}>
      <Text color="background" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable style={styles.action} onPress={handleUndo}>
          <Text weight="semibold" color="inversePrimary">
            {t("common.undo")}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    snackbar: {
      flexDirection: "row",
      alignItems: "center",
      minHeight: 52,
      borderRadius: RADIUS.card,
      backgroundColor: colors.text,
      boxShadow: `0 6px 16px ${colors.shadow}33`,
    },
    message: { flex: 1, paddingHorizontal: 16, paddingVertical: 12 },
    action: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: 16 },
  });
