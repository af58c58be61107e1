import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { AppProviders } from "@/components/shell/AppProviders";
import { createFakeDateTimePicker } from "../fakes/dateTimePicker";
import { createFakePlatform } from "../fakes/platform";
import { createTestContext, readCollection } from "./testContext";

/**
 * Mounts the real routes over real SQLite and a fake device. data seeds the database as in createTestContext, and the
 * other options go to createFakePlatform.
 */
export async function renderApp({ url = "/", data, ...platformOptions } = {}) {
  const platform = createScreenPlatform(platformOptions);
  const context = await createTestContext(data, platform);
  await mountApp(platform, url);

  return {
    platform,
    readCollection: (collection) => readCollection(context, collection),
    /** Kills the app, lets downtimeMs pass and starts it again over the same database and device. */
    async restart({ url: restartUrl = "/", downtimeMs = 0 } = {}) {
      await unmountApp();
      await advanceTime(downtimeMs);
      await mountApp(platform, restartUrl);
    },
  };
}

export function createScreenPlatform(options) {
  return { ...createFakePlatform({ os: Platform.OS, ...options }), dateTimePicker: createFakeDateTimePicker() };
}

export async function mountApp(platform, url = "/") {
  platform.appState.setForeground(true);
  const wrapper = ({ children }) => <AppProviders platform={platform}>{children}</AppProviders>;
  renderRouter("./app", { initialUrl: url, wrapper });
  await flushEffects();
}

export async function unmountApp() {
  screen.unmount();
  await flushEffects();
}

/** Runs the timers due within durationMs and the asynchronous work that they start. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Finishes pending writes, then the renders that they cause, then the queries that those renders start. */
export async function flushEffects() {
  await advanceTime(0);
  await advanceTime(0);
}

export async function setForeground(platform, isForeground) {
  act(() => platform.appState.setForeground(isForeground));
  await flushEffects();
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushEffects();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushEffects();
}

/** Types text and presses Enter. */
export async function submitText(label, text) {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), "submitEditing", { nativeEvent: { text } });
  await flushEffects();
}

/** Answers the open DateTimePrompt on either platform. localDateTime has the form "2027-01-18T09:00". */
export async function pickDateTime({ dateTimePicker }, localDateTime) {
  const date = new Date(localDateTime);
  if (Platform.OS === "ios") {
    fireEvent(screen.getByTestId("date-time-wheel"), "change", date);
    await pressButton("Done");
  }
  while (dateTimePicker.hasOpenDialog?.()) {
    dateTimePicker.answerDialog(date);
    await flushEffects();
  }
}
