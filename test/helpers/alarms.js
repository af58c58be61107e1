import { syncNotifications } from "@/services/notifications.service";
import { createFakePlatform } from "../fakes/platform";
import { createTestContext } from "./testContext";

export const MONDAY = 0b0000001;
export const MONDAY_TO_FRIDAY = 0b0011111;

/** Like createTestContext, after the sync that the app runs at start. */
export async function createSyncedContext(data, platformOptions) {
  const context = await createTestContext(data, createFakePlatform(platformOptions));
  await syncNotifications(context, { shouldRescheduleAll: true });
  return context;
}

export async function listPendingIdentifiers({ platform }) {
  return (await platform.scheduler.listScheduled()).map((request) => request.identifier).sort();
}

export function listDeliveredIdentifiers({ platform }) {
  return platform.scheduler.deliveredRequests.map((request) => request.identifier);
}

/** Runs the timers up to dateTime, which is local unless it has an offset. */
export function advanceTo(dateTime) {
  return jest.advanceTimersByTimeAsync(new Date(dateTime) - Date.now());
}
