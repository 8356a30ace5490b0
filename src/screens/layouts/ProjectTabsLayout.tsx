import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';

import { ProjectProvider } from '@/components/navigation/ProjectProvider';
import { TabBar } from '@/components/navigation/TabBar';

const TAB_OPTIONS = { headerShown: false };

function renderTab({ children }: { children: ReactElement }): ReactElement {
  return <ProjectProvider>{children}</ProjectProvider>;
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function ProjectTabsLayout(): ReactNode {
  return (
    <Tabs backBehavior="none" screenOptions={TAB_OPTIONS} screenLayout={renderTab} tabBar={renderTabBar}>
      <Tabs.Screen name="overview" />
      <Tabs.Screen name="gantt" />
      <Tabs.Screen name="resources" />
      <Tabs.Screen name="diagnostics" />
    </Tabs>
  );
}
