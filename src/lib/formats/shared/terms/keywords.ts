import type { ConstraintType, DependencyType } from '../../../model/types';
import { createTermLookup } from '../../../text/term-index';

// The lists run through English, German, French, Spanish, Portuguese, Italian, Dutch, Russian, Japanese and Chinese.

export const parseDependencyType = createTermLookup<DependencyType>([
  ['FS', 'FS, EA, FD, FC, TI, FI, BE, ОН, Finish to start, PR_FS'],
  ['SS', 'SS, AA, DD, CC, II, GB, НН, Start to start, PR_SS'],
  ['FF', 'FF, EE, TT, GE, ОО, Finish to finish, PR_FF'],
  ['SF', 'SF, AE, DF, CF, IT, IF, EB, НО, Start to finish, PR_SF'],
]);

export const parseConstraintType = createTermLookup<ConstraintType>([
  [
    'ASAP',
    `ASAP, As soon as possible, So früh wie möglich, Dès que possible, Lo antes posible, O mais breve possível,
    Appena possibile, Il più presto possibile, Zo snel mogelijk, Как можно раньше, できるだけ早く, 越早越好`,
  ],
  [
    'ALAP',
    `ALAP, As late as possible, So spät wie möglich, Le plus tard possible, Lo más tarde posible, O mais tarde possível,
    Più tardi possibile, Il più tardi possibile, Zo laat mogelijk, Как можно позже, できるだけ遅く, 越晚越好`,
  ],
  [
    'SNET',
    `SNET, Start no earlier than, Start on or after, Anfang nicht früher als, Début au plus tôt le,
    No comenzar antes del, Não iniciar antes de, Non iniziare prima di, Iniziare non prima del,
    Niet eerder beginnen dan, Начало не ранее, 指定日以後に開始, 不得早于...开始`,
  ],
  [
    'SNLT',
    `SNLT, Start no later than, Start on or before, Anfang nicht später als, Début au plus tard le,
    No comenzar después del, Não iniciar depois de, Non iniziare più tardi di, Iniziare non oltre il,
    Niet later beginnen dan, Начало не позднее, 指定日までに開始, 不得晚于...开始`,
  ],
  [
    'FNET',
    `FNET, Finish no earlier than, Finish on or after, Ende nicht früher als, Fin au plus tôt le,
    No finalizar antes del, Não terminar antes de, Finire non prima, Finire non prima del,
    Niet eerder eindigen dan, Окончание не ранее, 指定日以後に終了, 不得早于...完成`,
  ],
  [
    'FNLT',
    `FNLT, Finish no later than, Finish on or before, Ende nicht später als, Fin au plus tard le,
    No finalizar después del, Não terminar depois de, Finire entro, Finire non oltre il,
    Niet later eindigen dan, Окончание не позднее, 指定日までに終了, 不得晚于...完成`,
  ],
  [
    'MSO',
    `MSO, Must start on, Mandatory start, Muss anfangen am, Doit commencer le, Debe comenzar el, Deve iniciar em,
    Deve cominciare il, Deve iniziare il, Moet beginnen op, Фиксированное начало, 指定日に開始, 必须开始于`,
  ],
  [
    'MFO',
    `MFO, Must finish on, Mandatory finish, Muss enden am, Doit finir le, Debe finalizar el, Deve terminar em,
    Deve finire il, Moet eindigen op, Фиксированное окончание, 指定日に終了, 必须完成于`,
  ],
]);

export const parseBoolean = createTermLookup<boolean>([
  [true, 'yes, y, true, 1, x, ✓, ✔, ja, j, wahr, oui, vrai, sí, verdadero, sim, verdadeiro, vero, да, はい, 是'],
  [false, 'no, n, false, 0, nein, falsch, non, faux, falso, não, nej, nee, нет, いいえ, 否'],
]);

const findTaskMode = createTermLookup([
  [true, 'Manually scheduled, Manual'],
  [false, 'Auto scheduled, Auto'],
]);

/** Parses a flag, or Microsoft Project's task mode. */
export function parsePinnedText(text: string): boolean | undefined {
  return parseBoolean(text) ?? findTaskMode(text);
}

const findEmptyMarker = createTermLookup([[true, 'NA, NV, NC, ND, NOD, NB, НД, none, null, NaN, NaT, TBD, TBC, –, —']]);

/** Returns true for blank text and for the words that represent no value: `NA`, `N/A`, `NV`, `-` and so on. */
export function isEmptyValue(text: string): boolean {
  const trimmedText = text.trim();
  // Quotation marks make such a word literal.
  if (trimmedText.startsWith('"')) return false;
  return trimmedText === '' || trimmedText === '-' || (trimmedText.length <= 4 && !!findEmptyMarker(trimmedText));
}
