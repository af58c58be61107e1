import { useLocale } from "@/hooks/useLocale";
import { Button } from "./Button";
import { EmptyView } from "./EmptyView";

export function LoadError({ onRetry }) {
  const { t } = useLocale();

  return (
    <EmptyView icon="warning" tone="amber" title={t("common.loadError.title")} message={t("common.loadError.message")}>
      <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </EmptyView>
  );
}
