import * as Haptics from "expo-haptics";

export function createHaptics() {
  return {
    playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  };
}
