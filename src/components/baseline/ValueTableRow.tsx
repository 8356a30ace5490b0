import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { EarnedValue } from '@/lib/analysis/earned-value';
import { formatIndex } from '@/lib/analysis/health';
import { clamp } from '@/lib/clamp';
import { formatCompactAmount } from '@/lib/text/compact-money';
import { useDisplayFormat } from '@/state/hooks';
import { sizes, spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { createThemedStyles } from '../common/theme-context';
import { getIndexColor } from './index-color';

const COLUMN_TITLES = ['PV', 'EV', 'AC', 'SPI', 'CPI'];
const AMOUNT_COLUMN_COUNT = 3;
/** Below this width, divided by the text scale, a row's name takes a line of its own. */
const MIN_SINGLE_LINE_WIDTH = 370;
const MAX_INDENT_LEVEL = 3;

export interface ValueRow {
  name: string;
  /** The outline level of a summary; 0 for the project. */
  level: number;
  earnedValue: EarnedValue;
}

function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SINGLE_LINE_WIDTH;
}

function Cells({ cells, isStrong }: { cells: { text: string; color?: ColorName }[]; isStrong?: boolean }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <View style={[styles.cells, !isStacked && styles.inlineCells]}>
      {cells.map(({ text, color }, index) => (
        <AppText
          key={COLUMN_TITLES[index]}
          variant={isStrong ? 'captionStrong' : 'caption'}
          color={color}
          numberOfLines={1}
          hasTabularDigits
          isCompact
          style={index < AMOUNT_COLUMN_COUNT ? styles.amountCell : styles.indexCell}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

export function ValueTableHeader({ currency }: { currency: string }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <View aria-hidden style={[styles.row, styles.header, !isStacked && styles.inlineRow]}>
      <AppText
        variant="caption"
        color="textSecondary"
        isCompact
        style={!isStacked && styles.inlineName}
      >{`In ${currency}`}</AppText>
      <Cells cells={COLUMN_TITLES.map((text) => ({ text, color: 'textSecondary' }))} />
    </View>
  );
}

interface ValueTableRowProps {
  row: ValueRow;
  currency: string;
  onPress(): void;
}

export function ValueTableRow({ row: { name, level, earnedValue }, currency, onPress }: ValueTableRowProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  const format = useDisplayFormat();
  const { pv, ev, ac, spi, cpi } = earnedValue;
  const cells = [
    ...[pv, ev, ac].map((amount) => ({ text: formatCompactAmount(amount, currency, format) })),
    ...[spi, cpi].map((index) => ({ text: formatIndex(index, format), color: getIndexColor(index) })),
  ];
  const indent = spacing.sm * clamp(level - 1, 0, MAX_INDENT_LEVEL);

  return (
    <Pressable
      role="button"
      aria-label={`${name}: ${cells.map(({ text }, index) => `${COLUMN_TITLES[index]} ${text}`).join(', ')}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, !isStacked && styles.inlineRow, pressed && styles.pressed]}
    >
      <AppText
        variant={level <= 1 ? 'captionStrong' : 'caption'}
        numberOfLines={2}
        style={[{ paddingLeft: indent }, !isStacked && styles.inlineName]}
      >
        {name}
      </AppText>
      <Cells cells={cells} isStrong={level === 0} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      marginLeft: spacing.lg,
      paddingRight: spacing.lg,
      paddingVertical: 6,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.separator,
    },
    // Opaque, because rows scroll under it.
    header: { backgroundColor: colors.surface },
    inlineRow: { flexDirection: 'row', alignItems: 'center' },
    inlineName: { flex: 1 },
    cells: { flexDirection: 'row' },
    inlineCells: { flex: 2 },
    amountCell: { flex: 5, textAlign: 'right' },
    indexCell: { flex: 4, textAlign: 'right' },
    pressed: { opacity: 0.6 },
  }),
);
