import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { EmptyView } from "@/components/ui/EmptyView";
import { Icon } from "@/components/ui/Icon";
import { InlineError } from "@/components/ui/InlineError";
import { Text } from "@/components/ui/Text";
import { useAlarmDelete, useAlarmWrite } from "@/hooks/useAlarmActions";
import { usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { setAlarmEnabled, skipNextRing } from "@/services/alarms.service";
import { CARD_GAP, FAB_CLEARANCE, SCREEN_MARGIN } from "@/theme/metrics";
import { AlarmCard } from "./AlarmCard";
import { AlarmNotices } from "./AlarmNotices";

export function AlarmList({ alarms, snoozeTimes, nowMs }) {
  const { t } = useLocale();
  const { canLoopSound } = usePlatform().scheduler;
  const switchAction = useAlarmWrite(setAlarmEnabled);
  const skipAction = useAlarmWrite(skipNextRing);
  const deleteAction = useAlarmDelete();

  if (alarms.length === 0) {
    return (
      <>
        <View style={styles.inset}>
          <AlarmNotices hasAlarms={false} />
        </View>
        <EmptyView icon="alarm" title={t("alarms.empty.title")} message={t("alarms.empty.message")} />
      </>
    );
  }

  return (
    <>
      <InlineError
        message={switchAction.errorMessage ?? skipAction.errorMessage ?? deleteAction.errorMessage}
        style={styles.inset}
      />
      <FlashList
        data={alarms}
        keyExtractor={(alarm) => alarm.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <AlarmNotices hasAlarms />
            {!canLoopSound && <SilentModeHint />}
          </>
        }
        renderItem={({ item }) => (
          <AlarmCard
            alarm={item}
            snoozedUntilMs={snoozeTimes.get(item.id)}
            nowMs={nowMs}
            onSwitch={(enabled) => switchAction.run(item.id, enabled)}
            onSkip={() => skipAction.run(item.id)}
            onDelete={() => deleteAction.run(item.id)}
          />
        )}
      />
    </>
  );
}

function SilentModeHint() {
  const { t } = useLocale();

  return (
    <View style={styles.hint}>
      <Icon name="volume-mute-outline" size={18} />
      <Text variant="detail" color="textSecondary" style={styles.hintText}>
        {t("alarms.silentModeHint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SCREEN_MARGIN },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FAB_CLEARANCE },
  hint: { flexDirection: "row", gap: 8, paddingHorizontal: 4, marginBottom: CARD_GAP },
  hintText: { flex: 1 },
});
