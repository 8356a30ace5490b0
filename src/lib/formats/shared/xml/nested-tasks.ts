import { mapInBatches, type Job } from '../../../jobs/job';
import { findCountViolation } from '../../../model/project-limits';
import type { ScheduledTask } from '../../../schedule/types';
import { refuseViolation } from '../unreadable-file-error';
import { buildElement, type XmlFields } from './build-xml';
import { decodeXml, parseXml } from './parse-xml';
import { getChild, getChildren, getText, TEXT_KEY, type XmlElement } from './xml-element';

// Planner and GanttProject both store the outline as `task` elements nested under `project/tasks`.

export interface NestedTask {
  element: XmlElement;
  outlineLevel: number;
  isSummary: boolean;
}

/** The attributes of `default-week`, from Sunday. */
export const WEEKDAY_ATTRIBUTES = ['@sun', '@mon', '@tue', '@wed', '@thu', '@fri', '@sat'];

const END_TAG = '</task>';
const DEFAULT_VALUES = [undefined, '0', 'false'];

/** Returns the ID that `attribute` holds, as a draft key. */
export function getKey(element: XmlElement, attribute = '@id'): string {
  return getText(element, attribute)?.trim() ?? '';
}

/** Both programs write a custom field on every task, with its default where nothing was entered. */
export function hasCustomValue(properties: XmlElement[]): boolean {
  return properties.some((property) => !DEFAULT_VALUES.includes(getText(property, '@value')));
}

function countElements(text: string, name: string): number {
  return text.match(new RegExp(`<${name}\\s`, 'g'))?.length ?? 0;
}

/** Returns the root element. A file with too many records is refused before it is parsed. */
export function* parseNestedDocument(bytes: Uint8Array, linkName: string, encoding?: string): Job<XmlElement> {
  const text = decodeXml(bytes, encoding);
  yield 0.1;
  refuseViolation(
    findCountViolation({
      taskCount: countElements(text, 'task'),
      dependencyCount: countElements(text, linkName),
      resourceCount: countElements(text, 'resource'),
    }),
  );
  yield 0.2;
  const root = parseXml(text);
  yield 1;
  return root;
}

/** Returns the tasks of `root` in outline order. */
export function listNestedTasks(root: XmlElement): NestedTask[] {
  const tasks: NestedTask[] = [];
  const pendingTasks: NestedTask[] = [];
  function pushChildren(parent: XmlElement | undefined, outlineLevel: number): void {
    for (const element of getChildren(parent, 'task').reverse()) {
      pendingTasks.push({ element, outlineLevel, isSummary: element.task !== undefined });
    }
  }
  pushChildren(getChild(root, 'tasks'), 1);
  for (let task = pendingTasks.pop(); task !== undefined; task = pendingTasks.pop()) {
    tasks.push(task);
    pushChildren(task.element, task.outlineLevel + 1);
  }
  return tasks;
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
      ? // The text makes the builder write an end tag, which moves behind the last descendant.
        buildElement('task', { ...getFields(node), [TEXT_KEY]: ' ' }).slice(0, -END_TAG.length)
      : buildElement('task', getFields(node)) + END_TAG.repeat(countEndingSummaries(node)),
  );
  return lines.join('\n');
}
