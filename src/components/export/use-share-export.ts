import { useRef, useState } from 'react';

import { getExportFileName } from '@/lib/formats/export/file-name';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';
import { CANCELLED } from '@/state/run-cancellable-job';

import { useToast } from '../feedback/ToastProvider';
import { useSharePlanFile } from '../storage/use-share-plan-file';

interface ExportRequest {
  /** The file's name without its extension. By default, the project's name. */
  baseName?: string;
  extension: string;
  mimeType: string;
  /** True for a format that the app also imports. */
  isPlanFile?: boolean;
  createBytes(): Promise<Uint8Array | typeof CANCELLED>;
}

/** Creates a file of the open project and passes it to the share sheet, one at a time. */
export function useShareExport(): { isExporting: boolean; shareExport(request: ExportRequest): Promise<void> } {
  const { name } = useProject();
  const { shareSheet } = useServices();
  const sharePlanFile = useSharePlanFile();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);
  const isExportingRef = useRef(false);

  async function createAndShare(request: ExportRequest): Promise<void> {
    const { baseName = name, extension, mimeType, isPlanFile, createBytes } = request;
    const bytes = await createBytes();
    if (bytes === CANCELLED) return;
    const file = { name: getExportFileName(baseName, extension), mimeType, bytes };
    await (isPlanFile ? sharePlanFile(file) : shareSheet.shareFile(file));
  }

  async function shareExport(request: ExportRequest): Promise<void> {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setIsExporting(true);
    await createAndShare(request).catch(() =>
      showToast({
        message: 'The file could not be created',
        detail: 'Check that the phone has free space, then try again. Your project is unchanged.',
        isError: true,
      }),
    );
    isExportingRef.current = false;
    setIsExporting(false);
  }

  return { isExporting, shareExport };
}
