import type { ReactNode } from 'react';

import type { DragImpact } from '@/lib/gantt/drag-impact';
import type { ColorName } from '@/theme';

import type { IconName } from '../common/Icon';
import { useHideToastOnMount } from '../feedback/ToastProvider';
import { DockNotice } from './DockNotice';

const OUTCOME_ICONS: Record<DragImpact['outcome'], { icon: IconName; iconColor: ColorName }> = {
  later: { icon: 'trending-up', iconColor: 'red' },
  earlier: { icon: 'trending-down', iconColor: 'green' },
  unchanged: { icon: 'checkmark-circle-outline', iconColor: 'green' },
  blocked: { icon: 'lock-closed-outline', iconColor: 'amber' },
};

export function ImpactNotice({ impact }: { impact: DragImpact }): ReactNode {
  useHideToastOnMount();
  return <DockNotice {...OUTCOME_ICONS[impact.outcome]} title={impact.title} detail={impact.detail} />;
}
