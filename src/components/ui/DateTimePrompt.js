import { startOfMinute } from "date-fns/startOfMinute";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAppStore, usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";

/**
 * Opens the native picker while mounted: system dialogs on Android, a sheet on iOS.
 *
 * Props: title, mode ("date", "time" or "datetime"), value (a Date), optional minimumDate and maximumDate,
 * onSelect(date) and onClose, which follows both a choice and a cancellation.
 */
export function DateTimePrompt({ onSelect, onClose, ...props }) {
  const Prompt = usePlatform().dateTimePicker.openDialog ? DialogPrompt : SheetPrompt;

  function handleSelect(date) {
    onClose();
    onSelect(startOfMinute(date));
  }

  return <Prompt {...props} onSelect={handleSelect} onClose={onClose} />;
}

function DialogPrompt({ mode, value, minimumDate, maximumDate, onSelect, onClose }) {
  const { dateTimePicker, getDeviceLocale } = usePlatform();
  const registerSheet = useAppStore("overlays", (state) => state.registerSheet);

  const runDialogs = useEffectEvent(async () => {
    async function openDialog(options) {
      const unregister = registerSheet({
        id: "date-time-dialog",
        close: () => dateTimePicker.closeDialog(options.mode),
      });
      const date = await dateTimePicker.openDialog({ ...options, uses24HourClock: getDeviceLocale().uses24HourClock });
      unregister();
      return date;
    }

    let date = await openDialog({ mode: mode === "time" ? "time" : "date", value, minimumDate, maximumDate });
    // Cancelling the second dialog picks only the date, which keeps the time of value.
    if (date && mode === "datetime") date = (await openDialog({ mode: "time", value: date })) ?? date;

    if (date) onSelect(date);
    else onClose();
  });

  useEffect(() => {
    runDialogs();
  }, []);

  return null;
}

function SheetPrompt({ title, value, onSelect, onClose, ...inputProps }) {
  const { t } = useLocale();
  const { isDark } = useTheme();
  const { Input } = usePlatform().dateTimePicker;
  const [date, setDate] = useState(value);

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.input}>
        <Input {...inputProps} label={title} value={date} isDark={isDark} onChange={setDate} />
      </View>
      <Button label={t("common.done")} onPress={() => onSelect(date)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ input: { alignItems: "center" } });
