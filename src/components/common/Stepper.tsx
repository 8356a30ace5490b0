import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/theme';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { IconButton } from './IconButton';
import { useControlWidthScale } from './window-hooks';

const INPUT_WIDTH = 84;

interface StepperProps extends AppTextInputProps {
  onStep(direction: -1 | 1): void;
  isDisabled?: boolean;
}

/** A typed value between minus and plus buttons, for a `ListRow`'s `trailingControl`. */
export function Stepper({ onStep, isDisabled, ...inputProps }: StepperProps): ReactNode {
  const name = inputProps.label.toLowerCase();
  const width = INPUT_WIDTH * useControlWidthScale();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${name}`}
        variant="outlined"
        isDisabled={isDisabled}
        onPress={() => onStep(-1)}
      />
      <AppTextInput
        variant="bodyStrong"
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        readOnly={isDisabled}
        {...inputProps}
        style={[styles.input, { width }]}
      />
      <IconButton
        icon="add"
        label={`Increase ${name}`}
        variant="outlined"
        isDisabled={isDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { flexShrink: 1, minHeight: sizes.touchTarget, textAlign: 'center' },
});
