import { openNewSession } from "@/components/sessions/sessionLinks";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { Notice } from "@/components/ui/Notice";
import { openTab } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";

/** Shown until the first session. isCompact makes it a card, for below the tiles, instead of a whole screen. */
export function StatsEmptyView({ isCompact = false }) {
  const { t } = useLocale();
  const Container = isCompact ? Notice : EmptyView;
  const size = isCompact ? "small" : "medium";

  return (
    <Container icon="stats-chart" tone="accent" title={t("stats.empty.title")} message={t("stats.empty.message")}>
      <Button size={size} icon="timer-outline" label={t("stats.empty.action")} onPress={() => openTab("/timer")} />
      <Button size={size} variant="plain" label={t("stats.sessions.add")} onPress={() => openNewSession()} />
    </Container>
  );
}
