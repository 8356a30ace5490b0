import type { ReactNode } from 'react';

import { START_OF_DAY } from '@/lib/model/calendars';
import { useToday } from '@/state/hooks';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { useSetStatusDate } from './use-set-status-date';

/** Offers a status date to a plan that has none and has unfinished work in the past. */
export function RescheduleNotice(): ReactNode {
  const today = useToday();
  const setStatusDate = useSetStatusDate();
  return (
    <Notice
      tone="neutral"
      icon="information-circle-outline"
      title="The finish leaves out these delays"
      message="A status date moves overdue work to that day."
    >
      <Button label="Set status date to today" variant="plain" onPress={() => setStatusDate(today, START_OF_DAY)} />
    </Notice>
  );
}
