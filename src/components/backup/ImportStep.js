import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/useLocale";
import { BackupSummary } from "./BackupSummary";
import { formatInvalidReason } from "./backupText";
import { ImportProgress } from "./ImportProgress";

/** Shows the current step of an active useImportFlow. children are the actions for a valid backup. */
export function ImportStep({ flow, children }) {
  const { t } = useLocale();

  if (flow.status === "invalid") return <InvalidBackup error={flow.error} onPickFile={flow.pickFile} />;

  if (flow.status === "ready") {
    return (
      <>
        <BackupSummary file={flow.file} backup={flow.backup} />
        <InlineError message={flow.hasWriteFailed && t("backup.importFailed")} />
        {children}
      </>
    );
  }

  return (
    <>
      <ImportProgress label={t(`backup.progress.${flow.status}`)} progressStore={flow.progressStore} />
      <Button variant="tinted" tone="slate" label={t("common.cancel")} onPress={flow.closeImport} />
    </>
  );
}

function InvalidBackup({ error, onPickFile }) {
  const locale = useLocale();
  const { t } = locale;
  const title = t("backup.invalidTitle");
  const reason = formatInvalidReason(error, locale);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${reason}`);
  }, [title, reason]);

  return (
    <>
      <Notice icon="alert-circle" tone="error" title={title} message={reason} />
      <Text variant="detail" color="textSecondary" isCentered>
        {t("backup.unchanged")}
      </Text>
      <Button icon="folder-open-outline" label={t("backup.chooseAnother")} onPress={onPickFile} />
    </>
  );
}
