import { useRef, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { NoteGrid } from "@/components/notes/NoteGrid";
import { TodoList } from "@/components/todos/TodoList";
import { TodoListHeader } from "@/components/todos/TodoListHeader";
import { AddField } from "@/components/ui/AddField";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TabHeader } from "@/components/ui/TabHeader";
import { MAX_LENGTH } from "@/domain/limits";
import { openNote } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { countNotesAndTodos, createQuickNote } from "@/services/notes.service";
import { createTodo } from "@/services/todos.service";
import { CARD_GAP, SCREEN_MARGIN } from "@/theme/metrics";

const TOPICS = ["notes", "todos"];
const ZERO_COUNTS = { noteCount: 0, openTodoCount: 0, doneTodoCount: 0 };

export default function NotesScreen() {
  const { t } = useLocale();
  const countsQuery = useServiceQuery(countNotesAndTodos, {}, TOPICS);
  const counts = countsQuery.data ?? ZERO_COUNTS;
  // "notes", "search" or "todos". The text of each mode's field lives here, so that it survives a change of mode.
  const [mode, setMode] = useState("notes");
  const [noteText, setNoteText] = useState("");
  const [searchText, setSearchText] = useState("");
  const [todoText, setTodoText] = useState("");
  const listRef = useRef(null);

  const noteCountLabel = t("notes.count", { count: counts.noteCount });
  const todoCountLabel = t("notes.todos.count", { count: counts.openTodoCount });
  const subtitle = countsQuery.data ? `${noteCountLabel} · ${todoCountLabel}` : t("common.loading");

  function handleChangeMode(nextMode) {
    Keyboard.dismiss();
    setSearchText("");
    setMode(nextMode);
  }

  function handleAdded() {
    listRef.current?.scrollToNewest();
  }

  return (
    <Screen isTab>
      <TabHeader icon="document-text" title={t("common.tabs.notes")} subtitle={subtitle}>
        {mode === "notes" && counts.noteCount > 0 && (
          <IconButton icon="search-outline" label={t("common.search")} onPress={() => setMode("search")} />
        )}
      </TabHeader>
      <SegmentedControl
        label={t("notes.sections")}
        options={[
          { value: "notes", label: t("common.tabs.notes") },
          { value: "todos", label: t("notes.todos.title") },
        ]}
        value={mode === "todos" ? "todos" : "notes"}
        style={styles.control}
        onChange={handleChangeMode}
      />
      {mode === "notes" && (
        <AddField
          serviceFunction={createQuickNote}
          label={t("notes.quickAdd")}
          submitLabel={t("notes.add")}
          value={noteText}
          maxLength={MAX_LENGTH.noteBody}
          style={styles.control}
          setValue={setNoteText}
          onAdded={handleAdded}
        >
          <IconButton icon="create-outline" label={t("notes.new")} onPress={() => openNote({ id: "new" })} />
        </AddField>
      )}
      {mode === "search" && (
        <SearchField
          label={t("notes.search")}
          value={searchText}
          autoFocus
          style={styles.control}
          onChangeText={setSearchText}
          onClose={() => handleChangeMode("notes")}
        />
      )}
      {mode === "todos" ? (
        <>
          <AddField
            serviceFunction={createTodo}
            label={t("notes.todos.quickAdd")}
            submitLabel={t("notes.todos.add")}
            value={todoText}
            maxLength={MAX_LENGTH.todoText}
            style={styles.control}
            setValue={setTodoText}
            onAdded={handleAdded}
          />
          <TodoListHeader openCount={counts.openTodoCount} doneCount={counts.doneTodoCount} />
          <TodoList ref={listRef} />
        </>
      ) : (
        <NoteGrid ref={listRef} searchText={searchText.trim()} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ control: { marginHorizontal: SCREEN_MARGIN, marginBottom: CARD_GAP } });
