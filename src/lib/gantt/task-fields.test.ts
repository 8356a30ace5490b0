import { buildProject } from '@test/builders/build-project';
import { getScheduledTask } from '@test/builders/schedule-queries';

import { createDisplayFormat } from '../text/display-format';
import { getBarColors } from './bar-colors';
import { getCellText, listColumns } from './columns';
import { DEFAULT_ROW_QUERY, removeStaleConditions, type RowQuery } from './row-query';
import { getRowCaption } from './row-text';
import { buildRows, getRowName } from './rows';
import { listTaskFields } from './task-fields';

const TODAY = '2027-01-04';
const FORMAT = createDisplayFormat('en-GB', TODAY);
const PROJECT = buildProject({
  customFields: ['Zone', 'Trade', 'Unused'].map((id) => ({ id, name: id, externalId: null })),
  tasks: {
    Dig: { code: 'CIV-010', customValues: { Zone: 'Floor 10', Trade: 'Ground' } },
    Pour: { code: 'CIV-020', customValues: { Zone: 'Floor 2', Trade: 'Concrete' } },
    Wire: { code: 'EL1000', customValues: { Zone: 'Floor 2' } },
    Clean: 1,
  },
});

function listRows(query: Partial<RowQuery>) {
  const { rows } = buildRows(PROJECT, {
    query: { ...DEFAULT_ROW_QUERY, ...query },
    collapsedTaskIds: [],
    today: TODAY,
  });
  return rows.map((row) => (row.kind === 'group' ? `[${row.title}]` : getRowName(row))).join(' ');
}

test('only fields that a task uses are offered', () => {
  expect(listTaskFields(PROJECT).map(({ name }) => name)).toEqual(['Code', 'Zone', 'Trade']);
});

test.each<[string, Partial<RowQuery>, string]>([
  ['a search finds a code', { searchText: 'civ-02' }, 'Pour'],
  ['a search finds a custom value', { searchText: 'concrete' }, 'Pour'],
  ['a filter on a code prefix', { fieldValues: [{ key: 'codePrefix', value: 'CIV' }] }, 'Dig Pour'],
  [
    'two values of one field widen a filter',
    { fieldValues: ['Ground', 'Concrete'].map((value) => ({ key: 'field:Trade', value })) },
    'Dig Pour',
  ],
  [
    'values of two fields narrow a filter',
    {
      fieldValues: [
        { key: 'field:Zone', value: 'Floor 2' },
        { key: 'field:Trade', value: 'Concrete' },
      ],
    },
    'Pour',
  ],
  [
    'groups of a field are in natural order',
    { grouping: 'field:Zone' },
    '[Floor 2] Pour Wire [Floor 10] Dig [Not set] Clean',
  ],
  ['groups of codes share a prefix', { grouping: 'codePrefix' }, '[CIV] Dig Pour [EL] Wire [Not set] Clean'],
])('%s', (_name, query, expectedRows) => {
  expect(listRows(query)).toBe(expectedRows);
});

test('a query drops its references to a deleted field', () => {
  const query: RowQuery = {
    ...DEFAULT_ROW_QUERY,
    grouping: 'field:Gone',
    fieldValues: [{ key: 'field:Gone', value: 'A' }],
  };

  expect(removeStaleConditions(query, PROJECT)).toEqual(DEFAULT_ROW_QUERY);
});

test('a used field is offered as a column', () => {
  expect(
    listColumns(PROJECT, [])
      .map(({ label }) => label)
      .slice(-2),
  ).toEqual(['Zone', 'Trade']);
});

test('a field’s cell has its value', () => {
  expect(getCellText(PROJECT, getScheduledTask(PROJECT, 'Dig'), 'field:Trade', FORMAT)).toBe('Ground');
});

test('a task’s code replaces its WBS code in the caption', () => {
  const caption = getRowCaption(PROJECT, getScheduledTask(PROJECT, 'Dig'), FORMAT, { fontSize: 11, maxWidth: 200 });

  expect(caption.text).toBe('CIV-010 · 1d · 4 Jan');
});

describe('Colour by', () => {
  test('a field gives each value a colour, with grey for no value', () => {
    expect(getBarColors(PROJECT, 'field:Zone', TODAY)).toEqual({
      taskSeries: ['ochre', 'blue', 'blue', 'grey'],
      legend: [
        { label: 'Floor 2', series: 'blue' },
        { label: 'Floor 10', series: 'ochre' },
        { label: 'Not set', series: 'grey' },
      ],
    });
  });

  test('a deleted field falls back to the critical path', () => {
    expect(getBarColors(PROJECT, 'field:Gone', TODAY)).toBeNull();
  });

  test('more values than colours uses no colour twice', () => {
    const phases = Array.from({ length: 12 }, (_value, index) => [`P${index}`, { children: { [`T${index}`]: 1 } }]);

    const { legend } = getBarColors(buildProject({ tasks: Object.fromEntries(phases) }), 'phase', TODAY)!;

    expect(new Set(legend.map(({ series }) => series)).size).toBe(9);
    expect(legend.slice(8)).toEqual([{ label: 'Other', series: 'grey' }]);
  });

  test('phase uses the children of a single root summary', () => {
    const children = { Site: { children: { Dig: 1 } }, Roof: { children: { Tile: 1 } } };

    const { legend } = getBarColors(buildProject({ tasks: { House: { children } } }), 'phase', TODAY)!;

    expect(legend.map(({ label }) => label)).toEqual(['Site', 'Roof']);
  });
});
