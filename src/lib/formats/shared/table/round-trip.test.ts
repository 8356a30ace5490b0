import fc from 'fast-check';

import { buildProject } from '@test/builders/build-project';
import { listTaskRows, reimportProject } from '@test/builders/file-exchange';
import { ALL_FEATURES, createProjectArbitrary, type RandomProjectFeatures } from '@test/builders/random-project';
import { saveBaseline } from '../../../edits/baseline';
import { getResource } from '../../../model/assignment-index';
import { getTaskIndex } from '../../../model/outline';
import { createAssignment, createResource } from '../../../model/records';
import { RESOURCE_TYPES, type Project } from '../../../model/types';
import { csvWriter } from '../../csv/write-csv';
import { xlsxWriter } from '../../xlsx/write-xlsx';

const WRITERS = [
  ['CSV', csvWriter],
  ['xlsx', xlsxWriter],
] as const;

const FRAGMENTS = [
  '=SUM(A1)',
  'Prüfung',
  '基础',
  '😀',
  "'",
  '"',
  ',',
  ';',
  '[',
  ']',
  '-',
  '%',
  '<b>&amp;',
  '_x0041_',
  ' ',
  '\n',
  '\t',
  '\u0007',
  '1.10',
  'NA',
  'Total',
  'units',
];
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 4 })
  .map((fragments) => fragments.join(''))
  .filter((text) => text.trim() !== '');
const nameArbitrary = textArbitrary.map((text) => text.trim());
const resourceArbitrary = fc.record({
  name: nameArbitrary,
  type: fc.constantFrom(...RESOURCE_TYPES),
  label: fc.option(nameArbitrary),
  amount: fc.constantFrom(0.5, 1, 1.125, 2),
  money: fc.constantFrom(0, 1125, 120_000),
  hasActualCost: fc.boolean(),
});

function createPlanArbitrary(features: RandomProjectFeatures) {
  const parts = fc.record({
    project: createProjectArbitrary(features),
    texts: fc.array(fc.tuple(nameArbitrary, textArbitrary), { minLength: 1 }),
    specs: fc.array(resourceArbitrary, { maxLength: 4 }),
    currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
  });
  return parts.map(({ project, texts, specs, currency }) => {
    const tasks = project.tasks.map((task, index) => ({
      ...task,
      name: texts[index % texts.length][0],
      notes: texts[index]?.[1] ?? '',
    }));
    const leaves = tasks.filter(({ type }) => type !== 'summary');
    const resources = specs.map(({ name, type, label, money }, index) =>
      createResource({
        id: `${index}`,
        name,
        type,
        stdRate: type === 'cost' ? 0 : money,
        materialLabel: type === 'material' ? label : null,
      }),
    );
    const assignments = specs.map(({ type, amount, money, hasActualCost }, index) =>
      createAssignment({
        id: `${index}`,
        taskId: leaves[(index >> 1) % leaves.length].id,
        resourceId: `${index}`,
        actualCost: hasActualCost ? money : null,
        ...{ work: { units: amount }, material: { quantity: amount }, cost: { costAmount: money } }[type],
      }),
    );
    return saveBaseline({ ...project, currency, tasks, resources, assignments }, project.createdAt);
  });
}

/** Returns all that a table holds of `project`, with indexes in place of IDs. */
function describeContent(project: Project) {
  const toIndex = (taskId: string) => getTaskIndex(project, taskId);
  return {
    rows: listTaskRows(project),
    calendar: project.calendar,
    tasks: project.tasks.map((task) => ({ ...task, id: null, parentId: null })),
    links: project.dependencies
      .map((link) => `${toIndex(link.predecessorId)} ${link.type} ${link.lagDays} ${toIndex(link.successorId)}`)
      .sort(),
    assignments: project.assignments.map((assignment) => ({
      ...getResource(project, assignment.resourceId),
      ...assignment,
      id: null,
      resourceId: null,
      taskId: toIndex(assignment.taskId),
    })),
    baseline: project.baseline?.tasks.map((entry) => ({ ...entry, taskId: toIndex(entry.taskId) })),
  };
}

test('xlsx gives back every plan whole, with no warning', () => {
  const property = fc.property(createPlanArbitrary(ALL_FEATURES), (original) => {
    const { project, warnings } = reimportProject(original, xlsxWriter);

    expect(describeContent(project)).toEqual(describeContent(original));
    expect(warnings).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('CSV gives back whole every plan for which it lists no loss', () => {
  const property = fc.property(createPlanArbitrary({ ...ALL_FEATURES, hasCustomCalendar: false }), (original) => {
    fc.pre(csvWriter.listLosses(original).length === 0);

    expect(describeContent(reimportProject(original, csvWriter).project)).toEqual(describeContent(original));
  });

  fc.assert(property, { seed: 2, numRuns: 80 });
});

test('CSV keeps the dates of all work in a plan whose calendar and status date it leaves out', () => {
  // Without the status date, a milestone on a day boundary can show the same instant under the other day.
  const listWorkRows = (project: Project) =>
    listTaskRows(project).filter((_, index) => project.tasks[index].type === 'task');
  const property = fc.property(createProjectArbitrary(ALL_FEATURES), (original) => {
    expect(listWorkRows(reimportProject(original, csvWriter).project)).toEqual(listWorkRows(original));
  });

  fc.assert(property, { seed: 3, numRuns: 80 });
});

test.each(WRITERS)('%s gives back an accented name and one that looks like a formula', (_, writer) => {
  const { project } = reimportProject(buildProject({ tasks: { Prüfung: 1, '=SUM(A1)': 1 } }), writer);

  expect(project.tasks.map(({ name }) => name)).toEqual(['Prüfung', '=SUM(A1)']);
});

test.each(WRITERS)('%s gives back a resource whose name also means no value', (_, writer) => {
  const original = buildProject({ tasks: { A: 1 }, resources: { NA: {} }, assignments: [['A', 'NA']] });

  expect(reimportProject(original, writer).project.assignments).toHaveLength(1);
});

test.each(WRITERS)('%s gives back a note with its line ends and spaces', (_, writer) => {
  const notes = ' one\r\ntwo\n';

  expect(reimportProject(buildProject({ tasks: { A: { notes } } }), writer).project.tasks[0].notes).toBe(notes);
});
