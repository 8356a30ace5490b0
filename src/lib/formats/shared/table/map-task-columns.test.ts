import { importTable } from '@test/builders/table-import';
import { ColumnMappingError } from './table-errors';

function listFields(lines: string[], options = {}) {
  return importTable(lines, options).table!.columns.map(({ field }) => field);
}

test.each([
  'TASK NAME;START_DATE;finish date;Duration (days);Predecessors;% Complete',
  'TaskName;StartDate;EndDate;Days;Depends on;Progress',
  'Name / Title;Begin date;End date;Duration;Prerequisites;Completed',
  'Vorgangsname;Anfang;Ende;Dauer in Tagen;Vorgänger;% abgeschlossen',
  'Nom de la tâche;Date de début;Date de fin;Durée;Prédécesseurs;Avancée',
  'Nombre de tarea;Comienzo;Fin;Duración;Predecesoras;% completado',
  'Nome da tarefa;Início;Término;Duração;Predecessoras;% concluída',
  'Nome attività;Inizio;Fine;Durata;Predecessori;% completamento',
  'Task;Est. Start;Est. Finish;Duration in working days;Preceding task;% Comp',
  'Gewerk;Baubeginn;Bauende;Dauer in Arbeitstagen;Vorgänger-Nr.;Erledigt in %',
  'Étape;Date début;Date fin;Nb jours;Tâches antérieures;Taux d’avancement',
  'Partida;F. Inicio;F. Fin;Plazo (días);Actividad predecesora;% completo',
  'Atividade;Data inicial;Data final;Dias;Predecessora;% Realizado',
  'Fase;Data iniziale;Data finale;Giorni lavorativi;Attività precedenti;% avanzamento',
])('recognizes the header %s', (header) => {
  expect(listFields([header, 'Dig;2027-01-04;2027-01-06;3;-;0'])).toEqual([
    'name',
    'start',
    'finish',
    'duration',
    'predecessors',
    'percentComplete',
  ]);
});

test.each([
  ['the first of two equal headers', ['Name,Duration,Duration', 'Dig,2,9'], ['name', 'duration', 'customField']],
  [
    'an exact header over one with a unit',
    ['Name,Duration hours,Duration', 'Dig,16,2d'],
    ['name', 'customField', 'duration'],
  ],
  ['a description as the name', ['Description,Duration', 'Dig,2'], ['name', 'duration']],
  ['a description beside a name as notes', ['Description,Task', 'By hand,Dig'], ['notes', 'name']],
  ['activity letters as IDs', ['Activity,Description', 'A,Dig', 'B,Pour'], ['id', 'name']],
  [
    'an actual date by its remark',
    ['Name,Start (actual),Start (planned)', 'Dig,2027-01-05,2027-01-04'],
    ['name', 'actualStart', 'start'],
  ],
  [
    'a remaining duration apart from the duration',
    ['Name,Duration (remaining)', 'Dig,2'],
    ['name', 'remainingDuration'],
  ],
  ['no variance of a date', ['Name,Start variance', 'Dig,2'], ['name', 'customField']],
  ['hours as the duration', ['Name,Hours', 'Dig,16'], ['name', 'duration']],
  ['no hours beside a finish', ['Name,Finish,Hours', 'Dig,2027-01-08,16'], ['name', 'finish', 'customField']],
  ['no estimate without a unit', ['Name,Estimate', 'Dig,500'], ['name', 'customField']],
  ['a listed header over a composed one', ['Name,Final,End', 'Dig,x,2027-01-05'], ['name', 'customField', 'finish']],
  ['no weekday letter', ['Name,T,F', 'Dig,x,x'], ['name', null, null]],
  ['no level of risk', ['Name,Level', 'Dig,High'], ['name', 'customField']],
  ['no week number', ['Name,Week', 'Dig,14'], ['name', 'customField']],
  ['names under an empty header', [',Start,End', 'Dig,2027-01-04,2027-01-05'], ['name', 'start', 'finish']],
  ['a lone deadline as the finish', ['Name,Start,Deadline', 'Dig,2027-01-04,2027-01-05'], ['name', 'start', 'finish']],
  [
    'a header in two rows',
    ['Task,Planned,Planned,Actual', ',Start,End,Start', 'Dig,2027-01-04,2027-01-05,2027-01-04'],
    ['name', 'start', 'finish', 'actualStart'],
  ],
])('maps %s', (_, lines, expected) => {
  expect(listFields(lines)).toEqual(expected);
});

test('skips labels in the title', () => {
  const { outline } = importTable(['Name:,Barn,Start date:,2027-01-04', 'Task,Duration', 'Dig,2']);

  expect(outline).toEqual(['Dig']);
});

test('describes each column for the preview', () => {
  const { table } = importTable(['Task,Colour,', 'Dig,red,x', 'Pour,,', 'Cure,blue,', 'Strip,,']);

  expect(table!.columns).toEqual([
    { index: 0, header: 'Task', samples: ['Dig', 'Pour', 'Cure'], field: 'name' },
    { index: 1, header: 'Colour', samples: ['red', 'blue'], field: 'customField' },
    { index: 2, header: 'Column C', samples: ['x'], field: null },
  ]);
});

test('the user can move a field to another column', () => {
  const fields = listFields(['Name,Duration,Guess', 'Dig,2,5'], { columnMapping: { 2: 'duration' } });

  expect(fields).toEqual(['name', null, 'duration']);
});

test('the user can ignore a column', () => {
  expect(importTable(['Name,Duration', 'Dig,2'], { columnMapping: { 1: null } }).durations).toEqual([1]);
});

test('a table with no name column asks for the mapping, with its columns', () => {
  const columns = [
    { index: 0, header: 'Tehtävä', samples: ['Kaivuu'], field: 'customField' },
    { index: 1, header: 'Kesto', samples: ['2'], field: 'customField' },
  ];

  expect(() => importTable(['Planning', 'Tehtävä;Kesto', 'Kaivuu;2'])).toThrow(
    expect.objectContaining({ constructor: ColumnMappingError, table: { columns, guesses: [] } }),
  );
});

test('a table with no header keeps its first row once it is mapped', () => {
  const { outline } = importTable(['Dig,2', 'Start,3'], { columnMapping: { 0: 'name', 1: 'duration' } });

  expect(outline).toEqual(['Dig', 'Start']);
});

test.each([
  ['beside their task', ['Prepare,Dig', ',Pour']],
  ['below their task', ['Prepare,', ',Dig', ',Pour']],
])('reads subtasks that are listed %s', (_, lines) => {
  const { tasks } = importTable(['Task,Subtask', ...lines]).project;

  expect(tasks).toMatchObject([
    { name: 'Prepare' },
    { name: 'Dig', parentId: tasks[0].id },
    { name: 'Pour', parentId: tasks[0].id },
  ]);
});

test('a table with two columns that could hold the names asks for the mapping', () => {
  expect(() => importTable(['Duration,Trade,Zone', '2,Dig,North', '3,Pour,South'])).toThrow(ColumnMappingError);
});

test('skips a total whose label is in the ID column', () => {
  expect(importTable(['ID,Name,Days', '1,Dig,2', 'Total,,2']).outline).toEqual(['Dig']);
});
