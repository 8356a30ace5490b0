import type { ReactNode } from 'react';

import {
  describeFinishVariance,
  getProjectBaselineSpan,
  getProjectFinishVarianceDays,
} from '@/lib/analysis/baseline-variance';
import { listUnbaselinedTasks } from '@/lib/edits/baseline';
import type { Baseline } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { ListRow } from '../common/ListRow';
import { openProjectScreen } from '../navigation/routes';
import { ActiveBaselineRow } from './ActiveBaselineRow';
import { useBaselineActions } from './use-baseline-actions';

/** The active baseline, and the finish against it. */
export function BaselineRows({ baseline }: { baseline: Baseline }): ReactNode {
  const project = useProject();
  const { formatDay, formatShortDay } = useDisplayFormat();
  const { addNewTasks } = useBaselineActions();
  const newTaskCount = listUnbaselinedTasks(project).length;
  const span = getProjectBaselineSpan(project);
  const varianceDays = getProjectFinishVarianceDays(project);

  return (
    <>
      <ActiveBaselineRow baseline={baseline} />
      {newTaskCount > 0 && (
        <ListRow
          title={`Add ${formatCount(newTaskCount, 'new task')} to the baseline`}
          titleColor="accent"
          subtitle="The saved tasks keep their dates and costs"
          icon="add"
          onPress={addNewTasks}
        />
      )}
      {span !== null && varianceDays !== null && (
        <ListRow
          title="Finish"
          subtitle={
            describeFinishVariance(varianceDays) + (varianceDays === 0 ? '' : ` (${formatShortDay(span.finishDay)})`)
          }
          icon="flag-outline"
          value={formatDay(getSchedule(project).finishDay)}
        />
      )}
      <ListRow
        title="What changed"
        subtitle="The tasks that moved, and why"
        icon="git-compare-outline"
        hasChevron
        onPress={() => openProjectScreen(project.id, 'changes')}
      />
    </>
  );
}
