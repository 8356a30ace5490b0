import { buildProject } from '@test/builders/build-project';
import { importContent, matchReason } from '@test/builders/file-exchange';

import { runJobSync } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { EXPORT_FORMATS } from '../export/export-formats';
import { serializeProject } from '../gan/gan-document';
import { mspdiWriter } from '../mspdi/write-mspdi';
import { EncodingError } from '../shared/text-codec';
import { listEncodingSamples } from './encoding-samples';

const project = buildProject({ tasks: { A: 3, B: 2 }, dependencies: [['A', 'B']] });

/** Returns an OLE compound file whose directory, in the first sector, names `streamName`. */
function buildCompoundFile(streamName: string): Uint8Array {
  const bytes = Buffer.alloc(1024);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.writeUInt16LE(9, 0x1e);
  bytes.write(streamName, 640, 'utf16le');
  return bytes;
}

test.each(EXPORT_FORMATS)('$label is detected from its content under a misleading name', ({ id, writer }) => {
  expect(importContent(runJobSync(writer.write(project)), {}, 'plan.mpp').format).toBe(id);
});

test('a native file gets a new project ID and keeps its origin and task IDs', () => {
  expect(importContent(serializeProject(project)).outcomes.keep.project).toEqual({ ...project, id: 'imported-1' });
});

test('a native file with too many loops is refused', () => {
  const dependencies = Array.from({ length: LIMITS.cycleCount + 1 }, (_, index) => ({
    ...project.dependencies[0],
    id: `link-${index}`,
    successorId: 'A',
  }));

  expect(() => importContent(serializeProject({ ...project, dependencies }))).toThrow(matchReason(/100 loops/));
});

test('a plan with no name takes that of its file', () => {
  expect(importContent('<Project><Tasks/></Project>', {}, 'Site v1.2.xml').outcomes.keep.project.name).toBe(
    'Site v1.2',
  );
});

test('UTF-16 XML is read by its byte order mark', () => {
  const bytes = Buffer.from('\ufeff<Project><Title>Prüfung</Title><Tasks/></Project>', 'utf16le');

  expect(importContent(bytes).outcomes.keep.project.name).toBe('Prüfung');
});

test.each([
  ['a Word document', buildCompoundFile('WordDocument'), /not a plan/],
  ['an .xls file', buildCompoundFile('Workbook'), /Save As.*\.xlsx/],
  ['an encrypted workbook', buildCompoundFile('EncryptedPackage'), /password/],
  ['a truncated .xer file', 'ERMHDR\t18.8', /incomplete/],
  ['a .pod file', Uint8Array.of(0xac, 0xed, 0, 5), /ProjectLibre.*Save As/],
  ['an empty file', '', /empty/],
  ['a blank file', '\ufeff \r\n', /empty/],
  ['a PDF', '%PDF-1.7', /not a plan/],
  ['an image', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0), /not a plan/],
  ['a web page', '<!DOCTYPE html><html></html>', /not a plan/],
  ['other JSON', '{"tasks": []}', /not a Ganttfold plan/],
  ['a truncated native file', serializeProject(project).slice(0, -20), /incomplete/],
  ['a truncated XML file', runJobSync(mspdiWriter.write(project)).slice(0, -200), /incomplete/],
  ['an XML entity bomb', '<!DOCTYPE Project [<!ENTITY a "a">]><Project><Tasks/></Project>', /entities/],
  ['an oversized file', new Uint8Array(LIMITS.fileBytes + 1), /60 MB/],
])('%s is refused with the cause', (_, content, reason) => {
  expect(() => importContent(content)).toThrow(matchReason(reason));
});

describe('a file that is not in its stated encoding', () => {
  // The name is "План" in Windows-1251.
  const bytes = Buffer.from('<Project><Tasks><Task><Name>\xcf\xeb\xe0\xed</Name></Task></Tasks></Project>', 'latin1');

  test('asks for the encoding', () => {
    expect(() => importContent(bytes)).toThrow(EncodingError);
  });

  test('has sample names for each encoding that can read it', () => {
    const samples = runJobSync(listEncodingSamples(bytes));

    expect(samples).toContainEqual({ encoding: 'windows-1251', label: 'Cyrillic', texts: ['План'] });
    expect(samples.map(({ encoding }) => encoding)).not.toContain('utf-8');
  });

  test('opens in the chosen encoding, which can be changed again', () => {
    const { outcomes, canChooseEncoding } = importContent(bytes, { encoding: 'windows-1251' });

    expect(outcomes.keep.project.tasks[0].name).toBe('План');
    expect(canChooseEncoding).toBe(true);
  });
});

test.each(['<Project name>', '{Client} schedule', 'MPX-200 launch'])('a table can have the title %s', (title) => {
  expect(importContent(`${title}\nTask,Duration\nDig,2`, {}, 'plan.csv').format).toBe('csv');
});

test('XML that is truncated inside a character is refused as incomplete', () => {
  const bytes = Buffer.from('<Project><Tasks><Task><Name>基').subarray(0, -1);

  expect(() => importContent(bytes)).toThrow(matchReason(/incomplete/));
});

test('a long name is not truncated inside a surrogate pair', () => {
  const letters = 'a'.repeat(LIMITS.nameLength - 1);

  expect(importContent(`Name\n${letters}😀`).outcomes.keep.project.tasks[0].name).toBe(letters);
});

test('a CSV file with a null character is refused with that cause', () => {
  expect(() => importContent('Name\nDig\0', {}, 'plan.csv')).toThrow(matchReason(/null characters/));
});
