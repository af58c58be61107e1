import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { useLocale } from "@/hooks/useLocale";
import { SchemaVersionError } from "@/services/context.service";

/** Shown instead of the routes when the database does not open. The file is never deleted. */
export function StartupErrorScreen({ error, onRetry }) {
  const { t } = useLocale();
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
      </EmptyView>
    </ScreenFrame>
  );
}
