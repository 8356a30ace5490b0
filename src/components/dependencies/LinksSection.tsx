import { useMemo, useState, type ReactNode } from 'react';

import { getTaskIndex } from '@/lib/model/outline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useProject } from '@/state/project-context';

import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { openProjectScreen } from '../navigation/project-routes';
import { describeDependency, formatTaskTitle, getOppositeEnd, type LinkEnd } from './link-text';

const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 50;

interface LinksSectionProps {
  taskId: string;
  /** What the listed tasks are to `taskId`. */
  otherEnd: LinkEnd;
}

/** A task's predecessors or successors, each of which opens its link. */
export function LinksSection({ taskId, otherEnd }: LinksSectionProps): ReactNode {
  const project = useProject();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const ownField = `${getOppositeEnd(otherEnd)}Id` as const;
  const otherField = `${otherEnd}Id` as const;
  const dependencies = useMemo(
    () =>
      project.dependencies
        .filter((dependency) => dependency[ownField] === taskId)
        .sort((first, second) => getTaskIndex(project, first[otherField]) - getTaskIndex(project, second[otherField])),
    [project, taskId, ownField, otherField],
  );
  const { cycles } = getSchedule(project);
  const hiddenCount = dependencies.length - rowCount;

  return (
    <>
      <SectionHeader title={otherEnd === 'predecessor' ? 'Comes after' : 'Comes before'} />
      {dependencies.slice(0, rowCount).map((dependency) => (
        <ListRow
          key={dependency.id}
          title={formatTaskTitle(project, dependency[otherField])}
          subtitle={describeDependency(dependency)}
          icon="link-outline"
          accessory={
            cycles.some(({ ignoredLink }) => ignoredLink.dependency === dependency) && (
              <Badge label="Loop" tone="red" icon="warning" />
            )
          }
          hasChevron
          onPress={() => openProjectScreen(project.id, 'dependency', { dependencyId: dependency.id })}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${Math.min(hiddenCount, PAGE_ROW_COUNT)} more`}
          titleColor="accent"
          icon="chevron-down"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
      <ListRow
        title={`Add ${otherEnd}`}
        titleColor="accent"
        icon="add"
        onPress={() => openProjectScreen(project.id, 'dependency', { [ownField]: taskId })}
      />
    </>
  );
}
