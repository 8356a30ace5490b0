import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { createThemedStyles } from './theme-context';

interface TextFieldProps extends AppTextInputProps {
  error?: string;
  /** Hides the label where a section header already shows it. */
  isLabelHidden?: boolean;
}

/** A bordered text input under its label, with the page's side margins. */
export function TextField({ error, isLabelHidden, style, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textSecondary">
          {inputProps.label}
        </AppText>
      )}
      <AppTextInput
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    field: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    input: {
      minHeight: 48,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.separator,
    },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
    // A long note scrolls inside a height that fits above the keyboard, where the system keeps the caret in view.
    focused: { maxHeight: 180, borderColor: colors.accent },
    invalid: { borderColor: colors.red },
  }),
);
