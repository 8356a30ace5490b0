import type { ReactNode } from 'react';

import { listOpenMilestones } from '@/lib/forecast/target-dates';
import { getDistinctName } from '@/lib/text/distinct-name';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { ChoiceRow } from '../common/ChoiceRow';

interface MilestoneChoiceRowProps {
  /** Null is the project finish. */
  milestoneId: string | null;
  onChange(milestoneId: string | null): void;
}

/** Chooses the date that a forecast is about. A plan with no open milestone has no choice to show. */
export function MilestoneChoiceRow({ milestoneId, onChange }: MilestoneChoiceRowProps): ReactNode {
  const format = useDisplayFormat();
  const project = useProject();
  const milestones = listOpenMilestones(project);
  if (milestones.length === 0) return null;
  const choices = [
    { value: null, label: 'Project finish' },
    ...milestones.map(({ task, index, finishDay }) => ({
      value: task.id,
      label: getDistinctName(project, index),
      subtitle: format.formatDay(finishDay),
    })),
  ];
  return <ChoiceRow title="Looking at" icon="flag-outline" choices={choices} value={milestoneId} onChange={onChange} />;
}
