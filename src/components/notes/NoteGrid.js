import { FlashList } from "@shopify/flash-list";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions } from "react-native";
import { QueryView } from "@/components/ui/QueryView";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { listNotes } from "@/services/notes.service";
import { CARD_GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/theme/metrics";
import { NoteActionsSheet } from "./NoteActionsSheet";
import { formatUpdatedAt } from "./noteAppearance";
import { NoteCard } from "./NoteCard";
import { NotesEmptyView } from "./NotesEmptyView";

const TOPICS = ["notes"];

/** ref receives { scrollToNewest }. */
export function NoteGrid({ searchText, ref }) {
  const locale = useLocale();
  const nowMs = useCurrentTime();
  const columnCount = getColumnCount(useWindowDimensions());
  const query = usePagedQuery(listNotes, { searchText }, TOPICS);
  const listRef = useRef(null);
  const [selectedNoteId, setSelectedNoteId] = useState(null);
  const selectedNote = query.data?.find((note) => note.id === selectedNoteId);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

  useImperativeHandle(ref, () => ({
    scrollToNewest() {
      // The newest note follows the last pinned one.
      const pinnedCount = query.data?.filter((note) => note.pinned).length ?? 0;
      listRef.current?.scrollToIndex({ index: Math.max(0, pinnedCount - 1) });
    },
  }));

  function renderNote({ item }) {
    const updatedLabel = formatUpdatedAt(locale, item.updatedAt, nowMs);
    return <NoteCard {...item} updatedLabel={updatedLabel} onShowActions={setSelectedNoteId} />;
  }

  return (
    <>
      <QueryView query={query}>
        {(notes) =>
          notes.length === 0 ? (
            <NotesEmptyView searchText={searchText} />
          ) : (
            <FlashList
              ref={listRef}
              data={notes}
              numColumns={columnCount}
              keyExtractor={(note) => note.id}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.grid}
              renderItem={renderNote}
              onScrollBeginDrag={Keyboard.dismiss}
              onEndReached={query.loadNextPage}
            />
          )
        }
      </QueryView>
      {selectedNote && <NoteActionsSheet note={selectedNote} onClose={() => setSelectedNoteId(null)} />}
    </>
  );
}

/** Two columns on a phone, three on a tablet, and one when large text would leave a word or two per line. */
function getColumnCount({ width, fontScale }) {
  const scaledWidth = Math.min(width, MAX_CONTENT_WIDTH) / fontScale;
  if (scaledWidth < 260) return 1;
  return scaledWidth < 560 ? 2 : 3;
}

const styles = StyleSheet.create({ grid: { paddingHorizontal: SCREEN_MARGIN - CARD_GAP / 2 } });
