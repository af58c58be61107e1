import { StyleSheet, View } from "react-native";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { ACCENTS } from "@/theme/colors";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const SWATCH_ROWS = [ACCENTS.slice(0, 5), ACCENTS.slice(5)];

/** Picks one of ACCENTS. label is the accessible name of the group. */
export function SwatchPicker({ label, value, onChange }) {
  const { t } = useLocale();
  const { tones } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {SWATCH_ROWS.map((accents) => (
        <View key={accents[0]} style={styles.row}>
          {accents.map((accent) => (
            <Touchable
              key={accent}
              role="radio"
              aria-label={t(`common.colors.${accent}`)}
              aria-checked={accent === value}
              hitSlop={2}
              style={[styles.swatch, { backgroundColor: tones[accent].primary }]}
              onPress={() => onChange(accent)}
            >
              {accent === value && <Icon name="checkmark" size={22} color={tones[accent].onPrimary} />}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 10 },
  row: { flexDirection: "row", justifyContent: "space-between" },
  swatch: { width: 44, height: 44, borderRadius: 14, alignItems: "center", justifyContent: "center" },
});
