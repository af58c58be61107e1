import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { CategoryTag } from "@/components/tasks/CategoryTag";
import { IconLabel } from "@/components/tasks/IconLabel";
import { IconButton } from "@/components/ui/IconButton";
import { Tag } from "@/components/ui/Tag";
import { useLocale } from "@/hooks/useLocale";
import { CARD_GAP } from "@/theme/metrics";
import { DueDetail } from "./DueDetail";
import { PlanRowFrame } from "./PlanRowFrame";

export const TodayTaskRow = memo(function TodayTaskRow({ task, minutes, shortMin, isFirst, isLast, nowMs, onFocus }) {
  const { t, formatMinutes } = useLocale();
  const focusButton = (
    <IconButton
      icon="play"
      iconSize={20}
      variant="tinted"
      label={t("plan.focusOn", { title: task.title })}
      onPress={() => onFocus(task.id)}
    />
  );

  return (
    <PlanRowFrame task={task} isFirst={isFirst} isLast={isLast} action={focusButton}>
      <CategoryTag categoryId={task.categoryId} />
      <DueDetail prefix={minutes > 0 ? formatMinutes(minutes) : null} dueAt={task.dueAt} nowMs={nowMs} />
      <ShortfallTag shortMin={shortMin} />
    </PlanRowFrame>
  );
});

export const DayTaskRow = memo(function DayTaskRow({ task, minutes, isDue, shortMin, isFirst, isLast }) {
  const { t, formatMinutes, formatTime } = useLocale();

  return (
    <PlanRowFrame task={task} isFirst={isFirst} isLast={isLast} value={minutes > 0 ? formatMinutes(minutes) : null}>
      {isDue && <Deadline label={t("plan.dueAt", { time: formatTime(task.dueAt) })} shortMin={shortMin} />}
    </PlanRowFrame>
  );
});

export const ShortfallRow = memo(function ShortfallRow({ task, shortMin, isFirst, isLast, nowMs }) {
  const { formatDateTime } = useLocale();

  return (
    <View style={isFirst && styles.firstShortfall}>
      <PlanRowFrame task={task} isFirst={isFirst} isLast={isLast}>
        <Deadline label={formatDateTime(task.dueAt, nowMs)} shortMin={shortMin} />
      </PlanRowFrame>
    </View>
  );
});

function Deadline({ label, shortMin }) {
  return (
    <>
      <IconLabel icon="flag" iconColor="primary" text={label} />
      <ShortfallTag shortMin={shortMin} />
    </>
  );
}

function ShortfallTag({ shortMin }) {
  const { t, formatMinutes } = useLocale();

  return shortMin ? <Tag tone="amber" label={t("plan.shortfall.tag", { duration: formatMinutes(shortMin) })} /> : null;
}

const styles = StyleSheet.create({ firstShortfall: { marginTop: CARD_GAP } });
