import { groupBy } from '../../collections';
import type { ProjectChoice } from '../shared/draft';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import type { P6Activity, P6File, P6Project } from './p6-records';

/** A project of the file, with its activities. */
export interface P6Plan extends ProjectChoice {
  project: P6Project;
  activities: P6Activity[];
}

/** Lists the projects that have activities: the largest first, then by ID. */
export function listPlans({ projects, activities, wbsNodes }: P6File): P6Plan[] {
  const activityGroups = groupBy(activities, ({ projectId }) => projectId);
  // In XER, the name of a project is that of its root WBS node.
  const rootNames = new Map(
    wbsNodes.filter(({ rootFlag }) => rootFlag === 'Y').map((node) => [node.projectId, node.name]),
  );
  return [...new Map(projects.map((project) => [project.id, project])).values()]
    .map((project) => {
      const ownActivities = activityGroups.get(project.id) ?? [];
      const name = project.name ?? rootNames.get(project.id) ?? project.code ?? '';
      const { id: key = '', code } = project;
      return { key, name, code, taskCount: ownActivities.length, project, activities: ownActivities };
    })
    .filter(({ taskCount }) => taskCount > 0)
    .sort((first, second) => second.taskCount - first.taskCount || Number(first.key) - Number(second.key));
}

/** Returns the plans that the user can open: not baselines, and not the stubs that represent linked projects. */
export function selectOpenablePlans(plans: readonly P6Plan[]): P6Plan[] {
  if (plans.length === 0) {
    throw new UnreadableFileError(
      'It is a Primavera file with no activities. Ask for an export of the project, not only of its resources.',
    );
  }
  // Some XER files have no export flags.
  const hasExportFlags = plans.some(({ project }) => project.exportFlag === 'Y');
  const exportedPlans = plans.filter(({ project: { exportFlag, externalFlag, originalProjectId } }) => {
    const isStub = externalFlag === 'true' || (hasExportFlags && exportFlag !== 'Y');
    return !isStub && originalProjectId === undefined;
  });
  return exportedPlans.length > 0 ? exportedPlans : [...plans];
}

/** Returns the baselines of `project` that the file holds, the current one first. */
export function selectBaselinePlans(plans: readonly P6Plan[], project: P6Project): P6Plan[] {
  const otherPlans = plans.filter((plan) => plan.project !== project);
  const isCurrent = ({ key }: P6Plan): boolean => key === project.baselineProjectId;
  const copies = otherPlans.filter((plan) => plan.project.originalProjectId === project.id && !isCurrent(plan));
  return [...otherPlans.filter(isCurrent), ...(project.id === undefined ? [] : copies)];
}
