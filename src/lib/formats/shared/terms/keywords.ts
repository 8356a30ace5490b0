import type { ConstraintType, DependencyType } from '../../../model/types';
import { createTermLookup } from '../../../text/term-index';

// Each list runs through English, German, French, Spanish, Portuguese and Italian.

export const parseDependencyType = createTermLookup<DependencyType>([
  ['FS', 'FS, EA, FD, FC, TI, FI'],
  ['SS', 'SS, AA, DD, CC, II'],
  ['FF', 'FF, EE, TT'],
  ['SF', 'SF, AE, DF, CF, IT, IF'],
]);

export const parseConstraintType = createTermLookup<ConstraintType>([
  [
    'ASAP',
    `ASAP, As soon as possible, So früh wie möglich, Dès que possible, Lo antes posible, O mais breve possível,
    Appena possibile, Il più presto possibile`,
  ],
  [
    'ALAP',
    `ALAP, As late as possible, So spät wie möglich, Le plus tard possible, Lo más tarde posible, O mais tarde possível,
    Più tardi possibile, Il più tardi possibile`,
  ],
  [
    'SNET',
    `SNET, Start no earlier than, Start on or after, Anfang nicht früher als, Début au plus tôt le,
    No comenzar antes del, Não iniciar antes de, Non iniziare prima di, Iniziare non prima del`,
  ],
  [
    'SNLT',
    `SNLT, Start no later than, Start on or before, Anfang nicht später als, Début au plus tard le,
    No comenzar después del, Não iniciar depois de, Non iniziare più tardi di, Iniziare non oltre il`,
  ],
  [
    'FNET',
    `FNET, Finish no earlier than, Finish on or after, Ende nicht früher als, Fin au plus tôt le,
    No finalizar antes del, Não terminar antes de, Finire non prima, Finire non prima del`,
  ],
  [
    'FNLT',
    `FNLT, Finish no later than, Finish on or before, Ende nicht später als, Fin au plus tard le,
    No finalizar después del, Não terminar depois de, Finire entro, Finire non oltre il`,
  ],
  [
    'MSO',
    `MSO, Must start on, Mandatory start, Muss anfangen am, Doit commencer le, Debe comenzar el, Deve iniciar em,
    Deve cominciare il, Deve iniziare il`,
  ],
  [
    'MFO',
    `MFO, Must finish on, Mandatory finish, Muss enden am, Doit finir le, Debe finalizar el, Deve terminar em,
    Deve finire il`,
  ],
]);

export const parseBoolean = createTermLookup<boolean>([
  [true, 'yes, y, true, 1, x, ✓, ✔, ja, j, wahr, oui, vrai, sí, verdadero, sim, verdadeiro, vero'],
  [false, 'no, n, false, 0, nein, falsch, non, faux, falso, não, nej'],
]);

const findEmptyMarker = createTermLookup([[true, 'NA, NV, NC, ND, NOD, none, null, NaN, NaT, TBD, TBC, –, —']]);

/** Returns true for blank text and for the words that stand for no value: `NA`, `N/A`, `NV`, `-` and so on. */
export function isEmptyValue(text: string): boolean {
  const trimmedText = text.trim();
  // Quotation marks make such a word literal.
  if (trimmedText.startsWith('"')) return false;
  return trimmedText === '' || trimmedText === '-' || (trimmedText.length <= 4 && !!findEmptyMarker(trimmedText));
}
