import { useEffect, useState, type ReactNode } from 'react';

import type { ImportedFile } from '@/lib/formats/import/detect-format';
import { listEncodingSamples, type EncodingSample } from '@/lib/formats/import/encoding-samples';
import type { ReadOptions } from '@/lib/formats/shared/format-types';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useJob } from '@/state/use-job';

import { ListRow } from '../common/ListRow';
import { LoadingState } from '../common/LoadingState';

interface EncodingListProps {
  source: ImportedFile;
  readOptions: ReadOptions;
  onSelect(encoding: string): void;
}

/** The encodings in which the file is valid text, each with a few values as it reads them. */
export function EncodingList({ source, readOptions, onSelect }: EncodingListProps): ReactNode {
  const { progress, runJob } = useJob();
  const [samples, setSamples] = useState<EncodingSample[] | null>(null);

  useEffect(() => {
    runJob(listEncodingSamples(source.bytes)).then(
      (result) => result !== CANCELLED && setSamples(result),
      () => setSamples([]),
    );
  }, [source, runJob]);

  if (samples === null) return <LoadingState label="Trying each encoding" progress={progress ?? 0} />;
  if (samples.length === 0)
    return <ListRow title="No common encoding fits" subtitle="Save the file as UTF-8 and open it again" />;
  return samples.map(({ encoding, label, texts }) => (
    <ListRow
      key={encoding}
      role="radio"
      isChecked={encoding === readOptions.encoding}
      title={label}
      subtitle={texts.join(' · ')}
      onPress={() => onSelect(encoding)}
    />
  ));
}
