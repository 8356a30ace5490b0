import { describeTaskDuration, getChangeTitle } from '../compare/describe-change';
import { listPlanChanges, type PlanChange } from '../compare/plan-changes';
import type { FileWarning } from '../formats/shared/draft';
import { createWarningCollector, type WarningText } from '../formats/shared/warning-collector';
import type { Project } from '../model/types';
import { formatCount } from '../text/quantities';
import { alignCopy } from './align-copy';

function createText(singular: string, plural: string, detail: string): WarningText {
  return { getMessage: (count) => formatCount(count, singular, plural), detail };
}

const DIFFERENCE_TEXTS = {
  'task-added': createText('task is only in the file', 'tasks are only in the file', 'Add by hand what you need'),
  'task-removed': createText('task is only on this phone', 'tasks are only on this phone', 'Nothing is deleted'),
  duration: createText('duration differs', 'durations differ', 'Yours stay as they are'),
  task: createText(
    'task differs in other ways',
    'tasks differ in other ways',
    'Such as the name, summary, constraint, calendar or price',
  ),
  link: createText('link differs', 'links differ', 'Yours stay as they are'),
  resource: createText('resource differs', 'resources differ', 'Yours stay as they are'),
  assignment: createText('assignment differs', 'assignments differ', 'Yours stay as they are'),
  setting: createText('project setting differs', 'project settings differ', 'Yours stay as they are'),
};

const CODES_BY_KIND: Record<PlanChange['kind'], keyof typeof DIFFERENCE_TEXTS> = {
  added: 'task-added',
  removed: 'task-removed',
  duration: 'duration',
  renamed: 'task',
  constraint: 'task',
  'task-calendar': 'task',
  task: 'task',
  link: 'link',
  resource: 'resource',
  assignment: 'assignment',
  calendar: 'setting',
  setting: 'setting',
};

/** Lists the differences that a merge reports and does not apply. */
export function listStructuralDifferences(local: Project, returned: Project): FileWarning[] {
  const collector = createWarningCollector(DIFFERENCE_TEXTS);
  const reportedTaskIds = new Set<string>();
  for (const change of listPlanChanges(local, alignCopy(local, returned))) {
    const code = CODES_BY_KIND[change.kind];
    if (change.kind === 'duration') {
      const values = `${describeTaskDuration(local, change.before)} here, ${describeTaskDuration(returned, change.after)} in the file`;
      collector.add(code, `${change.before.name}: ${values}`);
    } else if ('fields' in change) {
      if (!reportedTaskIds.has(change.before.id)) collector.add(code, change.before.name);
      reportedTaskIds.add(change.before.id);
    } else {
      const isCurrency = change.kind === 'setting' && change.subject === 'Currency';
      collector.add(code, isCurrency ? 'Currency, so actual costs are not compared' : getChangeTitle(change));
    }
  }
  return collector.list();
}
