import { buildProject } from '@test/builders/build-project';

import { parseTaskLines } from './parse-task-lines';

const project = buildProject();

test.each([
  ['Pour slab 3d', 'Pour slab', 3],
  ['  Pour   slab  3 Days ', 'Pour slab', 3],
  ['Pour slab, 1,5d', 'Pour slab', 1.5],
  ['Pour slab - .5d', 'Pour slab', 0.5],
  ['Cure 2w 1d', 'Cure', 11],
  ['Inspect 4h', 'Inspect', 0.5],
  ['Phase 2 3d', 'Phase 2', 3],
  ['Handover 0d', 'Handover', 0],
  ['- [ ] Order doors 2d', 'Order doors', 2],
  ['Order doors\t4', 'Order doors', 4],
  ['Order doors\tJoiner', 'Order doors Joiner', null],
  ['Level 3', 'Level 3', null],
  ['Lay pipe 5m', 'Lay pipe 5m', null],
  ['3d', '3d', null],
  ['3d printing', '3d printing', null],
])('%j is the task %j with the duration %j', (text, name, durationDays) => {
  expect(parseTaskLines(text, project)).toMatchObject([{ name, durationDays }]);
});

test('CRLF, CR and LF each separate tasks', () => {
  expect(parseTaskLines('A\r\nB\rC\nD', project).map(({ name }) => name)).toEqual(['A', 'B', 'C', 'D']);
});

test('blank lines are skipped', () => {
  expect(parseTaskLines('A\r\n\r\nB\rC\n  \n', project).map(({ name }) => name)).toEqual(['A', 'B', 'C']);
});

test('a tab indents as far as four spaces', () => {
  expect(parseTaskLines('A\n\tB\n    C\n\t\tD', project).map(({ depth }) => depth)).toEqual([0, 4, 4, 8]);
});

describe('details after the name', () => {
  const staffedProject = buildProject({ resources: { 'Ann Lee': {}, Crew: {}, 'Crew 2': {}, José: {} } });
  const parseLine = (text: string, declinedTexts: string[] = []) =>
    parseTaskLines(text, staffedProject, { decimalSeparator: '.', currencySymbol: 'US$', declinedTexts })[0];

  test.each(['Pour 3d @Crew $1,200', 'Pour $1,200 3d @Crew', 'Pour, @crew, 1200 USD, 3d', 'Pour @Crew US$1200\t3'])(
    '%j has a duration, a resource and a price',
    (text) => {
      expect(parseLine(text)).toMatchObject({
        name: 'Pour',
        durationDays: 3,
        resourceNames: ['Crew'],
        fixedCost: 120_000,
      });
    },
  );

  test.each(['Cure 3ed', 'Cure 3 edays', 'Cure 3 calendar days', 'Cure 72eh'])('%j is three elapsed days', (text) => {
    expect(parseLine(text)).toMatchObject({ name: 'Cure', durationDays: 3, isElapsed: true });
  });

  test.each([
    ['Pour @Ann', 'Pour', ['Ann Lee']],
    ['Pour @jose', 'Pour', ['José']],
    ['Pour @Crew 2', 'Pour', ['Crew 2']],
    ['Pour @Crew 3', 'Pour', ['Crew 3']],
    ['Pour @Ann Kim', 'Pour', ['Ann Kim']],
    ['Pour @Concrete gang 2d', 'Pour', ['Concrete gang']],
    ['Pour @Ann Lee @Crew', 'Pour', ['Ann Lee', 'Crew']],
    ['Order @Ann doors', 'Order doors', ['Ann Lee']],
  ])('%j is the task %j with the resources %j', (text, name, resourceNames) => {
    expect(parseLine(text)).toMatchObject({ name, resourceNames });
  });

  test.each(['Mail ann@example.com', 'Meet @ noon', 'Meet @9am', 'Import tiles €500', 'Buy 500', '$500'])(
    '%j has no details',
    (text) => {
      expect(parseLine(text)).toMatchObject({ name: text, details: [] });
    },
  );

  test('the details before an amount in another currency are parsed', () => {
    expect(parseLine('Tiles 2d @Bob €500')).toMatchObject({
      name: 'Tiles €500',
      durationDays: 2,
      resourceNames: ['Bob'],
      fixedCost: 0,
    });
  });

  test.each([
    ['Model in 3D 2d', 'Model in 3D', 2],
    ['Fit bulb 60W 2h', 'Fit bulb 60W', 0.25],
  ])('only the last duration of %j counts', (text, name, durationDays) => {
    expect(parseLine(text)).toMatchObject({ name, durationDays });
  });

  test('a declined detail stays in the name while the others apply', () => {
    expect(parseLine('Model in 3D @Crew', ['3D'])).toMatchObject({
      name: 'Model in 3D',
      durationDays: null,
      resourceNames: ['Crew'],
    });
  });
});

test('the duration of a summary line stays in its name', () => {
  expect(parseTaskLines('Shell 2w @Ann\n  Walls 3d', project)).toMatchObject([
    { name: 'Shell 2w', durationDays: null, details: [{ kind: 'resource' }] },
    { name: 'Walls', durationDays: 3 },
  ]);
});
