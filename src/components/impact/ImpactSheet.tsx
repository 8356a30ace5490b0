import type { ReactNode } from 'react';

import { describeFinish, describeMoves, describeTaskMove } from '@/lib/analysis/impact/describe-impact';
import { listAffectedResources, type EditImpact, type TaskMove } from '@/lib/analysis/impact/edit-impact';
import { formatCount, formatNameList } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';

import { ListRow } from '../common/ListRow';
import { PagedRows } from '../common/PagedRows';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';

const SECTION_HEADER_HEIGHT = 46;
const ROW_HEIGHT = 62;

function MoveSection({ title, moves, impact }: { title: string; moves: TaskMove[]; impact: EditImpact }): ReactNode {
  const { formatShortDayRange } = useDisplayFormat();
  if (moves.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={String(moves.length)} />
      <PagedRows
        items={moves}
        renderRow={({ before, after }) => (
          <ListRow
            key={after.task.id}
            title={after.task.name}
            subtitle={`${formatShortDayRange(after.startDay, after.finishDay)}, was ${formatShortDayRange(before.startDay, before.finishDay)}`}
            value={describeTaskMove(impact, { before, after })}
          />
        )}
      />
    </>
  );
}

/** Lists the milestones, resources and tasks that an edit moves. */
export function ImpactSheet({ impact, onClose }: { impact: EditImpact; onClose(): void }): ReactNode {
  const milestoneMoves = impact.moves.filter(({ after }) => after.task.type === 'milestone');
  const taskMoves = impact.moves.filter(({ after }) => after.task.type !== 'milestone');
  const resources = listAffectedResources(impact);
  const contentHeight = [milestoneMoves, resources, taskMoves].reduce(
    (total, { length }) => total + (length === 0 ? 0 : SECTION_HEADER_HEIGHT + length * ROW_HEIGHT),
    0,
  );
  return (
    <Sheet
      title={describeMoves(impact)}
      subtitle={describeFinish(impact)}
      contentHeight={contentHeight}
      onClose={onClose}
    >
      <MoveSection title="Milestones" moves={milestoneMoves} impact={impact} />
      {resources.length > 0 && <SectionHeader title="Resources" detail={String(resources.length)} />}
      <PagedRows
        items={resources}
        renderRow={({ resource, moves }) => (
          <ListRow
            key={resource.id}
            title={resource.name}
            subtitle={formatNameList(moves.map(({ after }) => after.task.name))}
            value={formatCount(moves.length, 'task')}
          />
        )}
      />
      <MoveSection title="Tasks" moves={taskMoves} impact={impact} />
    </Sheet>
  );
}
