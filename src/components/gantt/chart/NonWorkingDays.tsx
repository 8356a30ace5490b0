import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNonWorkingSpans, getX } from '@/lib/gantt/time-scale';
import { getSchedule } from '@/lib/schedule/calculate-schedule';

import { createThemedStyles } from '../../common/theme-context';
import { useChart, useChartGeometry } from './chart-context';
import { SplitPanes } from './SplitPanes';
import { TimeLayer } from './TimeLayer';

/** Shades the project's non-working days. It lies over the rows, so the backgrounds of names do not interrupt it. */
export const NonWorkingDays = memo(function NonWorkingDays(): ReactNode {
  const styles = useStyles();
  const { project } = useChartGeometry();
  const { timeWindow } = useChart();
  const spans = getNonWorkingSpans(getSchedule(project).workingTime, timeWindow);

  return (
    <SplitPanes
      isDecorative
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
        </TimeLayer>
      }
    />
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    shade: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.nonWorkingOverlay },
  }),
);
