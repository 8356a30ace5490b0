import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DELAY_REASON_LABELS } from '@/lib/analysis/delay-log';
import { DELAY_REASONS, type DelayReason } from '@/lib/model/types';
import { spacing } from '@/theme';

import { Chip } from '../common/Chip';

interface ReasonChipsProps {
  reason: DelayReason | null;
  /** Pressing the selected reason clears it. */
  onChange(reason: DelayReason | null): void;
}

export function ReasonChips({ reason, onChange }: ReasonChipsProps): ReactNode {
  return (
    <View style={styles.chips}>
      {DELAY_REASONS.map((choice) => (
        <Chip
          key={choice}
          label={DELAY_REASON_LABELS[choice]}
          isSelected={choice === reason}
          onPress={() => onChange(choice === reason ? null : choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: spacing.lg },
});
