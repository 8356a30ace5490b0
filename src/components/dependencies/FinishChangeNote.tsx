import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFinishChange, type FinishChange } from '@/lib/analysis/finish-change';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat } from '@/state/hooks';
import { spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

const APPEARANCES: Record<FinishChange['outcome'], { icon: IconName; color: ColorName }> = {
  later: { icon: 'trending-up', color: 'amber' },
  earlier: { icon: 'trending-down', color: 'green' },
  unchanged: { icon: 'checkmark', color: 'textSecondary' },
};

interface FinishChangeNoteProps {
  project: Project;
  editedProject: Project;
}

/** Says what an unsaved edit would do to the project finish. */
export function FinishChangeNote({ project, editedProject }: FinishChangeNoteProps): ReactNode {
  const { formatDay } = useDisplayFormat();
  const editedSchedule = getSchedule(editedProject);
  const { outcome, title } = describeFinishChange(getSchedule(project), editedSchedule);
  const { icon, color } = APPEARANCES[outcome];
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {outcome === 'unchanged' ? title : `${title}, ${formatDay(editedSchedule.finishDay)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
