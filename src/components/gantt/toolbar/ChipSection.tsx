import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../../common/AppText';

/** The height of a section with one line of chips. */
export const CHIP_SECTION_HEIGHT = 72;

/** A titled set of chips in a sheet. */
export function ChipSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong">
        {title}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
