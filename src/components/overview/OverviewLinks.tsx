import type { ReactNode } from 'react';

import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';

import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { openProjectScreen } from '../navigation/routes';

/** `resourceId` filters the look-ahead, as it does the lists above. */
export function OverviewLinks({ resourceId }: { resourceId: string | undefined }): ReactNode {
  const { id, log, history } = useProject();
  return (
    <>
      <SectionHeader title="Week by week" />
      <ListRow
        title="Look-ahead"
        icon="calendar-outline"
        hasChevron
        onPress={() => openProjectScreen(id, 'look-ahead', { resourceId })}
      />
      <ListRow
        title="Log"
        icon="reader-outline"
        value={log.length > 0 ? formatCount(log.length, 'entry', 'entries') : undefined}
        hasChevron
        onPress={() => openProjectScreen(id, 'log')}
      />
      {history.length > 0 && (
        <ListRow
          title="History"
          icon="analytics-outline"
          value={formatCount(history.length, 'update')}
          hasChevron
          onPress={() => openProjectScreen(id, 'history')}
        />
      )}
    </>
  );
}
