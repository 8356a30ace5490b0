import { currencySchema } from '../model/value-schemas';
import { foldText } from '../text/fold-text';

// Hermes has no Intl.DisplayNames.
const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  ARS: 'Argentine peso',
  AUD: 'Australian dollar',
  BHD: 'Bahraini dinar',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  COP: 'Colombian peso',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  EGP: 'Egyptian pound',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  INR: 'Indian rupee',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  JPY: 'Japanese yen',
  KES: 'Kenyan shilling',
  KWD: 'Kuwaiti dinar',
  MYR: 'Malaysian ringgit',
  MXN: 'Mexican peso',
  TWD: 'New Taiwan dollar',
  NZD: 'New Zealand dollar',
  NGN: 'Nigerian naira',
  NOK: 'Norwegian krone',
  PKR: 'Pakistani rupee',
  PHP: 'Philippine peso',
  PLN: 'Polish złoty',
  QAR: 'Qatari riyal',
  RON: 'Romanian leu',
  RUB: 'Russian rouble',
  SAR: 'Saudi riyal',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  AED: 'UAE dirham',
  UAH: 'Ukrainian hryvnia',
  VND: 'Vietnamese dong',
};

export function getCurrencyName(code: string): string {
  return CURRENCY_NAMES[code] ?? 'Other currency';
}

/** Returns the codes that match `query`, with `currentCode` first. Any three letters are offered as a code, last. */
export function searchCurrencies(query: string, currentCode: string): string[] {
  const foldedQuery = foldText(query.trim());
  const typedCode = query.trim().toUpperCase();
  const matches = [currentCode, ...Object.keys(CURRENCY_NAMES)].filter((code) =>
    foldText(`${code} ${getCurrencyName(code)}`).includes(foldedQuery),
  );
  return [...new Set(currencySchema.safeParse(typedCode).success ? [...matches, typedCode] : matches)];
}
