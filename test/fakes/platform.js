import { randomUUID } from "node:crypto";
import { createFakeAlarmPlayer } from "./alarmPlayer";
import { createFakeFiles } from "./files";
import { createFakeScheduler } from "./scheduler";
import { createSqliteDevice } from "./sqlite";

const DEFAULT_DEVICE_LOCALE = { languageCodes: ["en"], regionCode: "GB", uses24HourClock: false };

/** The counterpart of createDevicePlatform. Each fake also has the controls that a test needs. */
export function createFakePlatform({ os = "android", permission = "granted", deliveryDelayMs, deviceLocale } = {}) {
  const sqlite = createSqliteDevice();
  const appState = createFakeAppState();
  const launchTimeZone = getTimeZone();

  return {
    sqlite,
    openDatabase: sqlite.openDatabase,
    storage: createFakeStorage(),
    createId: randomUUID,
    getDeviceLocale: () => ({
      ...DEFAULT_DEVICE_LOCALE,
      timeZone: getTimeZone(),
      ...deviceLocale,
    }),
    alarmPlayer: createFakeAlarmPlayer(),
    appState,
    chime: { play: jest.fn(async () => {}) },
    files: createFakeFiles(sqlite),
    haptics: { playImpact: jest.fn(async () => {}), playSuccess: jest.fn(async () => {}) },
    keepAwake: createFakeKeepAwake(),
    runtime: { hasStaleTimeZone: () => getTimeZone() !== launchTimeZone, reload: jest.fn(async () => {}) },
    scheduler: createFakeScheduler({ os, permission, deliveryDelayMs, appState }),
    setColorScheme: jest.fn(),
  };
}

function getTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function createFakeStorage() {
  const items = new Map();

  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFakeAppState() {
  const listeners = new Set();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(value) {
      isForeground = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createFakeKeepAwake() {
  const tags = new Set();

  return {
    activate: async (tag) => void tags.add(tag),
    deactivate: async (tag) => void tags.delete(tag),
    isScreenKeptOn: () => tags.size > 0,
  };
}
