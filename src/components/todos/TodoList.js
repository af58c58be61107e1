import { FlashList } from "@shopify/flash-list";
import { useCallback, useImperativeHandle, useRef, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { EmptyView } from "@/components/ui/EmptyView";
import { InlineError } from "@/components/ui/InlineError";
import { QueryView } from "@/components/ui/QueryView";
import { useAction } from "@/hooks/useAction";
import { usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useUndoableDelete } from "@/hooks/useUndoableDelete";
import { deleteTodo, listTodos, restoreTodos, updateTodo } from "@/services/todos.service";
import { SCREEN_MARGIN } from "@/theme/metrics";
import { TodoEditorSheet } from "./TodoEditorSheet";
import { TodoRow } from "./TodoRow";

const TOPICS = ["todos"];

/** ref receives { scrollToNewest }. */
export function TodoList({ ref }) {
  const { t } = useLocale();
  const { haptics } = usePlatform();
  const query = usePagedQuery(listTodos, {}, TOPICS);
  const { run: runUpdate, errorMessage: updateErrorMessage } = useAction(updateTodo);
  const deleteAction = useUndoableDelete(deleteTodo, restoreTodos, t("notes.todos.deleted"));
  const [editedTodo, setEditedTodo] = useState(null);
  const listRef = useRef(null);

  useImperativeHandle(ref, () => ({ scrollToNewest: () => listRef.current?.scrollToTop() }));

  const handleCheck = useCallback(
    async (todoId, done) => {
      const { isSuccess } = await runUpdate(todoId, { done });
      if (isSuccess && done) haptics.playImpact();
    },
    [runUpdate, haptics],
  );

  function renderTodo({ item, index }) {
    return (
      <TodoRow
        {...item}
        isFirst={index === 0}
        isLast={index === query.data.length - 1}
        onCheck={handleCheck}
        onEdit={setEditedTodo}
        onDelete={deleteAction.run}
      />
    );
  }

  return (
    <>
      <InlineError message={updateErrorMessage ?? deleteAction.errorMessage} style={styles.error} />
      <QueryView query={query}>
        {(todos) =>
          todos.length === 0 ? (
            <EmptyView
              icon="checkmark-done"
              title={t("notes.todos.empty.title")}
              message={t("notes.todos.empty.message")}
            />
          ) : (
            <FlashList
              ref={listRef}
              data={todos}
              keyExtractor={(todo) => todo.id}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.list}
              renderItem={renderTodo}
              onScrollBeginDrag={Keyboard.dismiss}
              onEndReached={query.loadNextPage}
            />
          )
        }
      </QueryView>
      {editedTodo && <TodoEditorSheet todo={editedTodo} onClose={() => setEditedTodo(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SCREEN_MARGIN },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
