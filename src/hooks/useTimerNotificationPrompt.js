import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { getPhaseStatus } from "@/domain/pomodoro";
import { useNotificationPrompt } from "./useNotificationPrompt";
import { useTimerState } from "./useTimer";

/** Asks for notifications when the Timer tab first shows a running phase, wherever that phase was started. */
export function useTimerNotificationPrompt() {
  const isFocused = useIsFocused();
  const isRunning = getPhaseStatus(useTimerState()) === "running";
  const promptForNotifications = useEffectEvent(useNotificationPrompt());
  const hasPrompted = useRef(false);

  useEffect(() => {
    if (!isFocused || !isRunning || hasPrompted.current) return;

    hasPrompted.current = true;
    promptForNotifications("timer");
  }, [isFocused, isRunning]);
}
