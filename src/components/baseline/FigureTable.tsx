import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { clamp } from '@/lib/clamp';
import { sizes, spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { createThemedStyles } from '../common/theme-context';

/** Below this width, divided by the text scale, a row's name takes a line of its own. */
const MIN_SINGLE_LINE_WIDTH = 370;
const MAX_INDENT_LEVEL = 3;
const NAME_WEIGHT = 12;

export interface FigureColumn {
  title: string;
  /** Its flex weight, relative to the name's `NAME_WEIGHT`. */
  weight: number;
}

export interface Figure {
  text: string;
  color?: ColorName;
}

function useIsStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SINGLE_LINE_WIDTH;
}

interface CellsProps {
  columns: readonly FigureColumn[];
  figures: Figure[];
  isStrong?: boolean;
}

function Cells({ columns, figures, isStrong }: CellsProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  const totalWeight = columns.reduce((total, { weight }) => total + weight, 0);
  return (
    <View style={[styles.cells, !isStacked && { flex: totalWeight }]}>
      {columns.map(({ title, weight }, index) => (
        <AppText
          key={title}
          variant={isStrong ? 'captionStrong' : 'caption'}
          color={figures[index].color}
          numberOfLines={1}
          hasTabularDigits
          isCompact
          style={[styles.cell, { flex: weight }]}
        >
          {figures[index].text}
        </AppText>
      ))}
    </View>
  );
}

export function FigureHeader({ title, columns }: { title: string; columns: readonly FigureColumn[] }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <View aria-hidden style={[styles.row, styles.header, !isStacked && styles.inlineRow]}>
      <AppText variant="caption" color="textSecondary" isCompact style={!isStacked && styles.inlineName}>
        {title}
      </AppText>
      <Cells columns={columns} figures={columns.map((column) => ({ text: column.title, color: 'textSecondary' }))} />
    </View>
  );
}

interface FigureRowProps {
  name: string;
  /** The outline level; 0 for the project. */
  level: number;
  isGroup: boolean;
  columns: readonly FigureColumn[];
  figures: Figure[];
  onPress(): void;
}

export function FigureRow({ name, level, isGroup, columns, figures, onPress }: FigureRowProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  const indent = spacing.sm * clamp(level - 1, 0, MAX_INDENT_LEVEL);
  return (
    <Pressable
      role="button"
      aria-label={`${name}: ${columns.map(({ title }, index) => `${title} ${figures[index].text}`).join(', ')}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, !isStacked && styles.inlineRow, pressed && styles.pressed]}
    >
      <View style={!isStacked && styles.inlineName}>
        <AppText variant={isGroup ? 'captionStrong' : 'caption'} numberOfLines={2} style={{ paddingLeft: indent }}>
          {name}
        </AppText>
      </View>
      <Cells columns={columns} figures={figures} isStrong={level === 0} />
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
    inlineName: { flex: NAME_WEIGHT },
    cells: { flexDirection: 'row' },
    cell: { textAlign: 'right' },
    pressed: { opacity: 0.6 },
  }),
);
