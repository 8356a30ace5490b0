import { importTable } from '@test/builders/table-import';
import { getCosts } from '../../../analysis/cost';
import { getResource } from '../../../model/assignment-index';

function listAssignments(lines: string[]) {
  const { project } = importTable(lines);
  return project.assignments.map((assignment) => ({ ...getResource(project, assignment.resourceId), ...assignment }));
}

test.each(['Ann;Bob[50%]', '"Ann, Bob[50 %]"', '"Ann\nBob [0.5]"'])('reads the resources %j', (cell) => {
  expect(listAssignments(['Name,Resources', `Dig,${cell}`])).toMatchObject([
    { name: 'Ann', units: 1 },
    { name: 'Bob', units: 0.5 },
  ]);
});

test('a comma is part of a name when semicolons separate the names', () => {
  const { project } = importTable(['Name,Resources', 'Dig,"Smith, J.;Ann"', 'Pour,"Smith, J."']);

  expect(project.resources.map(({ name }) => name)).toEqual(['Smith, J.', 'Ann']);
});

test('a name in another case is the same resource', () => {
  expect(importTable(['Name,Owner', 'Dig,Ann', 'Pour,ANN']).project.resources).toHaveLength(1);
});

test('the amount in brackets gives the type of a resource', () => {
  expect(listAssignments(['Name,Resources', 'Pour,Concrete[2.5 m³];Permit[$200]'])).toMatchObject([
    { type: 'material', materialLabel: 'm³', quantity: 2.5 },
    { type: 'cost', costAmount: 20_000 },
  ]);
});

test('reads the loads and the daily rates of GanttProject', () => {
  const lines = [
    'ID,Name,Duration,Cost,Resources,Assignments',
    '0,Dig,2,400,Ann,4:50.00',
    '',
    '',
    'ID,Name,Default role,Standard rate',
    '4,Ann,Developer,400',
  ];

  expect(listAssignments(lines)).toMatchObject([{ name: 'Ann', units: 0.5, stdRate: 40_000, rateUnit: 'day' }]);
});

test.each([
  ['"$1,200"', 120_000],
  ['"1.200 €"', 120_000],
  ['"1.200,50"', 120_050],
])('reads the cost %s', (cell, expected) => {
  expect(getCosts(importTable(['Name,Cost', `Dig,${cell}`]).project).projectCost).toBe(expected);
});

test('the part of a cost that no resource explains is the price', () => {
  expect(importTable(['Name,Resources,Cost', 'Dig,Permit[$200],500']).project.tasks[0].fixedCost).toBe(30_000);
});

test('beside a price column, a stale total changes no price', () => {
  const lines = ['Name,Days,Resources,Resource Rates,Cost,Task Price', 'Dig,2,Ann,Ann[10],80,'];

  expect(getCosts(importTable(lines).project).projectCost).toBe(16_000);
});

test('takes the currency from its symbol', () => {
  expect(importTable(['Name,Cost', 'Dig,£5']).project.currency).toBe('GBP');
});

test('takes the currency from a code in full-width brackets', () => {
  expect(importTable(['Name,Cost （CNY）', 'Dig,5']).project.currency).toBe('CNY');
});

test('the cost of a summary is read as the total of its tasks', () => {
  const { project } = importTable(['WBS,Name,Cost', '1,Site,30', '1.1,Dig,10', '1.2,Pour,20']);

  expect(getCosts(project).projectCost).toBe(3000);
});

test('the total cost of a summary causes no warning', () => {
  const { getWarningSubjects } = importTable(['WBS,Name,Cost', '1,Site,30', '1.1,Dig,10', '1.2,Pour,20']);

  expect(getWarningSubjects('summary-assignment')).toBeUndefined();
});

test.each([
  ['their parts occur elsewhere', ['Ann', 'Ann & Bob', 'Bob/Cai', 'Bob and Cai'], ['Ann', 'Bob', 'Cai']],
  ['they name one firm', ['Smith & Sons', 'R&D', 'Ann'], ['Smith & Sons', 'R&D', 'Ann']],
])('reads joined names when %s', (_, cells, expected) => {
  expect(importTable(['Name,Who', ...cells.map((cell) => `A,${cell}`)]).resourceNames).toEqual(expected);
});

describe('a name that can have its surname first', () => {
  const LINES = ['Name,Who', 'A,"Lee, Ann"'];

  test('is offered as a guess', () => {
    expect(importTable(LINES).table?.guesses).toMatchObject([{ name: 'splitsAtCommas', example: 'Lee, Ann' }]);
  });

  test('is not split when the user overrides the guess', () => {
    expect(importTable(LINES, { splitsAtCommas: false }).resourceNames).toEqual(['Lee, Ann']);
  });
});
