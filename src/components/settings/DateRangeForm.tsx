import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLaterDate } from '@/lib/calendar/epoch-day';
import { EditError } from '@/lib/edits/edit-error';
import type { IsoDate } from '@/lib/model/types';
import type { DateRange } from '@/lib/settings/special-days';
import { parseWorkingHours } from '@/lib/settings/working-week';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { DateRow } from '../common/DateRow';
import { FieldError } from '../common/FieldError';
import { InputRow } from '../common/InputRow';

interface DateRangeFormProps {
  initialDate: IsoDate;
  hasHours: boolean;
  /** `hours` is null when none are typed. It may throw `EditError`, which the form shows. */
  onAdd(range: DateRange, hours: number | null): void;
}

/** One day or a range of days, for a sheet. */
export function DateRangeForm({ initialDate, hasHours, onAdd }: DateRangeFormProps): ReactNode {
  const [firstDate, setFirstDate] = useState(initialDate);
  const [lastDate, setLastDate] = useState<IsoDate | null>(null);
  const [hoursText, setHoursText] = useState('');
  const [errors, setErrors] = useState<{ range?: string; hours?: string }>({});

  function changeFirstDate(date: IsoDate): void {
    setFirstDate(date);
    setLastDate(lastDate && getLaterDate(lastDate, date));
    setErrors({});
  }

  function changeLastDate(date: IsoDate | null): void {
    setLastDate(date);
    setErrors({});
  }

  function submitRange(): void {
    const parsedHours = hoursText.trim() === '' ? null : parseWorkingHours(hoursText);
    if (parsedHours?.error !== undefined) return setErrors({ hours: parsedHours.error });
    const range = { firstDate, lastDate: lastDate ?? firstDate };
    const hours = parsedHours?.hours ?? null;
    try {
      onAdd(range, hours);
    } catch (error) {
      if (!(error instanceof EditError)) throw error;
      setErrors({ range: error.message });
    }
  }

  return (
    <>
      <DateRow icon="calendar-outline" title="First day" value={firstDate} onChange={changeFirstDate} />
      <DateRow
        icon="arrow-forward-outline"
        title="Last day"
        placeholder="Same day"
        initialDate={firstDate}
        value={lastDate}
        onChange={changeLastDate}
        onClear={() => changeLastDate(null)}
      />
      {hasHours && (
        <InputRow
          isInSheet
          icon="time-outline"
          label="Hours"
          placeholder="Full day"
          inputMode="decimal"
          value={hoursText}
          error={errors.hours}
          onChangeText={setHoursText}
        />
      )}
      <View style={styles.actions}>
        <FieldError message={errors.range} />
        <Button label="Add" onPress={submitRange} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, padding: spacing.lg },
});
