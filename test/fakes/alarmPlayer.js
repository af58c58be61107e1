export function createFakeAlarmPlayer() {
  let playback = null;

  return {
    async start({ sound, vibrate }) {
      playback = { sound, vibrate };
    },
    async stop() {
      playback = null;
    },

    /** Returns { sound, vibrate } while something plays, and otherwise null. */
    getPlayback: () => playback,
  };
}
