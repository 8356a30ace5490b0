import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { describeRow, describeStatus } from '@/lib/reports/look-ahead/describe-look-ahead';
import { listDayKinds, type LookAhead } from '@/lib/reports/look-ahead/look-ahead';
import { joinDetails } from '@/lib/reports/plain-text';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { createThemedStyles } from '../common/theme-context';
import { openProjectScreen } from '../navigation/routes';
import { DayCells } from './DayCells';

const MAX_NAME_COUNT = 2;

interface LookAheadRowProps {
  lookAhead: LookAhead;
  node: ScheduledTask;
  cellWidth: number;
}

export function LookAheadRow({ lookAhead, node, cellWidth }: LookAheadRowProps): ReactNode {
  const styles = useStyles();
  const row = describeRow(lookAhead, node, useDisplayFormat(), MAX_NAME_COUNT);
  const { task, isCritical } = node;
  const details = joinDetails([row.dates, row.workers]);
  // With a dot, the names of workers on its two sides would read as one list.
  const statusSeparator = row.workers === '' || row.readiness.isReady ? ' · ' : '\n';
  return (
    <Pressable
      role="button"
      aria-label={`${row.name}, ${details}, ${describeStatus(row)}${isCritical ? ', critical' : ''}`}
      onPress={() => openProjectScreen(lookAhead.project.id, `task/${task.id}`)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <View style={styles.content}>
        <AppText variant="label" numberOfLines={3}>
          {row.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={5} style={styles.caption}>
          {details + statusSeparator}
          {row.isOverdue && (
            <AppText variant="captionStrong" color="red">
              {'Overdue · '}
            </AppText>
          )}
          <AppText variant="caption" color={row.readiness.isReady ? 'green' : 'textSecondary'}>
            {row.readiness.text}
          </AppText>
        </AppText>
        <DayCells kinds={listDayKinds(lookAhead, node)} isCritical={isCritical} cellWidth={cellWidth} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: {
      marginLeft: spacing.lg,
      paddingRight: spacing.lg,
      paddingVertical: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.separator,
    },
    caption: { marginBottom: 6 },
    pressed: { backgroundColor: colors.pressed },
  }),
);
