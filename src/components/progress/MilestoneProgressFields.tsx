import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { DateRow } from '../common/DateRow';
import { MilestoneIcon } from '../overview/MilestoneIcon';
import { DoneAsPlannedRow } from './DoneAsPlannedRow';
import { FinishEffect } from './FinishEffect';
import type { ProgressFormState } from './use-progress-form';

/** A milestone is either reached or not, so it has one date and no percent control. */
export function MilestoneProgressFields({ form }: { form: ProgressFormState }): ReactNode {
  const { fields, fieldErrors, context, changeProgress } = form;
  const isReached = fields.actualFinish !== null;
  return (
    <>
      <View style={styles.state}>
        <MilestoneIcon size={72} color={isReached ? 'accent' : 'baseline'} />
        <AppText variant="subheading">{isReached ? 'Milestone reached' : 'Not reached yet'}</AppText>
      </View>
      <FinishEffect preview={form.preview} />
      <DateRow
        title="Actual date"
        icon="checkmark-done-outline"
        placeholder="Not reached"
        value={fields.actualFinish}
        initialDate={context.referenceDate}
        error={fieldErrors.actualFinish ?? fieldErrors.actualStart}
        onChange={(date) => changeProgress({ kind: 'actual-finish', date })}
        onClear={() => changeProgress({ kind: 'actual-finish', date: null })}
      />
      <DoneAsPlannedRow form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingBottom: spacing.xs },
});
