import type { ReactNode } from 'react';

import { END_OF_DAY, START_OF_DAY } from '@/lib/model/calendars';
import { describeStatusTime } from '@/lib/text/labels';
import { useProject } from '@/state/project-context';

import { DateRow } from '../common/DateRow';
import { SwitchRow } from '../common/SwitchRow';
import { useSetStatusDate } from '../overview/use-set-status-date';

/** The status date and, once it is set, the choice between its start and its end. */
export function StatusDateRow(): ReactNode {
  const { statusDate, statusTime } = useProject();
  const setStatusDate = useSetStatusDate();
  return (
    <>
      <DateRow
        title="Status date"
        subtitle={statusDate === null ? 'At the start of today' : `At ${describeStatusTime(statusTime)}`}
        icon="calendar-outline"
        value={statusDate}
        placeholder="Not set"
        onChange={(date) => setStatusDate(date)}
        onClear={() => setStatusDate(null)}
      />
      {statusDate !== null && (
        <SwitchRow
          title="Count that day’s work as due"
          icon="time-outline"
          isOn={statusTime === END_OF_DAY}
          onChange={(isOn) => setStatusDate(statusDate, isOn ? END_OF_DAY : START_OF_DAY)}
        />
      )}
    </>
  );
}
