import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";
import { ANIMATION_MS, RADIUS } from "@/theme/metrics";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

/**
 * Shows the dialog of the overlays store. iOS cannot present a modal beside an open sheet, so the root layout and
 * every sheet have a host, and only the topmost host renders.
 */
export function DialogHost({ sheetId }) {
  const dialog = useAppStore("overlays", (state) => (state.sheets.at(-1)?.id === sheetId ? state.dialog : null));

  return dialog && <ConfirmDialog {...dialog} />;
}

function ConfirmDialog({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  const { t } = useLocale();
  const styles = useStyles(createStyles);
  const answerDialog = useAppStore("overlays", (state) => state.answerDialog);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay style={styles.overlay} onDismiss={() => answerDialog(false)}>
      <Animated.View
        role="alertdialog"
        aria-label={title}
        entering={FadeIn.duration(ANIMATION_MS)}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" weight="bold">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          <View style={styles.actions}>
            <Button
              variant="tinted"
              tone="slate"
              label={cancelLabel ?? t("common.cancel")}
              style={styles.action}
              onPress={() => answerDialog(false)}
            />
            <Button
              tone={isDestructive ? "error" : "accent"}
              label={confirmLabel}
              style={styles.action}
              onPress={() => answerDialog(true)}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    overlay: { alignItems: "center", justifyContent: "center" },
    dialog: {
      width: "88%",
      maxWidth: 400,
      maxHeight: "80%",
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { gap: 8, padding: 20 },
    actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 12 },
    action: { flexGrow: 1, paddingHorizontal: 16 },
  });
