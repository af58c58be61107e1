import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "./Icon";

/** An icon on a solid rounded square. */
export function IconTile({ icon, tone = "accent", size = 40 }) {
  const { primary, onPrimary } = useTheme().tones[tone];

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor: primary }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
