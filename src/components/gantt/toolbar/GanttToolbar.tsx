import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { hasSheetChoices } from '@/lib/gantt/row-query';
import { ZOOM_LEVELS, type ZoomLevel } from '@/lib/model/settings';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/theme';

import { AppText } from '../../common/AppText';
import { Segments } from '../../common/Segments';
import { createThemedStyles } from '../../common/theme-context';
import { showWorkOnDay } from '../chart-navigation';
import type { Gantt } from '../use-gantt';
import { useStableCallback } from '../../common/use-stable-callback';
import { FilterSheet } from './FilterSheet';
import { ViewSheet } from './ViewSheet';

const ZOOM_LABELS: Record<ZoomLevel, string> = { day: 'Day', week: 'Week', month: 'Month' };
const ZOOM_OPTIONS = ZOOM_LEVELS.map((value) => ({ value, label: ZOOM_LABELS[value] }));
/** At the default text size. In less width, the buttons wrap under the zoom control. */
const MIN_ZOOM_WIDTH = 138;
const MIN_PADDED_TOOLBAR_WIDTH = 370;

interface ToolbarButtonProps {
  label: string;
  accessibilityLabel?: string;
  isActive?: boolean;
  isPadded: boolean;
  onPress(): void;
}

function ToolbarButton({ label, accessibilityLabel, isActive, isPadded, onPress }: ToolbarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-selected={isActive}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isPadded && styles.padded,
        isActive && styles.active,
        pressed && styles.pressed,
      ]}
    >
      <AppText variant="captionStrong" color={isActive ? 'accent' : 'text'} numberOfLines={1} isCompact>
        {label}
      </AppText>
    </Pressable>
  );
}

interface GanttToolbarProps {
  gantt: Gantt;
  width: number;
}

export function GanttToolbar({ gantt, width }: GanttToolbarProps): ReactNode {
  const styles = useStyles();
  const { project, panes, rows, selection, viewport } = gantt;
  const { query } = rows;
  const [openSheet, setOpenSheet] = useState<'filter' | 'view' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const changeZoom = useStableCallback((zoom: ZoomLevel | null) => {
    if (zoom !== null) viewport.setZoom(zoom, selection.span);
  });
  const showReferenceDay = useStableCallback(() => showWorkOnDay(gantt, viewport.referenceDay));
  const textScale = Math.min(panes.fontScale, MAX_COMPACT_FONT_SCALE);
  const isPadded = width >= MIN_PADDED_TOOLBAR_WIDTH * textScale;

  return (
    <View style={[styles.toolbar, isPadded && styles.paddedToolbar, { width }]}>
      <Segments<ZoomLevel | null>
        label="Zoom"
        options={ZOOM_OPTIONS}
        value={viewport.zoom}
        onChange={changeZoom}
        style={[styles.zoom, { flexBasis: MIN_ZOOM_WIDTH * textScale }]}
      />
      <View style={[styles.buttons, isPadded && styles.paddedButtons]}>
        <ToolbarButton
          label="Filter"
          isActive={hasSheetChoices(query)}
          isPadded={isPadded}
          onPress={() => setOpenSheet('filter')}
        />
        <ToolbarButton
          label="View"
          accessibilityLabel="View options"
          isPadded={isPadded}
          onPress={() => setOpenSheet('view')}
        />
        <ToolbarButton
          label="Today"
          accessibilityLabel={project.statusDate === null ? 'Go to today' : 'Go to the status date'}
          isPadded={isPadded}
          onPress={showReferenceDay}
        />
      </View>
      {openSheet === 'filter' && <FilterSheet project={project} onClose={closeSheet} />}
      {openSheet === 'view' && <ViewSheet gantt={gantt} onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 6 },
    paddedToolbar: { gap: 6, paddingHorizontal: spacing.md },
    zoom: { flexGrow: 20 },
    buttons: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
    paddedButtons: { gap: 6 },
    button: {
      flexGrow: 1,
      minWidth: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: 10,
      borderWidth: 1,
      borderColor: colors.separator,
    },
    padded: { paddingHorizontal: 11 },
    active: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
    pressed: { opacity: 0.6 },
  }),
);
