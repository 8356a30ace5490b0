import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { DragKind } from '@/lib/gantt/bar-drag';
import { cutExtent, getBarExtent } from '@/lib/gantt/bar-paths';
import { getRowMetrics } from '@/lib/gantt/row-metrics';
import type { DaySpan } from '@/lib/gantt/time-scale';
import type { TaskType } from '@/lib/model/types';
import { radii, sizes } from '@/theme';

import { createThemedStyles } from '../../common/theme-context';
import { useChart, useDragGestureFactory } from './chart-context';

const RING_GAP = 3;
/** The part of the end handle's target that lies on the bar. */
const HANDLE_OVERLAP = 4;

interface DragTargetProps {
  kind: DragKind;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function DragTarget({ kind, style, children }: DragTargetProps): ReactNode {
  const createDragGesture = useDragGestureFactory();
  const gesture = useMemo(() => createDragGesture(kind), [createDragGesture, kind]);
  return (
    <GestureDetector gesture={gesture}>
      <View testID={`bar-${kind}-target`} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

interface BarTargetsProps {
  taskType: TaskType;
  span: DaySpan;
  rowIndex: number;
  isSelected: boolean;
}

/** The touch targets over a bar: a long press on any bar, and the move and resize handles of the selected one. */
export const BarTargets = memo(function BarTargets(props: BarTargetsProps): ReactNode {
  const { taskType, span, rowIndex, isSelected } = props;
  const styles = useStyles();
  const { panes, timeWindow, createLinkGesture } = useChart();
  const linkGesture = useMemo(() => createLinkGesture(rowIndex), [createLinkGesture, rowIndex]);

  const metrics = getRowMetrics(panes.rowHeight);
  const { left, right } = cutExtent(getBarExtent(taskType, span, timeWindow, metrics), timeWindow);
  const isResizable = taskType === 'task';
  // A short bar's target grows away from its end handle, or to both sides when it has none.
  const moveRight = isResizable ? right - HANDLE_OVERLAP : Math.max(right, (left + right + sizes.touchTarget) / 2);
  const moveLeft = Math.min(left, moveRight - sizes.touchTarget);
  const ringHalfHeight = metrics.halfHeights.task + RING_GAP;
  const ringStyle = {
    left: left - moveLeft - RING_GAP,
    width: right - left + 2 * RING_GAP,
    top: metrics.centerY - ringHalfHeight,
    height: 2 * ringHalfHeight,
  };
  const width = moveRight - moveLeft + (isResizable ? sizes.touchTarget : 0);

  return (
    <GestureDetector gesture={linkGesture}>
      <View testID="bar-target" collapsable={false} style={[styles.targets, { left: moveLeft, width }]}>
        {isSelected && <View style={[styles.ring, ringStyle]} />}
        {isSelected && <DragTarget kind="move" style={styles.moveTarget} />}
        {isSelected && isResizable && (
          <DragTarget kind="resize" style={styles.resizeTarget}>
            <View style={styles.handle} />
          </DragTarget>
        )}
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    targets: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
    ring: { position: 'absolute', borderRadius: 7, borderWidth: 1.5, borderColor: colors.accent },
    moveTarget: { flex: 1 },
    resizeTarget: { width: sizes.touchTarget, justifyContent: 'center' },
    handle: {
      width: 12,
      height: 12,
      marginLeft: HANDLE_OVERLAP - 2,
      borderRadius: radii.full,
      borderWidth: 2.5,
      borderColor: colors.accent,
      backgroundColor: colors.surface,
    },
  }),
);
