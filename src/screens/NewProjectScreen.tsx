import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DateRow } from '@/components/common/DateRow';
import { Header } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextField } from '@/components/common/TextField';
import { getProjectHref } from '@/components/navigation/project-routes';
import { useDiscardGuard } from '@/components/navigation/use-discard-guard';
import { createCalendar, createRulesFromDayLengths } from '@/lib/model/calendars';
import { dateSchema, nameSchema } from '@/lib/model/record-schemas';
import { createProject } from '@/lib/model/records';
import { describeWorkingDays, listCalendarPresets } from '@/lib/settings/working-week';
import { formatCount } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import { useDisplayFormat, useSettings, useToday } from '@/state/hooks';
import { useStores } from '@/state/stores-context';

export function NewProjectScreen(): ReactNode {
  const { clock, createId } = useServices();
  const { projectList } = useStores();
  const { currency, workingDays, hoursPerDay } = useSettings();
  const format = useDisplayFormat();
  const [name, setName] = useState('');
  const today = useToday();
  const [start, setStart] = useState(today);
  const [presetIndex, setPresetIndex] = useState(0);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const closeEditor = useDiscardGuard(name.trim() !== '' || start !== today || presetIndex !== 0);

  const presets = listCalendarPresets(workingDays);
  const nameError = nameSchema.safeParse(name.trim()).error?.issues[0].message;
  const startError = dateSchema.safeParse(start).error?.issues[0].message;

  function createAndOpenProject(): void {
    const project = createProject({
      id: createId(),
      name: name.trim(),
      start,
      currency,
      createdAt: clock.getTimestamp(),
      hoursPerDay,
      calendars: [createCalendar(createRulesFromDayLengths({ workingDays: presets[presetIndex], hoursPerDay }))],
    });
    void projectList.getState().addProject(project);
    // An empty project has nothing to overview, so it opens where tasks are added.
    router.replace(getProjectHref(project.id, 'gantt'));
  }

  function submitForm(): void {
    setHasTriedToSave(true);
    if (nameError === undefined && startError === undefined) closeEditor(createAndOpenProject);
  }

  return (
    <Screen header={<Header title="New project" leaveButton="close" onSave={submitForm} />}>
      <ScreenScrollView>
        <TextField
          label="Project name"
          placeholder="What are you planning?"
          autoFocus
          returnKeyType="done"
          value={name}
          error={hasTriedToSave ? nameError : undefined}
          onChangeText={setName}
        />
        <DateRow icon="calendar-outline" title="Start date" value={start} error={startError} onChange={setStart} />
        <SectionHeader title="Working days" />
        {presets.map((preset, index) => (
          <ListRow
            key={preset.join()}
            role="radio"
            title={describeWorkingDays(preset, format)}
            subtitle={`${formatCount(preset.length, 'day')} a week · ${format.formatNumber(hoursPerDay)} h a day`}
            isChecked={index === presetIndex}
            onPress={() => setPresetIndex(index)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
