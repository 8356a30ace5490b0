import { useState, type ReactNode } from 'react';

import type { ScheduledTask } from '@/lib/schedule/types';
import { parseNumber } from '@/lib/text/parse-number';

import { InputRow } from '../common/InputRow';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { ActualDateRows } from '../progress/ActualDateRows';
import type { TaskForm } from './use-task-form';

interface ProgressSectionProps {
  /** The saved task. */
  node: ScheduledTask;
  form: TaskForm;
}

/** Returns NaN, which the task schema refuses, for text that is not a number. */
function parsePercent(text: string): number {
  const digits = text.replace('%', '').trim();
  return digits === '' ? 0 : (parseNumber(digits) ?? NaN);
}

function ProgressFields({ node, form: { values, fieldErrors, changeProgress } }: ProgressSectionProps): ReactNode {
  const [typedText, setTypedText] = useState('0');
  // Choosing an actual date also changes the percent, which then replaces the typed text.
  const isTypedTextCurrent = Object.is(parsePercent(typedText), values.percentComplete);

  return (
    <>
      <InputRow
        label="Complete"
        icon="stats-chart-outline"
        unit="%"
        keyboardType="number-pad"
        value={isTypedTextCurrent ? typedText : String(values.percentComplete)}
        error={fieldErrors.percentComplete}
        onChangeText={(text) => {
          setTypedText(text);
          changeProgress({ kind: 'percent', percentComplete: parsePercent(text) });
        }}
      />
      <ActualDateRows
        node={node}
        fields={values}
        fieldErrors={fieldErrors}
        isMilestone={values.type === 'milestone'}
        onChange={changeProgress}
      />
    </>
  );
}

export function ProgressSection({ node, form }: ProgressSectionProps): ReactNode {
  return (
    <>
      <SectionHeader title="Progress" />
      {node.isSummary ? (
        <ListRow
          title="Complete"
          subtitle="From its tasks"
          icon="stats-chart-outline"
          value={`${node.percentComplete}%`}
        />
      ) : (
        <ProgressFields node={node} form={form} />
      )}
    </>
  );
}
