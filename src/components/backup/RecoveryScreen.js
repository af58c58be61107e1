import { useEffect, useState } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useImportFlow } from "@/hooks/useImportFlow";
import { useLocale } from "@/hooks/useLocale";
import { recoverDatabase } from "@/services/recovery.service";
import { listSnapshots } from "@/services/snapshots.service";
import { CARD_GAP, SCREEN_MARGIN } from "@/theme/metrics";
import { ImportStep } from "./ImportStep";
import { SnapshotList } from "./SnapshotList";

/**
 * Rebuilds a database that does not open from a snapshot or a backup file. It renders outside the router, so a Modal
 * gives it Android's Back.
 */
export function RecoveryScreen({ platform, onRecovered, onClose }) {
  const { t } = useLocale();
  const flow = useImportFlow(platform);
  const handleBack = flow.isActive ? flow.closeImport : onClose;

  async function handleRestore() {
    const outcome = await flow.writeBackup((backup, options) => recoverDatabase(platform, backup, options));
    if (outcome === "completed") onRecovered();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={handleBack}>
      <ScreenFrame>
        <StackHeader title={t("backup.recovery.title")} onBack={handleBack} />
        <ScrollView contentContainerStyle={styles.content}>
          {flow.isActive ? (
            <ImportStep flow={flow}>
              <Button label={t("backup.recovery.confirm")} onPress={handleRestore} />
              <Text variant="detail" color="textSecondary" isCentered>
                {t("backup.recovery.warning")}
              </Text>
            </ImportStep>
          ) : (
            <RecoverySources platform={platform} flow={flow} />
          )}
        </ScrollView>
      </ScreenFrame>
    </Modal>
  );
}

function RecoverySources({ platform, flow }) {
  const { t } = useLocale();
  const [snapshots, setSnapshots] = useState(null);

  useEffect(() => {
    // A backup file can still be restored when the snapshots cannot be listed.
    listSnapshots({ platform }).then(setSnapshots, () => setSnapshots([]));
  }, [platform]);

  if (snapshots === null) return null;

  const textKey = snapshots.length > 0 ? "backup.recovery.withSnapshots" : "backup.recovery.withoutSnapshots";
  return (
    <>
      <Notice icon="shield-checkmark" tone="accent" title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />
      {snapshots.length > 0 && <SnapshotList snapshots={snapshots} onSelect={flow.openFile} />}
      <Button
        variant="tinted"
        icon="folder-open-outline"
        label={t("backup.recovery.chooseFile")}
        onPress={flow.pickFile}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 } });
