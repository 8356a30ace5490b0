import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { GroupRow } from '@/lib/gantt/rows';
import { formatCount } from '@/lib/text/quantities';
import { spacing } from '@/theme';

import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { createThemedStyles } from '../../common/theme-context';
import type { Panes } from '../use-panes';
import type { RowActions } from './use-row-actions';

interface GroupRowViewProps {
  row: GroupRow;
  panes: Panes;
  rowActions: RowActions;
  top: number;
}

/** The heading of a group. Links between groups pass behind it. */
export const GroupRowView = memo(function GroupRowView({ row, panes, rowActions, top }: GroupRowViewProps): ReactNode {
  const styles = useStyles();
  const countText = formatCount(row.taskCount, 'task');
  return (
    <Pressable
      role="button"
      aria-label={`${row.title}, ${countText}`}
      aria-expanded={row.isExpanded}
      onPress={() => rowActions.toggleRow(row)}
      style={({ pressed }) => [styles.row, { top, height: panes.rowHeight }, pressed && styles.pressed]}
    >
      <Icon name={row.isExpanded ? 'chevron-down' : 'chevron-forward'} size={14} color="textSecondary" />
      <AppText variant="captionStrong" numberOfLines={1} ellipsizeMode="middle" style={styles.title}>
        {row.title}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {countText}
      </AppText>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      position: 'absolute',
      left: 0,
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: 6,
      paddingRight: spacing.sm,
      backgroundColor: colors.surfaceMuted,
    },
    title: { flexShrink: 1, marginRight: spacing.xs, fontSize: 14, fontWeight: '700' },
    pressed: { opacity: 0.6 },
  }),
);
