import { useState, type ReactNode } from 'react';

import { hasChangedFields } from '@/lib/edits/changed-fields';
import { DEFAULT_SCHEDULE_OPTIONS } from '@/lib/model/records';
import type { ScheduleOptions } from '@/lib/model/types';

import { ChoiceRow, type Choice } from '../common/ChoiceRow';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

const OPTION_ROWS: { [Key in keyof ScheduleOptions]: { title: string; choices: Choice<ScheduleOptions[Key]>[] } } = {
  lagCalendar: {
    title: 'Lag counts on',
    choices: [
      { value: 'successor', label: 'The next task’s calendar' },
      { value: 'predecessor', label: 'The earlier task’s calendar' },
      { value: 'project', label: 'The project’s calendar' },
      { value: 'elapsed', label: 'Every hour' },
    ],
  },
  retainsLogic: {
    title: 'Work started early',
    choices: [
      { value: false, label: 'Continues', subtitle: 'Its links no longer hold it' },
      { value: true, label: 'Waits', subtitle: 'The rest waits for its predecessors (retained logic)' },
    ],
  },
  constraintsOverrideLinks: {
    title: '“No later than” dates',
    choices: [
      { value: true, label: 'Override links' },
      { value: false, label: 'Only warn', subtitle: 'The link holds, and float goes negative' },
    ],
  },
  alapFloat: {
    title: '“As late as possible” uses',
    choices: [
      { value: 'total', label: 'Total float', subtitle: 'It can move the tasks after it' },
      { value: 'free', label: 'Free float', subtitle: 'It moves no other task' },
    ],
  },
  finishesAfterBreaks: {
    title: 'A finish held into time off',
    choices: [
      { value: false, label: 'Shows before it', subtitle: 'On Friday, for a weekend' },
      { value: true, label: 'Shows after it', subtitle: 'On Monday, as in Primavera P6' },
    ],
  },
};

interface ScheduleOptionRowsProps {
  options: ScheduleOptions;
  onChange(options: ScheduleOptions): void;
}

/** The rules on which desktop tools differ. They are one closed row while all have their defaults. */
export function ScheduleOptionRows({ options, onChange }: ScheduleOptionRowsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(() => hasChangedFields(DEFAULT_SCHEDULE_OPTIONS, options));
  if (!isExpanded) {
    return (
      <ListRow
        title="Scheduling options"
        titleColor="textSecondary"
        icon="git-network-outline"
        accessory={<Icon name="chevron-down" size={17} color="textSecondary" />}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  function renderOption<Key extends keyof ScheduleOptions>(key: Key): ReactNode {
    const { title, choices } = OPTION_ROWS[key];
    return (
      <ChoiceRow
        key={key}
        title={title}
        choices={choices}
        value={options[key]}
        onChange={(value) => onChange({ ...options, [key]: value })}
      />
    );
  }
  return (
    <>
      <SectionHeader title="Scheduling options" />
      {(Object.keys(OPTION_ROWS) as (keyof ScheduleOptions)[]).map(renderOption)}
    </>
  );
}
