import type { ReactNode } from 'react';

import { toDays } from '@/lib/calendar/durations';
import { toIsoDate } from '@/lib/calendar/epoch-day';
import { stepDuration } from '@/lib/edits/task-dates';
import { isDatedConstraint, isFinishConstraint } from '@/lib/model/records';
import { CONSTRAINT_TYPES, SUMMARY_CONSTRAINT_TYPES, type ConstraintType, type Task } from '@/lib/model/types';
import type { ScheduledTask } from '@/lib/schedule/types';
import { formatLength } from '@/lib/text/format-duration';
import { CONSTRAINT_LABELS } from '@/lib/text/labels';
import { useProject } from '@/state/project-context';

import { ChoiceRow } from '../common/ChoiceRow';
import { DateRow } from '../common/DateRow';
import { DaysRow } from '../common/DaysRow';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import type { TaskForm } from './use-task-form';

interface ScheduleFieldsProps {
  /** The saved task. */
  node: ScheduledTask;
  form: TaskForm;
}

function describeDurationField({ durationDays, isElapsed }: Task): string | undefined {
  if (durationDays === 0) return 'Saves as a milestone';
  return isElapsed ? 'Calendar days' : undefined;
}

export function ScheduleFields({ node, form }: ScheduleFieldsProps): ReactNode {
  const { values, fieldErrors, changeSchedule } = form;
  const { startDay, finishDay, durationMinutes, timing } = form.preview.node;
  const { secondConstraint } = values;
  const project = useProject();
  const constraintTypes = node.isSummary ? SUMMARY_CONSTRAINT_TYPES : CONSTRAINT_TYPES;
  const isMilestone =
    values.type === 'milestone' ||
    (values.type === 'summary' && node.task.type === 'milestone' && values.durationDays === 0);

  const isDurationDerived = node.isSummary || values.spanKind !== null;

  function changeConstraintType(constraintType: ConstraintType): void {
    // A new constraint starts on the task's own date, so choosing it moves nothing.
    const ownDate = toIsoDate(isFinishConstraint(constraintType) ? finishDay : startDay);
    const isDateKept = isFinishConstraint(constraintType) === isFinishConstraint(values.constraintType);
    const constraintDate = (isDateKept ? values.constraintDate : null) ?? ownDate;
    changeSchedule({ constraintType, constraintDate: isDatedConstraint(constraintType) ? constraintDate : null });
  }

  return (
    <>
      {isDurationDerived && (
        <ListRow
          title="Duration"
          subtitle={node.isSummary ? 'From its tasks' : 'From the work that it spans'}
          icon="hourglass-outline"
          value={formatLength(project, toDays(project, durationMinutes))}
        />
      )}
      {!isDurationDerived && !isMilestone && (
        <DaysRow
          title="Duration"
          icon="hourglass-outline"
          subtitle={describeDurationField(values)}
          isElapsed={values.isElapsed}
          calendarId={values.calendarId}
          days={values.durationDays}
          getSteppedDays={stepDuration}
          error={fieldErrors.durationDays}
          canBecomeElapsed
          onChange={(durationDays, isElapsed) => changeSchedule({ durationDays, isElapsed })}
        />
      )}
      <ChoiceRow
        title="Constraint"
        icon="lock-closed-outline"
        choices={constraintTypes.map((type) => ({ value: type, label: CONSTRAINT_LABELS[type] }))}
        value={values.constraintType}
        error={fieldErrors.constraintType}
        onChange={changeConstraintType}
      />
      {isDatedConstraint(values.constraintType) && (
        <DateRow
          title="Constraint date"
          icon="calendar-outline"
          value={values.constraintDate}
          workingTime={timing.workingTime}
          error={fieldErrors.constraintDate}
          onChange={(constraintDate) => changeSchedule({ constraintDate })}
        />
      )}
      {secondConstraint !== null && (
        <DateRow
          title={CONSTRAINT_LABELS[secondConstraint.type]}
          subtitle="Second constraint"
          icon="lock-closed-outline"
          value={secondConstraint.date}
          workingTime={timing.workingTime}
          error={fieldErrors.date}
          onChange={(date) => changeSchedule({ secondConstraint: { ...secondConstraint, date } })}
          onClear={() => changeSchedule({ secondConstraint: null })}
        />
      )}
      <DateRow
        title="Deadline"
        icon="flag-outline"
        value={values.deadline}
        workingTime={timing.workingTime}
        initialDate={toIsoDate(finishDay)}
        error={fieldErrors.deadline}
        onChange={(deadline) => changeSchedule({ deadline })}
        onClear={() => changeSchedule({ deadline: null })}
      />
      {values.levelingDelayDays > 0 && (
        <ListRow
          title="Leveling delay"
          icon="time-outline"
          value={formatLength(project, values.levelingDelayDays)}
          trailingControl={
            <IconButton
              icon="close-circle-outline"
              label="Clear leveling delay"
              color="textSecondary"
              onPress={() => changeSchedule({ levelingDelayDays: 0 })}
            />
          }
        />
      )}
    </>
  );
}
