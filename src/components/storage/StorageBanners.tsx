import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { formatNameList } from '@/lib/text/quantities';
import { useStores } from '@/state/stores-context';
import { sizes, spacing } from '@/theme';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { createThemedStyles } from '../common/theme-context';
import { SaveFailureBanner } from './SaveFailureBanner';

/** Docks the failed-save and recovery banners under `children`, where they cover nothing and move no header. */
export function StorageBanners({ children }: { children: ReactNode }): ReactNode {
  const { projectSaves, settingsSaves, recovery } = useStores();
  const hasUnsavedProject = useStore(projectSaves, ({ failedKeys }) => failedKeys.length > 0);
  const hasUnsavedSettings = useStore(settingsSaves, ({ failedKeys }) => failedKeys.length > 0);
  const { recoveredProjectNames, dismissNotice } = useStore(recovery);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSaveFailed = hasUnsavedProject || hasUnsavedSettings;
  const isVisible = hasSaveFailed || recoveredProjectNames.length > 0;

  useEffect(() => {
    if (hasSaveFailed) AccessibilityInfo.announceForAccessibility('Changes are not saved');
  }, [hasSaveFailed]);

  return (
    <View style={styles.frame}>
      <SafeAreaInsetsContext value={isVisible ? { ...insets, bottom: 0 } : insets}>
        <View style={styles.frame}>{children}</View>
      </SafeAreaInsetsContext>
      {isVisible && (
        <View role="alert" style={[styles.dock, { paddingBottom: insets.bottom + spacing.xs }]}>
          <View style={styles.column}>
            {hasSaveFailed ? (
              <SaveFailureBanner />
            ) : (
              <Notice
                isCompact
                tone="amber"
                icon="time-outline"
                title="Restored from an earlier save"
                message={`The latest save of ${formatNameList(recoveredProjectNames)} was damaged. Check that your last changes are there.`}
              >
                <Button label="Got it" variant="plain" onPress={dismissNotice} />
              </Notice>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: { flex: 1 },
    dock: {
      paddingTop: spacing.xs,
      backgroundColor: colors.surface,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.separator,
    },
    column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  }),
);
