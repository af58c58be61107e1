import { useContext, useEffect } from "react";
import { isRequestCurrent } from "@/domain/alarmRequests";
import { RING_TIMEOUT_MS } from "@/domain/alarms";
import { syncNotifications } from "@/services/notifications.service";
import { selectIsRinging } from "@/store/ring.store";
import { openTab, openTask } from "./navigation";
import { AppContext } from "./useApp";

/** Schedules every notification again at start, and acts on the scheduler's events. */
export function useNotificationRouting() {
  const { context, stores } = useContext(AppContext);

  useEffect(() => {
    syncNotifications(context, { shouldRescheduleAll: true });

    return context.platform.scheduler.subscribe((event) => {
      if (event.request.kind === "alarm") handleAlarmEvent(stores, event);
      if (event.type === "opened") openRequestScreen(stores, event.request);
    });
  }, [context, stores]);
}

function handleAlarmEvent(stores, { type, request, deliveredAtMs }) {
  const { startRing, stopRing, snoozeRing, dismissRing } = stores.ring.getState();
  const { alarmId } = request.data;
  const alarm = stores.alarms.getState().alarms.find(({ id }) => id === alarmId);
  const hasTimedOut = Date.now() - deliveredAtMs >= RING_TIMEOUT_MS;

  if (!alarm || type === "stopped") stopRing(alarmId);
  else if (type === "snooze") snoozeRing(alarm);
  else if (type === "dismiss") dismissRing(alarm);
  else if (hasTimedOut) stopRing(alarmId);
  else if (type === "received" || isRequestCurrent(request, alarm)) startRing(alarm, deliveredAtMs);
}

function openRequestScreen(stores, { kind, data }) {
  if (selectIsRinging(stores.ring.getState())) return;

  // A sheet or dialog is a modal window, which would stay above the new screen.
  stores.overlays.getState().closeOverlays();
  if (kind === "reminder") openTask(data.taskId);
  else openTab(kind === "timer" ? "/timer" : "/alarms");
}
