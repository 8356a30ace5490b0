import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

interface DockNoticeProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  detail: string;
  /** A button at the right. */
  children?: ReactNode;
}

/** A card over the bottom of the chart that says what the current gesture does. */
export function DockNotice({ icon, iconColor, title, detail, children }: DockNoticeProps): ReactNode {
  return (
    <View style={styles.frame}>
      <Card variant="floating" style={styles.card}>
        <Icon name={icon} size={24} color={iconColor} />
        <View aria-live="polite" style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2} isCompact>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={3} isCompact>
            {detail}
          </AppText>
        </View>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: 10, pointerEvents: 'box-none' },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14, paddingVertical: 10 },
  texts: { flex: 1 },
});
