import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppProviders } from "@/components/shell/AppProviders";

// AppProviders hides the splash screen once it has a themed frame to show.
preventAutoHideAsync();

const routes = require.context("../app");

export function App({ platform }) {
  return (
    <AppProviders platform={platform}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
