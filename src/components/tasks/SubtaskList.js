import { useState } from "react";
import { Keyboard } from "react-native";
import Sortable from "react-native-sortables";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { ANIMATION_MS, TOUCH_TARGET } from "@/theme/metrics";
import { SubtaskRow } from "./SubtaskRow";

/** Dragging a row's handle reorders the list. Tapping it opens a sheet that does the same without the gesture. */
export function SubtaskList({ subtasks, scrollRef, onChange, onCheck }) {
  const { t } = useLocale();
  const { haptics } = usePlatform();
  const [selectedId, setSelectedId] = useState(null);
  const [menuSubtaskId, setMenuSubtaskId] = useState(null);
  const menuIndex = subtasks.findIndex(({ id }) => id === menuSubtaskId);

  const omitSubtask = (subtaskId) => subtasks.filter(({ id }) => id !== subtaskId);

  function renameSubtask(subtaskId, title) {
    onChange(subtasks.map((subtask) => (subtask.id === subtaskId ? { ...subtask, title } : subtask)));
  }

  function openMenu(subtaskId) {
    Keyboard.dismiss();
    setMenuSubtaskId(subtaskId);
  }

  function applyMenuAction(nextSubtasks) {
    setMenuSubtaskId(null);
    onChange(nextSubtasks);
  }

  function handleMove(toIndex) {
    const nextSubtasks = omitSubtask(menuSubtaskId);
    nextSubtasks.splice(toIndex, 0, subtasks[menuIndex]);
    applyMenuAction(nextSubtasks);
  }

  return (
    <>
      <Sortable.Grid
        data={subtasks}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={TOUCH_TARGET}
        scrollableRef={scrollRef}
        overDrag="none"
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        activationAnimationDuration={ANIMATION_MS}
        dropAnimationDuration={ANIMATION_MS}
        itemEntering={null}
        itemExiting={null}
        renderItem={({ item }) => (
          <SubtaskRow
            subtask={item}
            isSelected={item.id === selectedId}
            onSelect={() => setSelectedId(item.id)}
            onCheck={(done) => onCheck(item.id, done)}
            onRename={(title) => renameSubtask(item.id, title)}
            onDelete={() => onChange(omitSubtask(item.id))}
            onOpenMenu={() => openMenu(item.id)}
          />
        )}
        onDragStart={haptics.playImpact}
        onDragEnd={({ data }) => onChange(data)}
      />
      {menuIndex >= 0 && (
        <BottomSheet title={subtasks[menuIndex].title} onClose={() => setMenuSubtaskId(null)}>
          <RowGroup>
            {menuIndex > 0 && (
              <ListRow
                icon="arrow-up"
                tone="accent"
                label={t("tasks.subtasks.moveUp")}
                onPress={() => handleMove(menuIndex - 1)}
              />
            )}
            {menuIndex < subtasks.length - 1 && (
              <ListRow
                icon="arrow-down"
                tone="accent"
                label={t("tasks.subtasks.moveDown")}
                onPress={() => handleMove(menuIndex + 1)}
              />
            )}
            <ListRow
              icon="trash-outline"
              tone="error"
              label={t("tasks.subtasks.delete")}
              onPress={() => applyMenuAction(omitSubtask(menuSubtaskId))}
            />
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
