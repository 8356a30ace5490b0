import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fitText } from '@/lib/gantt/fit-text';
import { getBarLabel } from '@/lib/gantt/row-text';
import { getOccupiedExtent } from '@/lib/gantt/task-shapes';
import { estimateTextWidth } from '@/lib/gantt/text-width';
import { getWindowWidth } from '@/lib/gantt/time-scale';
import type { ScheduledTask } from '@/lib/schedule/types';
import { typography } from '@/theme';

import { AppText } from '../../common/AppText';
import { useColors } from '../../common/theme-context';
import { useChart, useChartGeometry } from './chart-context';

const MAX_WIDTH = 170;
/** The selected bar's end handle. */
const HANDLE_CLEARANCE = 6;

interface BarLabelProps {
  node: ScheduledTask;
  rowIndex: number;
  isSelected: boolean;
  isHighlighted: boolean;
}

/** A task's resources, after its bar. Its background hides the lines behind it. */
export const BarLabel = memo(function BarLabel({
  node,
  rowIndex,
  isSelected,
  isHighlighted,
}: BarLabelProps): ReactNode {
  const colors = useColors();
  const geometry = useChartGeometry();
  const { timeWindow, panes } = useChart();
  const { fontSize, lineHeight } = typography.micro;
  const text = fitText(getBarLabel(geometry.project, node), fontSize, MAX_WIDTH);
  if (text === '') return null;
  const { right } = getOccupiedExtent(geometry, node, timeWindow, estimateTextWidth(text, fontSize * panes.fontScale));
  if (right < 0 || right > getWindowWidth(timeWindow)) return null;

  const frame = {
    left: right + (isSelected ? HANDLE_CLEARANCE : 0),
    top: rowIndex * panes.rowHeight + panes.centerY - (lineHeight * panes.fontScale) / 2,
    backgroundColor: isHighlighted ? colors.accentTint : colors.surface,
  };
  return (
    <AppText variant="micro" color="textSecondary" numberOfLines={1} style={[styles.label, frame]}>
      {text}
    </AppText>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', paddingHorizontal: 2 },
});
