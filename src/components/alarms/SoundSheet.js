import { useEffect, useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ChoiceList } from "@/components/ui/ChoiceSheet";
import { ALARM_SOUNDS } from "@/domain/alarms";
import { useAlarmPlayback } from "@/hooks/useAlarmPlayback";
import { usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";

/** Choosing a sound plays it, and choosing it again stops it. */
export function SoundSheet({ sound, onSelect, onClose }) {
  const { t } = useLocale();
  const { appState } = usePlatform();
  const [playingSound, setPlayingSound] = useState(null);
  useAlarmPlayback(playingSound);

  // A preview must not resume by itself when the student returns to the app.
  useEffect(() => appState.subscribe(() => setPlayingSound(null)), [appState]);

  function handleSelect(selectedSound) {
    setPlayingSound(selectedSound === playingSound ? null : selectedSound);
    onSelect(selectedSound);
  }

  const options = ALARM_SOUNDS.map((value) => ({
    value,
    label: t(`alarms.sounds.${value}`),
    detail: t(value === playingSound ? "alarms.soundPlaying" : `alarms.soundDetails.${value}`),
  }));

  return (
    <BottomSheet title={t("alarms.sound")} onClose={onClose}>
      <ChoiceList options={options} value={sound} onSelect={handleSelect} />
      <Button label={t("common.done")} onPress={onClose} />
    </BottomSheet>
  );
}
