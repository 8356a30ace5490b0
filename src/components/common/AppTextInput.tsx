import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useServices } from '@/services/services-context';
import { typography, type TextVariant } from '@/theme';

import { useAppColorScheme, useColors } from './theme-context';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  /** Makes a bottom sheet move with the keyboard. */
  isInSheet?: boolean;
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame. */
export function AppTextInput({
  label,
  variant = 'body',
  isInSheet,
  style,
  ref,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const { SheetTextInput } = useServices();
  // A line height misplaces the text of a single-line input on iOS.
  const { fontSize, fontWeight } = typography[variant];
  const themedProps: TextInputProps = {
    'aria-label': label,
    keyboardAppearance: colorScheme,
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accent,
    ...inputProps,
    style: [styles.input, { fontSize, fontWeight, color: colors.text }, style],
  };
  return isInSheet ? <SheetTextInput {...themedProps} /> : <TextInput ref={ref} {...themedProps} />;
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
