import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { createThemedStyles } from './theme-context';
import { useControlWidthScale } from './window-hooks';

const FRAME_WIDTH = 140;

interface InputRowProps extends AppTextInputProps {
  icon?: IconName;
  subtitle?: string;
  /** Muted text after the value, such as "%". */
  unit?: string;
  error?: string;
}

/** A row with a short typed value at the right. */
export function InputRow({ icon, subtitle, unit, error, ...inputProps }: InputRowProps): ReactNode {
  const styles = useStyles();
  const width = FRAME_WIDTH * useControlWidthScale();
  // A unit reads wrongly after a placeholder in words, such as "Not set".
  const isUnitShown = !!unit && (!!inputProps.value || !/[a-z]/i.test(inputProps.placeholder ?? ''));
  return (
    <ListRow
      title={inputProps.label}
      subtitle={subtitle}
      icon={icon}
      error={error}
      isTitleOnControl
      trailingControl={
        <View style={[styles.frame, { width }, !!error && styles.invalid]}>
          <AppTextInput selectTextOnFocus returnKeyType="done" {...inputProps} style={styles.input} />
          {isUnitShown && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.unit} isCompact>
              {unit}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      marginVertical: 6,
      marginRight: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.sm,
      borderWidth: 1,
      borderColor: colors.surfaceMuted,
      backgroundColor: colors.surfaceMuted,
    },
    invalid: { borderColor: colors.red },
    input: { flex: 1, minHeight: sizes.touchTarget - 2, textAlign: 'right' },
    unit: { maxWidth: '50%' },
  }),
);
