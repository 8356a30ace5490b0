import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { clamp } from '@/lib/clamp';
import { TICK_PADDING, type HeaderTick } from '@/lib/gantt/header-ticks';

import { AppText } from '../../common/AppText';
import { useChart } from './chart-context';

interface TickLabelProps {
  tick: HeaderTick;
  /** `major` is in the upper row, and stays at the left edge while its period is in view. */
  tier: 'major' | 'minor' | 'centered';
}

/** A label of the date header. It shows only while all of it is in view. */
export const TickLabel = memo(function TickLabel({ tick, tier }: TickLabelProps): ReactNode {
  const { scrollDay, timeWindow, panes } = useChart();
  const { dayWidth } = timeWindow;
  const { width: panesWidth, dividerX } = panes;
  const { x, width, label, labelWidth } = tick;
  const inset = tier === 'centered' ? (width - labelWidth) / 2 : TICK_PADDING;
  const labelX = timeWindow.startDay * dayWidth + x + inset;
  const maxShift = tier === 'major' ? width - labelWidth - inset : 0;

  // Null while out of view. The style follows this value, so a pan updates only the labels that shift, enter or leave.
  const visibleShift = useDerivedValue(() => {
    const left = labelX - scrollDay.get() * dayWidth;
    const shift = clamp(2 * TICK_PADDING - left, 0, maxShift);
    const isInView = left + shift >= 0 && left + shift + labelWidth <= panesWidth - dividerX.get();
    return isInView ? shift : null;
  });
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: visibleShift.get() === null ? 0 : 1,
    transform: [{ translateX: visibleShift.get() ?? 0 }],
  }));

  const isMajor = tier === 'major';
  const frameStyle = tier === 'centered' ? { left: x, width } : { left: x + inset, width: width - inset };
  return (
    <Animated.View style={[isMajor ? styles.major : styles.minor, frameStyle, visibilityStyle]}>
      <AppText
        variant={isMajor ? 'microStrong' : 'micro'}
        color={isMajor ? 'text' : 'textSecondary'}
        numberOfLines={1}
        isCompact
        style={tier === 'centered' && styles.centered}
      >
        {label}
      </AppText>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  major: { position: 'absolute', top: 0, height: '50%', justifyContent: 'center' },
  minor: { position: 'absolute', bottom: 2, height: '50%', justifyContent: 'center' },
  centered: { textAlign: 'center' },
});
