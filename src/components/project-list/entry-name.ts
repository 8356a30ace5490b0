import type { ProjectEntry } from '@/state/project-list-store';

export function getEntryName(entry: ProjectEntry): string {
  if (entry.kind === 'ready') return entry.summary.name;
  return entry.kind === 'loading' ? 'Project' : (entry.lastKnownName ?? 'Unnamed project');
}
