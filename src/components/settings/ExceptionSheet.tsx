import { useState, type ReactNode } from 'react';

import { getLaterDate } from '@/lib/calendar/epoch-day';
import { EditError, type FieldErrors } from '@/lib/edits/edit-error';
import type { CalendarException, IsoDate } from '@/lib/model/types';
import { parseExceptionForm } from '@/lib/settings/calendar-exceptions';
import { useToday } from '@/state/hooks';

import { Button } from '../common/Button';
import { DateRow } from '../common/DateRow';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { SHIFT_INPUT_PROPS } from './WeekFields';

const DAYS_OFF_HEIGHT = 200;
const WORKING_DAYS_HEIGHT = 290;

interface ExceptionSheetProps {
  title: string;
  namePlaceholder: string;
  isWorking: boolean;
  hoursPerDay: number;
  onAdd(exception: CalendarException): void;
  onClose(): void;
}

/** Adds one day or a range of days to a calendar. */
export function ExceptionSheet(props: ExceptionSheetProps): ReactNode {
  const { title, namePlaceholder, isWorking, hoursPerDay, onAdd, onClose } = props;
  const today = useToday();
  const [form, setForm] = useState({ name: '', start: today, finish: null as IsoDate | null, dayText: '' });
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const { name, start, finish, dayText } = form;

  function changeForm(changes: Partial<typeof form>): void {
    setForm({ ...form, ...changes });
    setFieldErrors({});
  }

  function submitForm(): void {
    try {
      onAdd(
        parseExceptionForm({ name, start, finish: finish ?? start, dayText: isWorking ? dayText : null }, hoursPerDay),
      );
      onClose();
    } catch (error) {
      if (!(error instanceof EditError)) throw error;
      setFieldErrors(error.fieldErrors);
    }
  }

  return (
    <Sheet
      title={title}
      contentHeight={isWorking ? WORKING_DAYS_HEIGHT : DAYS_OFF_HEIGHT}
      footer={<Button label="Add" onPress={submitForm} />}
      onClose={onClose}
    >
      <DateRow
        icon="calendar-outline"
        title="First day"
        value={start}
        error={fieldErrors.start}
        onChange={(date) => changeForm({ start: date, finish: finish && getLaterDate(finish, date) })}
      />
      <DateRow
        icon="arrow-forward-outline"
        title="Last day"
        placeholder="Same day"
        initialDate={start}
        value={finish}
        error={fieldErrors.finish}
        onChange={(date) => changeForm({ finish: date })}
        onClear={() => changeForm({ finish: null })}
      />
      {isWorking && (
        <TextField
          {...SHIFT_INPUT_PROPS}
          label="Hours or shifts"
          placeholder="Full day"
          value={dayText}
          error={fieldErrors.dayText}
          onChangeText={(text) => changeForm({ dayText: text })}
        />
      )}
      <TextField
        label="Name"
        placeholder={namePlaceholder}
        returnKeyType="done"
        value={name}
        onChangeText={(text) => changeForm({ name: text })}
      />
    </Sheet>
  );
}
