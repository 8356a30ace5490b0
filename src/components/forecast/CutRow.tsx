import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMaxCutDays, getUncutDays } from '@/lib/forecast/duration-cuts';
import { formatShortLength } from '@/lib/text/format-duration';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes } from '@/theme';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

interface CutRowProps {
  taskIndex: number;
  cutDays: number;
  subtitle: string;
  onChange(cutDays: number): void;
}

/** A task with the days that it has left after its cut, between minus and plus buttons. */
export function CutRow({ taskIndex, cutDays, subtitle, onChange }: CutRowProps): ReactNode {
  const project = useProject();
  const today = useToday();
  const { name } = project.tasks[taskIndex];
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      trailingControl={
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label={`Shorten ${name}`}
            variant="outlined"
            isDisabled={cutDays >= getMaxCutDays(project, taskIndex, today)}
            onPress={() => onChange(cutDays + 1)}
          />
          <AppText variant="bodyStrong" hasTabularDigits isCompact style={styles.days}>
            {formatShortLength(project, getUncutDays(project, taskIndex, today) - cutDays)}
          </AppText>
          <IconButton
            icon="add"
            label={`Give a day back to ${name}`}
            variant="outlined"
            isDisabled={cutDays === 0}
            onPress={() => onChange(cutDays - 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  days: { minWidth: sizes.touchTarget, textAlign: 'center' },
});
