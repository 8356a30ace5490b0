import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { TONES, type Tone } from './Badge';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme-context';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Limits text scaling, for a notice that is docked and cannot scroll. */
  isCompact?: boolean;
  /** Plain buttons, shown under the text. */
  children?: ReactNode;
}

/** A tinted message inside a page, with the page's side margins. */
export function Notice({ tone, icon, title, message, isCompact, children }: NoticeProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" isCompact={isCompact}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="caption" isCompact={isCompact}>
            {message}
          </AppText>
        )}
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
});
