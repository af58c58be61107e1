import { BottomSheet } from "@/components/ui/BottomSheet";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useAppStore, useServiceContext } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useNotificationPrompt } from "@/hooks/useNotificationPrompt";
import { useRecovery } from "@/hooks/useRecovery";
import { importBackup } from "@/services/import.service";
import { CorruptionNotice } from "./CorruptionNotice";
import { ImportStep } from "./ImportStep";

const MODES = [
  { mode: "merge", icon: "git-merge-outline", tone: "accent" },
  { mode: "replace", icon: "swap-horizontal-outline", tone: "error" },
];

/** Shows an active useImportFlow and writes its backup. Closing the sheet cancels the import. */
export function ImportSheet({ title, flow }) {
  const { t } = useLocale();
  const context = useServiceContext();
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);
  const promptForNotifications = useNotificationPrompt();
  const { isCorrupt } = useRecovery();

  async function handleImport(mode) {
    const { alarms, tasks } = flow.backup.collections;
    const outcome = await flow.writeBackup((backup, options) => importBackup(context, backup, { ...options, mode }));
    if (outcome !== "failed") showSnackbar({ message: t(`backup.outcomes.${outcome}`) });
    if (outcome !== "completed") return;

    flow.closeImport();
    // A new phone has not been asked for the permission yet.
    if (alarms.some((alarm) => alarm.enabled)) await promptForNotifications("alarm");
    else if (tasks.some((task) => task.reminderOffsetMin !== null)) await promptForNotifications("reminder");
  }

  // An import first saves a snapshot, which a corrupt database cannot provide.
  if (isCorrupt) {
    return (
      <BottomSheet title={title} onClose={flow.closeImport}>
        <CorruptionNotice />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={title} onClose={flow.closeImport}>
      <ImportStep flow={flow}>
        <RowGroup>
          {MODES.map(({ mode, icon, tone }) => (
            <ListRow
              key={mode}
              icon={icon}
              tone={tone}
              label={t(`backup.modes.${mode}.label`)}
              detail={t(`backup.modes.${mode}.detail`)}
              onPress={() => handleImport(mode)}
            />
          ))}
        </RowGroup>
        <Text variant="detail" color="textSecondary" isCentered>
          {t("backup.snapshotHint")}
        </Text>
      </ImportStep>
    </BottomSheet>
  );
}
