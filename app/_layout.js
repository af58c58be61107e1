import { Stack } from "expo-router";
import { FocusOffer } from "@/components/alarms/FocusOffer";
import { HiddenWhileRinging } from "@/components/alarms/HiddenWhileRinging";
import { NavigationThemeProvider } from "@/components/shell/NavigationThemeProvider";
import { RenderErrorScreen } from "@/components/shell/RenderErrorScreen";
import { TimerMonitor } from "@/components/timer/TimerMonitor";
import { DialogHost } from "@/components/ui/DialogHost";
import { useClockChanges } from "@/hooks/useClockChanges";
import { useDailySnapshot } from "@/hooks/useDailySnapshot";
import { useNativeColorScheme } from "@/hooks/useNativeColorScheme";
import { useNotificationRouting } from "@/hooks/useNotificationRouting";
import { useRecoveryOffer } from "@/hooks/useRecovery";
import { useRingNavigation } from "@/hooks/useRingNavigation";
import { useRouterStateHydration } from "@/hooks/useRouterStateHydration";
import { useTimeZoneReload } from "@/hooks/useTimeZoneReload";

export const ErrorBoundary = RenderErrorScreen;

/** Puts the tabs under a screen that a link opens directly, so that Back has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  useRouterStateHydration();
  useNativeColorScheme();
  useClockChanges();
  useDailySnapshot();
  useNotificationRouting();
  useRecoveryOffer();
  useRingNavigation();
  useTimeZoneReload();

  return (
    <NavigationThemeProvider>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="ring" options={{ animation: "none", gestureEnabled: false }} />
      </Stack>
      <FocusOffer />
      <TimerMonitor />
      <DialogHost />
    </NavigationThemeProvider>
  );
}

function renderScreenLayout({ route, children }) {
  return route.name === "ring" ? children : <HiddenWhileRinging>{children}</HiddenWhileRinging>;
}
