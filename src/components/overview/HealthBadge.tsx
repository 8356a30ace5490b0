import type { ReactNode } from 'react';

import { HEALTH_LABELS, type HealthLevel } from '@/lib/analysis/health';

import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';

const ICONS: Record<HealthLevel, IconName> = { green: 'checkmark-circle', amber: 'alert-circle', red: 'warning' };

export function HealthBadge({ level }: { level: HealthLevel }): ReactNode {
  return <Badge label={HEALTH_LABELS[level]} tone={level} icon={ICONS[level]} />;
}
