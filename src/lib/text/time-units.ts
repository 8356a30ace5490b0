import { createTermLookup, normalizeTerm } from './term-index';

export type TimeUnit = 'minute' | 'hour' | 'day' | 'week' | 'month' | 'year' | 'percent';

/** The languages in which one letter means another unit than elsewhere: Italian `m` and Swedish `t`. */
export type UnitLanguage = 'it' | 'sv';

interface ParsedTimeUnit {
  unit: TimeUnit;
  /** True for calendar time, false for working time. */
  isElapsed: boolean;
}

const findUnit = createTermLookup<TimeUnit>([
  ['minute', 'm, mn, min, mins, minute, minutes, minuten, minuto, minutos, minuti, r'],
  ['hour', 'h, hr, hrs, hour, hours, std, stunde, stunden, heure, heures, hora, horas, o, ora, ore'],
  ['day', 'd, dy, dys, day, days, t, tag, tage, tagen, j, jr, jrs, jour, jours, día, días, g, gg, giorno, giorni'],
  ['day', 'wd, workday, workdays, Arbeitstag, Arbeitstage, Arbeitstagen, AT, Werktag, Werktage, Werktagen'],
  ['week', 'w, wk, wks, week, weeks, wo, woche, wochen, s, sm, sem, sems, semaine, semaines, semana, semanas'],
  ['week', 'sett, settimana, settimane'],
  [
    'month',
    'mo, mos, mon, mons, mth, mths, month, months, monat, monate, monaten, ms, mss, mois, mes, meses, mese, mesi',
  ],
  ['year', 'y, yr, yrs, year, years, jahr, jahre, a, an, ans, année, années, año, años, ano, anos, anno, anni'],
  ['minute', 'minuut, м, мин, минут, минуты, 分, 分钟, 分鐘'],
  ['hour', 'u, uur, uren, ч, час, часа, часов, часы, 時間, 小时, 小時, 工时, 个工时, 工時'],
  ['day', 'dg, dag, dagen, werkdag, werkdagen, д, дн, день, дня, дней, дни, 日, 日間, 天, 工作日, 个工作日, 個工作日'],
  ['week', 'weken, н, нед, неделя, недели, недель, 週, 週間, 周, 周工时'],
  ['month', 'mnd, maand, maanden, мес, месяц, месяца, месяцев, か月, ヶ月, 月, 个月, 個月, 月工时'],
  ['percent', '%'],
]);

const WORKING_AFFIX = /^(?:working|business)|(?:ouvres?|habil(?:es)?|laborables?|util|uteis|lavorativ[io])$/;
const ELAPSED_WORD = /^(?:elapsed|calendar|kalender)|(?:ecoule?e?s?|calendaires?|naturales|(?:de)?corridos?)$/;
// The one-letter marks: `ed` in English, `ft` in German, `tg` in Italian, `ад` in Russian and `je` in French.
const ELAPSED_MARKS = [ELAPSED_WORD, /^[eftа]/, /e$/];

function findUnitInLanguage(term: string, language?: UnitLanguage): TimeUnit | undefined {
  if (language === 'it' && term === 'm') return 'month';
  if (language === 'sv' && term === 't') return 'hour';
  return findUnit(term);
}

/** Parses the unit of a duration or lag, such as `d`, `Tage`, `edays` or `%`. */
export function parseTimeUnit(text: string, language?: UnitLanguage): ParsedTimeUnit | null {
  const term = normalizeTerm(text).replace(WORKING_AFFIX, '');
  const unit = findUnitInLanguage(term, language);
  if (unit) return { unit, isElapsed: false };
  for (const mark of ELAPSED_MARKS) {
    const elapsedUnit = findUnitInLanguage(term.replace(mark, ''), language);
    if (elapsedUnit) return { unit: elapsedUnit, isElapsed: true };
  }
  return null;
}
