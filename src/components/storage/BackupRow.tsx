import { useEffect, useState, type ReactNode } from 'react';

import { formatMegabytes } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import type { DeviceBackup } from '@/services/types';

import { ListRow } from '../common/ListRow';

const SHARE_ADVICE = 'To keep a plan safe, use Share a copy in its menu.';

function describeBackup(backup: DeviceBackup): string {
  switch (backup.kind) {
    case 'apple':
      return 'Your plans are included when you back up this device to iCloud or a computer.';
    case 'google':
      return (
        `Up to ${formatMegabytes(backup.quotaBytes)} of plans are included in this phone’s Google backup, ` +
        'if backup is on and the phone has a screen lock to encrypt it.'
      );
    case 'none':
      return `Your plans are in no backup, because this version of Android cannot encrypt one. ${SHARE_ADVICE}`;
  }
}

/** Shows whether the system backup includes the plans. */
export function BackupRow(): ReactNode {
  const { backup } = useServices();
  const [byteCount, setByteCount] = useState(0);

  useEffect(() => {
    // Without a size, the row still states the quota.
    if (backup.kind === 'google') backup.readByteCount().then(setByteCount, () => {});
  }, [backup]);

  if (backup.kind === 'google' && byteCount > backup.quotaBytes) {
    const sizes = `They take ${formatMegabytes(byteCount)}, and Google backs up none past ${formatMegabytes(backup.quotaBytes)}.`;
    return (
      <ListRow
        icon="warning"
        iconColor="amber"
        title="Your plans are too large to back up"
        subtitle={`${sizes} ${SHARE_ADVICE} Then delete those that you no longer need.`}
      />
    );
  }
  return <ListRow icon="cloud-outline" title="The phone’s own backup" subtitle={describeBackup(backup)} />;
}
