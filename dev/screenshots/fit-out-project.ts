import type { Page } from '@playwright/test';
import { buildProject } from '@test/builders/build-project';

import { toIsoDate } from '@/lib/calendar/epoch-day';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';

import { openProject } from '../../e2e/support/open-app';

const STATUS_DATE = '2027-03-10';

/** A small plan in progress, whose critical work is three days behind its baseline. */
function buildFitOutProject(): Project {
  const project = buildProject({
    name: 'Harbour Street fit-out',
    start: '2027-03-01',
    statusDate: STATUS_DATE,
    tasks: {
      'Strip-out': {
        children: {
          'Remove ceilings': {
            durationDays: 2,
            percentComplete: 100,
            actualStart: '2027-03-01',
            actualFinish: '2027-03-02',
          },
          'Clear partitions': {
            durationDays: 3,
            percentComplete: 100,
            actualStart: '2027-03-03',
            actualFinish: '2027-03-05',
          },
        },
      },
      Services: {
        children: {
          'Electrical first fix': { durationDays: 5, percentComplete: 60, actualStart: '2027-03-08' },
          'Plumbing first fix': { durationDays: 4, percentComplete: 50, actualStart: '2027-03-08' },
          Inspection: 0,
        },
      },
      Interior: {
        children: {
          'Order joinery': { durationDays: 3, deadline: '2027-03-17' },
          Plasterboard: 5,
          'Skim and dry': 4,
          'Floor screed': 3,
          Decoration: 6,
        },
      },
      Handover: { children: { 'Fit joinery': 4, Snagging: 3, 'Keys to the client': 0 } },
    },
    dependencies: [
      ['Remove ceilings', 'Clear partitions'],
      ['Clear partitions', 'Electrical first fix'],
      ['Clear partitions', 'Plumbing first fix'],
      ['Electrical first fix', 'Inspection'],
      ['Inspection', 'Plasterboard'],
      ['Plasterboard', 'Skim and dry'],
      ['Plasterboard', 'Floor screed'],
      ['Skim and dry', 'Decoration'],
      ['Decoration', 'Fit joinery'],
      ['Fit joinery', 'Snagging'],
      ['Snagging', 'Keys to the client'],
    ],
    resources: { Electricians: {}, Plumbers: {}, Plasterers: { stdRate: 3500 } },
    assignments: [
      ['Electrical first fix', 'Electricians'],
      ['Plumbing first fix', 'Plumbers'],
      ['Plasterboard', 'Plasterers'],
      ['Skim and dry', 'Plasterers'],
    ],
  });
  const leaves = getSchedule(project).tasks.filter(({ isSummary }) => !isSummary);
  const tasks = leaves.map(({ task, startDay, finishDay, isCritical }) => ({
    taskId: task.id,
    start: toIsoDate(startDay - (isCritical ? 3 : 0)),
    finish: toIsoDate(finishDay - (isCritical ? 3 : 0)),
    durationDays: task.durationDays,
    cost: 0,
  }));
  const baseline = { id: 'baseline', name: 'Baseline', savedAt: project.createdAt, tasks, externalId: null };
  return { ...project, baselines: [baseline], activeBaselineId: baseline.id };
}

/** Starts the app on the plan's status date. `path` is relative to the project. */
export async function openFitOutProject(page: Page, path = 'gantt'): Promise<void> {
  await openProject(page, buildFitOutProject(), path, STATUS_DATE);
}
