import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { IsoDate } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/state/hooks';

import { useAppColorScheme, useColors } from './theme-context';

interface DatePickerProps {
  title: string;
  value: IsoDate;
  onSelect(date: IsoDate): void;
  /** Called after a selection too. */
  onClose(): void;
}

/** The device's date picker, open while mounted. */
export function DatePicker({ title, value, onSelect, onClose }: DatePickerProps): ReactNode {
  const { DatePicker: DeviceDatePicker } = useServices();
  const { weekStart } = useSettings();
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <DeviceDatePicker
      title={title}
      value={value}
      weekStart={weekStart}
      colors={colors}
      colorScheme={colorScheme}
      onSelect={(date) => {
        onClose();
        onSelect(date);
      }}
      onDismiss={onClose}
    />
  );
}
