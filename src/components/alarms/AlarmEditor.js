import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/vanilla/shallow";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StackHeader } from "@/components/ui/StackHeader";
import { WeekdayToggles } from "@/components/ui/WeekdayToggles";
import { changeAlarmTime } from "@/domain/alarms";
import { closeScreen } from "@/hooks/navigation";
import { useAlarmDelete, useAlarmWrite } from "@/hooks/useAlarmActions";
import { useAlarmText } from "@/hooks/useAlarmText";
import { usePlatform } from "@/hooks/useApp";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useLocale } from "@/hooks/useLocale";
import { saveAlarm } from "@/services/alarms.service";
import { CARD_GAP, SCREEN_MARGIN } from "@/theme/metrics";
import { AlarmOptions } from "./AlarmOptions";
import { AlarmTimeCard } from "./AlarmTimeCard";
import { PauseOptions } from "./PauseOptions";

/** initialAlarm has no id when the alarm is new. */
export function AlarmEditor({ initialAlarm }) {
  const { t } = useLocale();
  const { formatRepeatDays } = useAlarmText();
  const { createId } = usePlatform();
  // A fixed id makes a second tap on Save, while the screen closes, overwrite the alarm instead of adding one.
  const [alarmId] = useState(() => initialAlarm.id ?? createId());
  const [draft, setDraft] = useState(initialAlarm);
  const allowExit = useDiscardGuard(!shallow(draft, initialAlarm));
  const saveAction = useAlarmWrite(saveAlarm, { isExclusive: true });
  const deleteAction = useAlarmDelete();

  const updateDraft = (changes) => setDraft((previousDraft) => ({ ...previousDraft, ...changes }));

  function closeOnSuccess({ isSuccess }) {
    if (!isSuccess) return;
    allowExit();
    closeScreen("/alarms");
  }

  const handleSave = async () => closeOnSuccess(await saveAction.run({ ...draft, id: alarmId }));
  const handleDelete = async () => closeOnSuccess(await deleteAction.run(alarmId));

  return (
    <Screen>
      <StackHeader title={t(initialAlarm.id ? "alarms.editTitle" : "alarms.newTitle")}>
        <Button size="small" label={t("common.save")} disabled={saveAction.isPending} onPress={handleSave} />
      </StackHeader>
      <InlineError message={saveAction.errorMessage ?? deleteAction.errorMessage} style={styles.error} />
      <ScrollBody>
        <AlarmTimeCard alarm={draft} onChange={(time) => setDraft(changeAlarmTime(draft, time))} />
        <SectionHeader title={t("alarms.repeat")} detail={formatRepeatDays(draft.repeatDays)} />
        <WeekdayToggles repeatDays={draft.repeatDays} onChange={(repeatDays) => updateDraft({ repeatDays })} />
        <View style={styles.groups}>
          <AlarmOptions alarm={draft} onChange={updateDraft} />
          {draft.repeatDays !== 0 && (
            <PauseOptions alarm={draft} onChange={(pausedUntil) => updateDraft({ pausedUntil })} />
          )}
          {initialAlarm.id && (
            <RowGroup>
              <ListRow icon="trash-outline" tone="error" label={t("alarms.delete")} onPress={handleDelete} />
            </RowGroup>
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SCREEN_MARGIN },
  groups: { gap: CARD_GAP, marginTop: 18 },
});
