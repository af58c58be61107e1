import { StyleSheet, View } from "react-native";
import { useAppStore } from "@/hooks/useApp";
import { selectIsRinging } from "@/store/ring.store";

/** While an alarm rings the app may be over the lock screen, where no other screen may show for even a frame. */
export function HiddenWhileRinging({ children }) {
  const isRinging = useAppStore("ring", selectIsRinging);

  return (
    <View aria-hidden={isRinging} collapsable={false} style={[styles.root, isRinging && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 }, hidden: { opacity: 0, pointerEvents: "none" } });
