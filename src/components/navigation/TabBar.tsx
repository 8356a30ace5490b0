import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useDeferredValue, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { countDiagnosticErrors } from '@/lib/analysis/diagnostics/diagnostics';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';
import { radii, sizes } from '@/theme';

import { AppText } from '../common/AppText';
import { GanttIcon, Icon, type IconName } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';
import { useStableCallback } from '../common/use-stable-callback';
import { useIsPhoneLandscape } from '../common/window-hooks';

const ICON_SIZE = 24;
const TABS: Record<string, { label: string; icons?: { idle: IconName; selected: IconName } }> = {
  overview: { label: 'Overview', icons: { idle: 'today-outline', selected: 'today' } },
  gantt: { label: 'Gantt' },
  resources: { label: 'Resources', icons: { idle: 'people-outline', selected: 'people' } },
  diagnostics: { label: 'Diagnostics', icons: { idle: 'pulse-outline', selected: 'pulse' } },
};

interface TabProps {
  name: string;
  isSelected: boolean;
  badgeCount: number;
  onSelect(name: string): void;
}

function Tab({ name, isSelected, badgeCount, onSelect }: TabProps): ReactNode {
  const styles = useStyles();
  const { label, icons } = TABS[name];
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${formatCount(badgeCount, 'error')}` : label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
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
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  // Counting reads every task, which an edit need not wait for.
  const errorCount = countDiagnosticErrors(useDeferredValue(useProject()));
  const isPhoneLandscape = useIsPhoneLandscape();
  const selectTab = useStableCallback((name: string) => navigation.navigate(name));

  if (isPhoneLandscape && state.routes[state.index].name === 'gantt') return <View style={{ height: insets.bottom }} />;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          isSelected={index === state.index}
          badgeCount={name === 'diagnostics' ? errorCount : 0}
          onSelect={selectTab}
        />
      ))}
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
