import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useStyles, useTheme } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";

/** Three labels share one row, so each shrinks to fit instead of breaking inside its only word. */
const LABEL_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

/** The row of a timer's buttons. leading, main and trailing are each { icon, label, disabled, onPress }. */
export function TimerControls({ leading, main, trailing, tone = "accent" }) {
  const styles = useStyles(createStyles);
  const { primary, onPrimary } = useTheme().tones[tone];
  const isCompact = useIsCompactHeight();

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <SideButton {...leading} />
      <Touchable style={[styles.button, styles.main, { backgroundColor: primary }]} onPress={main.onPress}>
        <Icon name={main.icon} size={22} color={onPrimary} />
        <Text
          {...LABEL_PROPS}
          variant="heading"
          color={onPrimary}
          maxFontSizeMultiplier={isCompact ? 1.1 : 1.3}
          style={styles.mainLabel}
        >
          {main.label}
        </Text>
      </Touchable>
      <SideButton {...trailing} />
    </View>
  );
}

function SideButton({ icon, label, disabled, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable disabled={disabled} style={[styles.button, styles.side]} onPress={onPress}>
      <Icon name={icon} color="text" />
      <Text {...LABEL_PROPS} variant="detail" weight="medium" color="textSecondary" maxFontSizeMultiplier={1.25}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", gap: 10, height: 72 },
    compactRow: { gap: 8, height: 58 },
    button: { alignItems: "center", justifyContent: "center", paddingHorizontal: 4, borderRadius: RADIUS.control },
    main: { flex: 2.4, flexDirection: "row", gap: 8 },
    mainLabel: { flexShrink: 1 },
    side: { flex: 1, gap: 2, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  });
