// ISO 4217 minor digits, where they are not 2. Intl cannot supply them on every phone.
const CURRENCIES_BY_MINOR_DIGITS: [number, string[]][] = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ')],
  [3, 'BHD IQD JOD KWD LYD OMR TND'.split(' ')],
];

export function getMinorDigits(currency: string): number {
  return CURRENCIES_BY_MINOR_DIGITS.find(([, currencies]) => currencies.includes(currency))?.[0] ?? 2;
}

export function toMinorUnits(amount: number, currency: string): number {
  // Trimming to 15 significant digits first makes 1.005 round to 101, not to the 100 of its binary value.
  return Math.round(Number((amount * 10 ** getMinorDigits(currency)).toPrecision(15)));
}

export function toMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** getMinorDigits(currency);
}

// "$" and "¥" represent several currencies. The most common one shows the same symbol as the file.
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({ $: 'USD', '€': 'EUR', '£': 'GBP', '¥': 'JPY', R$: 'BRL', '₹': 'INR' }),
);

/** Returns the ISO 4217 code for a file's currency `symbol`, which can itself be a code; undefined when it is unknown. */
export function findCurrency(symbol = ''): string | undefined {
  const text = symbol.trim();
  return /^[A-Z]{3}$/.test(text) ? text : CURRENCIES_BY_SYMBOL.get(text);
}
