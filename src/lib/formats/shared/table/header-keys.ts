import { foldText } from '../../../text/fold-text';
import { createTermLookup } from '../../../text/term-index';

/** The words that task headers are composed of. An empty concept is for a word that adds nothing to the meaning. */
const findConcept = createTermLookup([
  [
    '',
    `task, activity, vorgang, tâche, activité, tarea, actividad, tarefa, atividade, attività, in, en, em, on, by, s,
     custom, field, working, business, total, nb, timeline`,
  ],
  ['date', 'date, datum, fecha, f, data'],
  [
    'start',
    `start, starting, begin, commencement, anfang, beginn, baubeginn, début, démarrage, comienzo, inicio, inicial,
     inizio, iniziale`,
  ],
  ['finish', 'finish, end, ending, ende, bauende, fin, final, finalización, término, fim, fine, finale'],
  ['duration', 'duration, dauer, durée, duración, duração, durata'],
  ['days', 'days, tage, tagen, arbeitstage, arbeitstagen, jours, días, giorni'],
  [
    'planned',
    `planned, plan, target, scheduled, estimated, est, expected, soll, geplant, geplante, geplanter, geplantes, prévu,
     prévue, previsto, prevista, estimada, planejado, planejada`,
  ],
  ['actual', 'actual, ist, tatsächlicher, tatsächliches, réel, réelle, real, effettivo, effettiva'],
  ['baseline', 'baseline, basisplan'],
  ['remaining', 'remaining, rest, verbleibende, restante, rimanente'],
  ['%', '%, percent, percentage, pct, prozent, taux, pourcentage, porcentaje, percentual, percentuale'],
  [
    'progress',
    `progress, complete, completed, completion, comp, done, finished, fortschritt, erledigt, fertig, abgeschlossen,
     fertigstellung, fertigstellungsgrad, avancement, réalisé, terminé, avance, progreso, completo, completado,
     realizado, progresso, concluído, concluída, avanzamento, completato, completamento`,
  ],
  [
    'predecessor',
    `predecessor, preceding, precedence, dependent, dependency, vorgänger, abhängigkeit, prédécesseur, antériorité,
     antérieure, précédente, predecesora, predecessora, precedenti, precedenza, precedenze`,
  ],
  ['id', 'id, no, nr, number, #'],
] as const);

// The ranges hold the letters of other scripts, without the symbols and emoji between them.
const WORDS = /[a-z0-9ß°º\u0100-\u1fff\u3040-\ud7ff]+|[%#]/g;
const STOP_WORDS = new Set('of the de del des du d la las los l da das do dos di della'.split(' '));
const PLURAL_ENDING = /([a-z])s$/;
const CONCEPT_WORDS = /[^\s.,:;_/'’()[\]?*%#-]+|[%#]/g;
const VARIANT_CONCEPTS = new Set(['actual', 'baseline', 'remaining']);

/** Gives "Fecha de inicio", "FECHA_INICIO" and "FechaInicio" the same key. */
export function toHeaderKey(header: string): string {
  const words = foldText(header).match(WORDS) ?? [];
  const keptWords = words.filter((word) => !STOP_WORDS.has(word));
  return keptWords.map((word) => word.replace(PLURAL_ENDING, '$1')).join('');
}

/** Returns the concept of each word in `text`, or the word itself where it has none. */
function listConcepts(text: string): string[] {
  return (text.match(CONCEPT_WORDS) ?? []).map(
    (word) => findConcept(word) ?? findConcept(toHeaderKey(word)) ?? toHeaderKey(word),
  );
}

/** Gives "Actual start", "Start (actual)" and "Ist-Beginn" the same key. */
export function toConceptKey(header: string): string {
  // A lone letter heads a weekday in a chart that is drawn in cells.
  if (header.length === 1) return '';
  return listConcepts(header).filter(Boolean).sort().join(' ');
}

/** Returns true for a remark such as "actual", which makes "Duration" another field. */
export function namesVariant(remark: string): boolean {
  return listConcepts(remark).some((concept) => VARIANT_CONCEPTS.has(concept));
}
