import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "@/hooks/useTheme";

/** A decorative Ionicons glyph. color is a key of the theme's colors, or a value taken from a tone. */
export function Icon({ name, size = 20, color = "textSecondary", style }) {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
}
