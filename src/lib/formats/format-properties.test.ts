import { createImportOptions, importContent, listTaskRows, reimportProject } from '@test/builders/file-exchange';
import { ALL_FEATURES, buildRandomProject, type RandomProjectFeatures } from '@test/builders/random-project';
import fc from 'fast-check';

import { runJobSync, type Job } from '../jobs/job';
import { projectSchema } from '../model/project-schema';
import { EXPORT_FORMATS, exportFile } from './export/export-formats';
import { importFile } from './import/import-file';
import { UnreadableFileError } from './shared/unreadable-file-error';

const FEATURE_NAMES = Object.keys(ALL_FEATURES) as (keyof RandomProjectFeatures)[];

// Each plan has a random subset of the features, so that every format is tested with plans that it can hold.
const arbitraryProject = fc
  .tuple(fc.noBias(fc.nat()), fc.subarray(FEATURE_NAMES))
  .map(([seed, names]) =>
    buildRandomProject(seed, { maxTaskCount: 12, ...Object.fromEntries(names.map((name) => [name, true])) }),
  );

const INSERTED_TEXTS = [
  '',
  '-',
  '0',
  '9999999999',
  '1e308',
  'NaN',
  '<',
  '"',
  ',',
  ';',
  '\n',
  '&',
  '\0',
  '\xff',
  '__proto__',
];

const arbitraryMutations = fc.array(
  fc.record({
    position: fc.noBias(fc.nat(9999)).map((value) => value / 10_000),
    kind: fc.constantFrom('splice', 'replace-number', 'replace-number', 'truncate', 'repeat'),
    text: fc.constantFrom(...INSERTED_TEXTS),
    length: fc.constantFrom(0, 1, 3, 40),
  }),
  { minLength: 1, maxLength: 3 },
);

function mutateText(
  content: string,
  { position, kind, text, length }: { position: number; kind: string; text: string; length: number },
) {
  const index = Math.floor(position * content.length);
  const [head, tail] = [content.slice(0, index), content.slice(index)];
  if (kind === 'truncate') return head;
  if (kind === 'repeat') return head + tail.slice(0, length) + tail;
  return head + (kind === 'splice' ? text + tail.slice(length) : tail.replace(/\d+/, text));
}

describe.each(EXPORT_FORMATS)('$label', ({ writer }) => {
  test('export then import keeps the outline and every date unless a loss is listed', () => {
    fc.assert(
      fc.property(arbitraryProject, (project) => {
        fc.pre(writer.listLosses(project).length === 0);

        expect(listTaskRows(reimportProject(project, writer).project)).toEqual(listTaskRows(project));
      }),
      { seed: 6, numRuns: 80 },
    );
  });

  test('a mutated file gives a valid project or the typed error', () => {
    const files = [1, 2, 3].map((seed) =>
      runJobSync(writer.write(buildRandomProject(seed, { ...ALL_FEATURES, maxTaskCount: 8 }))),
    );
    fc.assert(
      fc.property(fc.constantFrom(...files), arbitraryMutations, (file, mutations) => {
        const content = mutations.reduce(mutateText, Buffer.from(file).toString('latin1'));
        try {
          projectSchema.parse(importContent(Buffer.from(content, 'latin1')).outcomes.keep.project);
        } catch (error) {
          if (!(error instanceof UnreadableFileError)) throw error;
        }
      }),
      { seed: 6, numRuns: 150 },
    );
  });
});

describe.each(EXPORT_FORMATS.filter(({ id }) => id !== 'gan'))('the progress estimate of $label', (format) => {
  const project = buildRandomProject(1, { ...ALL_FEATURES, maxTaskCount: 1000 });

  function getHalfwayError(job: Job<unknown>): number {
    const progressValues = [...job];
    return Math.abs(progressValues[progressValues.length >> 1]! - 0.5);
  }

  test('is near 0.5 halfway through an export', () => {
    expect(getHalfwayError(exportFile(project, format))).toBeLessThan(0.4);
  });

  test('is near 0.5 halfway through an import', () => {
    const bytes = runJobSync(exportFile(project, format));

    expect(getHalfwayError(importFile({ name: 'Plan', bytes }, createImportOptions()))).toBeLessThan(0.4);
  });
});
