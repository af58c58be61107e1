import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { findOverlappingSession } from "@/services/sessions.service";

const TOPICS = ["sessions"];

/** Warns without blocking the save, because a session can fall within a pause of another. */
export function OverlapNotice({ draft: { id, startedAt, endedAt }, style }) {
  const { t, formatTime } = useLocale();
  const { data: overlap } = useServiceQuery(findOverlappingSession, { id, startedAt, endedAt }, TOPICS);
  if (!overlap) return null;

  const times = { start: formatTime(overlap.startedAt), end: formatTime(overlap.endedAt) };
  return (
    <Notice
      icon="copy"
      tone="amber"
      title={t("stats.editor.overlapTitle")}
      message={t("stats.editor.overlapMessage", times)}
      style={style}
    />
  );
}
