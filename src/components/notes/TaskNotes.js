import { StyleSheet, View } from "react-native";
import { RowGroup } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { openNote } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { useTheme } from "@/hooks/useTheme";
import { listTaskNotes } from "@/services/notes.service";
import { getNoteTone } from "./noteAppearance";

const TOPICS = ["notes"];

/** The section of the task editor that lists the notes of a saved task, with its header. */
export function TaskNotes({ taskId }) {
  const { t } = useLocale();
  const query = useServiceQuery(listTaskNotes, { taskId }, TOPICS);

  return (
    <View>
      <SectionHeader title={t("common.tabs.notes")} detail={query.data?.length} />
      <QueryView query={query} skeleton={null}>
        {(notes) => (
          <RowGroup>
            {notes.map((note) => (
              <NoteRow key={note.id} note={note} />
            ))}
            <ListRow tone="accent" icon="add" label={t("notes.add")} onPress={() => openNote({ id: "new", taskId })} />
          </RowGroup>
        )}
      </QueryView>
    </View>
  );
}

function NoteRow({ note }) {
  const { t } = useLocale();
  const { primary } = getNoteTone(useTheme(), note.color);

  return (
    <Touchable style={styles.row} onPress={() => openNote({ id: note.id })}>
      <Icon name="document-text-outline" color={primary} />
      <View style={styles.labels}>
        <Text numberOfLines={1}>{note.title || t("notes.untitled")}</Text>
        {note.excerpt ? (
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {note.excerpt}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={17} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 50, paddingLeft: 16, paddingRight: 14 },
  labels: { flex: 1, paddingVertical: 10 },
});
