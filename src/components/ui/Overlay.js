import { createContext, useContext, useId, useLayoutEffect, useState } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { FadeIn } from "react-native-reanimated";
import { useAppStore } from "@/hooks/useApp";
import { useTheme } from "@/hooks/useTheme";
import { selectIsRinging } from "@/store/ring.store";
import { ANIMATION_MS } from "@/theme/metrics";

/** Provides setNestedLayers of the enclosing ModalWindow. */
const WindowContext = createContext(null);

/**
 * The backdrop under a sheet or dialog. Props: onDismiss, which handles the backdrop and Android's Back, style,
 * backdropStyle and children.
 *
 * An overlay inside another shares its modal window. On iOS, dismissing a modal that still presents another dismisses
 * only the inner one, and the empty outer one then blocks every touch. A nested overlay receives its children one
 * commit late, so a text input among them must be uncontrolled, or React Native would revert each keystroke.
 */
export function Overlay(props) {
  const isRinging = useAppStore("ring", selectIsRinging);
  const isNested = useContext(WindowContext) !== null;

  // A modal window would cover the ring screen, and show over the lock screen with it.
  if (isRinging) return null;

  return isNested ? <LayerPortal layer={props} /> : <ModalWindow baseLayer={props} />;
}

function ModalWindow({ baseLayer }) {
  // The props of each nested overlay by id, in the order in which they opened.
  const [nestedLayers, setNestedLayers] = useState({});
  const layers = { base: baseLayer, ...nestedLayers };
  const topLayer = Object.values(layers).at(-1);

  return (
    // iOS cannot present a modal while another animates out, so the content animates and the window does not.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={topLayer.onDismiss}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <WindowContext value={setNestedLayers}>
          {Object.entries(layers).map(([id, layer]) => (
            <Layer key={id} {...layer} isCovered={layer !== topLayer} />
          ))}
        </WindowContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Renders layer in the enclosing ModalWindow while mounted. */
function LayerPortal({ layer }) {
  const setNestedLayers = useContext(WindowContext);
  const id = useId();

  useLayoutEffect(() => {
    setNestedLayers((layers) => ({ ...layers, [id]: layer }));
  }, [setNestedLayers, id, layer]);

  useLayoutEffect(() => {
    return () => setNestedLayers(({ [id]: removedLayer, ...otherLayers }) => otherLayers);
  }, [setNestedLayers, id]);

  return null;
}

function Layer({ isCovered, onDismiss, style, backdropStyle, children }) {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, style]}
      onAccessibilityEscape={onDismiss}
    >
      <Animated.View entering={FadeIn.duration(ANIMATION_MS)} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.fill, { backgroundColor: colors.scrim }, backdropStyle]}>
          <Pressable aria-hidden tabIndex={-1} style={styles.fill} onPress={onDismiss} />
        </Animated.View>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
