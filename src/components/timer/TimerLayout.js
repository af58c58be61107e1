import { ScrollView, StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "@/theme/metrics";
import { SavedSessionCard } from "./SavedSessionCard";

/** children scroll when they do not fit, while controls stay within thumb reach. */
export function TimerLayout({ controls, children }) {
  return (
    <>
      {/* The task picker is a descendant. By default, a tap on a search result would only dismiss the keyboard. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SavedSessionCard />
        {children}
      </ScrollView>
      <View style={styles.controls}>{controls}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
});
