import type { ReactNode } from 'react';

import { getWorkingDayDifference } from '@/lib/analysis/baseline-variance';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';

import { AppText } from '../common/AppText';

interface FinishChangeNoteProps {
  project: Project;
  editedProject: Project;
}

/** Says how an unsaved edit would move the project finish. It is empty when the finish stays. */
export function FinishChangeNote({ project, editedProject }: FinishChangeNoteProps): ReactNode {
  const { formatDay } = useDisplayFormat();
  const { workingTime, finishDay } = getSchedule(editedProject);
  const changeDays = getWorkingDayDifference(workingTime, getSchedule(project).finishDay, finishDay);
  if (changeDays === 0) return null;
  return (
    <AppText variant="captionStrong" color={changeDays > 0 ? 'amber' : 'green'}>
      {`Project finishes ${formatDays(Math.abs(changeDays))} ${changeDays > 0 ? 'later' : 'earlier'}, ${formatDay(finishDay)}`}
    </AppText>
  );
}
