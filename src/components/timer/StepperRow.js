import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";

const MIN_LABEL_WIDTH = 100;

/** A row of a RowGroup with a Stepper, which moves below its label when large text needs the width. */
export function StepperRow({ label, ...stepperProps }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <Text style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>{label}</Text>
      <Stepper label={label} {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
