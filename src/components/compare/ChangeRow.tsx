import type { ReactNode } from 'react';

import type { ComparisonRow } from '@/lib/compare/comparison-sections';
import type { PlanChange } from '@/lib/compare/plan-changes';
import type { ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const ICONS: Record<PlanChange['kind'], IconName> = {
  duration: 'hourglass-outline',
  added: 'add-circle-outline',
  removed: 'remove-circle-outline',
  renamed: 'text-outline',
  link: 'link-outline',
  constraint: 'pin-outline',
  calendar: 'calendar-outline',
  'task-calendar': 'calendar-outline',
  task: 'create-outline',
  resource: 'person-outline',
  assignment: 'person-outline',
  setting: 'options-outline',
};
const ICON_COLORS: Partial<Record<PlanChange['kind'], ColorName>> = { added: 'green', removed: 'red' };

interface ChangeRowProps {
  row: ComparisonRow;
  accessibilityHint?: string;
  onPress?(): void;
}

export function ChangeRow({
  row: { title, detail, shift, change },
  accessibilityHint,
  onPress,
}: ChangeRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={detail}
      icon={change && ICONS[change.kind]}
      iconColor={change && ICON_COLORS[change.kind]}
      accessory={
        shift && (
          <AppText variant="captionStrong" color={shift.isLater ? 'amber' : 'green'}>
            {shift.text}
          </AppText>
        )
      }
      hasChevron={onPress !== undefined}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
    />
  );
}
