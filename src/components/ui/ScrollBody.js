import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SCREEN_MARGIN } from "@/theme/metrics";

/** Space between the focused field and the keyboard, enough for the field's error. */
const KEYBOARD_OFFSET = 64;

/** A screen's scrolling content. It keeps the focused field above the keyboard. */
export function ScrollBody({ contentContainerStyle, ...props }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 } });
