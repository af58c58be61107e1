import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

/** Android picks in system dialogs (openDialog); iOS picks with a wheel that the app puts in a sheet (Input). */
export function createDateTimePicker() {
  return Platform.OS === "android" ? { openDialog, closeDialog: DateTimePickerAndroid.dismiss } : { Input: WheelInput };
}

/** mode is "date" or "time". Resolves to the chosen Date, or to null when the student cancels. */
function openDialog({ mode, value, minimumDate, maximumDate, uses24HourClock }) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock,
      onValueChange: (_, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

function WheelInput({ mode, value, minimumDate, maximumDate, isDark, label, onChange }) {
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={isDark ? "dark" : "light"}
      accessibilityLabel={label}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}
