import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { describeHealth, getHealth } from '@/lib/analysis/health';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';
import { openProjectScreen, useShowProjectTab } from '../navigation/project-routes';

/** The reason for the project's health, which opens the screen where it can be looked into. */
export function HealthReasonLink(): ReactNode {
  const styles = useStyles();
  const project = useProject();
  const showProjectTab = useShowProjectTab();
  const health = getHealth(project, useToday());
  const text = describeHealth(health, useDisplayFormat());
  const { level, reason } = health;

  if (reason === null) {
    return (
      <View style={styles.link}>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {text}
        </AppText>
      </View>
    );
  }

  const openCause = (): void => {
    if (reason.kind === 'overloads') showProjectTab(project.id, 'resources', { view: 'load' });
    else if ('records' in reason) showProjectTab(project.id, 'gantt', { taskId: reason.records[0].id });
    else if (reason.kind !== 'late-finish') openProjectScreen(project.id, 'baseline');
    else showProjectTab(project.id, reason.lateness.cause === 'deadline' ? 'diagnostics' : 'gantt');
  };
  return (
    <Pressable
      role="button"
      aria-label={text}
      onPress={openCause}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <AppText variant="caption" color={level} numberOfLines={3} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-forward" size={17} color="textSecondary" />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    link: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.separator,
    },
    text: { flex: 1 },
    pressed: { opacity: 0.6 },
  }),
);
