import type { ReactNode } from 'react';

import { stepDuration } from '@/lib/edits/task-dates';
import { createDurationRange } from '@/lib/forecast/duration-ranges';
import { useProject } from '@/state/project-context';

import { DaysRow } from '../common/DaysRow';
import { SwitchRow } from '../common/SwitchRow';
import type { TaskForm } from './use-task-form';

/** The task's own best and worst case, which Finish confidence uses in place of the project's range. */
export function DurationRangeRows({ form }: { form: TaskForm }): ReactNode {
  const project = useProject();
  const { values, fieldErrors, changeSchedule } = form;
  const { durationRange, durationDays, isElapsed, calendarId } = values;
  const sharedProps = { isElapsed, calendarId, getSteppedDays: stepDuration };
  return (
    <>
      <SwitchRow
        title="Best and worst case"
        subtitle="For Finish confidence"
        icon="stats-chart-outline"
        isOn={durationRange !== null}
        onChange={(isOn) => changeSchedule({ durationRange: isOn ? createDurationRange(project, durationDays) : null })}
      />
      {durationRange !== null && (
        <>
          <DaysRow
            {...sharedProps}
            title="Best case"
            icon="trending-down-outline"
            days={durationRange.bestDays}
            onChange={(bestDays) => changeSchedule({ durationRange: { ...durationRange, bestDays } })}
          />
          <DaysRow
            {...sharedProps}
            title="Worst case"
            icon="trending-up-outline"
            days={durationRange.worstDays}
            error={fieldErrors.durationRange}
            onChange={(worstDays) => changeSchedule({ durationRange: { ...durationRange, worstDays } })}
          />
        </>
      )}
    </>
  );
}
