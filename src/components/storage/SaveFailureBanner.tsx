import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatNameList } from '@/lib/text/quantities';
import { useStores } from '@/state/stores-context';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';
import { useUnsavedProjects } from './use-save-failures';

/** Shown while a save has failed. It stays one row high, so its details and the sharing of copies have their own screen. */
export function SaveFailureBanner(): ReactNode {
  const { flushSaves } = useStores();
  const unsavedProjects = useUnsavedProjects();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  async function retrySave(): Promise<void> {
    await flushSaves();
    // After a successful retry the banner is unmounted, so only a failed one shows this.
    setHasRetryFailed(true);
  }

  const title = hasRetryFailed ? 'Still not saved' : 'Changes are not saved';
  const names = unsavedProjects.length === 0 ? 'Settings' : formatNameList(unsavedProjects.map(({ name }) => name));
  return (
    <View
      role="alert"
      style={[styles.dock, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={`${title}: ${names}`}
          accessibilityHint="Shows what to do"
          onPress={() => router.navigate('/unsaved')}
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        >
          <Icon name="warning" size={20} color="red" />
          <View style={styles.texts}>
            <AppText variant="captionStrong" numberOfLines={1} isCompact>
              {title}
            </AppText>
            <AppText variant="caption" numberOfLines={1} isCompact>
              {names}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={17} color="textSecondary" />
        </Pressable>
        <Pressable
          role="button"
          aria-label="Retry"
          onPress={retrySave}
          style={({ pressed }) => [styles.retry, pressed && styles.pressed]}
        >
          <AppText variant="bodyStrong" color="accent" isCompact>
            Retry
          </AppText>
        </Pressable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    dock: { backgroundColor: colors.redTint },
    row: { flexDirection: 'row', width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
    summary: {
      flex: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: spacing.lg,
      paddingVertical: spacing.xs,
    },
    texts: { flex: 1 },
    retry: { justifyContent: 'center', paddingHorizontal: spacing.lg },
    pressed: { opacity: 0.7 },
  }),
);
