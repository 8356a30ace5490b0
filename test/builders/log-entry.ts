import type { LogEntry } from '@/lib/model/types';

export function buildLogEntry(fields: Partial<LogEntry> = {}): LogEntry {
  return {
    id: 'entry-1',
    date: '2027-01-08',
    taskId: null,
    taskName: null,
    reason: null,
    note: '',
    taskLostDays: 0,
    projectLostDays: 0,
    updatedAt: '2027-01-08T17:00:00.000Z',
    ...fields,
  };
}
