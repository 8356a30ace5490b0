import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { clamp } from '@/lib/clamp';
import { shortenMiddle, wrapText } from '@/lib/gantt/fit-text';
import { BOLD_WIDTH_SCALE, estimateTextWidth } from '@/lib/gantt/text-width';
import { spacing, typography } from '@/theme';

import { AppText } from '../../common/AppText';
import { useColors } from '../../common/theme-context';
import type { Panes } from '../use-panes';
import { useChart } from './chart-context';

/** The background reaches this far beyond each end of the name. */
const PADDING = 2;

interface BarAnchoredViewProps {
  startDay: number;
  contentWidth: number;
  children: ReactNode;
}

/** Keeps its content over the start of a bar, as far as the screen allows. */
function BarAnchoredView({ startDay, contentWidth, children }: BarAnchoredViewProps): ReactNode {
  const { scrollDay, timeWindow, panes } = useChart();
  const { dayWidth } = timeWindow;
  const minX = spacing.md;
  const maxX = Math.max(minX, panes.width - contentWidth - spacing.sm);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp((startDay - scrollDay.get()) * dayWidth, minX, maxX) }],
  }));
  return (
    <Animated.View testID="bar-name" style={[styles.follower, positionStyle]}>
      {children}
    </Animated.View>
  );
}

interface RowNameProps {
  name: string;
  /** Follows the name where both fit. */
  code: string;
  panes: Panes;
  left: number;
  isBold: boolean;
  isMuted: boolean;
  isStruck: boolean;
  isHighlighted: boolean;
  /** Makes the name follow the bar that starts on this day, in place of `left`. */
  barStartDay: number | null;
}

/** A task's name, on a background that hides the lines behind it. Beside columns it may take two lines. */
export const RowName = memo(function RowName(props: RowNameProps): ReactNode {
  const { name, code, panes, left, isBold, isMuted, isStruck, isHighlighted, barStartDay } = props;
  const colors = useColors();
  const { nameWidth, nameFontSize, nameLineHeight, fontScale, textTop, rowHeight } = panes;
  const fontSize = nameFontSize * fontScale * (isBold ? BOLD_WIDTH_SCALE : 1);
  const maxWidth = nameWidth - left - spacing.xs;
  const canWrap = !panes.hasNameTier && panes.columns.length > 0;
  const lines = canWrap ? wrapText(name, fontSize, maxWidth, 2) : [shortenMiddle(name, fontSize, maxWidth)];
  const lineCount = lines.length;
  const text = lines.join('\n');
  const codeText = ` · ${code}`;
  const codeWidth = estimateTextWidth(codeText, typography.micro.fontSize * fontScale);
  const hasCode = code !== '' && estimateTextWidth(name, fontSize) + codeWidth <= maxWidth;

  const style = {
    left: (barStartDay === null ? left : 0) - PADDING,
    top: canWrap ? (rowHeight - lineCount * nameLineHeight * fontScale) / 2 : textTop,
    maxWidth: maxWidth + 2 * PADDING,
    fontSize: nameFontSize,
    lineHeight: nameLineHeight,
    fontWeight: isBold ? '700' : isMuted ? '400' : '500',
    backgroundColor: isHighlighted ? colors.accentTint : colors.surface,
  } as const;
  const nameText = (
    <AppText
      color={isMuted ? 'textSecondary' : 'text'}
      numberOfLines={lineCount}
      ellipsizeMode={lineCount === 1 ? 'middle' : 'tail'}
      style={[styles.name, style, isStruck && styles.struck]}
    >
      {text}
      {hasCode && (
        <AppText variant="micro" color="textSecondary" style={{ lineHeight: nameLineHeight }}>
          {codeText}
        </AppText>
      )}
    </AppText>
  );
  if (barStartDay === null) return nameText;
  return (
    <BarAnchoredView startDay={barStartDay} contentWidth={estimateTextWidth(text, fontSize)}>
      {nameText}
    </BarAnchoredView>
  );
});

const styles = StyleSheet.create({
  name: { position: 'absolute', paddingHorizontal: PADDING },
  struck: { textDecorationLine: 'line-through' },
  follower: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
