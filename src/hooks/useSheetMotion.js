import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ANIMATION_MS } from "@/theme/metrics";

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
const SLIDE_IN = { duration: 250, easing: Easing.out(Easing.cubic) };

/** Slides a bottom sheet in on mount, and out on a downward drag or slideOut(). onClosed runs when it has left. */
export function useSheetMotion(onClosed) {
  const { height } = useWindowDimensions();
  const offsetY = useSharedValue(height);

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_IN));
  }, [offsetY]);

  const slideIn = () => offsetY.set(withTiming(0, SLIDE_IN));

  const slideOut = () => {
    "worklet";
    offsetY.set(
      withTiming(height, { duration: ANIMATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(onClosed);
      }),
    );
  };

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) slideOut();
      else offsetY.set(withTiming(0, SLIDE_IN));
    });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / height }));

  return { dragGesture, panelStyle, backdropStyle, slideIn, slideOut };
}
