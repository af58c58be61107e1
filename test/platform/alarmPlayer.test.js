import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";
import { createAlarmPlayer } from "@/platform/alarmPlayer";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), remove: jest.fn() })),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const getAudioPlayer = () => createAudioPlayer.mock.results[0].value;

beforeEach(() => jest.clearAllMocks());

test("without the module, expo-audio loops the sound in silent mode", async () => {
  await createAlarmPlayer(null).start({ sound: "bells", vibrate: false });

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: "doNotMix" });
  expect(getAudioPlayer().loop).toBe(true);
  expect(getAudioPlayer().play).toHaveBeenCalled();
});

test("with the module, expo-audio is not used", async () => {
  const alarmRing = { startPlayback: jest.fn() };

  await createAlarmPlayer(alarmRing).start({ sound: "bells", vibrate: false });

  expect(alarmRing.startPlayback).toHaveBeenCalledWith("bells");
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test.each([
  [true, [[[0, 700, 900], true]]],
  [false, []],
])("with vibrate %s, Vibration.vibrate receives %j", async (vibrate, expectedCalls) => {
  await createAlarmPlayer(null).start({ sound: "bells", vibrate });

  expect(Vibration.vibrate.mock.calls).toEqual(expectedCalls);
});

test("a stop straight after a start leaves no sound or vibration", async () => {
  const alarmPlayer = createAlarmPlayer(null);

  await Promise.all([alarmPlayer.start({ sound: "bells", vibrate: true }), alarmPlayer.stop()]);

  expect(getAudioPlayer().pause).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});
