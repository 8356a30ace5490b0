import { useState, type ReactNode } from 'react';

import { toIsoDate } from '@/lib/calendar/epoch-day';
import type { ScheduledTask } from '@/lib/schedule/types';
import { parseNumber } from '@/lib/text/parse-number';

import { DateRow } from '../common/DateRow';
import { InputRow } from '../common/InputRow';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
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
  const isMilestone = values.type === 'milestone';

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
      <DateRow
        title={isMilestone ? 'Actual date' : 'Actual start'}
        icon="play-outline"
        placeholder={isMilestone ? 'Not reached' : 'Not started'}
        value={(isMilestone ? values.actualFinish : null) ?? values.actualStart}
        initialDate={toIsoDate(node.startDay)}
        error={fieldErrors.actualStart ?? (isMilestone ? fieldErrors.actualFinish : undefined)}
        onChange={(date) => changeProgress({ kind: 'actual-start', date })}
        onClear={() => changeProgress({ kind: 'actual-start', date: null })}
      />
      {!isMilestone && (
        <DateRow
          title="Actual finish"
          icon="checkmark-done-outline"
          placeholder="Not finished"
          value={values.actualFinish}
          initialDate={toIsoDate(node.finishDay)}
          error={fieldErrors.actualFinish}
          onChange={(date) => changeProgress({ kind: 'actual-finish', date })}
          onClear={() => changeProgress({ kind: 'actual-finish', date: null })}
        />
      )}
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
