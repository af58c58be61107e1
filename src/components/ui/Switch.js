import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useStyles } from "@/hooks/useTheme";
import { ANIMATION_MS, TOUCH_TARGET } from "@/theme/metrics";
import { Touchable } from "./Touchable";

/** label is the accessible name. */
export function Switch({ label, isOn, onChange, disabled }) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: ANIMATION_MS }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      style={styles.target}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: { height: TOUCH_TARGET, justifyContent: "center" },
    track: { width: 50, height: 30, padding: 4, borderRadius: 15, backgroundColor: colors.border },
    trackOn: { backgroundColor: colors.primary },
    thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.outline },
    thumbOn: { backgroundColor: colors.onPrimary },
  });
