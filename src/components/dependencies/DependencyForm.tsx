import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DependencyFields } from '@/lib/edits/dependencies';
import type { EditResult } from '@/lib/edits/try-edit';
import { getTask, getTaskIndex } from '@/lib/model/outline';
import { isLinkFromFinish, isLinkToFinish } from '@/lib/model/records';
import { DEPENDENCY_TYPES } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { DEPENDENCY_LABELS } from '@/lib/text/labels';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DaysRow } from '../common/DaysRow';
import { FieldError } from '../common/FieldError';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';
import { ImpactPreview } from '../impact/ImpactPreview';
import { formatTaskTitle, type LinkEnd } from './link-text';
import { LinkTypeDiagram } from './LinkTypeDiagram';

interface DependencyFormProps {
  fields: DependencyFields;
  /** The result of saving `fields`. */
  result: EditResult;
  onChange(changes: Partial<DependencyFields>): void;
  onChooseTask(end: LinkEnd): void;
}

function Outcome({ fields, result }: Pick<DependencyFormProps, 'fields' | 'result'>): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const error = result.ok ? null : result.error;
  if (error !== null && Object.keys(error.fieldErrors).length === 0) {
    return (
      <View role="alert" accessible style={styles.notice}>
        <Notice tone="red" icon="alert-circle" title={error.message} message={error.detail ?? undefined} />
      </View>
    );
  }
  // The saved dates are shown while a field is invalid, which avoids a layout shift.
  const editedProject = result.ok ? result.project : project;
  const { task, startDay, finishDay } = getSchedule(editedProject).tasks[getTaskIndex(project, fields.successorId)];
  return (
    <Card style={[styles.outcome, !result.ok && styles.dimmed]}>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {`With this link, ${task.name} is on`}
      </AppText>
      <AppText variant="bodyStrong">{format.formatDayRange(startDay, finishDay)}</AppText>
      <ImpactPreview project={project} editedProject={editedProject} />
    </Card>
  );
}

export function DependencyForm({ fields, result, onChange, onChooseTask }: DependencyFormProps): ReactNode {
  const project = useProject();
  const fieldErrors = result.ok ? {} : result.error.fieldErrors;
  const isIntoSummary = getTask(project, fields.successorId).type === 'summary';

  return (
    <>
      <ListRow
        title={formatTaskTitle(project, fields.predecessorId)}
        subtitle="Predecessor"
        icon="arrow-up-circle-outline"
        hasChevron
        onPress={() => onChooseTask('predecessor')}
      />
      <ListRow
        title={formatTaskTitle(project, fields.successorId)}
        subtitle="Successor"
        icon="arrow-down-circle-outline"
        hasChevron
        onPress={() => onChooseTask('successor')}
      />
      <Outcome fields={fields} result={result} />
      <DaysRow
        title="Lag"
        subtitle={fields.lagDays < 0 ? 'Overlap' : undefined}
        icon="time-outline"
        isElapsed={fields.isElapsed}
        canBecomeElapsed
        days={fields.lagDays}
        getSteppedDays={(days, direction) => days + direction}
        error={fieldErrors.lagDays}
        onChange={(lagDays, isElapsed) => onChange({ lagDays, isElapsed })}
      />
      {(fields.lagDays !== 0 || fields.isElapsed) && (
        <SwitchRow
          title="Calendar days"
          subtitle="Weekends and holidays count too"
          icon="calendar-outline"
          isOn={fields.isElapsed}
          onChange={(isElapsed) => onChange({ isElapsed })}
        />
      )}
      <SectionHeader title="Type" />
      <FieldError message={fieldErrors.type} style={styles.typeError} />
      {DEPENDENCY_TYPES.map((type) => {
        const isDisabled = isIntoSummary && isLinkToFinish(type);
        const meaning = `${isLinkToFinish(type) ? 'Ends' : 'Starts'} once the other ${isLinkFromFinish(type) ? 'ends' : 'starts'}`;
        return (
          <ListRow
            key={type}
            role="radio"
            title={DEPENDENCY_LABELS[type]}
            subtitle={isDisabled ? 'Not for a link into a summary' : meaning}
            leadingControl={<LinkTypeDiagram type={type} isSelected={type === fields.type} />}
            isChecked={type === fields.type}
            isDisabled={isDisabled}
            onPress={() => onChange({ type })}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
  outcome: { gap: 2, marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  dimmed: { opacity: 0.6 },
  typeError: { marginHorizontal: spacing.lg },
});
