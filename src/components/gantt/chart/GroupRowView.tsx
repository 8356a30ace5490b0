import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { GroupRow } from '@/lib/gantt/rows';
import { formatCount } from '@/lib/text/quantities';
import { spacing } from '@/theme';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { createThemedStyles } from '../../common/theme-context';
import { useChart } from './chart-context';
import { RowDrawing } from './RowDrawing';
import { SplitPanes } from './SplitPanes';
import { TimeLayer } from './TimeLayer';

interface GroupRowViewProps {
  row: GroupRow;
  rowIndex: number;
  selectedLinkPath: string;
}

/** The heading of a group. Links between groups pass through it. */
export const GroupRowView = memo(function GroupRowView(props: GroupRowViewProps): ReactNode {
  const { row, rowIndex, selectedLinkPath } = props;
  const styles = useStyles();
  const { panes, rowActions } = useChart();
  const countText = formatCount(row.taskCount, 'task');
  return (
    <Pressable
      role="button"
      aria-label={`${row.title}, ${countText}`}
      aria-expanded={row.isExpanded}
      onPress={() => rowActions.toggleRow(row)}
      style={({ pressed }) => [styles.row, { height: panes.rowHeight }, pressed && styles.pressed]}
    >
      <SplitPanes
        chart={
          <TimeLayer>
            <RowDrawing rowIndex={rowIndex} selectedLinkPath={selectedLinkPath} />
          </TimeLayer>
        }
      />
      <View style={styles.heading}>
        <Icon name={row.isExpanded ? 'chevron-down' : 'chevron-forward'} size={14} color="textSecondary" />
        <AppText variant="captionStrong" numberOfLines={1} style={styles.title}>
          {row.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {countText}
        </AppText>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { alignItems: 'flex-start', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
    heading: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3,
      paddingLeft: 6,
      paddingRight: spacing.sm,
      backgroundColor: colors.surfaceMuted,
    },
    title: { flexShrink: 1, marginRight: spacing.xs, fontWeight: '700' },
    pressed: { opacity: 0.6 },
  }),
);
