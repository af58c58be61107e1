import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RowGroupItem } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { Icon } from "@/components/ui/Icon";
import { SwipeRow } from "@/components/ui/SwipeRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/hooks/useLocale";

/** Takes the fields of a todo as props, so that memo skips a row that a reload did not change. */
export const TodoRow = memo(function TodoRowContent({ id, text, done, isFirst, isLast, onCheck, onEdit, onDelete }) {
  const { t } = useLocale();
  const deleteAction = { icon: "trash", label: t("common.delete"), tone: "error", onTrigger: () => onDelete(id) };

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeRow swipeLeftAction={deleteAction}>
        <View style={styles.row}>
          <Checkbox label={text} isChecked={done} onChange={(isChecked) => onCheck(id, isChecked)} />
          <Touchable
            accessibilityHint={t("notes.todos.rowHint")}
            style={styles.content}
            onPress={() => onEdit({ id, text })}
          >
            <Text color={done ? "textSecondary" : "text"} style={[styles.text, done && styles.doneText]}>
              {text}
            </Text>
            <Icon name="ellipsis-horizontal" size={18} />
          </Touchable>
        </View>
      </SwipeRow>
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingLeft: 2 },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 15, paddingRight: 16 },
  text: { flex: 1 },
  doneText: { textDecorationLine: "line-through" },
});
