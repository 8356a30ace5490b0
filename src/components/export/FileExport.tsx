import { useMemo, useState, type ReactNode } from 'react';

import { EXPORT_FORMATS, exportFile, type ExportFormatId } from '@/lib/formats/export/export-formats';
import { useProject } from '@/state/project-context';
import { useJob } from '@/state/use-job';

import { ChoiceRow } from '../common/ChoiceRow';
import { ListRow } from '../common/ListRow';
import { WarningList } from '../import/WarningList';
import { ExportFrame } from './ExportFrame';
import { useShareExport } from './use-share-export';

const FORMAT_PURPOSES: Record<ExportFormatId, string> = {
  gan: 'For another phone, merging or a backup',
  mspdi: 'For Microsoft Project and ProjectLibre',
  mpx: 'For older planning tools',
  planner: 'For GNOME Planner',
  ganttproject: 'For GanttProject on a computer',
  xlsx: 'Sheets of tasks, resources and assignments',
  csv: 'One table of tasks, for any spreadsheet',
};

const FORMAT_CHOICES = EXPORT_FORMATS.map((format) => ({
  value: format,
  label: format.label,
  subtitle: FORMAT_PURPOSES[format.id],
}));

export function FileExport(): ReactNode {
  const project = useProject();
  const { progress, runJob, cancelJob } = useJob();
  const { isExporting, shareExport } = useShareExport();
  const [format, setFormat] = useState(EXPORT_FORMATS[0]);
  const losses = useMemo(() => format.writer.listLosses(project), [format, project]);

  return (
    <ExportFrame
      shareLabel={`Share ${format.label} file`}
      isDisabled={isExporting}
      progress={progress}
      onShare={() =>
        shareExport({ ...format, isPlanFile: true, createBytes: () => runJob(exportFile(project, format)) })
      }
      onCancel={cancelJob}
    >
      <ChoiceRow
        icon="document-outline"
        title="Format"
        choices={FORMAT_CHOICES}
        value={format}
        isDisabled={isExporting}
        onChange={setFormat}
      />
      {losses.length === 0 && (
        <ListRow
          icon="checkmark-circle"
          iconColor="green"
          title="This format holds the whole plan"
          subtitle={FORMAT_PURPOSES[format.id]}
        />
      )}
      <WarningList title="What this format cannot hold" warnings={losses} />
    </ExportFrame>
  );
}
