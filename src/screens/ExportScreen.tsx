import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { FileExport } from '@/components/export/FileExport';
import { ImageExport } from '@/components/export/ImageExport';
import { PdfExport } from '@/components/export/PdfExport';
import { useChartExport } from '@/components/export/use-chart-export';
import { spacing } from '@/theme';

const EXPORT_KINDS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'image', label: 'Image' },
  { value: 'file', label: 'Plan file' },
] as const;

export function ExportScreen(): ReactNode {
  const [kind, setKind] = useState<(typeof EXPORT_KINDS)[number]['value']>('pdf');
  const chartExport = useChartExport();
  return (
    <Screen header={<Header title="Export" />}>
      <Segments label="Export as" options={EXPORT_KINDS} value={kind} onChange={setKind} style={styles.segments} />
      {kind === 'pdf' && <PdfExport {...chartExport} />}
      {kind === 'image' && <ImageExport {...chartExport} onChoosePdf={() => setKind('pdf')} />}
      {kind === 'file' && <FileExport />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
