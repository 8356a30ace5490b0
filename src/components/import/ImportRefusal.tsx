import type { ReactNode } from 'react';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import type { ReadOptions } from '@/lib/formats/shared/format-types';
import { ColumnMappingError, DateOrderError } from '@/lib/formats/shared/table/table-errors';
import { EncodingError } from '@/lib/formats/shared/text-codec';
import { useDisplayFormat } from '@/state/hooks';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ScreenScrollView } from '../common/Screen';
import { describeSamples } from './ColumnList';
import { EncodingList } from './EncodingList';
import { FileHeading } from './FileHeading';
import { DATE_ORDER_CHOICES } from './ReadOptionRows';
import type { ImportAttempt } from './use-file-import';

interface ImportRefusalProps {
  fileName: string;
  attempt: Extract<ImportAttempt, { kind: 'refused' }>;
  onAnswer(changes: ReadOptions): void;
  onPickAnother(): void;
}

interface QuestionProps {
  fileName: string;
  question: string;
  reason: string;
  children: ReactNode;
}

function Question({ fileName, question, reason, children }: QuestionProps): ReactNode {
  return (
    <ScreenScrollView>
      <FileHeading title={fileName} caption="One question before it can be read" />
      <Notice tone="amber" icon="help-circle" title={question} message={reason} />
      {children}
    </ScreenScrollView>
  );
}

/** True when the file can be read once the user has answered a question. */
export function needsAnswer(error: Error): boolean {
  return error instanceof EncodingError || error instanceof DateOrderError || error instanceof ColumnMappingError;
}

/** Shows the cause of a failed read and, when a read option can resolve it, the choices for that option. */
export function ImportRefusal({ fileName, attempt, onAnswer, onPickAnother }: ImportRefusalProps): ReactNode {
  const { formatDayWithYear } = useDisplayFormat();
  const { error, source, readOptions } = attempt;
  const questionProps = { fileName, reason: error.reason };

  if (error instanceof EncodingError && source !== null) {
    return (
      <Question {...questionProps} question="Which names read correctly?">
        <EncodingList source={source} readOptions={readOptions} onSelect={(encoding) => onAnswer({ encoding })} />
      </Question>
    );
  }
  if (error instanceof DateOrderError) {
    return (
      <Question {...questionProps} question="Does the day or the month come first?">
        {DATE_ORDER_CHOICES.map(({ value, label }) => (
          <ListRow
            key={value}
            icon="calendar-outline"
            title={label}
            subtitle={error.examples
              .map((example) => `${example.text} is ${formatDayWithYear(toEpochDay(example[value]))}`)
              .join('\n')}
            hasChevron
            onPress={() => onAnswer({ dateOrder: value })}
          />
        ))}
      </Question>
    );
  }
  if (error instanceof ColumnMappingError) {
    return (
      <Question {...questionProps} question="Which column holds the task names?">
        {error.table.columns.map((column) => (
          <ListRow
            key={column.index}
            title={column.header}
            subtitle={describeSamples(column)}
            hasChevron
            onPress={() => onAnswer({ columnMapping: { ...readOptions.columnMapping, [column.index]: 'name' } })}
          />
        ))}
      </Question>
    );
  }
  return (
    <EmptyState icon="document-outline" tone="red" title={error.message} subject={fileName} message={error.reason}>
      <Button label="Choose another file" icon="folder-open-outline" onPress={onPickAnother} />
    </EmptyState>
  );
}
