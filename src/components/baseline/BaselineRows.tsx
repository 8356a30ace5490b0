import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import {
  describeFinishVariance,
  getProjectBaselineSpan,
  getProjectFinishVarianceDays,
} from '@/lib/analysis/baseline-variance';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import { listUnbaselinedTasks } from '@/lib/edits/baseline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { useBaselineActions } from './use-baseline-actions';

interface BaselineRowsProps {
  savedAt: string;
  /** Budget at completion, in minor units. */
  bac: number;
}

/** The saved baseline with its actions, and the finish against it. */
export function BaselineRows({ savedAt, bac }: BaselineRowsProps): ReactNode {
  const project = useProject();
  const { formatDay, formatShortDay, formatMoney } = useDisplayFormat();
  const { overwrite, addNewTasks } = useBaselineActions();
  const savedLocalDay = toEpochDay(dayjs(savedAt).format('YYYY-MM-DD'));
  const budgetText = bac === 0 ? '' : ` · budget ${formatMoney(bac, project.currency)}`;
  const newTaskCount = listUnbaselinedTasks(project).length;
  const span = getProjectBaselineSpan(project);
  const varianceDays = getProjectFinishVarianceDays(project);

  return (
    <>
      <ListRow
        title="Baseline"
        subtitle={`Saved ${formatShortDay(savedLocalDay)}${budgetText}`}
        icon="bookmark-outline"
        trailingControl={<Button label="Overwrite" variant="plain" onPress={overwrite} />}
      />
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
    </>
  );
}
