import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { TONES, type Tone } from './Badge';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme-context';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What the title is about, such as a file name. */
  subject?: string;
  message: string;
  tone?: Tone;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** An empty or error state, centred in the space that it is given. */
export function EmptyState({ icon, title, subject, message, tone = 'green', children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View style={[styles.iconFrame, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={32} color={foreground} />
      </View>
      <AppText role="heading" variant="sectionTitle" style={styles.text}>
        {title}
      </AppText>
      {!!subject && (
        <AppText variant="label" numberOfLines={2} style={styles.text}>
          {subject}
        </AppText>
      )}
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {!!children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  iconFrame: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.lg,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 300, gap: spacing.sm, marginTop: spacing.lg },
});
