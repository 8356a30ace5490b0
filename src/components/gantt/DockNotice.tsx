import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { DragImpact } from '@/lib/gantt/drag-impact';
import { spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { useHideToastOnMount } from '../feedback/ToastProvider';
import { DockCard } from '../task-actions/DockCard';

interface DockNoticeProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  detail: string;
  /** A button at the right. */
  children?: ReactNode;
}

/** A card over the bottom of the chart that describes the effect of the current gesture. */
export function DockNotice({ icon, iconColor, title, detail, children }: DockNoticeProps): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  }, [title, detail]);
  return (
    <DockCard style={styles.card}>
      <Icon name={icon} size={24} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2} isCompact>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3} isCompact>
          {detail}
        </AppText>
      </View>
      {children}
    </DockCard>
  );
}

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

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14, paddingVertical: 10 },
  texts: { flex: 1 },
});
