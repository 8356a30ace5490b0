import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  fitWindow,
  getWindowFrom,
  getWindowUntil,
  readWindow,
  replaceWindow,
  WINDOW_LENGTH,
} from '@/lib/text/text-window';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SectionHeader } from './SectionHeader';
import { TextField } from './TextField';

interface NotesSectionProps {
  notes: string;
  placeholder: string;
  onChange(notes: string): void;
}

/** A task's notes. A long note is kept whole, and is shown and edited one part at a time. */
export function NotesSection({ notes, placeholder, onChange }: NotesSectionProps): ReactNode {
  const { formatNumber } = useDisplayFormat();
  const [storedWindow, setWindow] = useState(() => getWindowFrom(notes, 0));
  const textWindow = fitWindow(notes, storedWindow);
  const { headLength, tailLength } = textWindow;
  const endIndex = notes.length - tailLength;
  const isPaged = headLength > 0 || tailLength > 0;

  return (
    <>
      <SectionHeader title="Notes" />
      {isPaged && (
        <View style={styles.pager}>
          <View accessible style={styles.texts}>
            <AppText variant="captionStrong" hasTabularDigits>
              {`${formatNumber(headLength + 1)}–${formatNumber(endIndex)} of ${formatNumber(notes.length)}`}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {`A long note shows ${formatNumber(WINDOW_LENGTH)} characters at a time`}
            </AppText>
          </View>
          <IconButton
            icon="chevron-back"
            label="Previous part of the note"
            variant="outlined"
            isDisabled={headLength === 0}
            onPress={() => setWindow(getWindowUntil(notes, headLength))}
          />
          <IconButton
            icon="chevron-forward"
            label="Next part of the note"
            variant="outlined"
            isDisabled={tailLength === 0}
            onPress={() => setWindow(getWindowFrom(notes, endIndex))}
          />
        </View>
      )}
      <TextField
        label="Notes"
        isLabelHidden
        multiline
        placeholder={placeholder}
        value={readWindow(notes, textWindow)}
        onChangeText={(part) => {
          setWindow(textWindow);
          onChange(replaceWindow(notes, textWindow, part));
        }}
        style={isPaged && styles.part}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.md },
  texts: { flex: 1 },
  part: { height: 180 },
});
