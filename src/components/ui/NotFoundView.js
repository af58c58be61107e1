import { openTab } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";
import { Button } from "./Button";
import { EmptyView } from "./EmptyView";

/** For a route with nothing to show. textKey has a title and a message, and the button leads to the tab tabName. */
export function NotFoundView({ icon, textKey, tabName }) {
  const { t } = useLocale();

  return (
    <EmptyView icon={icon} tone="slate" title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
      <Button
        label={t(`common.goToTab.${tabName}`)}
        onPress={() => openTab(tabName === "tasks" ? "/" : `/${tabName}`)}
      />
    </EmptyView>
  );
}
