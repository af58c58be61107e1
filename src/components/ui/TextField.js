import { StyleSheet, View } from "react-native";
import { useStyles } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";
import { Icon } from "./Icon";
import { InlineError } from "./InlineError";
import { TextInput } from "./TextInput";

/** A framed input with its error below it. children is a trailing control. */
export function TextField({ icon, iconColor, errorMessage, style, children, ...inputProps }) {
  const styles = useStyles(createStyles);

  return (
    <View style={style}>
      <View style={[styles.frame, errorMessage && styles.invalid]}>
        {icon && <Icon name={icon} color={iconColor} style={styles.icon} />}
        <TextInput style={[styles.input, inputProps.multiline && styles.multiline]} {...inputProps} />
        {children}
      </View>
      <InlineError message={errorMessage} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: 16,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.error },
    icon: { marginRight: 12 },
    input: { flex: 1, minHeight: 50, paddingRight: 12 },
    multiline: { paddingVertical: 14 },
  });
