import { useState, type ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { MenuSheet } from './MenuSheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  subtitle?: string;
}

interface ChoiceRowProps<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'error' | 'isDisabled'> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the chosen value and opens a sheet of the others. */
export function ChoiceRow<Value>({ choices, value, onChange, ...rowProps }: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={choices.find((choice) => choice.value === value)?.label}
        hasChoices
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={rowProps.title}
          items={choices.map((choice) => ({
            label: choice.label,
            subtitle: choice.subtitle,
            isChecked: choice.value === value,
            onPress: () => onChange(choice.value),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
