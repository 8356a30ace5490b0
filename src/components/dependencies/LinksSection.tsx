import { useMemo, type ReactNode } from 'react';

import { getTaskIndex } from '@/lib/model/outline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useProject } from '@/state/project-context';

import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { openProjectScreen } from '../navigation/routes';
import { describeDependency, formatTaskTitle, getOppositeEnd, LINK_END_FIELDS, type LinkEnd } from './link-text';

interface LinksSectionProps {
  taskId: string;
  /** The relation of the listed tasks to `taskId`. */
  otherEnd: LinkEnd;
}

/** A task's predecessors or successors, each of which opens its link. */
export function LinksSection({ taskId, otherEnd }: LinksSectionProps): ReactNode {
  const project = useProject();
  const ownField = LINK_END_FIELDS[getOppositeEnd(otherEnd)];
  const otherField = LINK_END_FIELDS[otherEnd];
  const dependencies = useMemo(
    () =>
      project.dependencies
        .filter((dependency) => dependency[ownField] === taskId)
        .sort((first, second) => getTaskIndex(project, first[otherField]) - getTaskIndex(project, second[otherField])),
    [project, taskId, ownField, otherField],
  );
  const { cycles } = getSchedule(project).graph;

  return (
    <>
      <SectionHeader title={otherEnd === 'predecessor' ? 'Comes after' : 'Comes before'} />
      <PagedRows
        items={dependencies}
        renderRow={(dependency) => (
          <ListRow
            key={dependency.id}
            title={formatTaskTitle(project, dependency[otherField])}
            subtitle={describeDependency(project, dependency)}
            icon="link-outline"
            accessory={
              cycles.some(({ ignoredLink }) => ignoredLink.dependency === dependency) && (
                <Badge label="Loop" tone="red" icon="warning" />
              )
            }
            hasChevron
            onPress={() => openProjectScreen(project.id, 'dependency', { dependencyId: dependency.id })}
          />
        )}
      />
      <ListRow
        title={`Add ${otherEnd}`}
        titleColor="accent"
        icon="add"
        onPress={() => openProjectScreen(project.id, 'dependency', { [ownField]: taskId })}
      />
    </>
  );
}
