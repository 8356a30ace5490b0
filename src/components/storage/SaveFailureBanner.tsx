import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useOpenProject } from '@/state/hooks';
import { useStores } from '@/state/stores-context';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SHARE_FAILURE_MESSAGE, useShareProject } from './use-share-project';

/** Shown while a save has failed. With several unsaved projects it offers the open one, else the first. */
export function SaveFailureBanner(): ReactNode {
  const { projectSaves, flushSaves } = useStores();
  const shareProject = useShareProject();
  const openProjectId = useOpenProject((state) => state.projectId);
  const projectId = useStore(
    projectSaves,
    ({ failedKeys }) => failedKeys.find((id) => id === openProjectId) ?? failedKeys.at(0),
  );
  const name = useStore(projectSaves, ({ getUnsaved }) => projectId && getUnsaved(projectId)?.name);
  const [message, setMessage] = useState('The phone may be full. Free up space before you close the app.');

  async function retrySave(): Promise<void> {
    await flushSaves();
    // After a successful retry the banner is gone, so only a failed one shows this.
    setMessage('Still not saved. Free up space before you close the app.');
  }

  async function shareCopy(): Promise<void> {
    if (projectId && name && !(await shareProject(projectId, name))) setMessage(SHARE_FAILURE_MESSAGE);
  }

  const title = projectId === undefined ? 'Settings are not saved' : 'Changes are not saved';
  return (
    <Notice tone="red" icon="warning" title={title} message={message} isCompact>
      <Button label="Retry" variant="plain" onPress={retrySave} />
      {projectId !== undefined && <Button label="Share a copy" variant="plain" onPress={shareCopy} />}
    </Notice>
  );
}
