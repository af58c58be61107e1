import { Tabs } from "expo-router/js-tabs";
import { TabBar, TABS } from "@/components/shell/TabBar";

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
  return <TabBar activeRouteName={state.routes[state.index].name} onSelect={navigation.navigate} />;
}
