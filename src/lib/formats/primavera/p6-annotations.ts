import { decodeHTML } from 'entities/decode';

import { removeTime } from '../../calendar/epoch-day';
import { groupBy } from '../../collections';
import type { CustomField } from '../../model/types';
import { isActivitySubject } from './p6-keywords';
import type { P6Plan } from './p6-projects';
import { indexById, type P6File, type P6Record } from './p6-records';

export interface CustomValues {
  customFields: CustomField[];
  valuesByActivityId: Map<string | undefined, Record<string, string>>;
}

function formatUserFieldValue(value: P6Record<'userFieldValues'>): string | undefined {
  const date = value.start ?? value.finish;
  if (date !== undefined) return removeTime(date);
  return value.text ?? value.indicator ?? (value.decimal ?? value.integer ?? value.cost)?.toString();
}

/** Reads the activity codes and user-defined fields that the activities of `plan` have. */
export function readCustomValues(file: P6File, plan: P6Plan): CustomValues {
  const valuesByActivityId = new Map(plan.activities.map(({ id }) => [id, {} as Record<string, string>]));
  const fields = new Map<string, CustomField>();
  function addValue(activityId: string | undefined, id: string, name = '', text?: string): void {
    const values = valuesByActivityId.get(activityId);
    if (values === undefined || text === undefined) return;
    values[id] = text;
    if (!fields.has(id)) fields.set(id, { id, name, externalId: null });
  }

  const codeTypes = indexById(file.codeTypes);
  const codes = indexById(file.codes);
  for (const { activityId, typeId, codeId } of file.activityCodes) {
    const code = codes.get(codeId);
    addValue(activityId, `code-${typeId}`, codeTypes.get(typeId)?.name, code?.description ?? code?.value);
  }
  const fieldTypes = indexById(file.userFieldTypes.filter(({ subject }) => isActivitySubject(subject)));
  for (const value of file.userFieldValues) {
    const type = fieldTypes.get(value.typeId);
    if (type !== undefined) addValue(value.activityId, `field-${type.id}`, type.name, formatUserFieldValue(value));
  }
  return { customFields: [...fields.values()], valuesByActivityId };
}

const BODY_TAG = /<body\b[^<>]*>/i;
const LINE_BREAK_TAG = /<\/?(?:br|p|div|li|tr|h\d)\b[^<>]*>/gi;
const TAG = /<[!/a-z][^<>]*>/gi;

/** A note is an HTML document, a fragment or plain text. */
function convertHtmlToText(html: string): string {
  if (html.search(TAG) === -1) return html;
  const body = html.slice(Math.max(0, html.search(BODY_TAG)));
  const text = decodeHTML(body.replace(/\s+/g, ' ').replace(LINE_BREAK_TAG, '\n').replace(TAG, ''));
  const lines = text.split('\n').map((line) => line.trim());
  return lines.filter((line) => line !== '').join('\n');
}

/** Returns a function from the ID of an activity or WBS node to its `notes` as text, each under its topic. */
export function createNoteReader(
  file: P6File,
  notes: P6Record<'activityNotes'>[],
): (ownerId: string | undefined) => string | undefined {
  const topics = indexById(file.noteTopics);
  const noteGroups = groupBy(notes, ({ ownerId }) => ownerId);
  return (ownerId) =>
    noteGroups
      .get(ownerId)
      ?.map(({ topicId, html = '' }) => ({ topic: topics.get(topicId)?.name, text: convertHtmlToText(html) }))
      .filter(({ text }) => text !== '')
      .map(({ topic, text }) => (topic === undefined ? text : `${topic}\n${text}`))
      .join('\n\n');
}

const TRUE_FLAG = /^(?:Y|1|true)$/i;

/** Returns a function from the ID of an activity to its steps as a checklist. */
export function createStepReader({ steps }: P6File): (activityId: string | undefined) => string | undefined {
  const orderedSteps = [...steps].sort((first, second) => (first.sequence ?? 0) - (second.sequence ?? 0));
  const stepGroups = groupBy(orderedSteps, ({ activityId }) => activityId);
  return (activityId) => {
    const lines = stepGroups
      .get(activityId)
      ?.map(({ name = '', isCompleted = '' }) => `${TRUE_FLAG.test(isCompleted) ? '[x]' : '[ ]'} ${name}`);
    return lines && ['Steps', ...lines].join('\n');
  };
}
