import { createAudioPlayer } from "expo-audio";

/** Plays the short sound that marks the end of a Pomodoro phase. */
export function createChime() {
  let player = null;

  return {
    async play() {
      player ??= createAudioPlayer(require("../../assets/sounds/phase_end.wav"));
      await player.seekTo(0);
      player.play();
    },
  };
}
