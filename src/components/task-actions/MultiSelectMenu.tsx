import { useState, type ReactNode } from 'react';

import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes } from '@/theme';

import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { MoveSheet } from './MoveSheet';
import { describeTasks } from './outline-confirmations';
import { PickerSheet } from './PickerSheet';
import { useTaskActions } from './use-task-actions';

const CONTENT_HEIGHT = 4 * (sizes.row + 6);

interface MultiSelectMenuProps {
  taskIds: readonly string[];
  onClose(): void;
}

/** The edits that apply to every selected task, and the pickers that they need. */
export function MultiSelectMenu({ taskIds, onClose }: MultiSelectMenuProps): ReactNode {
  const project = useProject();
  const today = useToday();
  const actions = useTaskActions();
  const [openPicker, setOpenPicker] = useState<'resource' | 'calendar' | 'position' | null>(null);
  const names = describeTasks(project, taskIds);
  const hasOneCalendar = project.calendars.length === 1;

  function closeAndRun(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  if (openPicker === 'position') return <MoveSheet taskIds={taskIds} onClose={onClose} />;
  if (openPicker === 'resource') {
    return (
      <PickerSheet
        title={`Assign to ${names}`}
        searchLabel="Search, or type a new name"
        emptyText="This plan has no resources yet. Type the name of a person or crew to add one."
        items={project.resources.map(({ id, name, type }) => ({
          key: id,
          title: name,
          icon: type === 'work' ? 'person-outline' : 'cube-outline',
          onPress: closeAndRun(() => actions.assignResource(taskIds, name)),
        }))}
        createItem={(name) => ({
          key: '',
          title: `Add “${name}”`,
          icon: 'person-add-outline',
          onPress: closeAndRun(() => actions.assignResource(taskIds, name)),
        })}
        onClose={onClose}
      />
    );
  }
  if (openPicker === 'calendar') {
    return (
      <PickerSheet
        title={`Calendar for ${names}`}
        subtitle="Tasks in calendar days stay as they are"
        searchLabel="Search calendars"
        items={project.calendars.map((calendar) => ({
          key: calendar.id,
          title: calendar.name,
          subtitle: calendar.id === project.calendarId ? 'The project’s calendar' : undefined,
          onPress: closeAndRun(() => actions.setCalendar(taskIds, calendar)),
        }))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={names} contentHeight={CONTENT_HEIGHT} onClose={onClose}>
      <ListRow title="Assign a resource" icon="person-outline" hasChevron onPress={() => setOpenPicker('resource')} />
      <ListRow
        title="Set calendar"
        subtitle={hasOneCalendar ? 'Add a second calendar in Project settings' : undefined}
        icon="calendar-number-outline"
        hasChevron={!hasOneCalendar}
        isDisabled={hasOneCalendar}
        onPress={() => setOpenPicker('calendar')}
      />
      <ListRow title="Move to…" icon="folder-outline" hasChevron onPress={() => setOpenPicker('position')} />
      <ListRow
        title="Mark done"
        subtitle={`On the planned dates, and by ${project.statusDate === null ? 'today' : 'the status date'}`}
        icon="checkmark-circle-outline"
        onPress={closeAndRun(() => actions.markDone(taskIds, today))}
      />
    </Sheet>
  );
}
