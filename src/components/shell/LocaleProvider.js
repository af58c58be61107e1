import { useEffect, useMemo, useState } from "react";
import { LocaleContext } from "@/hooks/useLocale";
import { createLocale } from "@/i18n";

export function LocaleProvider({ platform, language, children }) {
  const [deviceLocale, setDeviceLocale] = useState(platform.getDeviceLocale);
  const locale = useMemo(() => createLocale(language, deviceLocale), [language, deviceLocale]);

  // The language, clock format and time zone can change while the app is in the background.
  useEffect(
    () =>
      platform.appState.subscribe(() => {
        const nextLocale = platform.getDeviceLocale();
        if (JSON.stringify(nextLocale) !== JSON.stringify(deviceLocale)) setDeviceLocale(nextLocale);
      }),
    [platform, deviceLocale],
  );

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
