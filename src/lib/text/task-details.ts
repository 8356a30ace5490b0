import { LIMITS } from '../model/limits';
import type { Project } from '../model/types';
import { foldText } from './fold-text';
import { getDurationStyle, parseTimeSpan } from './parse-duration';
import { parseMoney, type DecimalSeparator } from './parse-number';

/** A value typed after a task's name. `text` is the characters that it was parsed from. */
export type TaskDetail = { text: string } & (
  | { kind: 'duration'; days: number; isElapsed: boolean }
  /** `amount` is in minor units. */
  | { kind: 'price'; amount: number }
  | { kind: 'resource'; name: string; isNew: boolean }
);

export interface DetailStyle {
  decimalSeparator?: DecimalSeparator;
  /** How the locale writes the project's currency, such as "US$". Its ISO code is always recognized. */
  currencySymbol?: string;
}

interface DetailMatch {
  detail: TaskDetail;
  textBefore: string;
  /** Words of the task's name that follow the detail. */
  textAfter: string;
}

export interface DetailFinder {
  /** A row copied from a spreadsheet has its duration in a cell of its own, where a bare number means days. */
  parseDurationCell(text: string): TaskDetail | null;
  /** Returns the detail at the end of `text`, whose words are separated by single spaces. The first word is never one. */
  findLastDetail(text: string): DetailMatch | null;
}

// Only days, hours and weeks count: the "5m" of "Lay pipe 5m" and the "3" of "Level 3" belong to the name.
const COUNT = / (?:\d*[.,])?\d+ ?/.source;
const [WEEKS, DAYS, HOURS] = ['w|wks?|weeks?', 'd|days?', 'h|hrs?|hours?'];
// Case-sensitive and in descending units, so that "60W 2h" and "3d 2d" each end in a single term.
const COMPOUND_DURATION = new RegExp(`(?:${COUNT}(?:${WEEKS}))?(?:${COUNT}(?:${DAYS}))?(?:${COUNT}(?:${HOURS}))?$`);
const SINGLE_DURATION = new RegExp(`${COUNT}(?:e|elapsed |calendar )?(?:${WEEKS}|${DAYS}|${HOURS})$`, 'i');
const AMOUNT = /\d+(?:[.,'’]\d+)*/.source;
const CURRENCY_SIGN = /[$¢-¥\u20a0-\u20bf]/.source;
const FOREIGN_AMOUNT = new RegExp(` (?:[A-Z]*${CURRENCY_SIGN} ?${AMOUNT}|${AMOUNT} ?${CURRENCY_SIGN})$`);
// A currency sign ends no name: it belongs to an amount that was not parsed as a price.
const MENTION = / @[^\s\d@][^@$¢-¥\u20a0-\u20bf]*$/;
const REGEXP_SYNTAX = /[$.()]/g;
const COUNTRY_PREFIX = /^[A-Z]+(?=[$¥£])/;

/** An amount in another currency is not a price, since the project has no exchange rates. */
function createPricePattern(currency: string, currencySymbol = currency): RegExp {
  const symbols = [currency, currencySymbol, currencySymbol.replace(COUNTRY_PREFIX, '')];
  const symbol = `(?:${symbols.map((text) => text.replace(REGEXP_SYNTAX, '\\$&')).join('|')})`;
  return new RegExp(` (?:${symbol} ?(${AMOUNT})|(\\d{1,3}(?: \\d{3})+(?:[.,]\\d+)?|${AMOUNT}) ?${symbol})$`);
}

/** Returns the resource name that equals `text`, or the only one whose first words do. */
function findResourceName({ resources }: Project, text: string): string | undefined {
  const foldedText = foldText(text);
  const candidates = resources.filter(({ name }) => `${foldText(name)} `.startsWith(`${foldedText} `));
  const equalResource = candidates.find(({ name }) => foldText(name) === foldedText);
  return (equalResource ?? (candidates.length === 1 ? candidates[0] : undefined))?.name;
}

/** A mention runs to the end of `text`, unless it is a known resource followed by a word in lower case. */
function findMention(project: Project, text: string): DetailMatch | null {
  const match = MENTION.exec(text);
  if (match === null) return null;
  const mention = match[0].slice(' @'.length);
  const createMatch = (typedName: string, knownName: string | undefined): DetailMatch => ({
    detail: { kind: 'resource', text: `@${typedName}`, name: knownName ?? typedName, isNew: knownName === undefined },
    textBefore: text.slice(0, match.index),
    textAfter: mention.slice(typedName.length + 1),
  });
  const maxEndIndex = Math.min(mention.length, LIMITS.nameLength);
  for (let endIndex = maxEndIndex; endIndex > 0; endIndex = mention.lastIndexOf(' ', endIndex - 1)) {
    const nextLetter = mention.charAt(endIndex + 1);
    if (endIndex < mention.length && nextLetter === nextLetter.toUpperCase()) continue;
    const knownName = findResourceName(project, mention.slice(0, endIndex));
    if (knownName !== undefined) return createMatch(mention.slice(0, endIndex), knownName);
  }
  return createMatch(mention, undefined);
}

export function createDetailFinder(project: Project, { decimalSeparator, currencySymbol }: DetailStyle): DetailFinder {
  const durationStyle = { ...getDurationStyle(project), decimalSeparator };
  const pricePattern = createPricePattern(project.currency, currencySymbol);

  function parseDuration(text: string): TaskDetail | null {
    const span = parseTimeSpan(text, durationStyle);
    if (span === null || span.unit === 'percent') return null;
    return { kind: 'duration', text, days: span.value, isElapsed: span.unit === 'elapsed-days' };
  }

  function findDuration(text: string): TaskDetail | null {
    const durationText = COMPOUND_DURATION.exec(text)?.[0] || SINGLE_DURATION.exec(text)?.[0];
    return durationText === undefined ? null : parseDuration(durationText.trim());
  }

  function findPrice(text: string): TaskDetail | null {
    const match = pricePattern.exec(text);
    if (match === null) return null;
    const amount = parseMoney(match[1] ?? match[2], project.currency, decimalSeparator);
    return amount === null ? null : { kind: 'price', text: match[0].trim(), amount };
  }

  function findTrailingDetail(text: string): DetailMatch | null {
    const detail = findPrice(text) ?? findDuration(text);
    if (detail === null) return findMention(project, text);
    return { detail, textBefore: text.slice(0, -detail.text.length - 1), textAfter: '' };
  }

  /** An amount in another currency stays in the name, and does not hide the details before it. */
  function findDetailBeforeForeignAmount(text: string): DetailMatch | null {
    const amountMatch = FOREIGN_AMOUNT.exec(text);
    if (amountMatch === null) return null;
    const match = findTrailingDetail(text.slice(0, amountMatch.index));
    return match && { ...match, textAfter: (match.textAfter + amountMatch[0]).trim() };
  }

  return {
    parseDurationCell: parseDuration,
    findLastDetail: (text) => findTrailingDetail(text) ?? findDetailBeforeForeignAmount(text),
  };
}
