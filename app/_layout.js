import { Stack } from "expo-router";
import { RenderErrorScreen } from "@/components/shell/RenderErrorScreen";
import { TimerMonitor } from "@/components/timer/TimerMonitor";
import { DialogHost } from "@/components/ui/DialogHost";
import { useClockChanges } from "@/hooks/useClockChanges";
import { useDailySnapshot } from "@/hooks/useDailySnapshot";
import { useNativeColorScheme } from "@/hooks/useNativeColorScheme";
import { useNotificationRouting } from "@/hooks/useNotificationRouting";
import { useTheme } from "@/hooks/useTheme";

export const ErrorBoundary = RenderErrorScreen;

/** Puts the tabs under a screen that a link opens directly, so that Back has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  const { colors } = useTheme();
  useNativeColorScheme();
  useClockChanges();
  useDailySnapshot();
  useNotificationRouting();

  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
      <TimerMonitor />
      <DialogHost />
    </>
  );
}
