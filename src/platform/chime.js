import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

/** Plays the short sound that marks the end of a Pomodoro phase. */
export function createChime() {
  let player = null;

  return {
    async play() {
      // With no mode set, expo-audio interrupts other apps' music. The mode is global and alarms set their own, so it
      // is set before each play. A phone on silent, as in a library, stays silent.
      await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: false });
      player ??= createAudioPlayer(require("../../assets/sounds/phase_end.wav"));
      await player.seekTo(0);
      player.play();
    },
  };
}
