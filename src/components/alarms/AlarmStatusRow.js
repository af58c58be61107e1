import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useStyles } from "@/hooks/useTheme";

/** A tinted row that reports a snooze or a pause, with the action that ends it. */
export function AlarmStatusRow({ icon, message, actionLabel, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color="onContainer" />
      <Text variant="detail" weight="medium" color="onContainer" style={styles.message}>
        {message}
      </Text>
      <Button variant="tinted" size="small" label={actionLabel} onPress={onPress} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: 16,
      paddingVertical: 4,
      backgroundColor: colors.container,
    },
    message: { flex: 1, marginLeft: 8 },
  });
