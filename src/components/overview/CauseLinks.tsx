import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { findFinishCause, type FinishCause } from '@/lib/analysis/finish-cause';
import { describeHealth, getHealth, type HealthReason } from '@/lib/analysis/health';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes, spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';
import { openProjectScreen, useShowProjectTab } from '../navigation/routes';

interface CauseLinkProps {
  text: string;
  color: ColorName;
  onPress(): void;
}

function CauseLink({ text, color, onPress }: CauseLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={text}
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <AppText variant="caption" color={color} numberOfLines={3} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-forward" size={17} color="textSecondary" />
    </Pressable>
  );
}

/** Why the finish has slipped, and the reason for the project's health. Each opens the screen that shows more. */
export function CauseLinks(): ReactNode {
  const styles = useStyles();
  const project = useProject();
  const showProjectTab = useShowProjectTab();
  const health = getHealth(project, useToday());
  const healthText = describeHealth(health, useDisplayFormat());
  const finishCause = findFinishCause(project);
  const { level, reason } = health;

  function openFinishCause({ taskId }: FinishCause): void {
    if (taskId === null) openProjectScreen(project.id, 'log');
    else showProjectTab(project.id, 'gantt', { taskId });
  }

  function openHealthReason(healthReason: HealthReason): void {
    if (healthReason.kind === 'overloads') showProjectTab(project.id, 'resources', { view: 'load' });
    else if ('records' in healthReason) showProjectTab(project.id, 'gantt', { taskId: healthReason.records[0].id });
    else if (healthReason.kind !== 'late-finish') openProjectScreen(project.id, 'baseline');
    else showProjectTab(project.id, healthReason.lateness.cause === 'deadline' ? 'diagnostics' : 'gantt');
  }

  if (reason === null && finishCause === null) {
    return (
      <View style={styles.link}>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {healthText}
        </AppText>
      </View>
    );
  }
  const isReasonRepeated = finishCause !== null && reason?.kind === 'finish-slip';
  return (
    <View>
      {finishCause !== null && (
        <CauseLink text={finishCause.text} color="text" onPress={() => openFinishCause(finishCause)} />
      )}
      {reason !== null && !isReasonRepeated && (
        <CauseLink text={healthText} color={level} onPress={() => openHealthReason(reason)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    link: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.separator,
    },
    text: { flex: 1 },
    pressed: { opacity: 0.6 },
  }),
);
