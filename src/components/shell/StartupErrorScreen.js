import { useState } from "react";
import { RecoveryScreen } from "@/components/backup/RecoveryScreen";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { useLocale } from "@/hooks/useLocale";
import { SchemaVersionError } from "@/services/context.service";

/** Shown instead of the routes when the database does not open. The file is never deleted. */
export function StartupErrorScreen({ platform, error, onRetry }) {
  const { t } = useLocale();
  // Recovery is open for one error, so it closes when the start that follows it fails with another.
  const [errorUnderRecovery, setErrorUnderRecovery] = useState(null);
  const isNewerSchema = error instanceof SchemaVersionError;

  return (
    <ScreenFrame>
      <EmptyView
        icon={isNewerSchema ? "arrow-up-circle" : "warning"}
        tone={isNewerSchema ? "accent" : "amber"}
        title={t(isNewerSchema ? "common.startup.newerTitle" : "common.startup.failedTitle")}
        message={t(isNewerSchema ? "common.startup.newerMessage" : "common.startup.failedMessage")}
      >
        <Button icon="refresh" label={t("common.retry")} onPress={onRetry} />
        {!isNewerSchema && (
          <Button variant="plain" label={t("backup.recovery.title")} onPress={() => setErrorUnderRecovery(error)} />
        )}
      </EmptyView>
      {errorUnderRecovery === error && (
        <RecoveryScreen platform={platform} onRecovered={onRetry} onClose={() => setErrorUnderRecovery(null)} />
      )}
    </ScreenFrame>
  );
}
