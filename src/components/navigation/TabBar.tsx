import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { countDiagnosticErrors } from '@/lib/analysis/diagnostics/diagnostics';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';
import { radii, sizes } from '@/theme';

import { AppText } from '../common/AppText';
import { GanttIcon, Icon, type IconName } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';
import { useIsPhoneLandscape } from '../common/window-hooks';

const ICON_SIZE = 24;
const TABS: Record<string, { label: string; icons?: { idle: IconName; selected: IconName } }> = {
  overview: { label: 'Overview', icons: { idle: 'today-outline', selected: 'today' } },
  gantt: { label: 'Gantt' },
  resources: { label: 'Resources', icons: { idle: 'people-outline', selected: 'people' } },
  diagnostics: { label: 'Diagnostics', icons: { idle: 'pulse-outline', selected: 'pulse' } },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const errorCount = countDiagnosticErrors(useProject());
  const isPhoneLandscape = useIsPhoneLandscape();
  if (isPhoneLandscape && state.routes[state.index].name === 'gantt') return <View style={{ height: insets.bottom }} />;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { label, icons } = TABS[name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const badgeCount = name === 'diagnostics' ? errorCount : 0;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${formatCount(badgeCount, 'error')}` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View style={styles.icon}>
              {icons ? (
                <Icon name={isSelected ? icons.selected : icons.idle} size={ICON_SIZE} color={color} />
              ) : (
                <GanttIcon size={ICON_SIZE} color={color} />
              )}
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <AppText variant="microStrong" color="onRed" allowFontScaling={false}>
                    {badgeCount > 99 ? '99+' : badgeCount}
                  </AppText>
                </View>
              )}
            </View>
            <AppText variant={isSelected ? 'microStrong' : 'micro'} color={color} numberOfLines={1} isCompact>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.separator,
      backgroundColor: colors.surface,
    },
    tab: {
      flex: 1,
      maxWidth: sizes.maxContentWidth / 4,
      height: sizes.tabBar,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
    },
    icon: { width: 64, height: 26, alignItems: 'center', justifyContent: 'center' },
    badge: {
      position: 'absolute',
      top: -3,
      left: 38,
      minWidth: 16,
      alignItems: 'center',
      paddingHorizontal: 4,
      paddingVertical: 1,
      borderRadius: radii.full,
      backgroundColor: colors.red,
    },
    pressed: { opacity: 0.6 },
  }),
);
