import type { ReactNode } from 'react';

import { describeFinishChange } from '@/lib/analysis/finish-change';
import type { Schedule } from '@/lib/schedule/types';
import { useDisplayFormat } from '@/state/hooks';

import { Notice } from '../common/Notice';

const APPEARANCES = {
  later: { tone: 'amber', icon: 'trending-up' },
  earlier: { tone: 'green', icon: 'trending-down' },
  unchanged: { tone: 'neutral', icon: 'flag-outline' },
} as const;

export function FinishEffect({ before, after }: { before: Schedule; after: Schedule }): ReactNode {
  const { formatDay } = useDisplayFormat();
  const { outcome, title } = describeFinishChange(before, after);
  const message = `${formatDay(after.finishDay)} · ${after.percentComplete}% complete with the ticked updates`;
  return <Notice {...APPEARANCES[outcome]} title={title} message={message} />;
}
