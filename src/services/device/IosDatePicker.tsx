import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DatePickerProps } from '../types';
import { PICKER_RANGE, toLocalIsoDate, toLocalNoon } from './local-dates';

/** The calendar also reports a change when its month or year wheel turns, so only Done chooses the date. */
export function IosDatePicker({
  title,
  value,
  colors,
  colorScheme,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [shownDate, setShownDate] = useState(value);

  const renderButton = (label: string, onPress: () => void): ReactElement => (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={[styles.label, { color: colors.accent }]}>{label}</Text>
    </Pressable>
  );

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]} onAccessibilityEscape={onDismiss}>
        <Pressable accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
          <View style={[styles.header, { borderColor: colors.separator }]}>
            {renderButton('Cancel', onDismiss)}
            <Text accessibilityRole="header" style={[styles.label, styles.title, { color: colors.text }]}>
              {title}
            </Text>
            {renderButton('Done', () => onSelect(shownDate))}
          </View>
          <ScrollView bounces={false} contentContainerStyle={styles.calendar}>
            <DateTimePicker
              {...PICKER_RANGE}
              mode="date"
              display="inline"
              value={toLocalNoon(shownDate)}
              accentColor={colors.accent}
              themeVariant={colorScheme}
              onValueChange={(_event, instant) => setShownDate(toLocalIsoDate(instant))}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: 350, maxHeight: '92%', borderRadius: 20, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  title: { flex: 1, textAlign: 'center' },
  label: { fontSize: 16, fontWeight: '600' },
  button: { minHeight: 52, paddingHorizontal: 16, justifyContent: 'center' },
  pressed: { opacity: 0.5 },
  calendar: { alignItems: 'center', paddingBottom: 8 },
});
