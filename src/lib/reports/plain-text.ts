import { removeControlCharacters } from '../formats/shared/text-codec';
import { collapseWhitespace } from '../gantt/fit-text';

/** These reverse or reorder the text after them, up to the end of its line. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** Returns `text` as one line, so that a name cannot add lines to a message or a calendar file. */
export function toPlainLine(text: string): string {
  return removeControlCharacters(collapseWhitespace(text)).replace(DIRECTION_CONTROLS, '');
}

/** Joins the lines of each paragraph, with a blank line between paragraphs. */
export function joinParagraphs(paragraphs: readonly (readonly string[])[]): string {
  return paragraphs.map((lines) => lines.map(toPlainLine).join('\n')).join('\n\n');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null)[]): string {
  return parts.filter((part) => part !== null && part !== '').join(' · ');
}
