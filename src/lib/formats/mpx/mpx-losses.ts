import type { Project } from '../../model/types';
import { formatCount } from '../../text/quantities';
import { FIXED_COST_LOSS } from '../shared/losses/desktop-losses';
import { FEATURE_LOSSES, findTasks } from '../shared/losses/feature-losses';
import type { FormatCapabilities } from '../shared/losses/list-losses';
import { formatText } from './format-mpx-values';
import { selectCodePage, type CodePage } from './mpx-code-pages';
import { restoreLineBreaks } from './mpx-records';

/** Returns each text of the user's that is written, with the name to report it under. */
function listUserTexts({ name, tasks, resources }: Project): { name: string; text: string }[] {
  return [
    { name, text: name },
    ...tasks.map((task) => ({ name: task.name, text: task.name + task.notes })),
    ...resources
      .filter(({ type }) => type === 'work')
      .map((resource) => ({ name: resource.name, text: resource.name })),
  ];
}

export function selectProjectCodePage(project: Project): CodePage {
  const texts = listUserTexts(project).map(({ text }) => text);
  return selectCodePage(texts.join('\n'));
}

function findSubstitutedTexts(project: Project): string[] {
  const { substitutes } = selectProjectCodePage(project);
  if (substitutes.size === 0) return [];
  return listUserTexts(project)
    .filter(({ text }) => Array.from(text).some((character) => substitutes.has(character)))
    .map(({ name }) => name);
}

export const MPX_CAPABILITIES: FormatCapabilities = {
  unsupportedFeatures: ['deadlines', 'deleted-baseline-tasks'],
  otherLosses: {
    'replaced-characters': {
      getMessage: (count) => `Replaces characters in ${formatCount(count, 'name or note', 'names or notes')}`,
      detail: 'MPX cannot hold them, so they lose their accent or become “?”. Microsoft Project XML keeps them',
      findSubjects: findSubstitutedTexts,
    },
    'control-characters': {
      ...FEATURE_LOSSES['control-characters'],
      findSubjects: findTasks(({ name, notes }) => restoreLineBreaks(formatText(name + notes)) !== name + notes),
    },
    'fixed-costs': FIXED_COST_LOSS,
  },
};
