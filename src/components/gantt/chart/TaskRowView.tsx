import { memo, useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getBarSpan } from '@/lib/gantt/bar-spans';
import { describeRow } from '@/lib/gantt/row-text';
import type { TaskRow } from '@/lib/gantt/rows';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { sizes } from '@/theme';

import { Icon } from '../../common/Icon';
import { createThemedStyles } from '../../common/theme-context';
import { BarName } from './BarName';
import { BarTargets } from './BarTargets';
import { useChart, useChartGeometry } from './chart-context';
import { EdgeArrow } from './EdgeArrow';
import { RowDrawing } from './RowDrawing';
import { SplitPanes } from './SplitPanes';
import { TaskCells } from './TaskCells';
import { TimeLayer } from './TimeLayer';
import { listAccessibilityActions } from './use-row-actions';

const CHEVRON_WIDTH = 23;
const LEVEL_INDENT = 9;
/** The share of the name's column that a deep outline may take for its indent. */
const MAX_INDENT_SHARE = 0.22;

interface TaskRowViewProps {
  row: TaskRow;
  rowIndex: number;
  isSelected: boolean;
  /** Null except while several tasks are being selected. */
  isChecked: boolean | null;
  selectedLinkPath: string;
}

export const TaskRowView = memo(function TaskRowView(props: TaskRowViewProps): ReactNode {
  const { row, rowIndex, isSelected, isChecked, selectedLinkPath } = props;
  const styles = useStyles();
  const format = useDisplayFormat();
  const today = useToday();
  const geometry = useChartGeometry();
  const { panes, rowActions } = useChart();
  const { project } = geometry;
  const { listWidth, chartWidth, rowHeight, nameWidth } = panes;
  const { node, depth, isExpanded } = row;

  const { startDay, endDay } = getBarSpan(getSchedule(project).workingTime, node);
  // Each reschedule replaces `node`. A bar that has not moved keeps its span, so its targets and arrow do not render.
  const span = useMemo(() => ({ startDay, endDay }), [startDay, endDay]);
  const indent = CHEVRON_WIDTH + Math.min(depth * LEVEL_INDENT, nameWidth * MAX_INDENT_SHARE);

  return (
    <View style={[{ height: rowHeight }, (isSelected || isChecked) && styles.selected]}>
      <View style={styles.separator} />
      <Pressable
        testID={`task-row-${node.task.name}`}
        role={isChecked === null ? 'button' : 'checkbox'}
        aria-label={describeRow(project, node, format, today)}
        aria-selected={isSelected}
        aria-checked={isChecked ?? undefined}
        aria-expanded={isExpanded ?? undefined}
        accessibilityActions={listAccessibilityActions(row)}
        onAccessibilityAction={({ nativeEvent }) => rowActions.runAccessibilityAction(row, nativeEvent.actionName)}
        onPress={() => rowActions.pressRow(row)}
        onLongPress={({ nativeEvent }) => {
          if (nativeEvent.pageX < panes.windowX + listWidth) rowActions.startMultiSelect(row);
        }}
        // A touch that starts a scroll must not flash the row.
        unstable_pressDelay={60}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <SplitPanes
          list={<TaskCells project={project} row={row} layout={panes} indent={indent} isChecked={isChecked} />}
          chart={
            <>
              <TimeLayer>
                <RowDrawing rowIndex={rowIndex} selectedLinkPath={selectedLinkPath} />
                <BarTargets taskType={node.task.type} span={span} rowIndex={rowIndex} isSelected={isSelected} />
              </TimeLayer>
              {listWidth === 0 && <BarName task={node.task} span={span} isSelected={isSelected} />}
              {chartWidth > 0 && <EdgeArrow span={span} isCritical={node.isCritical} />}
            </>
          }
        />
      </Pressable>
      {isExpanded !== null && listWidth > 0 && (
        <Pressable
          role="button"
          aria-label={`${isExpanded ? 'Collapse' : 'Expand'} ${node.task.name}`}
          onPress={() => rowActions.toggleRow(row)}
          style={({ pressed }) => [
            styles.chevron,
            { width: Math.max(sizes.touchTarget, indent), paddingLeft: indent - CHEVRON_WIDTH + 6 },
            pressed && styles.pressedChevron,
          ]}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={14} color="textSecondary" />
        </Pressable>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    target: { flex: 1 },
    selected: { backgroundColor: colors.accentTint },
    pressed: { backgroundColor: colors.pressed },
    separator: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: StyleSheet.hairlineWidth,
      backgroundColor: colors.separator,
      opacity: 0.55,
    },
    chevron: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },
    pressedChevron: { opacity: 0.4 },
  }),
);
