import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { Screen } from "@/components/ui/Screen";
import { openTab } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";

export default function NotFoundScreen() {
  const { t } = useLocale();

  return (
    <Screen>
      <EmptyView icon="compass" title={t("common.notFound.title")} message={t("common.notFound.message")}>
        <Button label={t("common.notFound.action")} onPress={() => openTab("/")} />
      </EmptyView>
    </Screen>
  );
}
