import { Tabs } from "expo-router/js-tabs";
import { TabBar, TABS } from "@/components/shell/TabBar";
import { RunningTimerBar } from "@/components/timer/RunningTimerBar";

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function renderTabBar({ state, navigation }) {
  const activeRouteName = state.routes[state.index].name;

  return (
    <>
      <RunningTimerBar isTimerTabActive={activeRouteName === "timer"} />
      <TabBar activeRouteName={activeRouteName} onSelect={navigation.navigate} />
    </>
  );
}
