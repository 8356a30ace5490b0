import type { ReactNode } from 'react';

import type { DateDifference, DateReport } from '@/lib/formats/import/import-types';
import { formatCount, formatDays } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';

import { DetailRow } from './DetailRow';

function getDayGap({ storedStartDay, storedFinishDay, startDay, finishDay }: DateDifference): number {
  return Math.max(
    Math.abs(startDay - (storedStartDay ?? startDay)),
    Math.abs(finishDay - (storedFinishDay ?? finishDay)),
  );
}

function describeExceptions({ adjustedCount, differences, uncertainTaskNames }: DateReport): string {
  const maxDayGap = differences.reduce((max, difference) => Math.max(max, getDayGap(difference)), 0);
  const phrases = [
    adjustedCount > 0 && `${formatCount(adjustedCount, 'task was', 'tasks were')} adjusted to match`,
    differences.length > 0 &&
      `${formatCount(differences.length, 'task differs', 'tasks differ')} by up to ${formatDays(maxDayGap)}`,
    uncertainTaskNames.length > 0 &&
      `${formatCount(uncertainTaskNames.length, 'task has', 'tasks have')} dates that were guessed or not read`,
  ].filter(Boolean);
  return phrases.length === 0 ? 'Nothing had to be adjusted' : phrases.join(' · ');
}

/** Shows the count of tasks that have the file's dates, and lists the others. */
export function DateReportRow({ report }: { report: DateReport }): ReactNode {
  const { formatShortDayRange } = useDisplayFormat();
  const equalCount = report.matchCount + report.adjustedCount;
  const totalCount = equalCount + report.differences.length + report.uncertainTaskNames.length;
  if (totalCount === 0) return null;

  const isExact = equalCount === totalCount;
  const isAllUncertain = report.uncertainTaskNames.length === totalCount;
  return (
    <DetailRow
      icon={isExact ? 'checkmark-circle' : 'alert-circle'}
      iconColor={isExact ? 'green' : 'amber'}
      title={isAllUncertain ? 'Check the dates' : `${equalCount} of ${totalCount} dates match the file`}
      subtitle={describeExceptions(report)}
      items={[...report.differences, ...report.uncertainTaskNames]}
      describeItem={(item) => {
        if (typeof item === 'string') return { title: item, subtitle: 'Its dates were guessed or not read' };
        const { name, storedStartDay, storedFinishDay, startDay, finishDay } = item;
        const storedText = formatShortDayRange(storedStartDay ?? storedFinishDay!, storedFinishDay ?? storedStartDay!);
        return { title: name, subtitle: `${storedText} in the file, ${formatShortDayRange(startDay, finishDay)} here` };
      }}
    />
  );
}
