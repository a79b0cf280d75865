import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '../../src/components/root/TabBar';
import { useColors } from '../../src/theme';

export default function TabsLayout(): ReactNode {
  const backgroundColor = useColors().background;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
    />
  );
}
