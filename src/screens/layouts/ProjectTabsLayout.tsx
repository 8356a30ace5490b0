import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';

import { DeferredContent } from '@/components/common/DeferredContent';
import { Screen } from '@/components/common/Screen';
import { ProjectHeader } from '@/components/navigation/ProjectHeader';
import { ProjectProvider } from '@/components/navigation/ProjectProvider';
import { TabBar } from '@/components/navigation/TabBar';

const TAB_OPTIONS = { headerShown: false };

/** On its first visit a tab shows the header that all tabs have, and loads its modules and renders in later tasks. */
function renderTab({ children }: { children: ReactElement }): ReactElement {
  return (
    <ProjectProvider>
      <DeferredContent
        fallback={
          <Screen isTab header={<ProjectHeader />}>
            {null}
          </Screen>
        }
      >
        {children}
      </DeferredContent>
    </ProjectProvider>
  );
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
