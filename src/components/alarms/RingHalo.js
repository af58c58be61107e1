import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { IconTile } from "@/components/ui/IconTile";
import { useTheme } from "@/hooks/useTheme";

const PULSE_MS = 900;

/** The alarm icon in two pulsing layers. Reanimated skips the pulse under Reduce Motion. */
export function RingHalo({ size }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1, true));
  }, [progress]);

  return (
    <View style={[styles.halo, { width: size, height: size }]}>
      <HaloLayer size={size} opacity={0.07} growth={0.16} progress={progress} />
      <HaloLayer size={size * 0.74} opacity={0.14} growth={0.08} progress={progress} />
      <IconTile icon="alarm" size={size / 2} />
    </View>
  );
}

function HaloLayer({ size, opacity, growth, progress }) {
  const { colors } = useTheme();
  const shapeStyle = { width: size, height: size, borderRadius: size * 0.36, backgroundColor: colors.primary, opacity };
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + growth * progress.get() }] }));

  return <Animated.View style={[styles.layer, shapeStyle, pulseStyle]} />;
}

const styles = StyleSheet.create({
  halo: { alignItems: "center", justifyContent: "center" },
  layer: { position: "absolute" },
});
