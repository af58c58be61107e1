import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { InlineError } from "@/components/ui/InlineError";
import { useLocale } from "@/hooks/useLocale";
import { archiveDamagedDatabase } from "@/services/recovery.service";

/** Confirms continuing with an empty database, for a student who has no snapshot and no backup file. */
export function StartOverView({ platform, onArchived, onCancel }) {
  const { t } = useLocale();
  const [status, setStatus] = useState("idle");

  function handleConfirm() {
    setStatus("pending");
    archiveDamagedDatabase(platform).then(onArchived, () => setStatus("failed"));
  }

  return (
    <EmptyView
      icon="warning"
      tone="amber"
      title={t("backup.recovery.startOver.title")}
      message={t("backup.recovery.startOver.message")}
    >
      <Button
        tone="error"
        label={t("backup.recovery.startOver.confirm")}
        disabled={status === "pending"}
        onPress={handleConfirm}
      />
      <Button variant="plain" label={t("common.cancel")} onPress={onCancel} />
      <InlineError message={status === "failed" && t("common.errors.writeFailed")} />
    </EmptyView>
  );
}
