import { router } from "expo-router";
import { useEffect } from "react";
import { syncNotifications } from "@/services/notifications.service";
import { useServiceContext } from "./useApp";
import { openTab } from "./navigation";

/** Schedules every notification again at start, and opens the screen that a tapped notification belongs to. */
export function useNotificationRouting() {
  const context = useServiceContext();

  useEffect(() => {
    syncNotifications(context, { shouldRescheduleAll: true });

    return context.platform.scheduler.subscribe(({ type, request }) => {
      if (type !== "opened") return;
      if (request.kind === "timer") openTab("/timer");
      if (request.kind === "notice") openTab("/alarms");
      if (request.kind === "reminder") router.navigate({ pathname: "/task/[id]", params: { id: request.data.taskId } });
    });
  }, [context]);
}
