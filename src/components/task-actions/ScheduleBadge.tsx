import type { ReactNode } from 'react';

import type { ScheduledTask } from '@/lib/schedule/types';

import { Badge } from '../common/Badge';

/** Marks critical and finished work. Other tasks have no badge. */
export function ScheduleBadge({ node }: { node: ScheduledTask }): ReactNode {
  if (node.isCritical) return <Badge label="Critical" tone="red" />;
  return node.percentComplete === 100 && <Badge label="Done" tone="green" icon="checkmark" />;
}
