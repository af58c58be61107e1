import { useEffect, useState } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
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
import { StartOverView } from "./StartOverView";

/**
 * Rebuilds a damaged database from a snapshot or a backup file. It renders outside the router, so a Modal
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
        {flow.isActive ? (
          <ScrollView contentContainerStyle={styles.content}>
            <ImportStep flow={flow}>
              <Button label={t("backup.recovery.confirm")} onPress={handleRestore} />
              <Text variant="detail" color="textSecondary" isCentered>
                {t("backup.recovery.warning")}
              </Text>
            </ImportStep>
          </ScrollView>
        ) : (
          <RecoverySources platform={platform} flow={flow} onRecovered={onRecovered} />
        )}
      </ScreenFrame>
    </Modal>
  );
}

function RecoverySources({ platform, flow, onRecovered }) {
  const { t } = useLocale();
  const [snapshots, setSnapshots] = useState(null);
  const [isStartingOver, setIsStartingOver] = useState(false);

  useEffect(() => {
    // A backup file can still be restored when the snapshots cannot be listed.
    listSnapshots({ platform }).then(setSnapshots, () => setSnapshots([]));
  }, [platform]);

  if (snapshots === null) return null;
  if (isStartingOver) {
    return <StartOverView platform={platform} onArchived={onRecovered} onCancel={() => setIsStartingOver(false)} />;
  }

  const pickButton = (
    <Button
      variant="tinted"
      icon="folder-open-outline"
      label={t("backup.recovery.chooseFile")}
      onPress={flow.pickFile}
    />
  );

  if (snapshots.length === 0) {
    return (
      <EmptyView
        icon="document-text"
        title={t("backup.recovery.withoutSnapshots.title")}
        message={t("backup.recovery.withoutSnapshots.message")}
      >
        {pickButton}
        <Button variant="plain" label={t("backup.recovery.startOver.offer")} onPress={() => setIsStartingOver(true)} />
      </EmptyView>
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Notice
        icon="shield-checkmark"
        tone="accent"
        title={t("backup.recovery.withSnapshots.title")}
        message={t("backup.recovery.withSnapshots.message")}
      />
      <SnapshotList snapshots={snapshots} onSelect={flow.openFile} />
      {pickButton}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 } });
