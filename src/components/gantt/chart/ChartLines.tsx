import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EpochDay } from '@/lib/calendar/epoch-day';
import { getStatusLineX } from '@/lib/gantt/time-scale';

import { createThemedStyles } from '../../common/theme-context';
import { useChart } from './chart-context';
import { SplitPanes } from './SplitPanes';
import { TimeLayer } from './TimeLayer';

const STATUS_LINE_WIDTH = 1.5;

/** The two lines that run the full height of the rows: the divider and the status line. */
export const ChartLines = memo(function ChartLines({ referenceDay }: { referenceDay: EpochDay }): ReactNode {
  const styles = useStyles();
  const left = getStatusLineX(useChart().timeWindow, referenceDay) - STATUS_LINE_WIDTH / 2;
  return (
    <SplitPanes
      style={styles.lines}
      list={<View style={styles.divider} />}
      chart={
        <TimeLayer>
          <View style={[styles.statusLine, { left }]} />
        </TimeLayer>
      }
    />
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    lines: { pointerEvents: 'none' },
    divider: { flex: 1, alignSelf: 'flex-end', width: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
    statusLine: { position: 'absolute', top: 0, bottom: 0, width: STATUS_LINE_WIDTH, backgroundColor: colors.accent },
  }),
);
