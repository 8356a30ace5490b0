import { useMemo, type ReactNode } from 'react';

import { DateRow } from '@/components/common/DateRow';
import { Header } from '@/components/common/Header';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextField } from '@/components/common/TextField';
import { useApplyEdit } from '@/components/feedback/use-apply-edit';
import { useFormFields } from '@/components/navigation/use-form-fields';
import { useRecordEditor } from '@/components/navigation/use-record-editor';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import { FinishPreview } from '@/components/settings/FinishPreview';
import { SpecialDaysSection } from '@/components/settings/SpecialDaysSection';
import { WeekdayPicker } from '@/components/settings/WeekdayPicker';
import { WorkingHoursFields } from '@/components/settings/WorkingHoursFields';
import { describeCurrencyChange } from '@/lib/edits/change-currency';
import type { Edit } from '@/lib/edits/try-edit';
import {
  applyProjectSettings,
  createProjectSettingsForm,
  type ProjectSettingsForm,
} from '@/lib/settings/project-settings-form';
import { addExtraDays, addHolidays, groupIntoRuns, removeExtraDays, removeHolidays } from '@/lib/settings/special-days';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';

export function ProjectSettingsScreen(): ReactNode {
  const project = useProject();
  const applyEdit = useApplyEdit();
  const { decimalSeparator } = useServices().locale;
  const savedForm = useMemo(() => createProjectSettingsForm(project, decimalSeparator), [project, decimalSeparator]);
  const { values: form, hasChanges, changeFields } = useFormFields(savedForm);
  const { fieldErrors, clearErrors, saveAndClose } = useRecordEditor(hasChanges);
  const { currency, specialDays, workingDays } = form;

  function updateForm(changes: Partial<ProjectSettingsForm>): void {
    changeFields(changes);
    clearErrors();
  }

  function saveSettings(): void {
    const edit: Edit = (current) => (hasChanges ? applyProjectSettings(current, form) : current);
    // A refusal also shows as a toast, because its field may be scrolled out of view.
    saveAndClose(() => applyEdit('change project settings', edit, { successMessage: 'Project settings changed' }));
  }

  return (
    <Screen
      header={<Header title="Project settings" leaveButton="close" onSave={saveSettings} />}
      footer={<FinishPreview project={project} form={form} />}
    >
      <ScreenScrollView>
        <TextField
          label="Project name"
          returnKeyType="done"
          value={form.name}
          error={fieldErrors.name}
          onChangeText={(name) => updateForm({ name })}
        />
        <DateRow
          icon="flag-outline"
          title="Start date"
          value={form.start}
          error={fieldErrors.start}
          onChange={(start) => updateForm({ start })}
        />
        <CurrencyRow
          value={currency}
          subtitle={describeCurrencyChange(project, currency)}
          error={fieldErrors.currency}
          onChange={(newCurrency) => updateForm({ currency: newCurrency })}
        />

        <SectionHeader title="Working time" />
        <WeekdayPicker
          workingDays={workingDays}
          error={fieldErrors.workingDays}
          onChange={(newWorkingDays) => updateForm({ workingDays: newWorkingDays })}
        />
        <WorkingHoursFields form={form} fieldErrors={fieldErrors} onChange={updateForm} />

        <SpecialDaysSection
          kind="holidays"
          runs={groupIntoRuns(specialDays.holidays.map((date) => ({ date, hours: null })))}
          onAdd={(range) => updateForm({ specialDays: addHolidays(specialDays, range) })}
          onRemove={(range) => updateForm({ specialDays: removeHolidays(specialDays, range) })}
        />
        <SpecialDaysSection
          kind="extraDays"
          runs={groupIntoRuns(specialDays.extraDays)}
          onAdd={(range, hours) => updateForm({ specialDays: addExtraDays(specialDays, range, hours, workingDays) })}
          onRemove={(range) => updateForm({ specialDays: removeExtraDays(specialDays, range) })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
