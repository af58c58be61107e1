import { StyleSheet, View } from "react-native";
import { CategoryTag } from "@/components/tasks/CategoryTag";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/hooks/useLocale";
import { SESSION_ICONS } from "./sessionIcons";
import { openSession } from "./sessionLinks";

/** A row of listSessions that opens the session editor. onDelete adds a screen reader's Delete action. */
export function SessionRow({ id, kind, taskTitle, categoryId, durationSec, completed, startLabel, onDelete }) {
  const { t, formatStudyTime } = useLocale();
  const title = taskTitle ?? t(`stats.sessions.untitled.${kind}`);
  const detail = completed ? startLabel : `${startLabel} · ${t("stats.sessions.endedEarly")}`;
  const duration = formatStudyTime(durationSec);

  return (
    <Touchable
      aria-label={`${title}, ${detail}, ${duration}`}
      accessibilityActions={onDelete && [{ name: "delete", label: t("common.delete") }]}
      style={styles.row}
      onAccessibilityAction={onDelete}
      onPress={() => openSession(id)}
    >
      <Icon name={SESSION_ICONS[kind]} />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text weight="semibold" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary" isTabular maxFontSizeMultiplier={1.3}>
            {duration}
          </Text>
        </View>
        <View style={styles.details}>
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
          <CategoryTag categoryId={categoryId} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 16, paddingVertical: 10 },
  content: { flex: 1, gap: 2 },
  titleLine: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  title: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 2, minHeight: 22 },
});
