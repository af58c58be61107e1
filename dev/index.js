import { registerRootComponent } from "expo";
import { loadAsync } from "expo-font";
import { App } from "@/App";
import { FONT_FAMILIES } from "@/theme/typography";
import { cancelClickAfterDrag } from "./cancelClickAfterDrag";
import { emulateReturnKey } from "./emulateReturnKey";
import { createPreviewPlatform } from "./platform";
import "./preview.css";

const platform = createPreviewPlatform(new URLSearchParams(window.location.search));

// A phone build embeds these fonts; a browser has to load them.
loadAsync({
  [FONT_FAMILIES.regular]: require("../assets/fonts/Inter-Regular.ttf"),
  [FONT_FAMILIES.medium]: require("../assets/fonts/Inter-Medium.ttf"),
  [FONT_FAMILIES.semibold]: require("../assets/fonts/Inter-SemiBold.ttf"),
  [FONT_FAMILIES.bold]: require("../assets/fonts/Inter-Bold.ttf"),
});

cancelClickAfterDrag();
emulateReturnKey();
registerRootComponent(() => <App platform={platform} />);
