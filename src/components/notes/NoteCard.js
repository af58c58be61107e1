import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { openNote } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { CARD_GAP } from "@/theme/metrics";
import { getNoteTone } from "./noteAppearance";

/** Takes the fields of a note summary as props, so that memo skips a card that a reload did not change. */
export const NoteCard = memo(function NoteCardContent(props) {
  const { id, title, excerpt, color, pinned, taskId, updatedLabel, onShowActions } = props;
  const { t } = useLocale();
  const { container, primary } = getNoteTone(useTheme(), color);
  const labelParts = [title, excerpt, pinned && t("notes.pinned"), taskId && t("notes.linked"), updatedLabel];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      accessibilityHint={t("notes.cardHint")}
      style={styles.cell}
      onPress={() => openNote({ id })}
      onLongPress={() => onShowActions(id)}
    >
      <Card style={[styles.card, { backgroundColor: container }]}>
        <View style={styles.header}>
          <Text weight={title ? "semibold" : "regular"} numberOfLines={title && excerpt ? 2 : 5} style={styles.text}>
            {title || excerpt || t("notes.untitled")}
          </Text>
          {pinned && <Icon name="bookmark" size={15} color={primary} style={styles.pin} />}
        </View>
        {title && excerpt ? (
          <Text variant="detail" color="textSecondary" numberOfLines={4}>
            {excerpt}
          </Text>
        ) : null}
        <View style={styles.footer}>
          <Text variant="tag" weight="regular" color="textSecondary" style={styles.text}>
            {updatedLabel}
          </Text>
          {taskId && <Icon name="link" size={15} />}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1, marginHorizontal: CARD_GAP / 2, marginBottom: CARD_GAP },
  card: { flexGrow: 1, gap: 5, minHeight: 148, paddingHorizontal: 14, paddingVertical: 12 },
  header: { flexDirection: "row", gap: 6 },
  text: { flex: 1 },
  pin: { marginTop: 3 },
  footer: { flexDirection: "row", alignItems: "center", marginTop: "auto", paddingTop: 5 },
});
