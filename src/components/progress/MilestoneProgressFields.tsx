import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { MilestoneIcon } from '../common/Icon';
import { ActualDateRows } from './ActualDateRows';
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
      <ActualDateRows
        node={context.node}
        fields={fields}
        fieldErrors={fieldErrors}
        isMilestone
        onChange={changeProgress}
      />
      <DoneAsPlannedRow form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingBottom: spacing.xs },
});
