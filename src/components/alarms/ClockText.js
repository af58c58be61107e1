import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/useLocale";

/** A time of day in large digits, with a smaller AM or PM. variant is "alarmTime" or "clock". */
export function ClockText({ instant, variant, color, weight, digitsStyle }) {
  const { formatTimeParts } = useLocale();
  const { digits, period } = formatTimeParts(instant);

  return (
    <View style={styles.row}>
      <Text variant={variant} weight={weight} color={color} isTabular style={digitsStyle}>
        {digits}
      </Text>
      {period && (
        <Text
          variant={variant === "clock" ? "title" : "body"}
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={1.2}
        >
          {period}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "baseline", gap: 4 } });
