import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";

const LABEL_WIDTH = 64;

/** Centers each of labels, [{ text, columnIndex, isEmphasized }], on its column. A label may be wider than a column. */
export function AxisLabels({ labels, columnCount, style }) {
  return (
    <View aria-hidden style={[styles.axis, style]}>
      {labels.map(({ text, columnIndex, isEmphasized }) => (
        <AxisLabel
          key={columnIndex}
          isEmphasized={isEmphasized}
          style={[styles.label, { left: `${((columnIndex + 0.5) / columnCount) * 100}%` }]}
        >
          {text}
        </AxisLabel>
      ))}
    </View>
  );
}

export function AxisLabel({ isEmphasized = false, ...props }) {
  return (
    <Text
      variant="tag"
      weight={isEmphasized ? "bold" : "regular"}
      color={isEmphasized ? "text" : "textSecondary"}
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  axis: { height: 16 },
  label: { position: "absolute", width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: "center" },
});
