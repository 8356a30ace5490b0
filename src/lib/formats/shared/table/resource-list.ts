import { isEmptyValue } from '../terms/keywords';
import type { TableGuesses } from './table-guesses';

/** One item of a cell such as `Ann[50%]; Concrete[12 m³]; "Smith, J."`. */
export interface ResourceListItem {
  name: string;
  /** The text in brackets. */
  amount?: string;
}

export type NameSeparators = Required<Pick<TableGuesses, 'splitsAtCommas' | 'splitsAtConjunctions'>>;

// "R&D" and "A/V" are single names.
const CONJUNCTION = /\s(?:&|\+|\/|and|und|et)\s|(?<=[^\s/]{2})\/(?=[^\s/]{2})|、/;
// The fallback for a missing label, because a bare number in brackets means units of work.
const DEFAULT_LABEL = 'units';
const PLAIN_LABEL = /^[a-z][^,;"[\]\r\n]*$/i;
const QUANTITY_AND_LABEL = /^([\d.,]+)\s*([^\d.,%$€£\s][^]*)$/;
const SPECIAL_CHARACTERS = /[,;"[\]\r\n]/;
const QUOTED_TEXT = /^"([^]*)"$/;
// A doubled quote is two adjacent quoted runs. The bounds keep unbalanced brackets from costing quadratic time.
const SEMICOLON_ITEMS = /(?:"[^"]{0,300}"|\[[^\]"]{0,300}\]|[^;\r\n])+/g;
const COMMA_ITEMS = /(?:"[^"]{0,300}"|\[[^\]"]{0,300}\]|[^,;\r\n])+/g;
const NAME_AND_AMOUNT = /^((?:"[^"]*")+ ?|[^[]+)\[([^]*)\]$/;

function quoteListText(text: string): string {
  return `"${text.replace(/"/g, '""')}"`;
}

function unquoteListText(text: string): string {
  return QUOTED_TEXT.exec(text)?.[1].replace(/""/g, '"') ?? text;
}

export function formatResourceList(items: ResourceListItem[]): string {
  const formatName = (name: string): string =>
    SPECIAL_CHARACTERS.test(name) || CONJUNCTION.test(name) || isEmptyValue(name) ? quoteListText(name) : name;
  return items.map(({ name, amount }) => formatName(name) + (amount === undefined ? '' : `[${amount}]`)).join('; ');
}

export function splitAtConjunctions(name: string): string[] {
  return name
    .split(CONJUNCTION)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

/** Items are separated by semicolons, line breaks and `separators`. A quoted name is never split. */
export function parseResourceList(text: string, separators: NameSeparators): ResourceListItem[] {
  const items = (text.match(separators.splitsAtCommas ? COMMA_ITEMS : SEMICOLON_ITEMS) ?? []).map((item) =>
    item.trim(),
  );
  return items
    .filter((item) => item !== '')
    .flatMap((item) => {
      const match = NAME_AND_AMOUNT.exec(item);
      const nameText = match?.[1].trim() ?? item;
      const names =
        separators.splitsAtConjunctions && !QUOTED_TEXT.test(nameText)
          ? splitAtConjunctions(nameText)
          : [unquoteListText(nameText)];
      return names.map((name) => ({ name, amount: match?.[2].trim() }));
    });
}

/** Returns the amount of a material, such as "12 kg". */
export function formatMaterialAmount(quantity: number, label: string | null): string {
  if (label === null) return `${quantity} ${DEFAULT_LABEL}`;
  return `${quantity} ${PLAIN_LABEL.test(label) && label !== DEFAULT_LABEL ? label : quoteListText(label)}`;
}

/** Reverses `formatMaterialAmount`. Returns null for an amount of work or money. */
export function splitMaterialAmount(text: string): { quantityText: string; label?: string } | null {
  const match = QUANTITY_AND_LABEL.exec(text);
  return match && { quantityText: match[1], label: match[2] === DEFAULT_LABEL ? undefined : unquoteListText(match[2]) };
}
