import { Pressable, Text, TextInput, View } from 'react-native';

import type { ConfirmDialogProps, DatePickerProps } from '@/services/types';

/** Choose a date with `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-01-11')`. */
export function FakeDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  return (
    <View>
      <TextInput accessibilityLabel="Date picker" value={value} onChangeText={onSelect} />
      <Pressable accessibilityRole="button" accessibilityLabel="Dismiss date picker" onPress={onDismiss} />
    </View>
  );
}

/** Its buttons carry the dialog's own labels. Scope a query with `within(screen.getByTestId('confirm-dialog'))`. */
export function FakeConfirmDialog(props: ConfirmDialogProps) {
  if (!props.isVisible) return null;
  return (
    <View testID="confirm-dialog">
      <Text>{props.title}</Text>
      <Text>{props.message}</Text>
      {props.detailsLabel !== undefined && (
        <Pressable accessibilityRole="button" accessibilityLabel={props.detailsLabel} onPress={props.onShowDetails} />
      )}
      <Pressable accessibilityRole="button" accessibilityLabel={props.cancelLabel} onPress={props.onCancel}>
        <Text>{props.cancelLabel}</Text>
      </Pressable>
      <Pressable accessibilityRole="button" accessibilityLabel={props.confirmLabel} onPress={props.onConfirm}>
        <Text>{props.confirmLabel}</Text>
      </Pressable>
    </View>
  );
}
