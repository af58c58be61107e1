import { Platform, View } from "react-native";

/** As in the library, a "date" picker keeps the time of its value, and a "time" picker keeps the date. */
function applyChoice(mode, value, choice) {
  const day = mode === "time" ? value : choice;
  const time = mode === "date" ? value : choice;
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), time.getHours(), time.getMinutes());
}

function WheelInput({ mode, value, onChange }) {
  return <View testID="date-time-wheel" onChange={(choice) => onChange(applyChoice(mode, value, choice))} />;
}

export function createFakeDateTimePicker() {
  if (Platform.OS === "ios") return { Input: WheelInput };

  let dialog = null;

  /** choice is a Date, or null to cancel. */
  function answerDialog(choice) {
    const { mode, value, resolve } = dialog;
    dialog = null;
    resolve(choice && applyChoice(mode, value, choice));
  }

  return {
    openDialog: (options) =>
      new Promise((resolve) => {
        dialog = { ...options, resolve };
      }),
    closeDialog: () => answerDialog(null),
    hasOpenDialog: () => dialog !== null,
    answerDialog,
  };
}
