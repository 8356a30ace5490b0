import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { clamp } from '@/lib/clamp';
import { TICK_PADDING, type HeaderTick } from '@/lib/gantt/header-ticks';

import { AppText } from '../../common/AppText';
import { useChart } from './chart-context';

/** A label of the header's upper row. It stays at the left edge while its period is in view, and is never cut there. */
export const MajorTickLabel = memo(function MajorTickLabel({ x, width, label, labelWidth }: HeaderTick): ReactNode {
  const { scrollDay, timeWindow } = useChart();
  const { startDay, dayWidth } = timeWindow;
  const maxShift = width - labelWidth - TICK_PADDING;

  // Null while out of view. The style follows this value, so a pan updates only the labels that shift, enter or leave.
  const visibleShift = useDerivedValue(() => {
    const left = (startDay - scrollDay.get()) * dayWidth + x + TICK_PADDING;
    const shift = clamp(3 * TICK_PADDING - left, 0, maxShift);
    return left + shift >= 0 ? shift : null;
  });
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: visibleShift.get() === null ? 0 : 1,
    transform: [{ translateX: visibleShift.get() ?? 0 }],
  }));

  return (
    <Animated.View style={[styles.major, { left: x + TICK_PADDING, width: width - TICK_PADDING }, visibilityStyle]}>
      <AppText variant="microStrong" numberOfLines={1} isCompact>
        {label}
      </AppText>
    </Animated.View>
  );
});

/** A label of the header's lower row. */
export const MinorTickLabel = memo(function MinorTickLabel(props: HeaderTick & { isCentered: boolean }): ReactNode {
  const { x, width, label, isCentered } = props;
  return (
    <AppText
      variant="micro"
      color="textSecondary"
      numberOfLines={1}
      isCompact
      style={[styles.minor, isCentered ? styles.centered : styles.leading, { left: x, width }]}
    >
      {label}
    </AppText>
  );
});

const styles = StyleSheet.create({
  major: { position: 'absolute', top: 0, height: '50%', justifyContent: 'center' },
  minor: { position: 'absolute', bottom: 4 },
  leading: { paddingLeft: TICK_PADDING },
  centered: { textAlign: 'center' },
});
