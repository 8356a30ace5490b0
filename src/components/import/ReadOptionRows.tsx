import { useState, type ReactNode } from 'react';

import type { ImportedFile } from '@/lib/formats/import/detect-format';
import { selectSampleNames } from '@/lib/formats/import/encoding-samples';
import type { FileImportResult } from '@/lib/formats/import/import-file';
import type { DateOrder, ReadOptions } from '@/lib/formats/shared/format-types';

import { ChoiceRow, type Choice } from '../common/ChoiceRow';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { ColumnList } from './ColumnList';
import { EncodingList } from './EncodingList';

export const DATE_ORDER_CHOICES: Choice<DateOrder>[] = [
  { value: 'dmy', label: 'Day first' },
  { value: 'mdy', label: 'Month first' },
];

const ENCODING_SHEET_HEIGHT = 480;

interface ReadOptionRowsProps {
  source: ImportedFile;
  result: FileImportResult;
  readOptions: ReadOptions;
  onChange(changes: ReadOptions): void;
}

/** XER declares no encoding and is never refused for one, so only its names can show a wrong guess. */
function describeEncodingRow({ format, outcomes }: FileImportResult): string {
  if (format !== 'xer') return 'Change it if accents or other scripts look wrong';
  const { tasks, resources } = outcomes.keep.project;
  const names = selectSampleNames([...tasks, ...resources].map(({ name }) => name));
  return `Change it if these look wrong: ${names.join(' · ')}`;
}

/** The parts of the preview that change how the file is read. */
export function ReadOptionRows({ source, result, readOptions, onChange }: ReadOptionRowsProps): ReactNode {
  const [isChoosingEncoding, setIsChoosingEncoding] = useState(false);
  const { table, canChooseEncoding } = result;
  const { dateOrder } = readOptions;
  return (
    <>
      {table && (
        <>
          <SectionHeader title="Columns" detail={table.sheetName} />
          <ColumnList columns={table.columns} onChange={(columnMapping) => onChange({ columnMapping })} />
        </>
      )}
      {(canChooseEncoding || dateOrder !== undefined) && <SectionHeader title="Reading the file" />}
      {dateOrder !== undefined && (
        <ChoiceRow
          icon="calendar-outline"
          title="Date order"
          choices={DATE_ORDER_CHOICES}
          value={dateOrder}
          onChange={(value) => onChange({ dateOrder: value })}
        />
      )}
      {canChooseEncoding && (
        <ListRow
          icon="language-outline"
          title="Text encoding"
          subtitle={describeEncodingRow(result)}
          hasChevron
          onPress={() => setIsChoosingEncoding(true)}
        />
      )}
      {isChoosingEncoding && (
        <Sheet
          title="Text encoding"
          subtitle="Choose the one in which the names read correctly"
          contentHeight={ENCODING_SHEET_HEIGHT}
          onClose={() => setIsChoosingEncoding(false)}
        >
          <EncodingList
            source={source}
            readOptions={readOptions}
            onSelect={(encoding) => {
              setIsChoosingEncoding(false);
              onChange({ encoding });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
