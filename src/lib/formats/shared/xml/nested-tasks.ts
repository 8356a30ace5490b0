import { BATCH_SIZE, mapInBatches, type Job } from '../../../jobs/job';
import { findCountViolation } from '../../../model/project-limits';
import type { ScheduledTask } from '../../../schedule/types';
import { refuseViolation } from '../unreadable-file-error';
import { buildElement, type XmlFields } from './build-xml';
import { createDamagedXmlError, decodeXml } from './parse-xml';
import { createTagScanner, mapRecords, splitRecords, type SplitDocument } from './split-records';
import { getText, TEXT_KEY, type XmlElement } from './xml-element';

// Planner and GanttProject both store the outline as `task` elements nested under `project/tasks`.

export interface NestedTask {
  /** Without the tasks inside it. */
  element: XmlElement;
  outlineLevel: number;
  isSummary: boolean;
}

export interface NestedDocument<Name extends string> extends SplitDocument<Name> {
  /** In outline order. */
  tasks: NestedTask[];
}

interface TaskMarkup extends Omit<NestedTask, 'element'> {
  markup: string;
}

/** The attributes of `default-week`, from Sunday. */
export const WEEKDAY_ATTRIBUTES = ['@sun', '@mon', '@tue', '@wed', '@thu', '@fri', '@sat'];

const END_TAG = '</task>';

/** Returns the ID that `attribute` holds, as a draft key. */
export function getKey(element: XmlElement, attribute = '@id'): string {
  return getText(element, attribute)?.trim() ?? '';
}

function countElements(text: string, name: string): number {
  return text.match(new RegExp(`<${name}\\s`, 'g'))?.length ?? 0;
}

/** Extracts each task from its parent, so that no call of the parser gets the whole outline. */
function* splitTasks(text: string): Job<{ tasks: TaskMarkup[]; remainingText: string }> {
  const findNextTag = createTagScanner(text, ['task']);
  const document: TaskMarkup = { markup: '', outlineLevel: 0, isSummary: false };
  const tasks: TaskMarkup[] = [];
  const openTasks = [document];
  let partIndex = 0;
  for (let tag = findNextTag(); tag !== null; tag = findNextTag()) {
    if (tag.kind !== 'end') {
      const parent = openTasks[openTasks.length - 1];
      parent.markup += text.slice(partIndex, tag.startIndex).trim();
      parent.isSummary = true;
      partIndex = tag.startIndex;
      const task = { markup: '', outlineLevel: openTasks.length, isSummary: false };
      tasks.push(task);
      openTasks.push(task);
      if (tasks.length % BATCH_SIZE === 0) yield;
    }
    if (tag.kind !== 'start') {
      if (openTasks.length === 1) throw createDamagedXmlError();
      openTasks.pop()!.markup += text.slice(partIndex, tag.endIndex);
      partIndex = tag.endIndex;
    }
  }
  if (openTasks.length > 1) throw createDamagedXmlError();
  return { tasks, remainingText: document.markup + text.slice(partIndex) };
}

/**
 * Parses the tasks and the root, and leaves the elements in `recordNames` unparsed, as `splitRecords` does. A file with
 * too many records is refused before it is parsed.
 */
export function* parseNestedDocument<Name extends string>(
  bytes: Uint8Array,
  { linkName, recordNames, encoding }: { linkName: string; recordNames: readonly Name[]; encoding?: string },
): Job<NestedDocument<Name>> {
  const text = yield* decodeXml(bytes, encoding);
  refuseViolation(
    findCountViolation({
      taskCount: countElements(text, 'task'),
      dependencyCount: countElements(text, linkName),
      resourceCount: countElements(text, 'resource'),
    }),
  );
  const { tasks, remainingText } = yield* splitTasks(text);
  const document = yield* splitRecords(remainingText, recordNames);
  return {
    ...document,
    tasks: yield* mapRecords(
      tasks.map(({ markup }) => markup),
      (element, index) => ({ element, outlineLevel: tasks[index].outlineLevel, isSummary: tasks[index].isSummary }),
    ),
  };
}

/** Returns how many summaries end with the task or milestone `leaf`. */
function countEndingSummaries(leaf: ScheduledTask): number {
  let count = 0;
  for (let node = leaf; node.parent?.children[node.parent.children.length - 1] === node; node = node.parent) count++;
  return count;
}

/** Returns the markup of the outline, built one task at a time, for `buildXmlDocument` to place in `project.tasks`. */
export function* buildNestedTasks(
  nodes: readonly ScheduledTask[],
  getFields: (node: ScheduledTask) => XmlFields,
): Job<string> {
  const lines = yield* mapInBatches(nodes, (node) =>
    node.isSummary
      ? // The text makes the builder write an end tag, which is moved after the last descendant.
        buildElement('task', { ...getFields(node), [TEXT_KEY]: ' ' }).slice(0, -END_TAG.length)
      : buildElement('task', getFields(node)) + END_TAG.repeat(countEndingSummaries(node)),
  );
  return lines.join('\n');
}
