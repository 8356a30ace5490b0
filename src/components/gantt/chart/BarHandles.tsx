import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { DragKind } from '@/lib/gantt/bar-drag';
import { clipExtent, getBarExtent } from '@/lib/gantt/bar-paths';
import { getRowMetrics } from '@/lib/gantt/row-metrics';
import type { DaySpan } from '@/lib/gantt/time-scale';
import type { TaskType } from '@/lib/model/types';
import { radii, sizes } from '@/theme';

import { createThemedStyles } from '../../common/theme-context';
import { useChart, useDragGestureFactory } from './chart-context';
import { SplitPanes } from './SplitPanes';
import { TimeLayer } from './TimeLayer';

const HANDLE_SIZE = 13;
const RING_GAP = 2.5;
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

interface BarHandlesProps {
  taskType: TaskType;
  span: DaySpan;
}

/** Over the selected bar: a ring, and the touch targets that move and resize it. */
export function BarHandles({ taskType, span }: BarHandlesProps): ReactNode {
  const styles = useStyles();
  const { panes, timeWindow } = useChart();
  const metrics = getRowMetrics(panes);
  const { left, right } = clipExtent(getBarExtent(taskType, span, timeWindow, metrics), timeWindow);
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
    <SplitPanes
      chart={
        <TimeLayer>
          <View style={[styles.targets, { left: moveLeft, width }]}>
            <View style={[styles.ring, ringStyle]} />
            <DragTarget kind="move" style={styles.moveTarget} />
            {isResizable && (
              <DragTarget kind="resize" style={styles.resizeTarget}>
                <View style={[styles.handle, { top: metrics.centerY - HANDLE_SIZE / 2 }]} />
              </DragTarget>
            )}
          </View>
        </TimeLayer>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    targets: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
    ring: { position: 'absolute', borderRadius: 7, borderWidth: 1.5, borderColor: colors.accent },
    moveTarget: { flex: 1 },
    resizeTarget: { width: sizes.touchTarget },
    handle: {
      width: HANDLE_SIZE,
      height: HANDLE_SIZE,
      marginLeft: HANDLE_OVERLAP - 2,
      borderRadius: radii.full,
      borderWidth: 2.5,
      borderColor: colors.accent,
      backgroundColor: colors.surface,
    },
  }),
);
