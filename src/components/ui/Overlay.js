import { Modal, Pressable, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { FadeIn } from "react-native-reanimated";
import { useAppStore } from "@/hooks/useApp";
import { useTheme } from "@/hooks/useTheme";
import { selectIsRinging } from "@/store/ring.store";
import { ANIMATION_MS } from "@/theme/metrics";

/** The modal window and backdrop under a sheet or dialog. onDismiss handles the backdrop and Android's Back. */
export function Overlay({ onDismiss, style, backdropStyle, children }) {
  const { colors } = useTheme();
  const isRinging = useAppStore("ring", selectIsRinging);

  // A modal window would cover the ring screen, and show over the lock screen with it.
  if (isRinging) return null;

  return (
    // iOS cannot present a modal while another animates out, so the content animates and the window does not.
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="none" onRequestClose={onDismiss}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.root, style]} onAccessibilityEscape={onDismiss}>
        <Animated.View entering={FadeIn.duration(ANIMATION_MS)} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.root, { backgroundColor: colors.scrim }, backdropStyle]}>
            <Pressable aria-hidden tabIndex={-1} style={styles.root} onPress={onDismiss} />
          </Animated.View>
        </Animated.View>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
