import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { useTimerState } from "@/hooks/useTimer";
import { listStopwatchLaps } from "@/services/stopwatch.service";
import { LapTable } from "./LapTable";
import { StopwatchControls } from "./StopwatchControls";
import { StopwatchDial, StopwatchHeader } from "./StopwatchFace";
import { TimerLayout } from "./TimerLayout";

const TOPICS = ["stopwatch"];

export function StopwatchView() {
  const { t } = useLocale();
  const timerState = useTimerState();
  const { data: laps, error, reload } = useServiceQuery(listStopwatchLaps, {}, TOPICS);
  const lapCount = laps?.length ?? 0;
  // A stopwatch that has not started has no laps, so its dial need not wait for the query.
  const hasDial = timerState.stopwatchStartedAt === null || laps?.length === 0;

  return (
    <>
      {!hasDial && <StopwatchHeader timerState={timerState} />}
      <TimerLayout controls={<StopwatchControls timerState={timerState} lapCount={lapCount} />}>
        {hasDial && <StopwatchDial timerState={timerState} />}
        {!hasDial && lapCount > 0 && <LapTable laps={laps} />}
        {error && (
          <>
            <InlineError message={t("timer.laps.loadFailed")} />
            <Button variant="plain" icon="refresh" label={t("common.retry")} onPress={reload} />
          </>
        )}
      </TimerLayout>
    </>
  );
}
