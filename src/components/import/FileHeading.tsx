import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { TONES, type Tone } from '../common/Badge';
import { Icon } from '../common/Icon';
import { useColors } from '../common/theme-context';

interface FileHeadingProps {
  title: string;
  caption: string;
  tone?: Tone;
}

export function FileHeading({ title, caption, tone = 'green' }: FileHeadingProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={[styles.iconFrame, { backgroundColor: colors[TONES[tone].background] }]}>
        <Icon name="document-text-outline" size={26} color={TONES[tone].foreground} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="sectionTitle" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  iconFrame: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  texts: { flex: 1 },
});
