import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { FileExport } from '@/components/export/FileExport';
import { ImageExport } from '@/components/export/ImageExport';
import { PdfExport } from '@/components/export/PdfExport';
import { useChartExport } from '@/components/export/use-chart-export';
import { useShowProjectTab } from '@/components/navigation/routes';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

const EXPORT_KINDS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'image', label: 'Image' },
  { value: 'file', label: 'Plan file' },
] as const;

export function ExportScreen(): ReactNode {
  const [kind, setKind] = useState<(typeof EXPORT_KINDS)[number]['value']>('pdf');
  const { id, tasks } = useProject();
  const chartExport = useChartExport();
  const showProjectTab = useShowProjectTab();

  function renderOptions(): ReactNode {
    if (kind === 'file') return <FileExport />;
    if (tasks.length === 0) {
      return (
        <EmptyState
          icon="image-outline"
          title="No chart to share yet"
          message="Add tasks, then share their chart as a PDF or an image."
        >
          <Button label="Add tasks" icon="add" onPress={() => showProjectTab(id, 'gantt')} />
        </EmptyState>
      );
    }
    if (kind === 'pdf') return <PdfExport {...chartExport} />;
    return <ImageExport {...chartExport} onChoosePdf={() => setKind('pdf')} />;
  }

  return (
    <Screen header={<Header title="Export" />}>
      <Segments label="Export as" options={EXPORT_KINDS} value={kind} onChange={setKind} style={styles.segments} />
      {renderOptions()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
