import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { getPhaseStatus, getRemainingFraction, getRemainingMs } from "@/domain/pomodoro";
import { getStopwatchMs, isStopwatchRunning } from "@/domain/stopwatch";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { ANIMATION_MS } from "@/theme/metrics";
import { useIsForeground } from "./useIsForeground";

/** About a quarter of a point on the dial: smooth to the eye, yet a 25-minute phase redraws only 3 times a second. */
const STEPS_PER_TURN = 4000;
const SWEEP_DURATION_MIN = 24 * 60;

/** Returns a shared value with the fraction of the phase that remains. */
export function usePhaseProgress(timerState) {
  return useTurnCount(timerState, getPhaseMotion);
}

/** Returns a shared value with the fraction of the stopwatch's current minute that has passed. */
export function useStopwatchSweep(timerState) {
  const turnCount = useTurnCount(timerState, getStopwatchMotion);
  return useDerivedValue(() => turnCount.get() % 1);
}

function getPhaseMotion(timerState, nowMs) {
  const startValue = getRemainingFraction(timerState, nowMs);
  if (getPhaseStatus(timerState) !== "running") return { startValue, transitionMs: ANIMATION_MS };
  return { startValue, endValue: 0, durationMs: getRemainingMs(timerState, nowMs) };
}

function getStopwatchMotion(timerState, nowMs) {
  const startValue = getStopwatchMs(timerState, nowMs) / MINUTE_MS;
  if (!isStopwatchRunning(timerState)) return { startValue };
  return { startValue, endValue: startValue + SWEEP_DURATION_MIN, durationMs: SWEEP_DURATION_MIN * MINUTE_MS };
}

/**
 * Animates a number of dial turns on the UI thread, only while the screen is visible. A motion with durationMs runs
 * from startValue to endValue; one without it moves to startValue within transitionMs and stays there.
 */
function useTurnCount(timerState, getMotion) {
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  const [initialValue] = useState(() => getMotion(timerState, Date.now()).startValue);
  const turnCount = useSharedValue(initialValue);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;

      const { startValue, endValue, durationMs = 0, transitionMs = 0 } = getMotion(timerState, Date.now());
      if (durationMs === 0) {
        turnCount.set(withTiming(startValue, { duration: transitionMs }));
        return undefined;
      }

      // Under Reduce Motion the dial still has to tell the time, so it steps once a second.
      const stepCount = isMotionReduced ? durationMs / SECOND_MS : Math.abs(endValue - startValue) * STEPS_PER_TURN;
      const easing = Easing.steps(Math.ceil(stepCount), false);
      turnCount.set(startValue);
      turnCount.set(withTiming(endValue, { duration: durationMs, easing, reduceMotion: ReduceMotion.Never }));
      return () => cancelAnimation(turnCount);
    }, [timerState, getMotion, isForeground, isMotionReduced, turnCount]),
  );

  return turnCount;
}
