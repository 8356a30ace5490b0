import { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../types';
import { PICKER_RANGE, toLocalIsoDate, toLocalNoon } from './local-dates';

/** Opens the system dialog once. The library's component would open it again whenever a callback's identity changed. */
export function AndroidDatePicker({ value, weekStart, onSelect, onDismiss }: DatePickerProps): null {
  const selectDate = useEffectEvent((instant: Date) => onSelect(toLocalIsoDate(instant)));
  const dismiss = useEffectEvent(() => onDismiss());
  const getOptions = useEffectEvent(() => ({
    value: toLocalNoon(value),
    firstDayOfWeek: weekStart as AndroidNativeProps['firstDayOfWeek'],
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      ...PICKER_RANGE,
      mode: 'date',
      onValueChange: (_event, instant) => selectDate(instant),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
  }, []);

  return null;
}
