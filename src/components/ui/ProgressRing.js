import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/**
 * A decorative arc that runs clockwise from the top, with children in its center. progress is a fraction from 0 to 1:
 * a number, or a shared value to animate it on the UI thread. Each color is a key of the theme's colors, or a value
 * taken from a tone.
 */
export function ProgressRing({ size, strokeWidth, progress, color = "primary", trackColor = "border", children }) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };

  const arcProps = useAnimatedProps(() => {
    const fraction = Math.min(typeof progress === "number" ? progress : progress.get(), 1);
    // The round cap of an empty arc would still draw a dot.
    return { strokeDashoffset: circumference * (1 - fraction), strokeOpacity: fraction > 0 ? 1 : 0 };
  });

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.canvas]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor] ?? trackColor} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color] ?? color}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  // An SVG circle starts at three o'clock.
  canvas: { transform: [{ rotate: "-90deg" }] },
});
