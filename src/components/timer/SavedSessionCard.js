import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { openSession } from "@/components/sessions/sessionLinks";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useStudyBudget } from "@/hooks/useStudyBudget";
import { useStyles } from "@/hooks/useTheme";
import { ANIMATION_MS, RADIUS } from "@/theme/metrics";

/** Reports the session just saved and today's goal, until the next control or until the student leaves the tab. */
export function SavedSessionCard() {
  const { t, formatDuration, formatStudyTime } = useLocale();
  const styles = useStyles(createStyles);
  const { dailyGoalMin, studiedMin } = useStudyBudget();
  const session = useAppStore("timer", (state) => state.savedSession);
  const setSavedSession = useAppStore("timer", (state) => state.setSavedSession);

  useFocusEffect(useCallback(() => () => setSavedSession(null), [setSavedSession]));

  if (!session) return null;

  const isGoalReached = studiedMin >= dailyGoalMin;

  return (
    <Animated.View entering={FadeIn.duration(ANIMATION_MS)} style={styles.card}>
      <Touchable style={styles.summary} onPress={() => openSession(session.id)}>
        <ProgressRing size={42} strokeWidth={5} progress={studiedMin / dailyGoalMin} trackColor="surface">
          <Icon name={isGoalReached ? "trophy" : "checkmark"} size={18} color="primary" />
        </ProgressRing>
        <View style={styles.labels}>
          <Text variant="rowTitle" color="onContainer" maxFontSizeMultiplier={1.4}>
            {t("timer.saved.title", { duration: formatStudyTime(session.durationSec) })}
          </Text>
          <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {isGoalReached
              ? t("timer.saved.goalReached")
              : t("timer.saved.goalRemaining", { duration: formatDuration(dailyGoalMin - studiedMin) })}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" iconSize={20} label={t("common.close")} onPress={() => setSavedSession(null)} />
    </Animated.View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      flexDirection: "row",
      alignItems: "center",
      marginTop: 10,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.container,
    },
    summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingLeft: 12, paddingVertical: 8 },
    labels: { flex: 1 },
  });
