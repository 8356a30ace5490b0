import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MenuItem } from '@/components/common/MenuSheet';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { UndoButtons } from '@/components/common/UndoButtons';
import { useIsPhoneLandscape } from '@/components/common/window-hooks';
import { ObsoleteDelaysRow } from '@/components/leveling/ObsoleteDelaysRow';
import { useClearLeveling } from '@/components/leveling/use-clear-leveling';
import type { CellAddress } from '@/components/load/grid-layout';
import type { LoadViewOptions } from '@/components/load/LoadToolbar';
import { LoadView } from '@/components/load/LoadView';
import { ProjectHeader } from '@/components/navigation/ProjectHeader';
import { ResourceList } from '@/components/resources/ResourceList';
import { toEpochDay, toIsoDate } from '@/lib/calendar/epoch-day';
import { countLeveledTasks } from '@/lib/edits/leveling';
import { dateSchema } from '@/lib/model/value-schemas';
import { useProject } from '@/state/project-context';
import { sizes, spacing } from '@/theme';

/** `resourceId` and `day` name the cell of Load whose sheet is open. */
type ResourcesParams = Partial<Record<'view' | 'resourceId' | 'day', string>>;

const VIEW_OPTIONS = [
  { value: 'list', label: 'Resources' },
  { value: 'load', label: 'Load' },
];

function setOpenCell(cell: CellAddress | null): void {
  router.setParams({ resourceId: cell?.resourceId, day: cell === null ? undefined : toIsoDate(cell.day) });
}

export function ResourcesScreen(): ReactNode {
  const { view, resourceId, day } = useLocalSearchParams<ResourcesParams>();
  const project = useProject();
  const clearLeveling = useClearLeveling();
  const isPhoneLandscape = useIsPhoneLandscape();
  const [loadOptions, setLoadOptions] = useState<LoadViewOptions>({ unit: 'day', hidesIdle: false });
  // The tab bar navigates with no parameters, so a `view` of undefined keeps the previous one.
  const [currentView, setCurrentView] = useState(view);
  if (view !== undefined && view !== currentView) setCurrentView(view);
  const isLoad = currentView === 'load';
  // The control follows a tap at once, and the other view replaces this one in a render that yields to touches.
  const isLoadShown = useDeferredValue(isLoad);
  const openCell = useMemo(() => {
    const { data: date } = dateSchema.safeParse(day);
    return resourceId === undefined || date === undefined ? null : { resourceId, day: toEpochDay(date) };
  }, [resourceId, day]);

  const menuItems: MenuItem[] =
    countLeveledTasks(project) > 0
      ? [{ label: 'Clear leveling', icon: 'git-compare-outline', onPress: clearLeveling }]
      : [];
  const viewControl = (
    <View style={isPhoneLandscape ? styles.headerControl : styles.control}>
      <Segments
        label="View"
        options={VIEW_OPTIONS}
        value={isLoad ? 'load' : 'list'}
        onChange={(nextView) => router.setParams({ view: nextView })}
      />
    </View>
  );
  const header = (
    <ProjectHeader menuItems={menuItems}>
      {isPhoneLandscape && viewControl}
      <UndoButtons />
    </ProjectHeader>
  );
  return (
    <Screen isTab isFullWidth={isLoadShown} header={header}>
      {!isPhoneLandscape && viewControl}
      <ObsoleteDelaysRow />
      {isLoadShown ? (
        <LoadView options={loadOptions} onChangeOptions={setLoadOptions} openCell={openCell} onOpenCell={setOpenCell} />
      ) : (
        <ResourceList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  headerControl: { width: 240, marginRight: spacing.sm },
});
