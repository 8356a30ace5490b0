import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { VirtualList } from '@/components/common/VirtualList';
import { useShareExport } from '@/components/export/use-share-export';
import { LogEntryRow } from '@/components/log/LogEntryRow';
import { ReasonTotals } from '@/components/log/ReasonTotals';
import { openProjectScreen } from '@/components/navigation/routes';
import { listReasonTotals, sortLog } from '@/lib/analysis/delay-log';
import { EXPORT_FORMATS } from '@/lib/formats/export/export-formats';
import { writeLog } from '@/lib/formats/xlsx/write-log';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { useJob } from '@/state/use-job';

const { mimeType } = EXPORT_FORMATS.find(({ id }) => id === 'xlsx')!;

export function LogScreen(): ReactNode {
  const project = useProject();
  const { formatNumber } = useDisplayFormat();
  const { isExporting, shareExport } = useShareExport();
  const { runJob } = useJob();
  const { log } = project;
  const totals = listReasonTotals(log);
  const exportLog = (): Promise<void> =>
    shareExport({ extension: 'log.xlsx', mimeType, createBytes: () => runJob(writeLog(project)) });

  return (
    <Screen
      header={
        <Header title="Log">
          {log.length > 0 && (
            <IconButton icon="share-outline" label="Export for Excel" isDisabled={isExporting} onPress={exportLog} />
          )}
        </Header>
      }
      footer={<Button label="Add entry" icon="add" onPress={() => openProjectScreen(project.id, 'log-entry')} />}
    >
      {log.length === 0 ? (
        <EmptyState
          icon="reader-outline"
          title="Nothing is logged yet"
          message="When an update delays a task, its reason and the days lost are kept here. You can add your own notes too."
        />
      ) : (
        <VirtualList
          data={sortLog(log)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <LogEntryRow entry={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              {totals.length > 0 && <ReasonTotals totals={totals} />}
              <SectionHeader title="Entries" detail={formatNumber(log.length)} />
            </>
          }
        />
      )}
    </Screen>
  );
}
