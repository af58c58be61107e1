import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform, Vibration } from "react-native";
import { VIBRATION_PATTERN } from "@/domain/alarms";
import { createQueue } from "@/domain/queue";

// Android plays the copies in res/raw. Metro drops the dead branch, which keeps 5 MB of assets out of that build.
const SOUND_SOURCES =
  Platform.OS === "android"
    ? {}
    : {
        bells: require("../../assets/sounds/bells.wav"),
        chime: require("../../assets/sounds/chime.wav"),
        marimba: require("../../assets/sounds/marimba.wav"),
        pulse: require("../../assets/sounds/pulse.wav"),
        sunrise: require("../../assets/sounds/sunrise.wav"),
      };

/**
 * Loops an alarm's sound and vibration. On Android, expo-audio reaches only the media stream, which is often muted, so
 * the alarmRing module plays on the alarm stream. alarmRing is null elsewhere.
 */
export function createAlarmPlayer(alarmRing) {
  const output = alarmRing ?? createAudioOutput();
  // A stop must not overtake the start before it.
  const enqueue = createQueue();

  return {
    start({ sound, vibrate }) {
      if (vibrate) Vibration.vibrate(VIBRATION_PATTERN, true);
      return enqueue(() => output.startPlayback(sound));
    },
    stop() {
      Vibration.cancel();
      return enqueue(() => output.stopPlayback());
    },
  };
}

function createAudioOutput() {
  let player = null;

  return {
    async startPlayback(sound) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" });
      // Otherwise a pause deactivates the audio session 100 ms later, which can silence the next alarm as it starts.
      player = createAudioPlayer(SOUND_SOURCES[sound], { keepAudioSessionActive: true });
      player.loop = true;
      player.play();
    },
    stopPlayback() {
      player?.pause();
      player?.remove();
      player = null;
    },
  };
}
