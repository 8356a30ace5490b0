import type { ReactNode } from 'react';

import { describeUpdate } from '@/lib/merge/describe-update';
import type { Update } from '@/lib/merge/updates';
import type { Project } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';

import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

interface UpdateRowProps {
  project: Project;
  update: Update;
  isTicked: boolean;
  onToggle(update: Update): void;
}

export function UpdateRow({ project, update, isTicked, onToggle }: UpdateRowProps): ReactNode {
  const format = useDisplayFormat();
  const lines = describeUpdate(project, update, format).map(
    ({ label, localText, returnedText }) => `${label}: ${localText} → ${returnedText}`,
  );
  return (
    <ListRow
      role="checkbox"
      isChecked={isTicked}
      title={update.task.name}
      subtitle={lines.join('\n')}
      accessory={!update.isSafe && <Badge tone="amber" label="Replaces" />}
      onPress={() => onToggle(update)}
    />
  );
}
