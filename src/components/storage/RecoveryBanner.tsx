import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { formatNameList } from '@/lib/text/quantities';
import { useStores } from '@/state/stores-context';
import { sizes, spacing } from '@/theme';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { createThemedStyles } from '../common/theme-context';

/** Names the projects that were restored from an earlier save, until the user dismisses it. */
export function RecoveryBanner(): ReactNode {
  const { recoveredProjectNames, dismissNotice } = useStore(useStores().recovery);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="alert" style={[styles.dock, { paddingBottom: insets.bottom + spacing.xs }]}>
      <View style={styles.column}>
        <Notice
          isCompact
          tone="amber"
          icon="time-outline"
          title="Restored from an earlier save"
          message={`The latest save of ${formatNameList(recoveredProjectNames)} was damaged. Check that your last changes are there.`}
        >
          <Button label="Got it" variant="plain" onPress={dismissNotice} />
        </Notice>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    dock: {
      paddingTop: spacing.xs,
      backgroundColor: colors.surface,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.separator,
    },
    column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  }),
);
