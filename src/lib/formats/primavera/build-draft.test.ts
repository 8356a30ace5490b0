import { importContent, listTaskRows } from '@test/builders/file-exchange';
import {
  buildCalendarData,
  buildProjectRow,
  buildTaskRow,
  buildXer,
  ROOT_WBS_ROW,
  SAMPLE_XER,
  STANDARD_CALENDAR_ROW,
} from '@test/builders/primavera-files';

import { getCosts } from '../../analysis/cost';

const importTables = (tables, options) => importContent(buildXer(tables), options).outcomes.recalculate;
const readTask = (fields, tables) => importTables({ TASK: [buildTaskRow(1, fields)], ...tables }).project.tasks[0];
const listWarningCodes = ({ warnings }) => warnings.map(({ code }) => code);
const STARTED = { act_start_date: '2027-01-04 08:00', target_drtn_hr_cnt: 40, remain_drtn_hr_cnt: 16 };

describe('the sample plan', () => {
  const { project, warnings } = importContent(SAMPLE_XER).outcomes.keep;

  test('is scheduled from its data date, over its holiday and lag', () => {
    expect(listTaskRows(project)).toEqual([
      { name: 'Task 3', level: 1, start: '2027-01-12', finish: '2027-01-12' },
      { name: 'Civils', level: 1, start: '2027-01-04', finish: '2027-01-12' },
      { name: 'Task 1', level: 2, start: '2027-01-04', finish: '2027-01-08' },
      { name: 'Task 2', level: 2, start: '2027-01-11', finish: '2027-01-12' },
    ]);
  });

  test('has its expense as a price beside its assignment', () => {
    expect(project.tasks[2]).toMatchObject({ fixedCost: 10_000, actualFixedCost: 3000 });
    expect(getCosts(project).ownCosts[2]).toBe(170_000);
  });

  test('has its activity code as a custom field', () => {
    expect(project.customFields).toMatchObject([{ name: 'Zone' }]);
    expect(Object.values(project.tasks[2].customValues)).toEqual(['North']);
  });

  test('has no warning', () => expect(warnings).toEqual([]));
});

describe('the outline', () => {
  const buildNode = (id, seq_num) => ({ wbs_id: id, proj_id: 1, parent_wbs_id: 100, seq_num, wbs_name: `Node ${id}` });
  const listNames = (nodes, TASK) =>
    importTables({ PROJWBS: [ROOT_WBS_ROW, ...nodes], TASK }).project.tasks.map(({ name }) => name);

  test('orders activities by ID before child nodes by sequence', () => {
    const activities = [
      buildTaskRow(1, { wbs_id: 1 }),
      buildTaskRow(2, { wbs_id: 2 }),
      buildTaskRow(4),
      buildTaskRow(3),
    ];

    expect(listNames([buildNode(1, 20), buildNode(2, 3)], activities)).toEqual([
      'Task 3',
      'Task 4',
      'Node 2',
      'Task 2',
      'Node 1',
      'Task 1',
    ]);
  });

  test('omits an empty node', () => {
    expect(listNames([buildNode(1, 1)], [buildTaskRow(1)])).toEqual(['Task 1']);
  });
});

describe('a file with several projects', () => {
  const content = buildXer({
    PROJECT: [buildProjectRow(1), buildProjectRow(2), buildProjectRow(3, { export_flag: '' })],
    TASK: [1, 2, 2, 3, 3, 3].map((proj_id, index) => buildTaskRow(index, { proj_id })),
  });

  test('opens the largest', () => {
    expect(importContent(content).projectSelection?.key).toBe('2');
  });

  test('offers no stub of a linked project', () => {
    expect(importContent(content).projectSelection?.choices).toMatchObject([{ key: '2' }, { key: '1' }]);
  });

  test('opens the one of projectKey', () => {
    expect(importContent(content, { projectKey: '1' }).outcomes.keep.project.name).toBe('Depot');
  });
});

describe('a link from another project', () => {
  const tables = {
    PROJECT: [buildProjectRow(1), buildProjectRow(2, { export_flag: 'N' })],
    TASK: [buildTaskRow(1), buildTaskRow(2, { proj_id: 2, early_end_date: '2027-01-08 17:00' })],
    TASKPRED: [{ task_id: 1, pred_task_id: 2, pred_type: 'PR_FS' }],
  };

  test('keeps its effect on dates', () => {
    const outcome = importTables(tables);

    expect(listTaskRows(outcome.project)[0].start).toBe('2027-01-11');
  });

  test('is reported', () => {
    const outcome = importTables(tables);

    expect(listWarningCodes(outcome)).toEqual(['external-predecessor']);
  });

  test('has no effect when the options ignore such links', () => {
    const outcome = importTables({ ...tables, SCHEDOPTIONS: [{ proj_id: 1, sched_outer_depend_type: 'SD_None' }] });

    expect(listTaskRows(outcome.project)[0].start).toBe('2027-01-04');
  });
});

test('an external late finish is the deadline', () => {
  expect(readTask({ external_late_end_date: '2027-02-01 17:00' }).deadline).toBe('2027-02-01T17:00');
});

test.each([
  ['CS_MSOA', '', 'SNET', undefined],
  ['CS_MANDFIN', '', 'MFO', undefined],
  ['CS_MSO', '', 'SNET', 'SNLT'],
  ['CS_MEO', '', 'FNET', 'FNLT'],
  ['CS_MEOB', 'CS_MSOA', 'SNET', 'FNLT'],
  ['CS_ALAP', 'CS_MEOB', 'ALAP', 'FNLT'],
])('the constraints "%s" and "%s" become %s and %s', (cstr_type, cstr_type2, firstType, secondType) => {
  const task = readTask({ cstr_type, cstr_type2, cstr_date: '2027-01-11 08:00', cstr_date2: '2027-01-12 08:00' });

  expect(task.constraintType).toEqual(firstType);
  expect(task.secondConstraint?.type).toEqual(secondType);
});

test.each([
  [{ complete_pct_type: 'CP_Drtn' }, 60],
  [{ complete_pct_type: 'CP_Drtn', remain_drtn_hr_cnt: 80 }, 0],
  [{ complete_pct_type: 'CP_Phys', phys_complete_pct: 100 }, 99],
  [{ complete_pct_type: 'CP_Units', act_work_qty: 10, remain_work_qty: 30 }, 25],
])('started work with %j is %d percent complete', (fields, percentComplete) => {
  expect(readTask({ ...STARTED, ...fields }).percentComplete).toBe(percentComplete);
});

test('started work that was never scheduled is not constrained to its planned finish', () => {
  const TASK = [buildTaskRow(1, { ...STARTED, target_end_date: '2027-01-08 17:00' })];

  expect(listTaskRows(importContent(buildXer({ TASK })).outcomes.keep.project)[0].finish).toBe('2027-01-05');
});

test('suspended work resumes on its resume date', () => {
  const { remainingWork } = readTask({ ...STARTED, resume_date: '2027-02-01 08:00' });

  expect(remainingWork).toEqual({ days: 2, from: '2027-02-01T08:00' });
});

test.each([
  ['TT_Mile', { type: 'milestone', isStartMilestone: true }],
  ['TT_LOE', { spanKind: 'links' }],
  ['TT_WBS', { spanKind: 'parent' }],
  ['TT_Task', { ignoresResourceCalendars: true }],
])('an activity of type %s has %j', (task_type, fields) => expect(readTask({ task_type })).toMatchObject(fields));

test('a resource-dependent activity follows the calendar of its resource', () => {
  const { project } = importTables({
    CALENDAR: [STANDARD_CALENDAR_ROW, { clndr_id: 11, clndr_data: buildCalendarData({ workingDays: [7] }) }],
    RSRC: [{ rsrc_id: 5, rsrc_name: 'Diver', clndr_id: 11 }],
    TASK: [buildTaskRow(1, { task_type: 'TT_Rsrc' })],
    TASKRSRC: [{ task_id: 1, rsrc_id: 5, remain_qty: 8 }],
  });

  expect(listTaskRows(project)[0].start).toBe('2027-01-09');
});

test('the cost of a role becomes the price', () => {
  expect(readTask({}, { TASKRSRC: [{ task_id: 1, rsrc_id: '', remain_cost: 12.5 }] }).fixedCost).toBe(1250);
});

test('a plan that has not begun has no status date', () => expect(importTables({}).project.statusDate).toBeNull());

test.each([
  [
    '<HTML><HEAD><TITLE>x</TITLE></HEAD><BODY><P>Caf&eacute;\x7f\x7f&lt;b&gt;</P>Next<BR></BODY></HTML>',
    'Café <b>\nNext',
  ],
  ['<HTML><BODY></BODY></HTML>', ''],
  ['Gap < 5 mm\x7f\x7fDone', 'Gap < 5 mm\nDone'],
])('the note %j becomes %j', (task_memo, expectedNotes) => {
  expect(readTask({}, { TASKMEMO: [{ task_id: 1, task_memo }] }).notes).toBe(expectedNotes);
});

test('the steps of an activity become a checklist in its notes', () => {
  const TASKPROC = [
    { task_id: 1, seq_num: 2, proc_name: 'Pour', complete_flag: 'N' },
    { task_id: 1, seq_num: 1, proc_name: 'Form', complete_flag: 'Y' },
  ];

  expect(readTask({}, { TASKPROC }).notes).toBe('Steps\n[x] Form\n[ ] Pour');
});
