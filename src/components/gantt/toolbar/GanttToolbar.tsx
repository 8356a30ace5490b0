import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasFilters } from '@/lib/gantt/row-query';
import { ZOOM_LEVELS, type ZoomLevel } from '@/lib/model/settings';
import { spacing } from '@/theme';

import { IconButton } from '../../common/IconButton';
import { Segments } from '../../common/Segments';
import { revealReferenceRow } from '../reveal-reference-row';
import type { Gantt } from '../use-gantt';
import { FilterSheet } from './FilterSheet';
import { GroupSheet, SortSheet } from './OrderSheets';
import { ViewSheet, type ViewAction } from './ViewSheet';

const ZOOM_LABELS: Record<ZoomLevel, string> = { day: 'Day', week: 'Week', month: 'Month' };
const ZOOM_OPTIONS = ZOOM_LEVELS.map((value) => ({ value, label: ZOOM_LABELS[value] }));

interface ToolbarAction extends ViewAction {
  /** In a narrower toolbar, the action is in the View sheet. */
  minWidth: number;
  isActive?: boolean;
}

interface GanttToolbarProps {
  gantt: Gantt;
  width: number;
}

export function GanttToolbar({ gantt, width }: GanttToolbarProps): ReactNode {
  const { project, rows, selection, viewport } = gantt;
  const { query } = rows;
  const [openSheet, setOpenSheet] = useState<'filter' | 'sort' | 'group' | 'view' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function goToReferenceDay(): void {
    viewport.scrollToReferenceDay();
    revealReferenceRow(gantt);
  }

  const actions: ToolbarAction[] = [
    {
      label: 'Filter',
      icon: 'funnel-outline',
      minWidth: 0,
      isActive: hasFilters(query),
      onPress: () => setOpenSheet('filter'),
    },
    {
      label: 'Sort',
      icon: 'swap-vertical-outline',
      minWidth: 350,
      isActive: query.sortKey !== 'wbs',
      onPress: () => setOpenSheet('sort'),
    },
    {
      label: 'Group',
      icon: 'layers-outline',
      minWidth: 390,
      isActive: query.grouping !== 'none',
      onPress: () => setOpenSheet('group'),
    },
    {
      label: project.statusDate === null ? 'Go to today' : 'Go to the status date',
      icon: 'locate-outline',
      minWidth: 0,
      onPress: goToReferenceDay,
    },
    {
      label: 'Fit the project',
      icon: 'scan-outline',
      minWidth: 440,
      isActive: viewport.zoom === null,
      onPress: viewport.fitProject,
    },
  ];

  return (
    <View style={[styles.toolbar, { width }]}>
      <Segments<ZoomLevel | null>
        label="Zoom"
        options={ZOOM_OPTIONS}
        value={viewport.zoom}
        onChange={(zoom) => zoom !== null && viewport.setZoom(zoom, selection.span)}
        style={styles.zoom}
      />
      <View style={styles.buttons}>
        {actions
          .filter(({ minWidth }) => minWidth <= width)
          .map(({ label, icon, isActive, onPress }) => (
            <IconButton
              key={label}
              variant="outlined"
              icon={icon}
              label={label}
              isActive={isActive}
              onPress={onPress}
            />
          ))}
        <IconButton
          variant="outlined"
          icon="options-outline"
          label="View options"
          onPress={() => setOpenSheet('view')}
        />
      </View>
      {openSheet === 'filter' && <FilterSheet project={project} onClose={closeSheet} />}
      {openSheet === 'sort' && <SortSheet onClose={closeSheet} />}
      {openSheet === 'group' && <GroupSheet onClose={closeSheet} />}
      {openSheet === 'view' && (
        <ViewSheet
          gantt={gantt}
          overflowActions={actions.filter(({ minWidth }) => minWidth > width)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 10,
    paddingRight: 7,
  },
  zoom: { flex: 1, maxWidth: 210, marginRight: spacing.xs },
  buttons: { flexDirection: 'row' },
});
