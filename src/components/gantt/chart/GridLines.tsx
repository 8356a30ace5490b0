import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHeaderTicks } from '@/lib/gantt/header-ticks';
import { MIN_SHADED_DAY_WIDTH } from '@/lib/gantt/time-scale';
import { useDisplayFormat, useSettings } from '@/state/hooks';
import { typography } from '@/theme';

import { createThemedStyles } from '../../common/theme-context';
import { useChart } from './chart-context';

/** A line at each period of the header, except for weeks, which the shaded weekends mark. */
export const GridLines = memo(function GridLines(): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const { weekStart } = useSettings();
  const { timeWindow } = useChart();
  const ticks = getHeaderTicks(timeWindow, { weekStart, format, fontSize: typography.micro.fontSize });
  if (!ticks.isMinorCentered && timeWindow.dayWidth >= MIN_SHADED_DAY_WIDTH) return null;
  return ticks.minor.map(({ startDay, x }) => <View key={startDay} style={[styles.line, { left: x }]} />);
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    line: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: StyleSheet.hairlineWidth,
      backgroundColor: colors.gridLine,
    },
  }),
);
