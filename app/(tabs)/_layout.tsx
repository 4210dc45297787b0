import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TabBar } from "@/components/ui/tab-bar";

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          activeRouteName={state.routes[state.index]?.name}
          onSelect={(routeName) => navigation.navigate(routeName)}
        />
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
