import type { ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import { getWindowRange } from '@/lib/gantt/date-window';
import type { Project } from '@/lib/model/types';
import { getReferenceDate } from '@/lib/schedule/reference-date';
import { formatCount } from '@/lib/text/quantities';
import { useGanttView, useToday } from '@/state/hooks';

import { Chip } from '../../common/Chip';
import { DayRangeRows } from '../DayRangeRows';
import { ChipSection } from './ChipSection';

const WEEK_COUNTS = [1, 3, 12];
const DEFAULT_WINDOW = { weekCount: 3 };

/** Limits the rows to the coming weeks or to chosen dates. A tap on the selected chip removes the limit. */
export function DateWindowSection({ project }: { project: Project }): ReactNode {
  const { query, updateQuery } = useGanttView();
  const { dateWindow } = query;
  const referenceDay = toEpochDay(getReferenceDate(project, useToday()));
  const range = getWindowRange(dateWindow ?? DEFAULT_WINDOW, referenceDay);
  const selectedWeekCount = dateWindow !== null && 'weekCount' in dateWindow ? dateWindow.weekCount : null;
  const isCustom = dateWindow !== null && selectedWeekCount === null;

  return (
    <>
      <ChipSection title="Work in the next">
        {WEEK_COUNTS.map((weekCount) => (
          <Chip
            key={weekCount}
            label={formatCount(weekCount, 'week')}
            accessibilityLabel={`Next ${formatCount(weekCount, 'week')}`}
            isSelected={weekCount === selectedWeekCount}
            onPress={() => updateQuery({ dateWindow: weekCount === selectedWeekCount ? null : { weekCount } })}
          />
        ))}
        <Chip
          label="Dates…"
          accessibilityLabel="Choose dates"
          isSelected={isCustom}
          onPress={() => updateQuery({ dateWindow: isCustom ? null : range })}
        />
      </ChipSection>
      {isCustom && <DayRangeRows range={range} onChange={(newRange) => updateQuery({ dateWindow: newRange })} />}
    </>
  );
}
