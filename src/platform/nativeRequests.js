import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { VIBRATION_PATTERN } from "@/domain/alarms";
import { getFireTimeMs, parseDate, parseTime } from "@/domain/triggers";

const { AndroidAudioUsage, AndroidImportance, SchedulableTriggerInputTypes: TriggerType } = Notifications;

const ALARM_CATEGORY = "alarm";

/** A request travels whole in its notification's data, so that a sync and the Android module can read it back. */
export function parseNativeRequest(nativeRequest) {
  return JSON.parse(nativeRequest.content.data.request);
}

/**
 * Returns schedule(request, t), which replaces any pending request with the same identifier. t translates the names of
 * Android's channels and the alarm's buttons.
 */
export function createRequestScheduler() {
  const definitions = new Map();

  /** Calls register(id, definition) only for a new definition, because each call is a round trip to the system. */
  async function registerDefinition(register, id, definition) {
    if (definitions.get(id) === JSON.stringify(definition)) return;
    await register(id, definition);
    definitions.set(id, JSON.stringify(definition));
  }

  return async function scheduleRequest(request, t) {
    const trigger = toNativeTrigger(request.trigger);
    if (Platform.OS === "android") {
      const { id, ...channel } = buildChannel(request, t);
      await registerDefinition(Notifications.setNotificationChannelAsync, id, channel);
      trigger.channelId = id;
    }
    if (request.kind === "alarm") {
      await registerDefinition(Notifications.setNotificationCategoryAsync, ALARM_CATEGORY, buildAlarmActions(t));
    }
    await Notifications.scheduleNotificationAsync({
      identifier: request.identifier,
      content: buildContent(request),
      trigger,
    });
  };
}

/** Returns a bundled file name, or undefined for the system's default sound. */
function getSoundFile({ kind, data }) {
  return { alarm: `${data.sound}.wav`, timer: "phase_end.wav" }[kind];
}

// The content has no vibrate field: expo-notifications inverts it, and the channel decides anyway.
function buildContent(request) {
  return {
    title: request.title,
    body: request.body,
    sound: getSoundFile(request) ?? true,
    data: { request: JSON.stringify(request) },
    // A student who studies or sleeps with an iOS Focus on still needs these two.
    ...(["alarm", "timer"].includes(request.kind) && { interruptionLevel: "timeSensitive" }),
    ...(request.kind === "alarm" && { categoryIdentifier: ALARM_CATEGORY }),
  };
}

/** A channel's sound and vibration are fixed when it is created, so each pair of them has its own alarm channel. */
function buildChannel(request, t) {
  const { kind, data } = request;
  const sound = getSoundFile(request);
  if (kind !== "alarm") {
    return { id: kind, name: t(`ring.channels.${kind}`), importance: AndroidImportance.HIGH, ...(sound && { sound }) };
  }

  return {
    id: data.vibrate ? `alarm-${data.sound}-vibrate` : `alarm-${data.sound}`,
    name: t(data.vibrate ? "ring.channels.vibratingAlarm" : "ring.channels.alarm", {
      sound: t(`alarms.sounds.${data.sound}`),
    }),
    importance: AndroidImportance.HIGH,
    sound,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    enableVibrate: data.vibrate,
    ...(data.vibrate && { vibrationPattern: VIBRATION_PATTERN }),
  };
}

function buildAlarmActions(t) {
  // The Android module handles the buttons itself. On iOS only JavaScript can, so they open the app.
  const options = { opensAppToForeground: Platform.OS === "ios" };
  return [
    { identifier: "snooze", buttonTitle: t("ring.snooze"), options },
    { identifier: "dismiss", buttonTitle: t("ring.dismiss"), options },
  ];
}

function toNativeTrigger(trigger) {
  // Android has no calendar trigger. The module recomputes a wallClock alarm's instant when the time zone changes.
  if (trigger.type === "instant" || (trigger.type === "wallClock" && Platform.OS === "android")) {
    return { type: TriggerType.DATE, date: getFireTimeMs(trigger) };
  }

  const { hour, minute, second } = parseTime(trigger.time);
  if (trigger.type === "wallClock")
    return { type: TriggerType.CALENDAR, ...parseDate(trigger.date), hour, minute, second };
  if (trigger.type === "daily") return { type: TriggerType.DAILY, hour, minute };
  // expo-notifications numbers weekdays from 1 (Sunday); weekdayIndex starts at 0 (Monday).
  return { type: TriggerType.WEEKLY, weekday: ((trigger.weekdayIndex + 1) % 7) + 1, hour, minute };
}
