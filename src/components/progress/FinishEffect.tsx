import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeFinishChange, type FinishChange } from '@/lib/analysis/finish-change';
import type { EditResult } from '@/lib/edits/try-edit';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';

const COLORS: Record<FinishChange['outcome'], ColorName> = {
  later: 'amber',
  earlier: 'green',
  unchanged: 'textSecondary',
};

/** Says what saving would do to the project finish. It keeps its line when there is an error, so that no control moves. */
export function FinishEffect({ preview }: { preview: EditResult }): ReactNode {
  const project = useProject();
  const { formatDay } = useDisplayFormat();
  if (!preview.ok) {
    const hasFieldError = Object.keys(preview.error.fieldErrors).length > 0;
    return (
      <AppText variant="caption" color="red" style={styles.text}>
        {hasFieldError ? 'Fix the error below to see the project finish' : preview.error.message}
      </AppText>
    );
  }
  const { outcome, title } = describeFinishChange(getSchedule(project), preview.schedule);
  return (
    <AppText
      variant={outcome === 'unchanged' ? 'caption' : 'captionStrong'}
      color={COLORS[outcome]}
      style={styles.text}
    >
      {`${title} · ${formatDay(preview.schedule.finishDay)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, textAlign: 'center' },
});
