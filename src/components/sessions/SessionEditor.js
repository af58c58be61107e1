import { Keyboard, StyleSheet } from "react-native";
import { LapTable } from "@/components/timer/LapTable";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StackHeader } from "@/components/ui/StackHeader";
import { closeScreen } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useDeleteSession } from "@/hooks/useDeleteSession";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useLocale } from "@/hooks/useLocale";
import { useSessionDraft } from "@/hooks/useSessionDraft";
import { saveSession } from "@/services/sessions.service";
import { CARD_GAP, SCREEN_MARGIN } from "@/theme/metrics";
import { DurationCard } from "./DurationCard";
import { OverlapNotice } from "./OverlapNotice";
import { SessionFields } from "./SessionFields";

export function SessionEditor({ session, laps, isNew }) {
  const { t } = useLocale();
  const form = useSessionDraft(session, isNew);
  const save = useAction(saveSession, { isExclusive: true });
  const deletion = useDeleteSession({ isExclusive: true });
  const allowExit = useDiscardGuard(form.hasChanges);
  const getSaveError = (field) => (save.errorField === field ? save.errorMessage : null);

  function closeOnSuccess({ isSuccess }) {
    if (!isSuccess) return;
    allowExit();
    closeScreen("/stats");
  }

  async function handleSave() {
    // The keyboard would cover an error below the fields.
    Keyboard.dismiss();
    closeOnSuccess(await save.run(session, form.changes));
  }

  async function handleDelete() {
    closeOnSuccess(await deletion.run(session.id));
  }

  /** Returns a change handler that also clears the error of the last save. */
  function createChangeHandler(setValue) {
    return (value) => {
      save.clearError();
      setValue(value);
    };
  }

  return (
    <Screen>
      <StackHeader title={t(isNew ? "stats.editor.newTitle" : "stats.editor.title")}>
        <Button size="small" label={t("common.save")} disabled={save.isPending} onPress={handleSave} />
      </StackHeader>
      <InlineError message={getSaveError(null) ?? deletion.errorMessage} style={styles.error} />
      <ScrollBody>
        <DurationCard
          fields={form.durationFields}
          hasSeconds={session.durationSec % 60 !== 0}
          errorMessage={getSaveError("durationSec")}
          onChange={createChangeHandler(form.setDurationFields)}
        />
        <InlineError message={getSaveError("endedAt")} style={styles.timingError} />
        <SessionFields
          draft={form.draft}
          style={styles.group}
          onTaskChange={form.setTaskId}
          onDateChange={createChangeHandler(form.setStartDate)}
          onTimeChange={createChangeHandler(form.setStartTime)}
        />
        {(isNew || form.hasTimingChanges) && <OverlapNotice draft={form.draft} style={styles.group} />}
        {laps.length > 0 && (
          <>
            <SectionHeader title={t("stats.editor.laps")} detail={String(laps.length)} />
            <LapTable laps={laps} />
          </>
        )}
        {!isNew && (
          <RowGroup style={styles.group}>
            <ListRow icon="trash-outline" tone="error" label={t("stats.editor.delete")} onPress={handleDelete} />
          </RowGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SCREEN_MARGIN },
  timingError: { paddingTop: CARD_GAP, paddingBottom: 0 },
  group: { marginTop: CARD_GAP },
});
