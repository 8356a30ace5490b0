// "$" and "¥" represent several currencies. The most common one shows the same symbol as the file.
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({ $: 'USD', '€': 'EUR', '£': 'GBP', '¥': 'JPY', R$: 'BRL', '₹': 'INR' }),
);

/** Returns the ISO 4217 code for a file's currency `symbol`, which can itself be a code; undefined when it is unknown. */
export function findCurrency(symbol = ''): string | undefined {
  const text = symbol.trim();
  return /^[A-Z]{3}$/.test(text) ? text : CURRENCIES_BY_SYMBOL.get(text);
}
