import { getOutline } from '../../../model/outline';
import type { Assignment, Dependency, Project, Resource, Task } from '../../../model/types';
import { formatCount } from '../../../text/quantities';
import type { WarningText } from '../warning-collector';

export interface FeatureLoss extends WarningText {
  /** Names each task, resource or date that uses the feature. */
  findSubjects(project: Project): string[];
}

type SubjectFinder = FeatureLoss['findSubjects'];

export function findTasks(isAffected: (task: Task, project: Project) => boolean): SubjectFinder {
  return (project) => project.tasks.filter((task) => isAffected(task, project)).map(({ name }) => name);
}

export function findResources(isAffected: (resource: Resource, project: Project) => boolean): SubjectFinder {
  return (project) => project.resources.filter((resource) => isAffected(resource, project)).map(({ name }) => name);
}

function getTaskNames({ tasks }: Project, taskIds: string[]): string[] {
  const { indexById } = getOutline(tasks);
  return taskIds.map((id) => tasks[indexById.get(id)!].name);
}

/** Names the task of each affected assignment. */
export function findAssignedTasks(isAffected: (assignment: Assignment, project: Project) => boolean): SubjectFinder {
  return (project) => {
    const assignments = project.assignments.filter((assignment) => isAffected(assignment, project));
    const taskIds = assignments.map(({ taskId }) => taskId);
    return getTaskNames(project, taskIds);
  };
}

/** Names the successor of each affected dependency. */
export function findSuccessors(isAffected: (dependency: Dependency) => boolean): SubjectFinder {
  return (project) => {
    const taskIds = project.dependencies.filter(isAffected).map(({ successorId }) => successorId);
    return getTaskNames(project, taskIds);
  };
}

/** Describes a loss as "Leaves out 3 deadlines". */
export function describeOmission(singular: string, detail: string, findSubjects: SubjectFinder): FeatureLoss {
  return { getMessage: (count) => `Leaves out ${formatCount(count, singular)}`, detail, findSubjects };
}

/** Describes a loss as "Leaves out the actual dates of 3 tasks". */
export function describePartOmission(
  part: string,
  ownerSingular: string,
  detail: string,
  findSubjects: SubjectFinder,
): FeatureLoss {
  return { getMessage: (count) => `Leaves out ${part} of ${formatCount(count, ownerSingular)}`, detail, findSubjects };
}

/** Describes the loss of something that a project has at most one of. */
export function describeSetting(message: string, detail: string, isUsed: (project: Project) => boolean): FeatureLoss {
  return { getMessage: () => message, detail, findSubjects: (project) => (isUsed(project) ? [project.name] : []) };
}
