import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { RecoveryScreen } from "@/components/backup/RecoveryScreen";
import { AppContext, useSettings } from "@/hooks/useApp";
import { useAppStartup } from "@/hooks/useAppStartup";
import { AppearanceProvider } from "./AppearanceProvider";
import { LocaleProvider } from "./LocaleProvider";
import { StartupErrorScreen } from "./StartupErrorScreen";

export function AppProviders({ platform, children }) {
  const { appearance, app, error, isRecovering, retryStartup } = useAppStartup(platform);

  useEffect(() => {
    if (app || error) hideSplashScreen();
  }, [app, error]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {app && (
            <AppContext value={app}>
              <SettingsProviders platform={platform}>{children}</SettingsProviders>
            </AppContext>
          )}
          {(error || isRecovering) && (
            <AppearanceProvider theme={appearance.theme} accent={appearance.accent}>
              <LocaleProvider platform={platform} language="system">
                {error && <StartupErrorScreen platform={platform} error={error} onRetry={retryStartup} />}
                {isRecovering && (
                  <RecoveryScreen platform={platform} onRecovered={retryStartup} onClose={retryStartup} />
                )}
              </LocaleProvider>
            </AppearanceProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SettingsProviders({ platform, children }) {
  const { theme, accent, language } = useSettings();

  return (
    <AppearanceProvider theme={theme} accent={accent}>
      <LocaleProvider platform={platform} language={language}>
        {children}
      </LocaleProvider>
    </AppearanceProvider>
  );
}
