import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { useTheme } from "@/hooks/useTheme";

const MIN_SIZE = 160;
const MAX_SIZE = 460;
/** The share of the free space that the dial takes. */
const FILL_RATIO = 0.92;
const TICK_COUNT = 60;
const KNOB_SCALE = 1.5;

/**
 * The round face of a timer, as large as the free space allows. progress is a shared value from 0 to 1, tone is a key
 * of the theme's tones, and children(size) renders the center.
 */
export function Dial({ progress, tone, isDimmed, children }) {
  const { colors, tones } = useTheme();
  const [size, setSize] = useState(null);
  const color = isDimmed ? colors.outline : tones[tone].primary;
  const dialSize = size ?? MIN_SIZE;
  const strokeWidth = Math.round(dialSize * 0.024) * 2;

  function handleLayout({ nativeEvent: { layout } }) {
    const availableSize = Math.round(Math.min(layout.width, layout.height) * FILL_RATIO);
    // A hidden tab can report an empty layout.
    if (availableSize > 0) setSize(Math.min(Math.max(availableSize, MIN_SIZE), MAX_SIZE));
  }

  const faceStyle = {
    borderRadius: dialSize / 2,
    backgroundColor: colors.surface,
    boxShadow: `0 0 ${Math.round(dialSize * 0.08)}px ${color}24`,
    opacity: size === null ? 0 : 1,
  };

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[styles.face, faceStyle]}>
        <ProgressRing size={dialSize} strokeWidth={strokeWidth} progress={progress} color={color}>
          <TickMarks size={dialSize} outerRadius={dialSize / 2 - strokeWidth * 1.45} />
          <Knob progress={progress} strokeWidth={strokeWidth} color={color} />
          {children(dialSize)}
        </ProgressRing>
      </View>
    </View>
  );
}

function TickMarks({ size, outerRadius }) {
  const { colors } = useTheme();
  const segments = Array.from({ length: TICK_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / TICK_COUNT;
    const length = size * (index % 5 === 0 ? 0.026 : 0.01);
    const toPoint = (radius) => `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;
    return `M${toPoint(outerRadius)}L${toPoint(outerRadius - length)}`;
  });

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size}>
        <Path
          d={segments.join("")}
          stroke={colors.outline}
          strokeOpacity={0.35}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** Marks the moving end of the arc, or its start while the arc is empty. */
function Knob({ progress, strokeWidth, color }) {
  const { colors } = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${progress.get() * 360}deg` }] }));
  const size = strokeWidth * KNOB_SCALE;
  const knobStyle = {
    width: size,
    height: size,
    marginTop: (strokeWidth - size) / 2,
    borderRadius: size / 2,
    borderWidth: size / 4,
    borderColor: color,
    backgroundColor: colors.surface,
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.knobTrack, rotationStyle]}>
      <View style={knobStyle} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_SIZE / FILL_RATIO, alignItems: "center", justifyContent: "center" },
  // Out of the flow, so that the area measures the free space and not the dial.
  face: { position: "absolute" },
  knobTrack: { alignItems: "center", pointerEvents: "none" },
});
