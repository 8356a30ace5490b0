import type { ReactNode } from 'react';

import { LoadingState } from '../common/LoadingState';
import { goBack } from '../navigation/routes';
import { ImportRefusal } from './ImportRefusal';
import type { FileImport } from './use-file-import';

interface PendingImportProps {
  fileName: string;
  fileImport: FileImport;
  onPickAnother(): void;
}

/** What a screen shows until its file has been read: the progress, or else the refusal. */
export function PendingImport({ fileName, fileImport, onPickAnother }: PendingImportProps): ReactNode {
  const { attempt, isReading, progress, changeReadOptions } = fileImport;
  if (isReading || attempt?.kind !== 'refused') {
    return <LoadingState label={`Reading ${fileName}`} progress={progress} onCancel={goBack} />;
  }
  return (
    <ImportRefusal fileName={fileName} attempt={attempt} onAnswer={changeReadOptions} onPickAnother={onPickAnother} />
  );
}
