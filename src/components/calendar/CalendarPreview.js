import { useCallback, useState } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { InlineError } from "@/components/ui/InlineError";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { hasTask, listDefaultCheckedIds } from "@/domain/calendar/importItems";
import { openTab } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { importCalendar } from "@/services/calendar.service";
import { EventList } from "./EventList";
import { FileSummary, formatWarnings } from "./FileSummary";

/** The screen that lists a file's events with check boxes and imports the checked ones. */
export function CalendarPreview({ preview, onChooseFile }) {
  const { t } = useLocale();
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);
  const importAction = useAction(importCalendar, { isExclusive: true });
  const [checkedIds, setCheckedIds] = useState(() => new Set(listDefaultCheckedIds(preview.items)));

  const handleCheck = useCallback((eventIds, isChecked) => {
    setCheckedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      eventIds.forEach((eventId) => (isChecked ? nextIds.add(eventId) : nextIds.delete(eventId)));
      return nextIds;
    });
  }, []);

  async function handleImport() {
    const { isSuccess, value: counts } = await importAction.run(preview, checkedIds);
    if (!isSuccess) return;

    showSnackbar({ message: formatCounts(t, "calendar.result", counts) });
    openTab("/");
  }

  if (preview.items.length === 0) {
    const message = formatWarnings(t, preview.warnings) || t("calendar.empty.message", { fileName: preview.fileName });
    return (
      <Screen>
        <StackHeader title={t("calendar.title")} />
        <EmptyView icon="calendar-clear" title={t("calendar.empty.title")} message={message}>
          <Button label={t("calendar.chooseAnotherFile")} onPress={onChooseFile} />
        </EmptyView>
      </Screen>
    );
  }

  const updatedCount = preview.items.filter((item) => hasTask(item) && checkedIds.has(item.event.id)).length;
  const footer = (
    <>
      <InlineError message={importAction.errorMessage} />
      <Button
        variant={checkedIds.size > 0 ? "solid" : "tinted"}
        label={formatCounts(t, "calendar.submit", { addedCount: checkedIds.size - updatedCount, updatedCount })}
        disabled={importAction.isPending}
        onPress={handleImport}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t("calendar.title")} />
      <EventList
        items={preview.items}
        checkedIds={checkedIds}
        header={<FileSummary preview={preview} onChooseFile={onChooseFile} />}
        onCheck={handleCheck}
      />
    </Screen>
  );
}

/** scope is a text key that has the children add, update, both and none. */
function formatCounts(t, scope, { addedCount, updatedCount }) {
  if (addedCount > 0 && updatedCount > 0) return t(`${scope}.both`, { count: addedCount, updatedCount });
  if (addedCount > 0) return t(`${scope}.add`, { count: addedCount });
  if (updatedCount > 0) return t(`${scope}.update`, { count: updatedCount });
  return t(`${scope}.none`);
}
