import fc from 'fast-check';

import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { listTaskRows, reimportProject } from '@test/builders/file-exchange';
import { FULL_MODEL_FEATURES, createProjectArbitrary, type RandomProjectFeatures } from '@test/builders/random-project';
import { getCosts } from '../../../analysis/cost';
import { toStartInstant } from '../../../calendar/instant';
import { getCalendarTime } from '../../../calendar/project-calendars';
import { saveBaseline } from '../../../edits/baseline';
import { getResource, getTaskAssignments } from '../../../model/assignment-index';
import { getTaskIndex } from '../../../model/outline';
import { createAssignment, createResource, getActiveBaseline } from '../../../model/records';
import { RATE_UNITS, RESOURCE_TYPES, type CalendarRules, type Project } from '../../../model/types';
import { getSchedule } from '../../../schedule/calculate-schedule';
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
  ' & ',
  'Owner',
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
  rateUnit: fc.constantFrom(...RATE_UNITS),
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
      actualFixedCost: index % 5 === 1 ? 700 : null,
      customValues: index % 3 === 0 ? { ...task.customValues, text: texts[0][1] } : task.customValues,
    }));
    const leaves = tasks.filter(({ type }) => type !== 'summary');
    const resources = specs.map(({ name, type, label, money, rateUnit }, index) =>
      createResource({
        id: `${index}`,
        name,
        type,
        stdRate: type === 'cost' ? 0 : money,
        rateUnit: type === 'work' ? rateUnit : 'hour',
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
    const plan = {
      ...project,
      currency,
      tasks,
      customFields: [...project.customFields, { id: 'text', name: texts[0][0], externalId: null }],
      resources: [...project.resources, ...resources],
      assignments: [...project.assignments, ...assignments],
    };
    const hasActiveTasks = getSchedule(plan).tasks.some(({ isActive }) => isActive);
    return hasActiveTasks ? saveBaseline(plan, { id: 'baseline', savedAt: project.createdAt }) : plan;
  });
}

/** Returns all that a table holds of `project`, with indexes and names in place of IDs. */
function describeContent(project: Project) {
  const toIndex = (taskId: string) => getTaskIndex(project, taskId);
  const getCalendarName = (calendarId: string | null) => project.calendars.find(({ id }) => id === calendarId)?.name;
  const describeRules = (rules: CalendarRules | null) =>
    rules && { ...rules, id: null, baseId: getCalendarName(rules.baseId) };
  const { start, finishBy, statusDate, statusTime, hoursPerDay, options } = project;
  return {
    settings: { finishBy, statusDate, statusTime: statusDate && statusTime, hoursPerDay, options },
    startOffset: getCalendarTime(project).toOffset(toStartInstant(start)),
    rows: listTaskRows(project),
    costs: getCosts(project).taskCosts,
    calendars: project.calendars.map(describeRules),
    customFields: project.customFields.map(({ name }) => name),
    tasks: getSchedule(project).tasks.map(({ task, remainingMinutes }) => ({
      ...task,
      // An import drops stored remaining work that the percent implies.
      remainingWork: remainingMinutes,
      id: null,
      parentId: null,
      calendarId: getCalendarName(task.calendarId),
      customValues: project.customFields.map(({ id }) => task.customValues[id]),
    })),
    links: project.dependencies
      .map(
        (link) =>
          `${toIndex(link.predecessorId)} ${link.type} ${link.lagDays} ${link.isElapsed} ${toIndex(link.successorId)}`,
      )
      .sort(),
    assignments: project.tasks.map(({ id }) =>
      getTaskAssignments(project, id).map((assignment) => {
        const resource = getResource(project, assignment.resourceId);
        return {
          ...resource,
          ...assignment,
          id: null,
          resourceId: null,
          taskId: null,
          calendar: describeRules(resource.calendar),
        };
      }),
    ),
    baseline: getActiveBaseline(project)?.tasks.map((entry) => ({
      ...entry,
      taskId: toIndex(entry.taskId),
      // A table does not distinguish midnight from no time of day.
      start: entry.start.replace('T00:00', ''),
      finish: entry.finish.replace('T00:00', ''),
    })),
  };
}

const FEATURE_NAMES = Object.keys(FULL_MODEL_FEATURES) as (keyof RandomProjectFeatures)[];

// Each plan has a random subset of the features, so that each format is tested with plans that it can hold.
const planArbitrary = fc
  .noBias(fc.subarray(FEATURE_NAMES))
  .chain((names) =>
    createPlanArbitrary({ ...Object.fromEntries(names.map((name) => [name, true])), maxTaskCount: 12 }),
  );

test.each(WRITERS)('%s round-trips every value of a plan for which it lists no loss', (_, writer) => {
  const property = fc.property(planArbitrary, (original) => {
    fc.pre(writer.listLosses(original).length === 0);
    const { project, warnings } = reimportProject(original, writer);

    expect(describeContent(project)).toEqual(describeContent(original));
    // A custom field's random text can read as a date or as a task's name.
    expect(warnings.filter(({ code }) => !code.startsWith('unused-'))).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});

test.each(WRITERS)('%s keeps the dates and costs of a plan unless it moves a pin', (_, writer) => {
  const property = fc.property(createProjectArbitrary({ ...FULL_MODEL_FEATURES, maxTaskCount: 12 }), (original) => {
    fc.pre(writer.listLosses(original).every(({ code }) => code !== 'pinned-dates'));
    const { project } = reimportProject(original, writer);

    expect(listTaskRows(project)).toEqual(listTaskRows(original));
    expect(getCosts(project).taskCosts).toEqual(getCosts(original).taskCosts);
  });

  fc.assert(property, { seed: 3, numRuns: 80 });
});

describe.each(WRITERS)('%s', (_, writer) => {
  test.each<[string, ProjectSpec]>([
    ['a holiday', { calendar: { holidays: ['2027-01-06'] }, tasks: { Dig: 10 } }],
    ['ten-hour days', { calendar: { hoursPerDay: 10 }, tasks: { Dig: 10 } }],
    [
      'started work and a later status date',
      {
        statusDate: '2027-01-18',
        tasks: { Dig: { durationDays: 10, percentComplete: 20, actualStart: '2027-01-04' } },
      },
    ],
  ])('keeps the duration, dates and cost of a plan with %s', (_, spec) => {
    const original = buildProject({ ...spec, resources: { Crew: { stdRate: 1250 } }, assignments: [['Dig', 'Crew']] });

    const { project } = reimportProject(original, writer);

    expect(describeContent(project)).toEqual(describeContent(original));
  });
});

test.each(WRITERS)('%s round-trips an accented name and one that looks like a formula', (_, writer) => {
  const { project } = reimportProject(buildProject({ tasks: { Prüfung: 1, '=SUM(A1)': 1 } }), writer);

  expect(project.tasks.map(({ name }) => name)).toEqual(['Prüfung', '=SUM(A1)']);
});

test.each(WRITERS)('%s round-trips a resource whose name also means no value', (_, writer) => {
  const original = buildProject({ tasks: { A: 1 }, resources: { NA: {} }, assignments: [['A', 'NA']] });

  expect(reimportProject(original, writer).project.assignments).toHaveLength(1);
});

test.each(WRITERS)('%s round-trips a note with its line ends and spaces', (_, writer) => {
  const notes = ' one\r\ntwo\n';

  expect(reimportProject(buildProject({ tasks: { A: { notes } } }), writer).project.tasks[0].notes).toBe(notes);
});
