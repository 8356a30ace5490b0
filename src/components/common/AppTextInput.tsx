import { useContext, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useServices } from '@/services/services-context';
import { typography, type TextVariant } from '@/theme';

import { getMaxFontScale } from './AppText';
import { IsInSheetContext } from './SheetHost';
import { useAppColorScheme, useColors } from './theme-context';
import { InputFocusContext } from './use-reveal-input';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/**
 * A sheet moves above the keyboard only for the library's own input. The sheet's portal also delivers `value` one render
 * late, and a native input would revert each keystroke until then, so the typed text is held here. The owner must
 * therefore store each text as typed: an unchanged `value` does not replace it.
 */
function SheetInput({ value, onChangeText, ...inputProps }: TextInputProps): ReactNode {
  const { SheetTextInput } = useServices();
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return (
    <SheetTextInput
      {...inputProps}
      value={text}
      onChangeText={(typedText) => {
        if (value !== undefined) setText(typedText);
        onChangeText?.(typedText);
      }}
    />
  );
}

/** A themed text input with no frame. */
export function AppTextInput({ label, variant = 'body', style, ref, ...inputProps }: AppTextInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const isInSheet = useContext(IsInSheetContext);
  const onInputFocus = useContext(InputFocusContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  // A line height misplaces the text of a single-line input on iOS.
  const { fontSize, fontWeight } = typography[variant];
  const themedProps: TextInputProps = {
    'aria-label': label,
    keyboardAppearance: colorScheme,
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accent,
    maxFontSizeMultiplier: getMaxFontScale(variant),
    ...inputProps,
    style: [styles.input, { fontSize, fontWeight, color: colors.text }, style],
  };
  if (isInSheet) return <SheetInput {...themedProps} />;
  return (
    <TextInput
      ref={inputRef}
      {...themedProps}
      onFocus={(event) => {
        onInputFocus(inputRef.current);
        inputProps.onFocus?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
