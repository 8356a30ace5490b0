import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getSteppedPercent, PERCENT_STEP } from '@/lib/edits/progress';
import { useServices } from '@/services/services-context';
import { radii, sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { createThemedStyles, useColors } from '../common/theme-context';

const STEP_BUTTON_SIZE = 64;
/** Android's default slider thumb is too small for one-handed use. */
const THUMB_SIZE = 28;

interface PercentControlProps {
  percent: number;
  onChange(percent: number): void;
}

function StepButton({ direction, percent, onChange }: PercentControlProps & { direction: -1 | 1 }): ReactNode {
  const styles = useStyles();
  const nextPercent = getSteppedPercent(percent, direction);
  const isDisabled = nextPercent === percent;
  return (
    <Pressable
      role="button"
      aria-label={`${direction > 0 ? 'Increase' : 'Decrease'} percent complete`}
      disabled={isDisabled}
      onPress={() => onChange(nextPercent)}
      style={({ pressed }) => [styles.stepButton, (pressed || isDisabled) && styles.dimmed]}
    >
      <Icon name={direction > 0 ? 'add' : 'remove'} size={30} color="accent" />
    </Pressable>
  );
}

/** A large percentage between two step buttons, over a slider. */
export function PercentControl({ percent, onChange }: PercentControlProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { haptics } = useServices();

  function changePercent(nextPercent: number): void {
    if (nextPercent === percent) return;
    haptics.playSelection();
    onChange(nextPercent);
  }

  return (
    <View style={styles.control}>
      <View style={styles.row}>
        <StepButton direction={-1} percent={percent} onChange={changePercent} />
        <AppText aria-live="polite" variant="title" hasTabularDigits allowFontScaling={false} style={styles.value}>
          {percent}
          <AppText variant="heading" color="textSecondary" allowFontScaling={false}>
            %
          </AppText>
        </AppText>
        <StepButton direction={1} percent={percent} onChange={changePercent} />
      </View>
      <Slider
        accessibilityLabel="Percent complete"
        minimumValue={0}
        maximumValue={100}
        step={PERCENT_STEP}
        value={percent}
        tapToSeek
        onValueChange={(value) => changePercent(Math.round(value))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.separator}
        thumbSize={THUMB_SIZE}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    control: { gap: spacing.sm, paddingHorizontal: spacing.xl },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    value: { fontSize: 60, lineHeight: 72, letterSpacing: -1.5 },
    stepButton: {
      width: STEP_BUTTON_SIZE,
      height: STEP_BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.accentTint,
    },
    dimmed: { opacity: 0.45 },
    slider: { height: sizes.touchTarget },
  }),
);
