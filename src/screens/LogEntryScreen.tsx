import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { LogEntryEditor } from '@/components/log/LogEntryEditor';
import { MissingRecord } from '@/components/navigation/MissingRecord';
import type { LogEntry } from '@/lib/model/types';
import { useServices } from '@/services/services-context';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

/** Edits the entry `entryId` or, without one, adds an entry on the task `taskId` or on the project. */
export function LogEntryScreen(): ReactNode {
  const { entryId, taskId } = useLocalSearchParams<{ entryId?: string; taskId?: string }>();
  const project = useProject();
  const { createId, clock } = useServices();
  const today = useToday();
  const [newEntry] = useState((): LogEntry => {
    const task = project.tasks.find(({ id }) => id === taskId);
    return {
      id: createId(),
      date: today,
      taskId: task?.id ?? null,
      taskName: task?.name ?? null,
      reason: null,
      note: '',
      taskLostDays: 0,
      projectLostDays: 0,
      updatedAt: clock.getTimestamp(),
    };
  });
  const entry = entryId === undefined ? newEntry : project.log.find(({ id }) => id === entryId);
  if (entry === undefined) return <MissingRecord noun="entry" />;
  return <LogEntryEditor entry={entry} isNew={entryId === undefined} />;
}
