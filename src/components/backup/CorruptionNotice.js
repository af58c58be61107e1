import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/hooks/useLocale";
import { useRecovery } from "@/hooks/useRecovery";

export function CorruptionNotice() {
  const { t } = useLocale();
  const { startRecovery } = useRecovery();

  return (
    <Notice icon="warning" tone="amber" title={t("backup.corruption.title")} message={t("backup.corruption.message")}>
      <Button size="small" tone="amber" label={t("backup.recovery.title")} onPress={startRecovery} />
    </Notice>
  );
}
