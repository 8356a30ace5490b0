import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHeaderTicks } from '@/lib/gantt/header-ticks';
import { getNonWorkingSpans, getX } from '@/lib/gantt/time-scale';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat, useSettings } from '@/state/hooks';
import { typography } from '@/theme';

import { createThemedStyles } from '../../common/theme-context';
import { useChart, useChartGeometry } from './chart-context';
import { SplitPanes } from './SplitPanes';
import { TimeLayer } from './TimeLayer';

/** Behind the rows: shaded non-working days, and a line at each period of the header except where weekends mark them. */
export const ChartBackdrop = memo(function ChartBackdrop(): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const { weekStart } = useSettings();
  const geometry = useChartGeometry();
  const { timeWindow } = useChart();
  const spans = getNonWorkingSpans(getSchedule(geometry.project).workingTime, timeWindow);
  const ticks = getHeaderTicks(timeWindow, { weekStart, format, fontSize: typography.micro.fontSize });
  const hasGridLines = ticks.isMinorCentered || spans.length === 0;

  return (
    <SplitPanes
      style={styles.backdrop}
      chart={
        <TimeLayer>
          {spans.map(({ startDay, endDay }) => (
            <View
              key={startDay}
              style={[
                styles.shade,
                { left: getX(timeWindow, startDay), width: (endDay - startDay) * timeWindow.dayWidth },
              ]}
            />
          ))}
          {hasGridLines &&
            ticks.minor.map(({ startDay, x }) => <View key={startDay} style={[styles.line, { left: x }]} />)}
        </TimeLayer>
      }
    />
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    backdrop: { pointerEvents: 'none' },
    shade: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.nonWorkingDay },
    line: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: StyleSheet.hairlineWidth,
      backgroundColor: colors.separator,
      opacity: 0.55,
    },
  }),
);
