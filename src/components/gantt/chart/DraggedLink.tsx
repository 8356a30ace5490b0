import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii } from '@/theme';

import { createThemedStyles } from '../../common/theme-context';
import type { LinkDragControls } from '../gestures/use-link-drag';
import { useChart, useChartGeometry } from './chart-context';

const LINE_LENGTH = 100;
const LINE_THICKNESS = 2;
const TIP_SIZE = 14;

interface DraggedLinkProps extends Pick<LinkDragControls, 'pointer'> {
  rowTop: number;
  rowIndex: number;
}

/** Over the rows while a link is dragged: a line to the pointer, and an outline on the row under it. */
export function DraggedLink({ pointer, rowTop, rowIndex }: DraggedLinkProps): ReactNode {
  const styles = useStyles();
  const geometry = useChartGeometry();
  const { panes } = useChart();
  const { rowHeight, centerY: startY } = panes;
  const rowCount = geometry.rows.length;

  const targetStyle = useAnimatedStyle(() => {
    const rowOffset = Math.floor(pointer.get().y / rowHeight);
    const isOverRow = rowOffset !== 0 && rowIndex + rowOffset < rowCount;
    return { opacity: isOverRow ? 1 : 0, transform: [{ translateY: rowOffset * rowHeight }] };
  });
  const lineStyle = useAnimatedStyle(() => {
    const { startX, x, y } = pointer.get();
    return {
      transform: [
        { translateX: (startX + x - LINE_LENGTH) / 2 },
        { translateY: (startY + y - LINE_THICKNESS) / 2 },
        { rotate: `${Math.atan2(y - startY, x - startX)}rad` },
        { scaleX: Math.max(1, Math.hypot(x - startX, y - startY)) / LINE_LENGTH },
      ],
    };
  });
  const tipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x - TIP_SIZE / 2 }, { translateY: pointer.get().y - TIP_SIZE / 2 }],
  }));

  return (
    <View style={[styles.overlay, { top: rowTop }]}>
      <Animated.View style={[styles.target, { height: rowHeight }, targetStyle]} />
      <Animated.View style={[styles.line, lineStyle]} />
      <Animated.View style={[styles.tip, tipStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
    target: { marginHorizontal: 2, borderRadius: radii.sm, borderWidth: 2, borderColor: colors.accent },
    line: { position: 'absolute', width: LINE_LENGTH, height: LINE_THICKNESS, backgroundColor: colors.accent },
    tip: {
      position: 'absolute',
      width: TIP_SIZE,
      height: TIP_SIZE,
      borderRadius: radii.full,
      backgroundColor: colors.accent,
    },
  }),
);
