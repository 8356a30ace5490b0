import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getTask } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import { radii, spacing } from '@/theme';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { createThemedStyles } from '../../common/theme-context';
import { DockNotice } from '../DockNotice';
import type { RowDrag } from '../gestures/use-row-drag';
import { useChart } from './chart-context';

const LINE_THICKNESS = 2;
const DOT_SIZE = 10;
const LINE_INDENT = 12;
const MAX_LINE_DEPTH = 5;
/** Leaves the start of the insertion line uncovered. */
const CARD_LEFT = 88;

interface DraggedRowProps {
  rowDrag: RowDrag;
  translationY: SharedValue<number>;
}

/** Over the rows while one is dragged: its name at the pointer, and a line where it would be inserted. */
export function DraggedRow({ rowDrag: { row, rowTop, drop }, translationY }: DraggedRowProps): ReactNode {
  const styles = useStyles();
  const { rowHeight } = useChart().panes;
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] }));

  return (
    <View style={styles.overlay}>
      {drop && (
        <View
          testID="row-drop-line"
          style={[
            styles.insertion,
            { top: drop.lineY - DOT_SIZE / 2, left: spacing.sm + Math.min(drop.depth, MAX_LINE_DEPTH) * LINE_INDENT },
          ]}
        >
          <View style={styles.dot} />
          <View style={styles.line} />
        </View>
      )}
      <Animated.View style={[styles.card, { top: rowTop, height: rowHeight }, cardStyle]}>
        <Icon name="reorder-two" size={20} color="accent" />
        <AppText variant="bodyStrong" numberOfLines={1} isCompact style={styles.name}>
          {row.node.task.name}
        </AppText>
      </Animated.View>
    </View>
  );
}

/** Describes the position at which a release would insert the dragged row. */
export function RowDropNotice({ project, rowDrag: { drop } }: { project: Project; rowDrag: RowDrag }): ReactNode {
  const notice =
    drop === null
      ? { title: 'Drag to move', detail: 'Or lift your finger to select several tasks' }
      : {
          title: drop.parentId === null ? 'At the top level' : `In ${getTask(project, drop.parentId).name}`,
          detail: drop.afterTaskId === null ? 'At the start' : `After ${getTask(project, drop.afterTaskId).name}`,
        };
  return <DockNotice icon="swap-vertical" iconColor="accent" {...notice} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    insertion: { position: 'absolute', right: 0, flexDirection: 'row', alignItems: 'center' },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: radii.full,
      borderWidth: LINE_THICKNESS,
      borderColor: colors.accent,
      backgroundColor: colors.surface,
    },
    line: { flex: 1, height: LINE_THICKNESS, backgroundColor: colors.accent },
    card: {
      position: 'absolute',
      left: CARD_LEFT,
      maxWidth: '70%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.accent,
      backgroundColor: colors.surfaceRaised,
      boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    name: { flexShrink: 1 },
  }),
);
