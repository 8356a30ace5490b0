import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditResult } from '@/lib/edits/try-edit';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { IMPACT_PREVIEW_HEIGHT, ImpactPreview } from '../impact/ImpactPreview';

/** Shows the impact of saving. It keeps its height when there is an error, so that no control moves. */
export function FinishEffect({ preview }: { preview: EditResult }): ReactNode {
  const project = useProject();
  if (preview.ok) return <ImpactPreview project={project} editedProject={preview.project} style={styles.effect} />;
  const hasFieldError = Object.keys(preview.error.fieldErrors).length > 0;
  return (
    <View style={[styles.effect, styles.error]}>
      <AppText variant="caption" color="red">
        {hasFieldError ? 'Fix the error below to see the project finish' : preview.error.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  effect: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  error: { minHeight: IMPACT_PREVIEW_HEIGHT, justifyContent: 'center' },
});
