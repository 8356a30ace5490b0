import { LIMITS } from '@/lib/model/limits';
import { formatMegabytes } from '@/lib/text/quantities';
import { useServices } from '@/services/services-context';
import type { OutgoingFile } from '@/services/types';

import { useConfirm } from '../feedback/ConfirmProvider';

/** Returns a function that shares a plan file, after a warning when the file is too large to import again. */
export function useSharePlanFile(): (file: OutgoingFile) => Promise<void> {
  const { shareSheet } = useServices();
  const confirm = useConfirm();

  function confirmOversizedFile(byteCount: number): Promise<boolean> {
    return confirm({
      title: 'Too large to open in Ganttfold',
      message:
        `This file is ${formatMegabytes(byteCount)}, and Ganttfold opens files of up to ` +
        `${formatMegabytes(LIMITS.fileBytes)}. Don’t rely on it as a backup, or send it to another phone.`,
      confirmLabel: 'Share',
    });
  }

  return async (file) => {
    const byteCount = file.bytes.length;
    if (byteCount <= LIMITS.fileBytes || (await confirmOversizedFile(byteCount))) await shareSheet.shareFile(file);
  };
}
