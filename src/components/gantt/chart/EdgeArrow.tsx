import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { DaySpan } from '@/lib/gantt/time-scale';
import { radii, sizes } from '@/theme';

import { Icon } from '../../common/Icon';
import { createThemedStyles } from '../../common/theme-context';
import { useChart } from './chart-context';

interface EdgeArrowProps {
  span: DaySpan;
  isCritical: boolean;
}

/** Points at a bar that is out of view. Screen readers skip it, because selecting the row also shows the bar. */
export const EdgeArrow = memo(function EdgeArrow({ span, isCritical }: EdgeArrowProps): ReactNode {
  const styles = useStyles();
  const { scrollDay, timeWindow, panes, rowActions } = useChart();
  const { startDay, endDay } = span;
  const { dayWidth } = timeWindow;
  const { width, dividerX } = panes;

  // The style follows the side and not the scroll position, so a pan updates only the arrows that change sides.
  const barSide = useDerivedValue(() => {
    if (endDay < scrollDay.get()) return 'left';
    return (startDay - scrollDay.get()) * dayWidth > width - dividerX.get() ? 'right' : null;
  });
  const positionStyle = useAnimatedStyle(() => {
    const isLeft = barSide.get() === 'left';
    const isRight = barSide.get() === 'right';
    // An unneeded arrow waits beyond the right edge, where it cannot be pressed.
    const translateX = isLeft ? 0 : width - dividerX.get() - (isRight ? sizes.touchTarget : 0);
    return { opacity: isLeft || isRight ? 1 : 0, transform: [{ translateX }, { scaleX: isLeft ? -1 : 1 }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.frame, positionStyle]}>
      <Pressable
        testID="edge-arrow"
        accessible={false}
        tabIndex={-1}
        onPress={() => rowActions.revealSpan(span)}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={styles.face}>
          <Icon name="arrow-forward" size={13} color={isCritical ? 'criticalDone' : 'textSecondary'} />
        </View>
      </Pressable>
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: { position: 'absolute', top: 0, bottom: 0, left: 0, width: sizes.touchTarget },
    target: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 5 },
    face: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.separator,
      backgroundColor: colors.surface,
    },
    pressed: { opacity: 0.5 },
  }),
);
