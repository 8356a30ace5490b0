/** One item of a cell such as `Ann[50%]; Concrete[12 m³]; "Smith, J."`. */
export interface ResourceListItem {
  name: string;
  /** The text in brackets. */
  amount?: string;
}

const SPECIAL_CHARACTERS = /[,;"[\]\r\n]/;
const QUOTED_TEXT = /^"([^]*)"$/;
// A doubled quote is two adjacent quoted runs. The bounds keep unbalanced brackets from costing quadratic time.
const SEMICOLON_ITEMS = /(?:"[^"]{0,300}"|\[[^\]"]{0,300}\]|[^;\r\n])+/g;
const COMMA_ITEMS = /(?:"[^"]{0,300}"|\[[^\]"]{0,300}\]|[^,;\r\n])+/g;
const NAME_AND_AMOUNT = /^((?:"[^"]*")+|[^[]+)\s*\[([^]*)\]$/;

export function quoteListText(text: string): string {
  return SPECIAL_CHARACTERS.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

export function unquoteListText(text: string): string {
  return QUOTED_TEXT.exec(text)?.[1].replace(/""/g, '"') ?? text;
}

export function formatResourceList(items: ResourceListItem[]): string {
  return items.map(({ name, amount }) => quoteListText(name) + (amount === undefined ? '' : `[${amount}]`)).join('; ');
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
