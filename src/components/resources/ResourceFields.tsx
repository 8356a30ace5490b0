import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RESOURCE_TYPE_LABELS } from '@/lib/analysis/resource-text';
import type { FieldErrors } from '@/lib/edits/edit-error';
import type { ResourceForm } from '@/lib/edits/resource-form';
import { RATE_UNITS, RESOURCE_TYPES, type ResourceType } from '@/lib/model/types';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { InputRow } from '../common/InputRow';
import { Segments } from '../common/Segments';
import { TextField } from '../common/TextField';

const TYPE_OPTIONS = RESOURCE_TYPES.map((value) => ({ value, label: RESOURCE_TYPE_LABELS[value] }));
const RATE_OPTIONS = RATE_UNITS.map((value) => ({ value, label: `Per ${value}` }));
const TYPE_HINTS: Record<ResourceType, { example: string; meaning: string }> = {
  work: { example: 'Electricians', meaning: 'People or equipment, with a limit on each day' },
  material: { example: 'Concrete', meaning: 'Something that is used up, priced by quantity' },
  cost: { example: 'Permits', meaning: 'An expense whose amount you enter on each task' },
};

interface ResourceFieldsProps {
  form: ResourceForm;
  errors: FieldErrors;
  onChange(changes: Partial<ResourceForm>): void;
}

/** A resource's name and type, and the fields of that type. */
export function ResourceFields({ form, errors, onChange }: ResourceFieldsProps): ReactNode {
  const { currency } = useProject();
  const bindField = (field: Exclude<keyof ResourceForm, 'type' | 'rateUnit' | 'managesOwnLabor'>) => ({
    value: form[field],
    error: errors[field],
    onChangeText: (text: string) => onChange({ [field]: text }),
  });
  const moneyProps = { unit: currency, placeholder: '0', keyboardType: 'decimal-pad' } as const;

  return (
    <>
      <TextField
        label="Resource name"
        placeholder={`Such as ${TYPE_HINTS[form.type].example}`}
        autoFocus={form.name === ''}
        returnKeyType="done"
        {...bindField('name')}
      />
      <View style={styles.type}>
        <Segments
          label="Resource type"
          options={TYPE_OPTIONS}
          value={form.type}
          onChange={(type) => onChange({ type })}
        />
        <AppText variant="caption" color="textSecondary">
          {TYPE_HINTS[form.type].meaning}
        </AppText>
      </View>
      {form.type === 'work' && (
        <InputRow
          label="Max units"
          subtitle="Available at once"
          icon="people-outline"
          keyboardType="decimal-pad"
          {...bindField('maxUnits')}
        />
      )}
      {form.type === 'material' && (
        <InputRow
          label="Material label"
          subtitle="Its unit"
          icon="pricetag-outline"
          placeholder="m², bags"
          autoCapitalize="none"
          {...bindField('materialLabel')}
        />
      )}
      {form.type !== 'cost' && (
        <InputRow
          label="Standard rate"
          subtitle={form.type === 'work' ? `Per ${form.rateUnit}` : 'Per unit'}
          icon="cash-outline"
          {...moneyProps}
          {...bindField('stdRate')}
        />
      )}
      {form.type === 'work' && form.stdRate !== '' && (
        <Segments
          label="Rate per"
          options={RATE_OPTIONS}
          value={form.rateUnit}
          onChange={(rateUnit) => onChange({ rateUnit })}
          style={styles.rateUnit}
        />
      )}
      {form.type === 'work' && (
        <InputRow
          label="Cost per use"
          subtitle="Once per task"
          icon="receipt-outline"
          {...moneyProps}
          {...bindField('costPerUse')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rateUnit: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  type: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
