import type { PaperName } from '../print/print-layout';

const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** Returns the paper that is usual in the region of the BCP 47 `languageTag`. */
export function getDefaultPaper(languageTag: string): PaperName {
  return languageTag.split('-').some((subtag) => LETTER_REGIONS.includes(subtag)) ? 'Letter' : 'A4';
}
