import { isEmptyValue } from '../terms/keywords';

/** One item of a cell such as `Ann[50%]; Concrete[12 m³]; "Smith, J."`. */
export interface ResourceListItem {
  name: string;
  /** The text in brackets. */
  amount?: string;
}

// Stands in for a missing label, because a bare number in brackets means units of work.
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
    SPECIAL_CHARACTERS.test(name) || isEmptyValue(name) ? quoteListText(name) : name;
  return items.map(({ name, amount }) => formatName(name) + (amount === undefined ? '' : `[${amount}]`)).join('; ');
}

/** Items are separated by semicolons or line breaks, and when `isCommaSeparated` by commas too. */
export function parseResourceList(text: string, isCommaSeparated: boolean): ResourceListItem[] {
  const items = (text.match(isCommaSeparated ? COMMA_ITEMS : SEMICOLON_ITEMS) ?? []).map((item) => item.trim());
  return items
    .filter((item) => item !== '')
    .map((item) => {
      const match = NAME_AND_AMOUNT.exec(item);
      return { name: unquoteListText(match?.[1].trim() ?? item), amount: match?.[2].trim() };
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
