import type { ReactNode } from 'react';

import { getHealthLabel, type HealthLevel } from '@/lib/analysis/health';

import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';

const ICONS: Record<HealthLevel, IconName> = { green: 'checkmark-circle', amber: 'alert-circle', red: 'warning' };

export function HealthBadge({ level, isFinished }: { level: HealthLevel; isFinished: boolean }): ReactNode {
  return <Badge label={getHealthLabel(level, isFinished)} tone={level} icon={isFinished ? 'flag' : ICONS[level]} />;
}
