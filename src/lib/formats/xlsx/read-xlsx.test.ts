import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { importContent, matchReason } from '@test/builders/file-exchange';
import { importTable } from '@test/builders/table-import';
import { buildBaselinedProject } from '@test/builders/baselined-project';
import { runJobSync } from '../../jobs/job';
import { projectSchema } from '../../model/project-schema';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { xlsxWriter } from './write-xlsx';

const STYLE = { builtInDate: 1, customDate: 2, percent: 3, indent: 4, hours: 5, daySuffix: 6 };
const STYLE_SHEET = `<styleSheet>
  <numFmts><numFmt numFmtId="164" formatCode="[$-407]d\\.\\ mmm"/><numFmt numFmtId="165" formatCode="0 &quot;days&quot;"/></numFmts>
  <cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="9"/><xf><alignment indent="1"/></xf><xf numFmtId="46"/><xf numFmtId="165"/></cellXfs>
</styleSheet>`;
const MONDAY_SERIAL = 46391;

/** A string that starts with `<c` is the cell's markup. */
type CellSpec = string | number;

function buildCell(cell: CellSpec) {
  if (typeof cell === 'number') return `<c><v>${cell}</v></c>`;
  return cell.startsWith('<c') ? cell : `<c t="inlineStr"><is><t>${cell}</t></is></c>`;
}

function buildStyledCell(value: number, style: number) {
  return `<c s="${style}"><v>${value}</v></c>`;
}

function buildRelationships(targets: [type: string, path: string][]) {
  const items = targets.map(
    ([type, path], index) => `<Relationship Id="r${index}" Type="a/${type}" Target="${path}"/>`,
  );
  return strToU8(`<Relationships>${items.join('')}</Relationships>`);
}

function buildWorkbook(sheets: Record<string, CellSpec[][]>, { strings = '', properties = '', hiddenName = '' } = {}) {
  const names = Object.keys(sheets);
  const sheetTags = names.map(
    (name, index) => `<sheet name="${name}" r:id="r${index}"${name === hiddenName ? ' state="hidden"' : ''}/>`,
  );
  const buildSheet = (rows: CellSpec[][]) =>
    strToU8(
      `<worksheet><sheetData>${rows.map((row) => `<row>${row.map(buildCell).join('')}</row>`).join('')}</sheetData></worksheet>`,
    );
  return zipSync({
    '_rels/.rels': buildRelationships([['officeDocument', '/xl/workbook.xml']]),
    'xl/workbook.xml': strToU8(
      `<workbook><workbookPr ${properties}/><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': buildRelationships([
      ...names.map((name): [string, string] => ['worksheet', `sheets/${name}.xml`]),
      ['styles', 'styles.xml'],
      ['sharedStrings', 'strings.xml'],
    ]),
    'xl/styles.xml': strToU8(STYLE_SHEET),
    'xl/strings.xml': strToU8(`<sst>${strings}</sst>`),
    ...Object.fromEntries(names.map((name) => [`xl/sheets/${name}.xml`, buildSheet(sheets[name])])),
  });
}

function importCell(header: string, cell: CellSpec, options = {}) {
  return importTable(
    buildWorkbook(
      {
        Plan: [
          ['Name', header],
          ['Dig', cell],
        ],
      },
      options,
    ),
  );
}

test('reads shared, rich and calculated text', () => {
  const strings =
    '<si><t>Dig</t></si><si><r><t xml:space="preserve">Pour </t></r><r><rPr><b/></rPr><t>slab</t></r><rPh><t>x</t></rPh></si>';
  const rows = [
    ['Name'],
    ['<c t="s"><v>0</v></c>'],
    ['<c t="s"><v>1</v></c>'],
    ['<c t="str"><f>Z1</f><v>R&amp;D</v></c>'],
  ];

  expect(importTable(buildWorkbook({ Plan: rows }, { strings })).outline).toEqual(['Dig', 'Pour slab', 'R&D']);
});

test('removes the formula guard of a CSV export that was saved as a workbook', () => {
  const bytes = buildWorkbook(
    { Plan: [['Name'], ['<c t="s"><v>0</v></c>']] },
    { strings: "<si><t>'=SUM(A1)</t></si>" },
  );

  expect(importTable(bytes).outline).toEqual(['=SUM(A1)']);
});

test('takes the column from the reference when cells are omitted', () => {
  const rows = [
    ['Name', 'Notes', 'Duration'],
    ['Dig', '<c r="C2"><v>3</v></c>'],
  ];

  expect(importTable(buildWorkbook({ Plan: rows })).durations).toEqual([3]);
});

test.each([
  ['a built-in format', buildStyledCell(MONDAY_SERIAL, STYLE.builtInDate)],
  ['a custom format and a time', buildStyledCell(MONDAY_SERIAL + 1 / 3, STYLE.customDate)],
  ['no format', MONDAY_SERIAL],
  ['a formula', `<c s="1"><f>Z1+1</f><v>${MONDAY_SERIAL}</v></c>`],
  ['the ISO type', '<c t="d"><v>2027-01-04T00:00:00</v></c>'],
])('reads a date with %s', (_, cell) => {
  expect(importCell('Deadline', cell).project.tasks[0].deadline).toMatch(/^2027-01-04/);
});

test.each([buildStyledCell(MONDAY_SERIAL - 1462, STYLE.builtInDate), MONDAY_SERIAL - 1462])(
  'reads %j in the 1904 date system',
  (cell) => {
    expect(importCell('Deadline', cell, { properties: 'date1904="true"' }).project.tasks[0].deadline).toBe(
      '2027-01-04',
    );
  },
);

test.each([
  ['three decimals', 1.125, 1.125],
  ['a date format', buildStyledCell(5, STYLE.builtInDate), 5],
  ['a unit in its format', buildStyledCell(5, STYLE.daySuffix), 5],
  ['a time format', buildStyledCell(0.5, STYLE.hours), 1.5],
])('reads a duration with %s', (_, cell, expected) => {
  expect(importCell('Duration', cell).durations).toEqual([expected]);
});

test('reads a percent cell', () => {
  expect(importCell('Progress', buildStyledCell(0.01, STYLE.percent)).project.tasks[0].percentComplete).toBe(1);
});

test.each([
  ['an error', '<c t="e"><f>1/0</f><v>#DIV/0!</v></c>', '#DIV/0!'],
  ['a formula with no result', '<c><f>Z1*2</f><v></v></c>', '=Z1*2'],
])('reports %s with its sheet, row and column', (_, cell, text) => {
  expect(importCell('Duration', cell).getWarningSubjects('invalid-cell')).toEqual([
    `Plan, row 2, column B (Duration): “${text}”`,
  ]);
});

test('takes the outline from the indentation of the cell style', () => {
  const rows = [['Name'], ['Site'], [`<c s="${STYLE.indent}" t="str"><v>Dig</v></c>`]];

  expect(importTable(buildWorkbook({ Plan: rows })).outline).toEqual(['Site', '.Dig']);
});

test('reads two links that a decimal comma turned into one number', () => {
  const rows = [['Name', 'Predecessors'], ['A'], ['B'], ['C', 1.2]];

  expect(importTable(buildWorkbook({ Plan: rows })).links).toEqual(['A FS C', 'B FS C']);
});

test('finds the tasks after a cover and a hidden sheet', () => {
  const sheets = {
    Cover: [['Title', 'Barn']],
    Old: [
      ['Name', 'Duration', 'Notes'],
      ['Demolish', 1],
    ],
    Plan: [
      ['Name', 'Duration'],
      ['Dig', 2],
    ],
  };

  expect(importTable(buildWorkbook(sheets, { hiddenName: 'Old' })).outline).toEqual(['Dig']);
});

test('reports an omitted sheet of tasks', () => {
  const rows = [
    ['Name', 'Duration'],
    ['Dig', 2],
  ];

  expect(importTable(buildWorkbook({ North: rows, South: rows })).getWarningSubjects('other-sheet')).toEqual(['South']);
});

test('joins the three tables of a Microsoft Project export map', () => {
  const { project } = importTable(
    buildWorkbook({
      Resource_Table: [
        ['ID', 'Name', 'Type', 'Max_Units', 'Standard_Rate'],
        [1, 'Ann', 'Work', '200%', '$400.00/day'],
      ],
      Task_Table: [
        ['ID', 'Name', 'Duration'],
        [1, 'Dig', '2 days'],
      ],
      Assignment_Table: [
        ['Task_Name', 'Resource_Name', 'Units'],
        ['Dig', 'Ann', '50%'],
      ],
    }),
  );

  expect(project).toMatchObject({
    resources: [{ name: 'Ann', maxUnits: 2, stdRate: 40_000, rateUnit: 'day' }],
    assignments: [{ units: 0.5 }],
  });
});

/** Returns an archive whose directory declares `size` for its only entry. */
function buildArchiveWithDeclaredSize(size: number) {
  const bytes = zipSync(
    { 'xl/workbook.xml': new Uint8Array(100_000).map((_, index) => (index * index) >> 9) },
    { level: 1 },
  );
  const view = new DataView(bytes.buffer);
  view.setUint32(view.getUint32(bytes.length - 6, true) + 24, size, true);
  return bytes;
}

test.each([
  ['a truncated workbook', () => buildWorkbook({ Plan: [['Name'], ['Dig']] }).slice(0, -30), /damaged or incomplete/],
  ['another kind of archive', () => zipSync({ 'content.xml': strToU8('<a/>') }), /no Excel workbook/],
  ['an empty workbook', () => buildWorkbook({ Plan: [] }), /no rows/],
  ['an archive that unzips past the size limit', () => buildArchiveWithDeclaredSize(61 * 1024 ** 2), /60 MB/],
  ['an entry that is larger than it declares', () => buildArchiveWithDeclaredSize(1000), /damaged or incomplete/],
])('refuses %s', (_, buildFile, reason) => {
  expect(() => importContent(buildFile())).toThrow(matchReason(reason));
});

test('an intact archive with a mutated part gives a valid project or the typed error', () => {
  const project = buildBaselinedProject({
    calendar: { holidays: ['2027-01-06'] },
    tasks: { S: { children: { A: 2, B: 1 } } },
    dependencies: [['A', 'B']],
    resources: { Ann: { stdRate: 5000 } },
    assignments: [['A', 'Ann']],
  });
  const parts = unzipSync(runJobSync(xlsxWriter.write(project)));
  const mutationArbitrary = fc.record({
    path: fc.constantFrom(...Object.keys(parts)),
    position: fc.noBias(fc.nat(999)),
    target: fc.constantFrom(/(?<=<v>)[^<]*/, /(?<==")[^"]*/, /(?<=>)[^<]+/, /<[^>]*>/),
    text: fc.constantFrom('', '-1', '0', '3', '1e308', '99999999', 'XFD1', '<', '__proto__'),
  });
  const property = fc.property(mutationArbitrary, ({ path, position, target, text }) => {
    const xml = strFromU8(parts[path]);
    const index = Math.floor((xml.length * position) / 1000);
    const mutatedPart = strToU8(xml.slice(0, index) + xml.slice(index).replace(target, text));
    try {
      projectSchema.parse(importTable(zipSync({ ...parts, [path]: mutatedPart }, { level: 0 })).project);
    } catch (error) {
      if (!(error instanceof UnreadableFileError)) throw error;
    }
  });

  fc.assert(property, { seed: 4, numRuns: 60 });
});

test('imports the sheet that the user chose', () => {
  const bytes = buildWorkbook({
    North: [
      ['Name', 'Duration'],
      ['Dig', 1],
    ],
    South: [
      ['Name', 'Duration'],
      ['Pour', 1],
    ],
  });

  expect(importTable(bytes, { sheetName: 'South' }).outline).toEqual(['Pour']);
});

test('reports a sheet of relationships that it cannot read', () => {
  const bytes = buildWorkbook({
    Plan: [
      ['Name', 'Duration'],
      ['Dig', 1],
      ['Pour', 1],
    ],
    Relationships: [
      ['First', 'Then'],
      ['Dig', 'Pour'],
    ],
  });

  expect(importTable(bytes).getWarningSubjects('unused-link-sheet')).toEqual(['Relationships']);
});
