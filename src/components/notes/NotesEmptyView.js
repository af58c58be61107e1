import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { openNote } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";

export function NotesEmptyView({ searchText }) {
  const { t } = useLocale();

  if (searchText) {
    return (
      <EmptyView
        icon="search"
        tone="slate"
        title={t("notes.noResults.title")}
        message={t("notes.noResults.message", { searchText })}
      />
    );
  }

  return (
    <EmptyView icon="document-text" title={t("notes.empty.title")} message={t("notes.empty.message")}>
      <Button icon="create-outline" label={t("notes.empty.action")} onPress={() => openNote({ id: "new" })} />
    </EmptyView>
  );
}
