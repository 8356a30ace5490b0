import { mapJobs, type Job } from '../../jobs/job';
import { formatLimit } from '../../model/limits';
import type { Project } from '../../model/types';
import { formatCount } from '../../text/quantities';
import type { ProjectWriter } from '../shared/format-types';
import { listFormatLosses, type FormatCapabilities } from '../shared/losses/list-losses';
import { buildCalendarTable, getCalendarNames } from '../shared/table/build-calendar-table';
import { buildAssignmentTable, buildResourceTable } from '../shared/table/build-project-tables';
import { buildTaskTable, formatPredecessorLists } from '../shared/table/build-task-table';
import { listOptionalSettings } from '../shared/table/list-settings';
import { toDateCell, type OutputTable } from '../shared/table/output-table';
import { SETTING_LABELS } from '../shared/table/setting-columns';
import { TABLE_CAPABILITIES } from '../shared/table/table-losses';
import { buildRecords, buildXmlDocument } from '../shared/xml/build-xml';
import { escapeCellText, limitCellText, MAX_CELL_LENGTH } from './cell-text';
import { createStyleTable, SPREADSHEET_NAMESPACE } from './write-styles';
import { writeWorksheet, type SharedParts } from './write-worksheet';
import { zipParts } from './zip-parts';

/** A file in the `xl` directory. Its type names both its relationship and its content type. */
interface WorkbookPart {
  path: string;
  type: 'worksheet' | 'styles' | 'sharedStrings';
  markup: string;
}

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

function findOverlongTasks(project: Project): string[] {
  const predecessorLists = formatPredecessorLists(project);
  return project.tasks
    .filter(({ notes, customValues }, index) =>
      [notes, predecessorLists[index], ...Object.values(customValues)].some(({ length }) => length > MAX_CELL_LENGTH),
    )
    .map(({ name }) => name);
}

const XLSX_CAPABILITIES: FormatCapabilities = {
  supportedFeatures: [...TABLE_CAPABILITIES.supportedFeatures, 'unassigned-resources', 'own-labor', 'resource-ids'],
  otherLosses: {
    ...TABLE_CAPABILITIES.otherLosses,
    'long-cells': {
      getMessage: (count) => `Shortens the notes or links of ${formatCount(count, 'task')}`,
      detail: `A cell holds up to ${formatLimit(MAX_CELL_LENGTH)} characters`,
      findSubjects: findOverlongTasks,
    },
  },
};

function buildSettingTable(project: Project): OutputTable {
  return {
    name: 'Project',
    columns: [
      { header: 'Setting', width: 26 },
      { header: 'Value', width: 44 },
    ],
    rows: [
      [SETTING_LABELS.name, project.name],
      [SETTING_LABELS.start, toDateCell(project.start)],
      [SETTING_LABELS.currency, project.currency],
      [SETTING_LABELS.hoursPerDay, project.hoursPerDay],
      [SETTING_LABELS.calendarName, getCalendarNames(project).get(project.calendarId)!],
      ...listOptionalSettings(project),
    ],
  };
}

function buildRelationships(targets: { path: string; type: string }[]): string {
  const Relationship = targets.map(({ path, type }, index) => ({
    '@Id': `rId${index + 1}`,
    '@Type': `${RELATIONSHIP_NAMESPACE}/${type}`,
    '@Target': path,
  }));
  return buildXmlDocument({ Relationships: { '@xmlns': `${PACKAGE_NAMESPACE}/relationships`, Relationship } });
}

function buildContentTypes(parts: WorkbookPart[]): string {
  const Override = [{ path: 'workbook.xml', type: 'sheet.main' }, ...parts].map(({ path, type }) => ({
    '@PartName': `/xl/${path}`,
    '@ContentType': `${CONTENT_TYPE_PREFIX}.${type}+xml`,
  }));
  const Default = [
    { '@Extension': 'rels', '@ContentType': 'application/vnd.openxmlformats-package.relationships+xml' },
    { '@Extension': 'xml', '@ContentType': 'application/xml' },
  ];
  return buildXmlDocument({ Types: { '@xmlns': `${PACKAGE_NAMESPACE}/content-types`, Default, Override } });
}

function buildWorkbook(tables: OutputTable[]): string {
  const sheet = tables.map(({ name }, index) => ({ '@name': name, '@sheetId': index + 1, '@r:id': `rId${index + 1}` }));
  const namespaces = { '@xmlns': SPREADSHEET_NAMESPACE, '@xmlns:r': RELATIONSHIP_NAMESPACE };
  return buildXmlDocument({ workbook: { ...namespaces, bookViews: { workbookView: '' }, sheets: { sheet } } });
}

function* writeSharedStrings(texts: string[]): Job<string> {
  const markup = yield* buildRecords('si', texts, (text) => ({
    t: { '@xml:space': 'preserve', '#text': escapeCellText(limitCellText(text)) },
  }));
  return buildXmlDocument({ sst: { '@xmlns': SPREADSHEET_NAMESPACE, '#text': markup } }, ['sst']);
}

/** Returns the worksheets first, so that their relationship IDs are their sheet numbers. */
function* writeParts(tables: OutputTable[], currency: string): Job<WorkbookPart[]> {
  const sharedParts: SharedParts = { styles: createStyleTable(currency), stringIndexes: new Map() };
  const worksheets = yield* mapJobs(tables, (table) => writeWorksheet(table, sharedParts));
  const sharedStrings = yield* writeSharedStrings([...sharedParts.stringIndexes.keys()]);
  return [
    ...worksheets.map((markup, index): WorkbookPart => ({
      path: `worksheets/sheet${index + 1}.xml`,
      type: 'worksheet',
      markup,
    })),
    { path: 'sharedStrings.xml', type: 'sharedStrings', markup: sharedStrings },
    {
      path: 'styles.xml',
      type: 'styles',
      markup: buildXmlDocument({ styleSheet: sharedParts.styles.buildStyleSheet() }),
    },
  ];
}

export function* writeWorkbook(tables: OutputTable[], currency: string): Job<Uint8Array> {
  const parts = yield* writeParts(tables, currency);
  const files: Record<string, string> = {
    '[Content_Types].xml': buildContentTypes(parts),
    '_rels/.rels': buildRelationships([{ path: 'xl/workbook.xml', type: 'officeDocument' }]),
    'xl/workbook.xml': buildWorkbook(tables),
    'xl/_rels/workbook.xml.rels': buildRelationships(parts),
  };
  for (const { path, markup } of parts) files[`xl/${path}`] = markup;
  return yield* zipParts(files);
}

export const xlsxWriter: ProjectWriter = {
  listLosses: (project) => listFormatLosses(project, XLSX_CAPABILITIES),
  *write(project) {
    const tables = [
      yield* buildTaskTable(project, { isOnlyTable: false }),
      yield* buildResourceTable(project),
      yield* buildAssignmentTable(project),
      buildSettingTable(project),
      yield* buildCalendarTable(project),
    ];
    return yield* writeWorkbook(tables, project.currency);
  },
};
