import type { ReactNode } from 'react';

import { describeFinishChange } from '@/lib/analysis/finish-change';
import type { EditResult } from '@/lib/edits/try-edit';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat } from '@/state/hooks';

import { Notice } from '../common/Notice';

const APPEARANCES = {
  later: { tone: 'amber', icon: 'trending-up' },
  earlier: { tone: 'green', icon: 'trending-down' },
  unchanged: { tone: 'neutral', icon: 'flag-outline' },
} as const;

/** What the selected updates would do to the finish, or why they cannot be applied. */
export function MergeEffect({ project, preview }: { project: Project; preview: EditResult }): ReactNode {
  const { formatDay } = useDisplayFormat();
  if (!preview.ok)
    return (
      <Notice tone="red" icon="alert-circle" title="These updates cannot be applied" message={preview.error.message} />
    );

  const { schedule } = preview;
  const { outcome, title } = describeFinishChange(getSchedule(project), schedule);
  const message = `${formatDay(schedule.finishDay)} · ${schedule.percentComplete}% complete after merging`;
  return <Notice {...APPEARANCES[outcome]} title={title} message={message} />;
}
