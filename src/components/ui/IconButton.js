import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  plain: { background: null, foreground: "textSecondary" },
  tinted: { background: "container", foreground: "primary" },
  solid: { background: "primary", foreground: "onPrimary" },
};

/** label is the accessible name. */
export function IconButton({ icon, label, variant = "plain", color, iconSize = 22, style, ...props }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor: colors[background] }, style]} {...props}>
      <Icon name={icon} size={iconSize} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.card,
    alignItems: "center",
    justifyContent: "center",
  },
});
