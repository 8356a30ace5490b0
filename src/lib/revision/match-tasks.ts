import { removeTime } from '../calendar/epoch-day';
import { listDuplicates } from '../collections';
import type { Job } from '../jobs/job';
import { memoizeByReference } from '../memoize';
import { getAncestorIndexes, getOutline } from '../model/outline';
import type { Project } from '../model/types';
import { getGraph } from '../schedule/graph';
import {
  createTaskMatcher,
  groupUnmatchedTasks,
  UNMATCHED,
  type KeyGetter,
  type MatchSide,
  type TaskMatcher,
} from './task-matcher';

/** The ID of the local task that each task of a file is, by the file's task ID. A new task has no entry. */
export type TaskMatches = ReadonlyMap<string, string>;

/** Each round can use the matches of the one before it as context. */
const MAX_ROUND_COUNT = 8;
const MIN_AGREEMENT_FRACTION = 0.5;
const MAX_CONTRADICTION_FRACTION = 0.01;

const getName: KeyGetter = ({ names }, index) => names[index];

/**
 * Returns whether `getIdentifier` is the same for a task in both plans. It is not when the names of most pairs
 * differ, as in unrelated files, or when names have moved to other identifiers, as with row numbers. Call it before
 * any task is matched.
 */
function isStableIdentifier({ local, file }: TaskMatcher, getIdentifier: KeyGetter): boolean {
  const localGroups = groupUnmatchedTasks(local, getIdentifier);
  if (localGroups.size === 0) return false;
  const [localNames, fileNames] = [local, file].map(({ names }) => new Set(names));
  const counts = { pair: 0, agreement: 0, contradiction: 0 };
  groupUnmatchedTasks(file, getIdentifier).forEach(([fileIndex], identifier) => {
    const localIndex = localGroups.get(identifier)?.[0];
    if (localIndex === undefined) return;
    const [localName, fileName] = [local.names[localIndex], file.names[fileIndex]];
    counts.pair++;
    if (localName === fileName) counts.agreement++;
    else if (localNames.has(fileName) || fileNames.has(localName)) counts.contradiction++;
  });
  return (
    counts.agreement >= MIN_AGREEMENT_FRACTION * counts.pair &&
    counts.contradiction <= MAX_CONTRADICTION_FRACTION * counts.pair
  );
}

function combineKeys(...getters: KeyGetter[]): KeyGetter {
  return (side, index) => {
    let combinedKey = '';
    for (const getKey of getters) {
      const key = getKey(side, index);
      if (key === null) return null;
      combinedKey += `${key}\n`;
    }
    return combinedKey;
  };
}

function getKnownKey(side: MatchSide, index: number): string | null {
  const key = side.getMatchKey(index);
  return key === '?' ? null : key;
}

function getLinks(side: MatchSide, index: number): string | null {
  const { incomingLinks, outgoingLinks } = getGraph(side.project);
  const keys = [
    ...incomingLinks[index].flatMap(({ predecessorIndex }) => getKnownKey(side, predecessorIndex)?.concat('>') ?? []),
    ...outgoingLinks[index].flatMap(({ successorIndex }) => getKnownKey(side, successorIndex)?.concat('<') ?? []),
  ];
  return keys.length === 0 ? null : keys.sort().join(' ');
}

/** `getLinks`, for a task with a matched predecessor and a matched successor. */
function getTwoSidedLinks(side: MatchSide, index: number): string | null {
  const links = getLinks(side, index);
  return links !== null && links.includes('>') && links.includes('<') ? links : null;
}

/** Identifies a summary by its children, when all have a match. */
function getChildren(side: MatchSide, index: number): string | null {
  const { subtreeEndIndexes } = getOutline(side.project.tasks);
  const keys: string[] = [];
  for (let child = index + 1; child < subtreeEndIndexes[index]; child = subtreeEndIndexes[child]) {
    if (side.matchIndexes[child] === UNMATCHED) return null;
    keys.push(side.getMatchKey(child));
  }
  return keys.length === 0 ? null : keys.sort().join(' ');
}

/** Identifies a summary by the first of its children that has a match. */
function getFirstMatchedChild(side: MatchSide, index: number): string | null {
  const { subtreeEndIndexes } = getOutline(side.project.tasks);
  for (let child = index + 1; child < subtreeEndIndexes[index]; child = subtreeEndIndexes[child]) {
    if (side.matchIndexes[child] !== UNMATCHED) return side.getMatchKey(child);
  }
  return null;
}

const getPath: KeyGetter = ({ project, names }, index) =>
  [index, ...getAncestorIndexes(getOutline(project.tasks), index)].map((ancestor) => names[ancestor]).join('\n');
const getParent: KeyGetter = (side, index) => getKnownKey(side, side.parentIndexes[index]);
const getPrevious: KeyGetter = (side, index) => getKnownKey(side, index - 1);
const getNext: KeyGetter = (side, index) => getKnownKey(side, index + 1);
const getDuration: KeyGetter = ({ project }, index) =>
  `${project.tasks[index].type} ${project.tasks[index].durationDays}`;
const getActualStart: KeyGetter = ({ project }, index) => {
  const { actualStart } = project.tasks[index];
  return actualStart && removeTime(actualStart);
};
const getRepeatedNames = memoizeByReference((names: string[]) => new Set(listDuplicates(names, (name) => name)));
/** A name that several tasks have, such as "Paint" on each floor, usually comes with one duration. */
const getDurationOfUniqueName: KeyGetter = (side, index) =>
  getRepeatedNames(side.names).has(side.names[index]) ? null : getDuration(side, index);
const getSiblingName = combineKeys(getParent, getName);

/** For tasks that share a name, the strictest first. */
const SAME_NAME_KEYS = [
  combineKeys(getSiblingName, getLinks),
  combineKeys(getSiblingName, getDuration, getPrevious),
  combineKeys(getSiblingName, getDuration, getNext),
  combineKeys(getSiblingName, getDuration),
];

/** For renamed tasks. Each needs two kinds of evidence, so that a new task does not take a removed one's progress. */
const RENAME_KEYS = [
  combineKeys(getParent, getFirstMatchedChild),
  combineKeys(getParent, getDuration, getLinks),
  combineKeys(getParent, getLinks, getPrevious, getNext),
  combineKeys(getParent, getDuration, getPrevious, getNext),
];

/** For tasks that are renamed and in another position. */
const MOVE_KEYS = [
  getChildren,
  combineKeys(getDuration, getTwoSidedLinks),
  combineKeys(getDuration, getActualStart, getLinks),
];

/** A similar name is one kind of evidence, and each of these is the second. */
const SIMILAR_NAME_KEYS = [getLinks, getActualStart, getDurationOfUniqueName];

/**
 * Matches renamed tasks by `getIdentifier`. A tool can give the number of a removed last task to a new one, so a number
 * above every matched one needs the same position or links too.
 */
function matchRenamedByIdentifier({ local, matchByKey }: TaskMatcher, getIdentifier: KeyGetter): void {
  const maxMatchedNumber = local.matchIndexes.reduce(
    (max, fileIndex, index) =>
      fileIndex === UNMATCHED ? max : Math.max(max, Number(getIdentifier(local, index)) || 0),
    0,
  );
  matchByKey((side, index) =>
    Number(getIdentifier(side, index)) > maxMatchedNumber ? null : getIdentifier(side, index),
  );
  for (const getEvidence of [getPrevious, getLinks]) matchByKey(combineKeys(getIdentifier, getEvidence));
}

function* matchByPosition({ matchByKey }: TaskMatcher): Job<void> {
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    let matchCount = matchByKey(getSiblingName, 'equal-counts');
    for (const getKey of SAME_NAME_KEYS) matchCount += matchByKey(getKey);
    yield;
    if (matchCount === 0) matchCount = matchByKey(getSiblingName, 'in-order') || matchByKey(getName);
    if (matchCount === 0) for (const getKey of RENAME_KEYS) matchCount += matchByKey(getKey);
    if (matchCount === 0) {
      for (const getKey of SIMILAR_NAME_KEYS) matchCount += matchByKey(getKey, 'similar-names');
      for (const getKey of MOVE_KEYS) matchCount += matchByKey(getKey);
    }
    if (matchCount === 0) return;
  }
  matchByKey(getSiblingName, 'in-order');
}

/** Matches by external ID, then by code, then by name and position. Copies of one plan match by task ID. */
export function* matchTasks(local: Project, file: Project): Job<TaskMatches> {
  const matcher = createTaskMatcher(local, file);
  const { matchByKey } = matcher;
  yield;
  const identifiers = (['externalId', 'code'] as const)
    .map(
      (field): KeyGetter =>
        ({ project }, index) =>
          project.tasks[index][field],
    )
    .filter((getIdentifier) => isStableIdentifier(matcher, getIdentifier));
  yield;
  if (local.originId === file.originId) matchByKey(({ project }, index) => project.tasks[index].id);
  for (const getIdentifier of identifiers) matchByKey(combineKeys(getIdentifier, getName));
  yield;
  matchByKey(getName);
  for (const getIdentifier of identifiers) matchRenamedByIdentifier(matcher, getIdentifier);
  matchByKey(getPath, 'equal-counts');
  yield;
  yield* matchByPosition(matcher);

  const matches = new Map<string, string>();
  matcher.file.matchIndexes.forEach((localIndex, fileIndex) => {
    if (localIndex !== UNMATCHED) matches.set(file.tasks[fileIndex].id, local.tasks[localIndex].id);
  });
  return matches;
}

/** Matches `fileTaskId` to `localTaskId`, or to nothing. Any other match of either task ends. */
export function changeMatch(matches: TaskMatches, fileTaskId: string, localTaskId: string | null): TaskMatches {
  const others = [...matches].filter(([fileId, localId]) => fileId !== fileTaskId && localId !== localTaskId);
  return new Map(localTaskId === null ? others : [...others, [fileTaskId, localTaskId]]);
}
