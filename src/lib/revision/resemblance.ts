import { memoizeByReference } from '../memoize';
import type { Project, Task } from '../model/types';
import { foldText } from '../text/fold-text';

/** Of the larger plan's names. */
const MIN_SHARED_FRACTION = 0.5;
/** Small plans share names such as "Design" and "Build" by chance. */
const MIN_SHARED_COUNT = 5;
const MIN_SHARED_COUNT_WITH_SAME_TITLE = 2;
/** Names that scheduling tools and testers give by default, such as "Task 12", "T3" and "B". */
const GENERIC_NAME = /^(new |sub ?|summary )?(task|activity|milestone|summary|phase|wbs|[a-z])?[\s\d._#-]*$/;

export function normalizeName(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}

/** An outline number at the start of a name, such as "3.2 ". */
const LEADING_NUMBER = /^\d+(\.\d+)*\.? /;
const WORD_SEPARATORS = /[\s,;:()/&_\-–—]+/;
/** Words compare by this many letters, so that "excavate" equals "excavation". */
const STEM_LENGTH = 6;

/** Returns the word stems of a normalized `name`. A word with a digit identifies something, so it is not shortened. */
export function listWordStems(name: string): string[] {
  const words = name.replace(LEADING_NUMBER, '').split(WORD_SEPARATORS);
  return words.filter((word) => word !== '').map((word) => (/\d/.test(word) ? word : word.slice(0, STEM_LENGTH)));
}

/** Returns whether one name is the other with words added or reordered. "Slab 3" and "Slab 4" are not similar. */
export function areStemsSimilar(first: readonly string[], second: readonly string[]): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  return shorter.length > 0 && shorter.every((stem) => longer.includes(stem));
}

/** By task index. */
export const getNormalizedNames = memoizeByReference((tasks: readonly Task[]): string[] =>
  tasks.map(({ name }) => normalizeName(name)),
);

const getDistinctiveNames = memoizeByReference(
  (tasks: readonly Task[]) => new Set(getNormalizedNames(tasks).filter((name) => !GENERIC_NAME.test(name))),
);

/** Returns false when plans of these sizes cannot satisfy `isLikelyRevision`, so that they need not be loaded. */
export function haveSimilarSize(firstTaskCount: number, secondTaskCount: number): boolean {
  return Math.min(firstTaskCount, secondTaskCount) >= MIN_SHARED_FRACTION * Math.max(firstTaskCount, secondTaskCount);
}

/** Compares names, because unrelated files from one tool have the same IDs. */
export function isLikelyRevision(local: Project, file: Project): boolean {
  if (local.originId === file.originId) return true;
  const [localNames, fileNames] = [local, file].map(({ tasks }) => getDistinctiveNames(tasks));
  const sharedCount = [...fileNames].filter((name) => localNames.has(name)).length;
  const minCount =
    normalizeName(local.name) === normalizeName(file.name) ? MIN_SHARED_COUNT_WITH_SAME_TITLE : MIN_SHARED_COUNT;
  return sharedCount >= Math.max(minCount, MIN_SHARED_FRACTION * Math.max(localNames.size, fileNames.size));
}
