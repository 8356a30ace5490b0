import type { Job } from '../../../jobs/job';
import { createTermLookup } from '../../../text/term-index';
import { UnreadableFileError } from '../unreadable-file-error';
import type { ReadContext } from './cell-reader';
import { findTable, findTaskTable, getRowTexts, hasValues, MAX_TITLE_ROW_COUNT, scoreHeader } from './find-table';
import {
  assignmentHeaderMatcher,
  calendarHeaderMatcher,
  linkHeaderMatcher,
  resourceHeaderMatcher,
  settingHeaderMatcher,
  taskHeaderMatcher,
  type AssignmentField,
  type CalendarField,
  type LinkField,
  type ResourceField,
} from './header-matchers';
import type { HeaderMatcher } from './match-headers';
import { extractSettings, type SettingTable } from './setting-columns';
import type { Row, Sheet, Table } from './sheet';
import type { TableField } from './table-fields';

export interface FileTables {
  tasks: Table<TableField>;
  links: Table<LinkField> | null;
  resources: Table<ResourceField> | null;
  assignments: Table<AssignmentField> | null;
  settings: SettingTable | null;
  calendar: Table<CalendarField> | null;
}

const findSheetRole = createTermLookup<keyof FileTables>([
  ['tasks', 'Tasks, Task Table, Task Table1, Vorgänge, Aufgaben, Tâches, Tareas, Tarefas, Attività'],
  ['resources', 'Resources, Resource Table, Ressourcen, Ressource Tabelle, Ressources, Recursos, Risorse'],
  ['assignments', 'Assignments, Assignment Table, Zuordnungen, Zuordnung Tabelle, Affectations, Asignaciones'],
  ['links', 'TASKPRED, Relationships, Activity relationships, Links, Dependencies, Predecessors, Logic, Verknüpfungen'],
  ['settings', 'Project'],
  ['calendar', 'Calendar'],
]);

function isResourceHeader(row: Row): boolean {
  const texts = getRowTexts(row);
  if (hasValues(texts)) return false;
  const { name, ...otherIndexes } = resourceHeaderMatcher.matchHeaders(texts);
  const { start, finish, duration } = taskHeaderMatcher.matchHeaders(texts);
  return name !== undefined && Object.keys(otherIndexes).length > 0 && (start ?? finish ?? duration) === undefined;
}

/** Separates the resource table that GanttProject writes below the tasks, after empty rows. */
function* extractResources(table: Table<TableField>): Job<Pick<FileTables, 'tasks' | 'resources'>> {
  const { sheet, rows } = table;
  for (let index = 1; index < rows.length; index++) {
    if (rows[index].number === rows[index - 1].number + 1) continue;
    if (isResourceHeader(rows[index])) {
      const resources = yield* findTable({ ...sheet, rows: rows.slice(index) }, resourceHeaderMatcher);
      return { tasks: { ...table, rows: rows.slice(0, index) }, resources };
    }
    yield;
  }
  return { tasks: table, resources: null };
}

function scoreTaskTable({ sheet, headers, rows }: Table<TableField>): number {
  if (rows.length === 0) return -1;
  // On equal header scores, the name and then the length distinguish the plan from its legend or instructions.
  const nameScore = findSheetRole(sheet.name ?? '') === 'tasks' ? 1 : 0;
  const headerScore = scoreHeader(headers, taskHeaderMatcher);
  return headerScore + nameScore + (headerScore === 0 ? Math.min(rows.length / MAX_TITLE_ROW_COUNT, 1) / 2 : 0);
}

function hasSchedule({ columnIndexes: { start, finish, duration } }: Table<TableField>): boolean {
  return (start ?? finish ?? duration) !== undefined;
}

function hasLinkColumns({ columnIndexes }: Table<TableField>): boolean {
  return 'predecessors' in columnIndexes && 'successors' in columnIndexes;
}

/** Returns the table of the sheet that the user chose, or else the best one. `candidates` is not empty. */
function selectTaskTable(candidates: Table<TableField>[], context: Omit<ReadContext, 'style'>): Table<TableField> {
  const bestTable = candidates.reduce((best, table) => (scoreTaskTable(table) > scoreTaskTable(best) ? table : best));
  const choices = candidates.filter(
    (table) => table === bestTable || ('name' in table.columnIndexes && hasSchedule(table)),
  );
  const selectedTable = choices.find(({ sheet }) => sheet.name === context.options.sheetName) ?? bestTable;
  if (choices.length > 1) {
    const names = choices.map(({ sheet }) => sheet.name!);
    const value = selectedTable.sheet.name!;
    context.guesses.push({ name: 'sheetName', value, choices: names });
    for (const name of names) if (name !== value) context.warnings.add('other-sheet', name);
  }
  return selectedTable;
}

/** Returns the first of `sheets` that lists links, and warns about the others. */
function* selectLinkTable(sheets: Sheet[], { warnings }: Omit<ReadContext, 'style'>): Job<FileTables['links']> {
  let linkTable: FileTables['links'] = null;
  for (const sheet of sheets) {
    const table: FileTables['links'] = linkTable ? null : yield* findTable(sheet, linkHeaderMatcher);
    if (table && 'predecessor' in table.columnIndexes && 'successor' in table.columnIndexes) linkTable = table;
    else warnings.add('unused-link-sheet', sheet.name);
  }
  return linkTable;
}

/** Finds the tasks, and the other tables that the file has. Throws `UnreadableFileError` when it has no rows. */
export function* selectTables(allSheets: Sheet[], context: Omit<ReadContext, 'style'>): Job<FileTables> {
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new UnreadableFileError('It has no rows.');

  function* findRoleTable<Field extends string>(role: keyof FileTables, matcher: HeaderMatcher<Field>) {
    const sheet = sheets.find(({ name = '' }) => findSheetRole(name) === role);
    return sheet && sheets.length > 1 ? yield* findTable(sheet, matcher) : null;
  }
  const resources = yield* findRoleTable('resources', resourceHeaderMatcher);
  const assignments = yield* findRoleTable('assignments', assignmentHeaderMatcher);
  const settings = yield* findRoleTable('settings', settingHeaderMatcher);
  const calendar = yield* findRoleTable('calendar', calendarHeaderMatcher);

  const usedSheets = [resources, assignments, settings, calendar].map((table) => table?.sheet);
  const unusedSheets = sheets.filter((sheet) => !usedSheets.includes(sheet));
  const candidates: Table<TableField>[] = [];
  for (const sheet of unusedSheets.length > 0 ? unusedSheets : sheets) candidates.push(yield* findTaskTable(sheet));
  const isLinkSheet = (table: Table<TableField>): boolean =>
    findSheetRole(table.sheet.name ?? '') === 'links' || (hasLinkColumns(table) && !hasSchedule(table));
  const taskCandidates = candidates.filter((table) => !isLinkSheet(table));
  const taskTable = selectTaskTable(taskCandidates.length > 0 ? taskCandidates : candidates, context);
  const linkSheets = candidates.filter((table) => table !== taskTable && isLinkSheet(table)).map(({ sheet }) => sheet);
  const links = yield* selectLinkTable(linkSheets, context);

  const sections = yield* extractResources(taskTable);
  const columns = extractSettings(sections.tasks);
  return {
    tasks: columns.tasks,
    links,
    resources: resources ?? sections.resources,
    assignments,
    settings: settings ?? columns.settings,
    calendar,
  };
}
