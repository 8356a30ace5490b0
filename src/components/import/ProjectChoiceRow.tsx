import type { ReactNode } from 'react';

import type { ProjectSelection } from '@/lib/formats/shared/draft';
import type { ReadOptions } from '@/lib/formats/shared/format-types';
import { formatCount } from '@/lib/text/quantities';

import { ChoiceRow } from '../common/ChoiceRow';

interface ProjectChoiceRowProps {
  selection: ProjectSelection | undefined;
  onChange(changes: ReadOptions): void;
}

/** Lets the user choose among the projects of a file. It renders nothing for a file with one. */
export function ProjectChoiceRow({ selection, onChange }: ProjectChoiceRowProps): ReactNode {
  if (selection === undefined || selection.choices.length < 2) return null;
  return (
    <ChoiceRow
      icon="albums-outline"
      title="Project"
      subtitle={`One of ${selection.choices.length} in this file`}
      choices={selection.choices.map(({ key, name, code, taskCount }) => ({
        value: key,
        label: code ?? name,
        subtitle: `${name} · ${formatCount(taskCount, 'task')}`,
      }))}
      value={selection.key}
      onChange={(projectKey) => onChange({ projectKey })}
    />
  );
}
