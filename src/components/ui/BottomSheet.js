import { useEffect, useEffectEvent, useId } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppStore } from "@/hooks/useApp";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useLocale } from "@/hooks/useLocale";
import { useSheetMotion } from "@/hooks/useSheetMotion";
import { useStyles } from "@/hooks/useTheme";
import { CARD_GAP, MAX_CONTENT_WIDTH, RADIUS, SCREEN_MARGIN } from "@/theme/metrics";
import { DialogHost } from "./DialogHost";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

/**
 * Open while mounted. It closes by drag, backdrop, Back and its close button. iOS shows one modal per parent, so a
 * sheet that opens another renders it among its children.
 *
 * children scroll by default. With hasOwnList, the sheet takes the full height and children bring their own list.
 * With hasUnsavedChanges, a dismissal asks first.
 */
export function BottomSheet({ title, hasOwnList = false, hasUnsavedChanges = false, onClose, children }) {
  const { t } = useLocale();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle, backdropStyle, slideIn, slideOut } = useSheetMotion(handleSlideOutEnd);
  const confirmDiscard = useDiscardConfirmation();
  const sheetId = useId();
  const registerSheet = useAppStore("overlays", (state) => state.registerSheet);
  // A ringing alarm closes sheets. One with unsaved changes is only hidden, by Overlay, and then comes back.
  const handleForcedClose = useEffectEvent(() => !hasUnsavedChanges && onClose());

  useEffect(() => registerSheet({ id: sheetId, close: () => handleForcedClose() }), [registerSheet, sheetId]);

  async function handleSlideOutEnd() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
    else slideIn();
  }

  function handleDismiss() {
    Keyboard.dismiss();
    slideOut();
  }

  return (
    <Overlay backdropStyle={backdropStyle} onDismiss={handleDismiss}>
      {/* The keyboard covers the home bar, so the offset cancels the panel's bottom inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 32 }]}
      >
        <Animated.View
          style={[styles.panel, hasOwnList && styles.fullHeight, { paddingBottom: insets.bottom }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text role="heading" variant="heading" weight="bold" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t("common.close")} onPress={handleDismiss} />
              </View>
            </View>
          </GestureDetector>
          {hasOwnList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <DialogHost sheetId={sheetId} />
    </Overlay>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
    panel: {
      flexShrink: 1,
      width: "100%",
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: "center",
      borderTopLeftRadius: RADIUS.control,
      borderTopRightRadius: RADIUS.control,
      backgroundColor: colors.background,
      boxShadow: `0 -1px 0 ${colors.border}`,
    },
    fullHeight: { flexGrow: 1 },
    handle: {
      width: 36,
      height: 4,
      marginTop: 8,
      alignSelf: "center",
      borderRadius: 2,
      backgroundColor: colors.outline,
      opacity: 0.4,
    },
    header: { flexDirection: "row", alignItems: "center", paddingLeft: 20, paddingRight: 6, paddingBottom: 4 },
    title: { flex: 1, paddingVertical: 8 },
    content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  });
