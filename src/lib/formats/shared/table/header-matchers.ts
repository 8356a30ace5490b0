import { createHeaderMatcher } from './match-headers';
import { TASK_HEADER_TERMS } from './task-header-terms';
import { TRANSLATED_HEADER_TERMS } from './translated-header-terms';

export type LinkField = 'predecessor' | 'successor' | 'linkType' | 'lag';
export type ResourceField =
  | 'id'
  | 'externalId'
  | 'name'
  | 'type'
  | 'maxUnits'
  | 'rate'
  | 'rateUnit'
  | 'costPerUse'
  | 'materialLabel'
  | 'managesOwnLabor'
  | 'contact';
export type AssignmentField =
  'taskId' | 'taskName' | 'resourceId' | 'resourceName' | 'units' | 'work' | 'quantity' | 'cost' | 'actualCost';
export type CalendarField = 'calendar' | 'resourceId' | 'base' | 'day' | 'lastDay' | 'hours' | 'times' | 'name';

export const taskHeaderMatcher = createHeaderMatcher([...TASK_HEADER_TERMS, ...TRANSLATED_HEADER_TERMS], {
  matchesConcepts: true,
});

export const linkHeaderMatcher = createHeaderMatcher<LinkField>([
  [
    'predecessor',
    `Predecessor, Predecessor ID, Predecessor activity ID, Predecessor task, Pred, Depends on, From, From ID, From task,
    Source, Vorgänger, Prédécesseur, Predecesora, Predecessora, Predecessore`,
  ],
  [
    'successor',
    `Successor, Successor ID, Successor activity ID, Successor task, Succ, To, To ID, To task, Target, Nachfolger,
    Successeur, Sucesora, Sucessora, Successore`,
  ],
  ['successor', 'Task ID, Activity ID, Task, Activity, Task name, Activity name'],
  ['linkType', 'Relationship type, Link type, Dependency type, Relationship, Type, Typ, Art, Tipo'],
  ['lag', 'Lag, Lag time, Zeitabstand, Décalage, Posposición, Latência, Ritardo'],
]);

export const resourceHeaderMatcher = createHeaderMatcher<ResourceField>([
  ['id', 'ID, Resource ID, Nr, N°, #'],
  ['name', 'Resource name, Resource, Name, Ressourcenname, Nom, Nom de la ressource, Nombre, Nombre del recurso, Nome'],
  ['type', 'Type, Resource type, Art, Tipo'],
  ['maxUnits', 'Max units, Max Einh, Capacité max, Capacidad máxima, Unidades máximas, Unità max'],
  ['rate', 'Standard rate, Std rate, Rate, Hourly rate, Standardsatz, Taux standard, Tasa estándar, Taxa padrão'],
  ['costPerUse', 'Cost per use, Cost/use, Kosten pro Einsatz, Coût par utilisation, Costo por uso, Custo por uso'],
  ['materialLabel', 'Material label, Unit, Materialbeschriftung, Étiquette matériau, Etiqueta de material'],
  ['rateUnit', 'Rate per'],
  ['managesOwnLabor', 'Manages own labour'],
  ['externalId', 'External ID, Unique ID'],
  // Not imported, but it marks the header of a table of people.
  ['contact', 'E-mail, Mail, Phone, Default role, Courriel, Téléphone, Rôle par défaut, Teléfono, Telefon, Telefone'],
]);

export const assignmentHeaderMatcher = createHeaderMatcher<AssignmentField>([
  ['taskId', 'Task ID'],
  ['taskName', 'Task name, Task, Vorgangsname, Nom de la tâche, Nombre de tarea, Nome da tarefa, Nome attività'],
  ['resourceId', 'Resource ID'],
  [
    'resourceName',
    'Resource name, Resource, Ressourcenname, Nom de la ressource, Nombre del recurso, Nome do recurso, Nome risorsa',
  ],
  ['units', 'Units, Einheiten, Unités, Unidades, Unità'],
  ['work', 'Work, Scheduled work'],
  ['quantity', 'Quantity'],
  ['cost', 'Cost, Kosten, Coût, Costo, Custo'],
  ['actualCost', 'Actual cost'],
]);

export const settingHeaderMatcher = createHeaderMatcher([
  ['setting', 'Setting'],
  ['value', 'Value'],
]);

export const calendarHeaderMatcher = createHeaderMatcher<CalendarField>([
  ['calendar', 'Calendar'],
  ['resourceId', 'Resource ID'],
  ['base', 'Based on'],
  ['day', 'Weekday or date'],
  ['lastDay', 'Until'],
  ['hours', 'Working hours'],
  ['times', 'Working times'],
  ['name', 'Name'],
]);
