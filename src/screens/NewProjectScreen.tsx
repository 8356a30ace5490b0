import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ChoiceRow, type Choice } from '@/components/common/ChoiceRow';
import { DateRow } from '@/components/common/DateRow';
import { Header } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextField } from '@/components/common/TextField';
import { useExclusiveAction } from '@/components/common/use-exclusive-action';
import { useToast } from '@/components/feedback/ToastProvider';
import { getProjectHref } from '@/components/navigation/routes';
import { useDiscardGuard } from '@/components/navigation/use-discard-guard';
import { EditError } from '@/lib/edits/edit-error';
import { tryEdit } from '@/lib/edits/try-edit';
import { createCalendar, createRulesFromDayLengths } from '@/lib/model/calendars';
import { createProject } from '@/lib/model/records';
import type { Project } from '@/lib/model/types';
import { dateSchema, nameSchema } from '@/lib/model/value-schemas';
import { startFromProject } from '@/lib/project-list/start-from-project';
import { describeWorkingDays, listCalendarPresets } from '@/lib/settings/working-week';
import { formatCount } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import { useDisplayFormat, useProjectList, useSettings, useToday } from '@/state/hooks';
import type { ProjectEntry } from '@/state/project-list-store';
import { getReadFailureReason } from '@/state/project-repository';
import { useStores } from '@/state/stores-context';

const SOURCE_EXPLANATION =
  'Tasks, links, resources and calendars are copied, and their dates move with the start date. Holidays stay on ' +
  'their days. Progress, baselines and the log are left behind.';

function listSourceChoices(entries: ProjectEntry[]): Choice<string | null>[] {
  return entries.flatMap((entry) =>
    entry.kind === 'ready'
      ? [{ value: entry.id, label: entry.summary.name, subtitle: formatCount(entry.summary.taskCount, 'task') }]
      : [],
  );
}

export function NewProjectScreen(): ReactNode {
  const params = useLocalSearchParams<{ sourceId?: string }>();
  const { clock, createId } = useServices();
  const { projectList } = useStores();
  const { currency, workingDays, hoursPerDay } = useSettings();
  const format = useDisplayFormat();
  const showToast = useToast();
  const runExclusively = useExclusiveAction();
  const sourceChoices = listSourceChoices(useProjectList((state) => state.entries));
  const [sourceId, setSourceId] = useState(params.sourceId ?? null);
  const [name, setName] = useState('');
  const today = useToday();
  const [start, setStart] = useState(today);
  const [presetIndex, setPresetIndex] = useState(0);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const closeEditor = useDiscardGuard(name.trim() !== '' || start !== today || presetIndex !== 0);

  const presets = listCalendarPresets(workingDays);
  const nameError = nameSchema.safeParse(name.trim()).error?.issues[0].message;
  const startError = dateSchema.safeParse(start).error?.issues[0].message;

  async function buildProject(): Promise<Project> {
    const fields = { id: createId(), name: name.trim(), start, createdAt: clock.getTimestamp() };
    if (sourceId === null) {
      const calendar = createCalendar(createRulesFromDayLengths({ workingDays: presets[presetIndex], hoursPerDay }));
      return createProject({ ...fields, currency, hoursPerDay, calendars: [calendar] });
    }
    const source = await projectList.getState().readProject(sourceId);
    const result = tryEdit(source, () => startFromProject(source, fields));
    if (!result.ok) throw result.error;
    return result.project;
  }

  function openNewProject(project: Project): void {
    closeEditor(() => {
      void projectList.getState().addProject(project);
      // An unstarted project has no progress to show, so it opens where tasks are edited.
      router.replace(getProjectHref(project.id, 'gantt'));
    });
  }

  function reportFailure(error: unknown): void {
    const detail = error instanceof EditError ? error.message : getReadFailureReason(error);
    showToast({ message: 'The project could not be copied', detail, isError: true });
  }

  function submitForm(): void {
    setHasTriedToSave(true);
    if (nameError !== undefined || startError !== undefined) return;
    runExclusively(() => buildProject().then(openNewProject, reportFailure));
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
        {sourceChoices.length > 0 && (
          <ChoiceRow
            icon="copy-outline"
            title="Start from a project"
            choices={[{ value: null, label: 'None' }, ...sourceChoices]}
            value={sourceId}
            onChange={setSourceId}
          />
        )}
        {sourceId === null ? (
          <>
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
          </>
        ) : (
          <ListRow icon="information-circle-outline" title="A fresh start" subtitle={SOURCE_EXPLANATION} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
