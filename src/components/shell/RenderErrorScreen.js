import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { useLocale } from "@/hooks/useLocale";

/** Takes the props of an expo-router ErrorBoundary. */
export function RenderErrorScreen({ retry }) {
  const { t } = useLocale();

  return (
    <ScreenFrame>
      <EmptyView icon="warning" tone="amber" title={t("common.crash.title")} message={t("common.crash.message")}>
        <Button icon="refresh" label={t("common.retry")} onPress={retry} />
      </EmptyView>
    </ScreenFrame>
  );
}
