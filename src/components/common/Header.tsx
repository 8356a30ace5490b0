import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { goBack } from '../navigation/routes';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** Editors close; other screens go back. */
  leaveButton?: 'back' | 'close';
  onLeave?(): void;
  /** Adds the round check button. */
  onSave?(): void;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function Header({ title, leaveButton = 'back', onLeave = goBack, onSave, children }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {leaveButton === 'back' ? (
        <IconButton icon="chevron-back" label="Back" onPress={onLeave} />
      ) : (
        <IconButton icon="close" label="Close" onPress={onLeave} />
      )}
      <AppText role="heading" variant="subheading" numberOfLines={1} style={styles.title} isCompact>
        {title}
      </AppText>
      {children}
      {onSave && (
        <View style={styles.saveButton}>
          <IconButton icon="checkmark" label="Save" variant="filled" onPress={onSave} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  title: { flex: 1, marginHorizontal: spacing.xs },
  saveButton: { marginRight: spacing.sm },
});
