import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { EditResult } from '@/lib/edits/try-edit';
import type { Project } from '@/lib/model/types';
import { spacing } from '@/theme';

import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { ImpactPreview } from '../impact/ImpactPreview';

/** What the selected updates would move, or why they cannot be applied. */
export function MergeEffect({ project, preview }: { project: Project; preview: EditResult }): ReactNode {
  if (!preview.ok)
    return (
      <Notice tone="red" icon="alert-circle" title="These updates cannot be applied" message={preview.error.message} />
    );

  const note = `${preview.schedule.percentComplete}% complete after merging`;
  return (
    <Card style={styles.card}>
      <ImpactPreview project={project} editedProject={preview.project} note={note} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: spacing.lg, marginVertical: spacing.xs } });
