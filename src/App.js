import Ionicons from "@expo/vector-icons/Ionicons";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppProviders } from "@/components/shell/AppProviders";

// AppProviders hides the splash screen once it has a themed frame to show.
preventAutoHideAsync();
// An icon is blank until its font has loaded, so the font loads while the database opens.
Ionicons.loadFont();

const routes = require.context("../app");

export function App({ platform }) {
  return (
    <AppProviders platform={platform}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
