import { StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "@/theme/metrics";
import { ScreenFrame } from "./ScreenFrame";
import { Snackbars } from "./Snackbars";

/** The root of a route. isTab leaves the bottom inset to the tab bar; footer is a bar pinned to the bottom. */
export function Screen({ isTab = false, backgroundColor, fab, footer, children }) {
  return (
    <ScreenFrame hasBottomInset={!isTab} backgroundColor={backgroundColor} footer={footer}>
      {children}
      <View style={styles.floating}>
        {fab}
        <Snackbars />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    gap: 8,
    pointerEvents: "box-none",
  },
});
