import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LegendEntry } from '@/lib/gantt/bar-colors';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { createThemedStyles, useColors } from '../common/theme-context';

/** Maps each colour of "Colour by" to its value. */
export function ColorLegend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const swatches = [
    ...entries.map(({ label, series }) => ({
      label,
      style: { backgroundColor: colors[`${series}SeriesRemaining`], borderColor: colors[`${series}SeriesDone`] },
    })),
    { label: 'Critical', style: styles.criticalSwatch },
  ];
  return (
    <ScrollView
      testID="color-legend"
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.legend}
      contentContainerStyle={styles.entries}
    >
      {swatches.map(({ label, style }, index) => (
        <View key={index} style={styles.entry}>
          <View style={[styles.swatch, style]} />
          <AppText variant="micro" color="textSecondary" numberOfLines={1} isCompact style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    legend: { flexGrow: 0, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
    entries: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: 7 },
    entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    swatch: { width: 14, height: 11, borderRadius: 3, borderWidth: 1.25 },
    criticalSwatch: { borderWidth: 1.75, borderColor: colors.criticalDone },
    label: { maxWidth: 180 },
  }),
);
