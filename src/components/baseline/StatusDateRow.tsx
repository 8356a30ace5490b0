import type { ReactNode } from 'react';

import { useProject } from '@/state/project-context';

import { DateRow } from '../common/DateRow';
import { useSetStatusDate } from '../overview/use-set-status-date';

export function StatusDateRow(): ReactNode {
  const { statusDate } = useProject();
  const setStatusDate = useSetStatusDate();
  return (
    <DateRow
      title="Status date"
      subtitle={statusDate === null ? 'Measured to the end of yesterday' : undefined}
      icon="calendar-outline"
      value={statusDate}
      placeholder="Not set"
      onChange={setStatusDate}
      onClear={() => setStatusDate(null)}
    />
  );
}
