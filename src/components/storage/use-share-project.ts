import { getExportFileName } from '@/lib/formats/export/file-name';
import { serializeProject } from '@/lib/formats/gan/gan-document';
import { encodeUtf8 } from '@/lib/formats/shared/text-codec';
import { useStores } from '@/state/stores-context';

import { useToast } from '../feedback/ToastProvider';
import { useSharePlanFile } from './use-share-plan-file';

export const SHARE_FAILURE_MESSAGE = 'The copy could not be shared. Free up some space, then try again.';

/**
 * Returns a function that shares a project's `.gan` with its unsaved changes, or an unreadable project's file as it is.
 * It resolves to false when the file could not be read or written.
 */
export function useShareProject(): (projectId: string, name: string) => Promise<boolean> {
  const sharePlanFile = useSharePlanFile();
  const { projectList } = useStores();

  async function shareProject(projectId: string, name: string): Promise<boolean> {
    const { readProject, readRawBytes } = projectList.getState();
    const bytes = await readProject(projectId).then(
      (project) => encodeUtf8(serializeProject(project)),
      () => readRawBytes(projectId),
    );
    if (bytes === null) return false;
    await sharePlanFile({ name: getExportFileName(name, 'gan'), mimeType: 'application/octet-stream', bytes });
    return true;
  }

  return (projectId, name) => shareProject(projectId, name).catch(() => false);
}

/** As `useShareProject`, and shows a toast when the copy could not be shared. */
export function useShareProjectWithToast(): (projectId: string, name: string) => Promise<void> {
  const shareProject = useShareProject();
  const showToast = useToast();
  return async (projectId, name) => {
    if (!(await shareProject(projectId, name))) showToast({ message: SHARE_FAILURE_MESSAGE, isError: true });
  };
}
