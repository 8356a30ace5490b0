import { addToGroup } from '../collections';
import { getOutline, NO_PARENT } from '../model/outline';
import type { Project, Task } from '../model/types';
import { getNormalizedNames } from './resemblance';

export const UNMATCHED = -1;

/** One of the two plans, during matching. */
export interface MatchSide {
  project: Project;
  names: string[];
  parentIndexes: number[];
  /** By task index, the index of its match in the other plan. */
  matchIndexes: number[];
  /** Returns a value that is equal for the two tasks of a match, and "?" for an unmatched task. */
  getMatchKey(taskIndex: number): string;
}

/** Returns null for a task that the key does not apply to. */
export type KeyGetter = (side: MatchSide, taskIndex: number) => string | null;

/** What to do when several unmatched tasks have one key: skip them, or pair them in outline order. */
type DuplicateRule = 'skip' | 'pair-equal-counts' | 'pair';

export interface TaskMatcher {
  local: MatchSide;
  file: MatchSide;
  addMatch(localIndex: number, fileIndex: number): void;
  /** Matches the unmatched tasks that have the same key, and returns the number of new matches. */
  matchByKey(getKey: KeyGetter, duplicateRule?: DuplicateRule): number;
}

/** A summary cannot hold progress, so a task with progress does not match one. */
export function canMatch(localTask: Task, fileTask: Task): boolean {
  return localTask.actualStart === null || fileTask.type !== 'summary';
}

function createSide(project: Project, isLocal: boolean): MatchSide {
  const matchIndexes = new Array<number>(project.tasks.length).fill(UNMATCHED);
  return {
    project,
    names: getNormalizedNames(project.tasks),
    parentIndexes: getOutline(project.tasks).parentIndexes,
    matchIndexes,
    getMatchKey(taskIndex) {
      if (taskIndex === NO_PARENT || taskIndex === matchIndexes.length) return 'none';
      if (matchIndexes[taskIndex] === UNMATCHED) return '?';
      return String(isLocal ? taskIndex : matchIndexes[taskIndex]);
    },
  };
}

export function groupUnmatchedTasks(side: MatchSide, getKey: KeyGetter): Map<string, number[]> {
  const indexesByKey = new Map<string, number[]>();
  for (let index = 0; index < side.matchIndexes.length; index++) {
    const key = side.matchIndexes[index] === UNMATCHED ? getKey(side, index) : null;
    if (key !== null) addToGroup(indexesByKey, key, index);
  }
  return indexesByKey;
}

export function createTaskMatcher(localProject: Project, fileProject: Project): TaskMatcher {
  const local = createSide(localProject, true);
  const file = createSide(fileProject, false);

  function addMatch(localIndex: number, fileIndex: number): void {
    local.matchIndexes[localIndex] = fileIndex;
    file.matchIndexes[fileIndex] = localIndex;
  }

  function matchByKey(getKey: KeyGetter, duplicateRule: DuplicateRule = 'skip'): number {
    const localGroups = groupUnmatchedTasks(local, getKey);
    if (localGroups.size === 0) return 0;
    let matchCount = 0;
    groupUnmatchedTasks(file, getKey).forEach((fileIndexes, key) => {
      const localIndexes = localGroups.get(key) ?? [];
      if (duplicateRule !== 'pair' && localIndexes.length !== fileIndexes.length) return;
      if (duplicateRule === 'skip' && fileIndexes.length > 1) return;
      for (let position = 0; position < Math.min(localIndexes.length, fileIndexes.length); position++) {
        if (!canMatch(localProject.tasks[localIndexes[position]], fileProject.tasks[fileIndexes[position]])) continue;
        addMatch(localIndexes[position], fileIndexes[position]);
        matchCount++;
      }
    });
    return matchCount;
  }

  return { local, file, addMatch, matchByKey };
}
