import { buildProject } from '@test/builders/build-project';
import { advanceTime, renderProject, type RenderedApp } from '@test/support/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openProjectScreen } from '@/components/navigation/routes';
import * as agenda from '@/lib/analysis/agenda';
import * as cost from '@/lib/analysis/cost';
import * as diagnostics from '@/lib/analysis/diagnostics/diagnostics';
import { setTaskDuration } from '@/lib/edits/task-dates';
import * as rows from '@/lib/gantt/rows';

const PLAN = buildProject({ tasks: { Dig: 3, Pour: 2 }, resources: { Crew: {} }, assignments: [['Dig', 'Crew']] });

/** For each tab, the function that derives its content from the project. */
const TAB_ANALYSES = [
  { tab: 'Overview', otherTab: 'Gantt', spyOnAnalysis: () => jest.spyOn(agenda, 'getAgenda') },
  { tab: 'Gantt', otherTab: 'Overview', spyOnAnalysis: () => jest.spyOn(rows, 'buildRows') },
  { tab: 'Resources', otherTab: 'Gantt', spyOnAnalysis: () => jest.spyOn(cost, 'getCosts') },
  { tab: 'Diagnostics', otherTab: 'Gantt', spyOnAnalysis: () => jest.spyOn(diagnostics, 'getDiagnostics') },
];

async function showTab(name: string): Promise<void> {
  fireEvent.press(screen.getAllByRole('tab', { name }).at(-1)!);
  await advanceTime();
}

async function lengthenTask({ stores }: RenderedApp): Promise<void> {
  await act(async () => stores.openProject.getState().applyEdit('resize', (plan) => setTaskDuration(plan, 'Dig', 9)));
  await advanceTime();
}

/** The analyses are memoized, so a call with an earlier project computes nothing. */
function listAnalyzedProjects(analysis: jest.SpyInstance): unknown[] {
  return analysis.mock.calls.map(([project]) => project);
}

afterEach(() => jest.restoreAllMocks());

describe.each(TAB_ANALYSES)('$tab', ({ tab, otherTab, spyOnAnalysis }) => {
  test('computes nothing for an edit while another tab is showing', async () => {
    const app = await renderProject(PLAN, tab.toLowerCase());
    await showTab(otherTab);
    const analysis = spyOnAnalysis();

    await lengthenTask(app);

    expect(listAnalyzedProjects(analysis)).not.toContain(app.getProject());
  });

  test('computes nothing for an edit while a screen covers it', async () => {
    const app = await renderProject(PLAN, tab.toLowerCase());
    await act(async () => openProjectScreen(PLAN.id, 'merge'));
    const analysis = spyOnAnalysis();

    await lengthenTask(app);

    expect(listAnalyzedProjects(analysis)).not.toContain(app.getProject());
  });

  test('computes the edited project when it shows again', async () => {
    const app = await renderProject(PLAN, tab.toLowerCase());
    await showTab(otherTab);
    await lengthenTask(app);
    const analysis = spyOnAnalysis();

    await showTab(tab);

    expect(listAnalyzedProjects(analysis)).toContain(app.getProject());
  });
});

test('an edit that leaves the query valid does not notify the subscribers of the Gantt view', async () => {
  const app = await renderProject(PLAN, 'gantt');
  const listener = jest.fn();
  app.stores.ganttView.subscribe(listener);

  await lengthenTask(app);

  expect(listener).not.toHaveBeenCalled();
});
