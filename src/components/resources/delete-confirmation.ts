import { summarizeMoves } from '@/lib/analysis/impact/describe-impact';
import { describeRetainedActualCost } from '@/lib/analysis/impact/describe-losses';
import { getEditImpact } from '@/lib/analysis/impact/edit-impact';
import { deleteResource } from '@/lib/edits/resources';
import type { Project, Resource } from '@/lib/model/types';
import type { DisplayFormat } from '@/lib/text/display-format';
import { formatCount, joinSentences } from '@/lib/text/quantities';

import type { EditConfirmation } from '../impact/ImpactSheetProvider';

export function getDeleteResourceConfirmation(
  project: Project,
  resource: Resource,
  format: DisplayFormat,
): EditConfirmation {
  const impact = getEditImpact(project, deleteResource(project, resource.id));
  const assignmentCount = impact.losses.filter(({ kind }) => kind === 'assignment').length;
  return {
    title: `Delete ${resource.name}?`,
    message: joinSentences([
      assignmentCount === 0
        ? 'It is not assigned to any task'
        : `This also removes its ${formatCount(assignmentCount, 'assignment')}. The tasks stay`,
      describeRetainedActualCost(impact, format),
      summarizeMoves(impact),
    ]),
    confirmLabel: 'Delete',
    isDestructive: true,
    impact,
  };
}
