import { StyleSheet } from "react-native";
import { useStyles } from "@/hooks/useTheme";
import { IconButton } from "./IconButton";

/** The floating action button. Pass it to Screen's fab prop. */
export function Fab({ label, onPress }) {
  const styles = useStyles(createStyles);

  return <IconButton variant="solid" icon="add" iconSize={28} label={label} style={styles.fab} onPress={onPress} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    fab: { width: 56, height: 56, borderRadius: 18, alignSelf: "flex-end", boxShadow: `0 6px 16px ${colors.shadow}40` },
  });
