import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type Role } from 'react-native';

import { sizes, spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { createThemedStyles } from './theme-context';
import { useIsLargeText } from './window-hooks';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Muted text at the right. */
  value?: string;
  /** Read-only content at the right, such as a badge. */
  accessory?: ReactNode;
  /** Controls with their own touch target and screen-reader focus, beside the row's. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  /** Marks `value` as one of several that pressing the row offers. */
  hasChoices?: boolean;
  error?: string;
  onPress?(): void;
  /** With `isChecked`, makes the row a choice. */
  role?: Extract<Role, 'button' | 'radio' | 'checkbox'>;
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Replaces the default, which reads the title, subtitle and value. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  /** Set when `trailingControl` has the title as its label, so that a screen reader reads it once. */
  isTitleOnControl?: boolean;
}

const ACCESSIBILITY_HIDDEN_PROPS = { accessible: false, importantForAccessibility: 'no' } as const;

/** A full-width row with a hairline below it. */
export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleColor, subtitle, icon, iconColor, value, accessory, leadingControl, trailingControl } = props;
  const { hasChevron, hasChoices, error, onPress, role = 'button', isChecked, isDisabled } = props;
  const { accessibilityLabel, accessibilityHint, isTitleOnControl } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const label = accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ');
  const contentStyle = [
    styles.content,
    isLargeText && !!trailingControl && styles.wideContent,
    !!leadingControl && styles.afterControl,
    isDisabled && styles.disabled,
  ];
  const valueText = value !== undefined && (
    <AppText
      color="textSecondary"
      numberOfLines={isLargeText ? undefined : 2}
      style={!isLargeText && [styles.value, hasChoices && styles.choiceValue]}
    >
      {value}
    </AppText>
  );

  const content = (
    <>
      {icon && <Icon name={icon} size={21} color={iconColor ?? titleColor ?? 'textSecondary'} />}
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={titleColor}
          numberOfLines={3}
          {...(isTitleOnControl && ACCESSIBILITY_HIDDEN_PROPS)}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {accessory}
      {role === 'radio' && isChecked && <Icon name="checkmark" color="accent" />}
      {role === 'checkbox' && (
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
      )}
      {hasChoices && (
        <View style={styles.choicesIcon}>
          <Icon name="chevron-expand" size={15} color="textSecondary" />
        </View>
      )}
      {hasChevron && <Icon name="chevron-forward" size={17} color="textSecondary" />}
    </>
  );

  return (
    <View>
      <View style={[styles.row, isLargeText && !!trailingControl && styles.wrappingRow]}>
        {!!leadingControl && <View style={styles.leadingControl}>{leadingControl}</View>}
        {onPress ? (
          <Pressable
            role={role}
            aria-label={label}
            accessibilityHint={accessibilityHint}
            aria-checked={isChecked}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({ pressed }) => [contentStyle, pressed && styles.pressed]}
          >
            {content}
          </Pressable>
        ) : (
          <View accessible={!isTitleOnControl} style={contentStyle}>
            {content}
          </View>
        )}
        {!!trailingControl && (
          <View style={[styles.trailingControl, isLargeText && styles.wideControl]}>{trailingControl}</View>
        )}
      </View>
      <FieldError message={error} style={styles.error} />
      <View style={styles.separator} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
    },
    // With large text, a control that needs over a third of the row wraps under the title.
    wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
    wideContent: { flexBasis: '65%' },
    afterControl: { paddingLeft: spacing.xs },
    leadingControl: { paddingLeft: 6 },
    trailingControl: { flexShrink: 1, maxWidth: '62%', marginLeft: -spacing.md, paddingRight: spacing.md },
    wideControl: { maxWidth: '100%', paddingVertical: spacing.xs },
    texts: { flex: 1 },
    value: { maxWidth: '55%', textAlign: 'right' },
    choiceValue: { maxWidth: '50%' },
    choicesIcon: { marginLeft: -spacing.sm },
    error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    separator: { height: StyleSheet.hairlineWidth, marginLeft: spacing.lg, backgroundColor: colors.separator },
    pressed: { backgroundColor: colors.pressed },
    disabled: { opacity: 0.4 },
  }),
);
