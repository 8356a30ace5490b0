import { addToGroup } from '../collections';
import { getOutline, NO_PARENT } from '../model/outline';
import type { Project, Task } from '../model/types';
import { areStemsSimilar, getNormalizedNames, listWordStems } from './resemblance';

export const UNMATCHED = -1;
/** Names compare pair by pair, so larger groups are skipped. */
const MAX_NAME_PAIR_COUNT = 2500;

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

/**
 * Which of the unmatched tasks with one key are paired: a single task of each plan, those in outline order (only when
 * both plans have as many, or always), or those whose names are similar to each other and to no third.
 */
type PairingRule = 'single' | 'equal-counts' | 'in-order' | 'similar-names';

interface IndexPair {
  localIndex: number;
  fileIndex: number;
}

export interface TaskMatcher {
  local: MatchSide;
  file: MatchSide;
  /** Matches the unmatched tasks that have the same key, and returns the number of new matches. */
  matchByKey(getKey: KeyGetter, pairingRule?: PairingRule): number;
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

  function pairSimilarNames(localIndexes: number[], fileIndexes: number[]): IndexPair[] {
    if (localIndexes.length * fileIndexes.length > MAX_NAME_PAIR_COUNT) return [];
    const fileStems = fileIndexes.map((fileIndex) => listWordStems(file.names[fileIndex]));
    const pairs = localIndexes.flatMap((localIndex) => {
      const stems = listWordStems(local.names[localIndex]);
      return fileIndexes
        .filter((_fileIndex, position) => areStemsSimilar(stems, fileStems[position]))
        .map((fileIndex) => ({ localIndex, fileIndex }));
    });
    return pairs.filter(
      (pair) =>
        !pairs.some(
          (other) => other !== pair && (other.localIndex === pair.localIndex || other.fileIndex === pair.fileIndex),
        ),
    );
  }

  function pairTasks(localIndexes: number[], fileIndexes: number[], rule: PairingRule): IndexPair[] {
    if (rule === 'similar-names') return pairSimilarNames(localIndexes, fileIndexes);
    if (rule !== 'in-order' && localIndexes.length !== fileIndexes.length) return [];
    if (rule === 'single' && fileIndexes.length > 1) return [];
    return localIndexes
      .slice(0, fileIndexes.length)
      .map((localIndex, position) => ({ localIndex, fileIndex: fileIndexes[position] }));
  }

  function matchByKey(getKey: KeyGetter, pairingRule: PairingRule = 'single'): number {
    const localGroups = groupUnmatchedTasks(local, getKey);
    if (localGroups.size === 0) return 0;
    let matchCount = 0;
    groupUnmatchedTasks(file, getKey).forEach((fileIndexes, key) => {
      const localIndexes = localGroups.get(key);
      if (localIndexes === undefined) return;
      pairTasks(localIndexes, fileIndexes, pairingRule).forEach(({ localIndex, fileIndex }) => {
        if (!canMatch(localProject.tasks[localIndex], fileProject.tasks[fileIndex])) return;
        local.matchIndexes[localIndex] = fileIndex;
        file.matchIndexes[fileIndex] = localIndex;
        matchCount++;
      });
    });
    return matchCount;
  }

  return { local, file, matchByKey };
}
