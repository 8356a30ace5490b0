import type { ReactNode } from 'react';

import type { ScheduledTask } from '@/lib/schedule/types';

import { Badge } from '../common/Badge';

/** Marks inactive, critical and finished work. Other tasks have no badge. */
export function ScheduleBadge({ node }: { node: ScheduledTask }): ReactNode {
  if (!node.isActive) return <Badge label="Inactive" tone="neutral" icon="eye-off-outline" />;
  if (node.isCritical) return <Badge label="Critical" tone="red" />;
  return node.percentComplete === 100 && <Badge label="Done" tone="green" icon="checkmark" />;
}
