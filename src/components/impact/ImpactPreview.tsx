import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { describeFinish, describeMoves, getFinishOutcome } from '@/lib/analysis/impact/describe-impact';
import { getEditImpact } from '@/lib/analysis/impact/edit-impact';
import type { Project } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ImpactSheet } from './ImpactSheet';

const APPEARANCES = {
  later: { icon: 'trending-up', color: 'amber' },
  earlier: { icon: 'trending-down', color: 'green' },
  unchanged: { icon: 'checkmark', color: 'textSecondary' },
} as const;

export const IMPACT_PREVIEW_HEIGHT = 44;

interface ImpactPreviewProps {
  project: Project;
  editedProject: Project;
  /** Replaces the change of the finish and its date, for an edit after which days are counted differently. */
  title?: string;
  /** One more fact, after the tasks that move. */
  note?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows the effect of an unsaved edit on the finish, and the count of moved tasks. Pressing it lists them. */
export function ImpactPreview({
  project,
  editedProject,
  title: customTitle,
  note,
  style,
}: ImpactPreviewProps): ReactNode {
  const { formatDay } = useDisplayFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const impact = getEditImpact(project, editedProject);
  const { icon, color } = APPEARANCES[getFinishOutcome(impact)];
  const hasMoves = impact.moves.length > 0;
  const title = customTitle ?? describeFinish(impact);
  const facts = [customTitle === undefined && formatDay(impact.finishDay), describeMoves(impact), note];
  const factsText = facts.filter(Boolean).join(' · ');
  const detail = factsText[0].toUpperCase() + factsText.slice(1);

  const content = (
    <>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color={color} isCompact>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCompact>
          {detail}
        </AppText>
      </View>
    </>
  );
  if (!hasMoves) {
    return (
      <View accessible style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}, ${detail}`}
        accessibilityHint="Lists the milestones and resources affected"
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      >
        {content}
        <Icon name="chevron-forward" size={17} color="textSecondary" />
      </Pressable>
      {isSheetOpen && <ImpactSheet impact={impact} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: IMPACT_PREVIEW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  pressed: { opacity: 0.6 },
});
