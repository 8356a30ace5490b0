import type { ReactNode } from 'react';

import type { AssignmentForm } from '@/lib/edits/assignment-form';
import type { FieldErrors } from '@/lib/edits/edit-error';
import type { ResourceForm } from '@/lib/edits/resource-form';
import { useProject } from '@/state/project-context';

import { InputRow } from '../common/InputRow';

interface AssignmentFieldsProps {
  form: AssignmentForm & Pick<ResourceForm, 'type' | 'materialLabel'>;
  errors: FieldErrors;
  onChange(changes: Partial<AssignmentForm>): void;
}

/** The units and work, quantity or amount that the resource's type requires, and the actual cost. */
export function AssignmentFields({ form, errors, onChange }: AssignmentFieldsProps): ReactNode {
  const { currency } = useProject();
  const { type, materialLabel } = form;
  const bindField = (field: keyof AssignmentForm) => ({
    value: form[field],
    error: errors[field],
    keyboardType: 'decimal-pad' as const,
    onChangeText: (text: string) => onChange({ [field]: text }),
  });

  return (
    <>
      {type === 'work' && (
        <>
          <InputRow
            label="Units"
            subtitle={form.workHours.trim() === '' ? '1 is full time' : 'Unused while Work is set'}
            icon="people-outline"
            {...bindField('units')}
          />
          <InputRow
            label="Work"
            subtitle="Hours in total"
            icon="time-outline"
            unit="h"
            placeholder="From units"
            {...bindField('workHours')}
          />
        </>
      )}
      {type === 'material' && (
        <InputRow label="Quantity" icon="layers-outline" unit={materialLabel} {...bindField('quantity')} />
      )}
      {type === 'cost' && (
        <InputRow label="Amount" icon="cash-outline" unit={currency} placeholder="0" {...bindField('costAmount')} />
      )}
      <InputRow
        label="Actual cost"
        subtitle="Spent so far"
        icon="wallet-outline"
        unit={currency}
        placeholder="Not set"
        {...bindField('actualCost')}
      />
    </>
  );
}
