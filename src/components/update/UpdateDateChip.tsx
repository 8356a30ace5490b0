import { useState, type ReactNode } from 'react';

import { addDays, toEpochDay } from '@/lib/calendar/epoch-day';
import { END_OF_DAY, START_OF_DAY } from '@/lib/model/calendars';
import { describeStatusTime } from '@/lib/text/labels';
import { getDraftCutoff, type UpdateDate, type UpdateDraft } from '@/lib/update/update-draft';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

import { Chip } from '../common/Chip';
import { DatePicker } from '../common/DatePicker';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import { useToast } from '../feedback/ToastProvider';

interface UpdateDateChipProps {
  draft: UpdateDraft;
  onChange(date: UpdateDate): void;
}

/** Chooses the date that the update runs to, which cannot be before the project's status date. */
export function UpdateDateChip({ draft, onChange }: UpdateDateChipProps): ReactNode {
  const { statusDate, statusTime } = useProject();
  const today = useToday();
  const { formatDay } = useDisplayFormat();
  const showToast = useToast();
  const [overlay, setOverlay] = useState<'menu' | 'picker' | null>(null);
  const isTooEarly = (date: UpdateDate): boolean => getDraftCutoff(date) < (draft.baseInstant ?? -Infinity);

  function createItem(label: string, subtitle: string, date: UpdateDate): MenuItem {
    const isChecked = getDraftCutoff(date) === getDraftCutoff(draft);
    return { label, subtitle, isChecked, isDisabled: isTooEarly(date), onPress: () => onChange(date) };
  }

  function selectDate(date: UpdateDate): void {
    if (!isTooEarly(date)) onChange(date);
    else showToast({ message: `Choose ${formatDay(toEpochDay(statusDate!))} or a later day`, isError: true });
  }

  const items = [
    createItem('Start of today', 'Today’s work is still to do', { statusDate: today, statusTime: START_OF_DAY }),
    createItem('End of today', 'Today’s work should be done', { statusDate: today, statusTime: END_OF_DAY }),
  ];
  if (statusDate !== null && addDays(statusDate, 7) < today) {
    const weekDate = { statusDate: addDays(statusDate, 7), statusTime };
    items.push(createItem('A week after the status date', formatDay(toEpochDay(weekDate.statusDate)), weekDate));
  }
  items.push({ label: 'Choose a date', icon: 'calendar-outline', onPress: () => setOverlay('picker') });
  const timeText = describeStatusTime(draft.statusTime);

  return (
    <>
      <Chip
        label={timeText[0].toUpperCase() + timeText.slice(1)}
        accessibilityLabel={`Change the date of the update, ${timeText}`}
        trailingIcon="chevron-down"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && <MenuSheet title="Update to" items={items} onClose={() => setOverlay(null)} />}
      {overlay === 'picker' && (
        <DatePicker
          title="Update to the end of"
          value={draft.statusDate}
          onSelect={(date) => selectDate({ statusDate: date, statusTime: END_OF_DAY })}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
