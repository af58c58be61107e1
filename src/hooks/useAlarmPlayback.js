import { useEffect } from "react";
import { resolveSound } from "@/domain/alarms";
import { usePlatform } from "./useApp";
import { useIsForeground } from "./useIsForeground";

/** Loops sound, unless it is null, while the app is in the foreground. In the background the notification sounds. */
export function useAlarmPlayback(sound, vibrate = false) {
  const { alarmPlayer } = usePlatform();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (sound === null || !isForeground) return undefined;

    const logError = (error) => console.warn(`Playback failed for sound "${sound}"`, error);
    alarmPlayer.start({ sound: resolveSound(sound), vibrate }).catch(logError);
    return () => {
      alarmPlayer.stop().catch(logError);
    };
  }, [alarmPlayer, isForeground, sound, vibrate]);
}
