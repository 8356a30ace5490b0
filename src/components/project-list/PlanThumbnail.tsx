import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThumbnailBar } from '@/lib/project-list/thumbnail';
import { radii } from '@/theme';

import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';

export const THUMBNAIL_SIZE = { width: 64, height: 52 };
const PADDING = 7;
const CHART_WIDTH = THUMBNAIL_SIZE.width - 2 * PADDING;
const BAR_HEIGHT = 5;

export function PlanThumbnail({ bars }: { bars: ThumbnailBar[] }): ReactNode {
  const styles = useStyles();
  if (bars.length === 0) {
    return (
      <View style={[styles.frame, styles.empty]}>
        <Icon name="calendar-clear-outline" color="textSecondary" />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {bars.map(({ left, right, isCritical }, index) => {
        const width = Math.max(BAR_HEIGHT, (right - left) * CHART_WIDTH);
        const marginLeft = Math.min(left * CHART_WIDTH, CHART_WIDTH - width);
        return <View key={index} style={[styles.bar, isCritical && styles.critical, { width, marginLeft }]} />;
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: {
      ...THUMBNAIL_SIZE,
      justifyContent: 'center',
      gap: 3,
      padding: PADDING,
      borderRadius: radii.sm,
      backgroundColor: colors.surfaceMuted,
    },
    empty: { alignItems: 'center' },
    bar: { height: BAR_HEIGHT, borderRadius: 2, backgroundColor: colors.taskDone },
    critical: { backgroundColor: colors.criticalDone },
  }),
);
