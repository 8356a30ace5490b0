import type { ReactNode } from 'react';

import type { ReadOptions } from '@/lib/formats/shared/format-types';
import type { LinkNumbering, TableGuess } from '@/lib/formats/shared/table/table-guesses';

import { ChoiceRow, type Choice } from '../common/ChoiceRow';
import type { ListRowProps } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

interface GuessRowsProps {
  guesses: readonly TableGuess[];
  onChange(changes: ReadOptions): void;
}

interface GuessDescription extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  choices: Choice<TableGuess['value']>[];
}

const LINK_NUMBERING_TEXTS: Record<LinkNumbering, Omit<Choice<never>, 'value'>> = {
  tasks: { label: 'Tasks', subtitle: 'The first task is 1, and empty rows do not count' },
  'table-rows': { label: 'Rows', subtitle: 'The row under the header is 1, and empty rows count' },
  'sheet-rows': { label: 'Sheet rows', subtitle: 'The row numbers that a spreadsheet shows' },
};

const NAME_CHOICES: Choice<boolean>[] = [
  { value: true, label: 'Separate' },
  { value: false, label: 'One name' },
];

function describeGuess(guess: TableGuess): GuessDescription {
  switch (guess.name) {
    case 'sheetName':
      return {
        icon: 'albums-outline',
        title: 'Sheet',
        subtitle: `${guess.choices.length} sheets have tasks, and one is imported`,
        choices: guess.choices.map((value) => ({ value, label: value })),
      };
    case 'firstYear':
      return {
        icon: 'calendar-outline',
        title: 'Year',
        subtitle: `For “${guess.example}” and the dates after it`,
        choices: guess.choices.map((value) => ({ value, label: String(value) })),
      };
    case 'linkNumbering':
      return {
        icon: 'link-outline',
        title: 'Link numbers count',
        subtitle: 'The file has no ID column',
        choices: guess.choices.map((value) => ({ value, ...LINK_NUMBERING_TEXTS[value] })),
      };
    case 'splitsAtCommas':
      return {
        icon: 'people-outline',
        title: 'Names with a comma',
        subtitle: `Such as “${guess.example}”`,
        choices: NAME_CHOICES,
      };
    case 'splitsAtConjunctions':
      return {
        icon: 'people-outline',
        title: 'Joined names',
        subtitle: `Such as “${guess.example}”`,
        choices: NAME_CHOICES,
      };
    case 'isProgressFraction':
      return {
        icon: 'pie-chart-outline',
        title: 'A progress of 1',
        subtitle: 'The column has only 0 and 1',
        choices: [
          { value: true, label: '100%' },
          { value: false, label: '1%' },
        ],
      };
  }
}

/** Shows each ambiguous reading of the table, and lets the user change it. */
export function GuessRows({ guesses, onChange }: GuessRowsProps): ReactNode {
  if (guesses.length === 0) return null;
  return (
    <>
      <SectionHeader title="Check these guesses" />
      {guesses.map((guess) => (
        <ChoiceRow
          key={guess.name}
          {...describeGuess(guess)}
          value={guess.value}
          onChange={(value) => onChange({ [guess.name]: value })}
        />
      ))}
    </>
  );
}
