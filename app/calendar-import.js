import { useState } from "react";
import { CalendarIntro } from "@/components/calendar/CalendarIntro";
import { CalendarPreview } from "@/components/calendar/CalendarPreview";
import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackHeader } from "@/components/ui/StackHeader";
import { useAction } from "@/hooks/useAction";
import { useLocale } from "@/hooks/useLocale";
import { pickCalendarFile, previewCalendar } from "@/services/calendar.service";

export default function CalendarImportScreen() {
  const { t } = useLocale();
  const [preview, setPreview] = useState(null);
  const pickAction = useAction(pickCalendarFile, { isExclusive: true });
  const previewAction = useAction(previewCalendar, { isExclusive: true });

  async function handleChooseFile() {
    const { isSuccess, value: file } = await pickAction.run();
    const isCancelled = isSuccess && file === null;
    if (isCancelled) return;

    setPreview(null);
    if (!isSuccess) return;

    const result = await previewAction.run(file, t("calendar.untitled"));
    if (result.isSuccess) setPreview(result.value);
  }

  if (preview) return <CalendarPreview key={preview.id} preview={preview} onChooseFile={handleChooseFile} />;

  const footer = (
    <>
      <InlineError message={pickAction.errorMessage ?? previewAction.errorMessage} />
      <Button
        icon="document-outline"
        label={t(previewAction.isPending ? "calendar.reading" : "calendar.chooseFile")}
        disabled={previewAction.isPending}
        onPress={handleChooseFile}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t("calendar.title")} />
      {previewAction.isPending ? <Skeleton /> : <CalendarIntro />}
    </Screen>
  );
}
