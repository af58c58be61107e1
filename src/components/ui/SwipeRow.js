import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { usePlatform } from "@/hooks/useApp";
import { useStyles, useTheme } from "@/hooks/useTheme";
import { ANIMATION_MS } from "@/theme/metrics";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TRIGGER_DISTANCE = 96;

/**
 * Runs an action when its row is released beyond TRIGGER_DISTANCE. An action is { icon, label, tone, onTrigger }.
 * The row always springs back and holds no open state, so a recycled list cell starts closed.
 */
export function SwipeRow({ swipeRightAction, swipeLeftAction, children }) {
  const styles = useStyles(createStyles);
  const { playImpact } = usePlatform().haptics;
  const offsetX = useSharedValue(0);
  // 1 for right, -1 for left. The action behind the row is mounted only during a swipe.
  const [direction, setDirection] = useState(0);
  const minOffset = swipeLeftAction ? -Infinity : 0;
  const maxOffset = swipeRightAction ? Infinity : 0;

  const getAction = (offset) => (offset > 0 ? swipeRightAction : swipeLeftAction);
  const triggerAction = (offset) => getAction(offset).onTrigger();

  const gesture = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      const previousOffset = offsetX.get();
      const offset = Math.min(maxOffset, Math.max(minOffset, translationX));
      if (Math.sign(offset) !== Math.sign(previousOffset)) scheduleOnRN(setDirection, Math.sign(offset));
      if (Math.abs(offset) >= TRIGGER_DISTANCE && Math.abs(previousOffset) < TRIGGER_DISTANCE) scheduleOnRN(playImpact);
      offsetX.set(offset);
    })
    .onEnd((_, isReleased) => {
      if (isReleased && Math.abs(offsetX.get()) >= TRIGGER_DISTANCE) scheduleOnRN(triggerAction, offsetX.get());
      offsetX.set(
        withTiming(0, { duration: ANIMATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(setDirection, 0);
        }),
      );
    });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        {direction !== 0 && <SwipeAction {...getAction(direction)} isTrailing={direction < 0} />}
        <Animated.View style={[styles.row, rowStyle]}>{children}</Animated.View>
        {/* Covers the moving row, so that its controls cannot be pressed. */}
        {direction !== 0 && <View style={StyleSheet.absoluteFill} />}
      </View>
    </GestureDetector>
  );
}

function SwipeAction({ icon, label, tone, isTrailing }) {
  const styles = useStyles(createStyles);
  const { primary, onPrimary } = useTheme().tones[tone];

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.action, isTrailing && styles.trailing, { backgroundColor: primary }]}
    >
      <Icon name={icon} size={22} color={onPrimary} />
      <Text weight="semibold" color={onPrimary}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { backgroundColor: colors.surface },
    action: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 20 },
    trailing: { flexDirection: "row-reverse" },
  });
