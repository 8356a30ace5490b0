export const FORMAT_LABELS = {
  gan: 'Ganttfold',
  mpp: 'Microsoft Project',
  mspdi: 'Microsoft Project XML',
  xer: 'Primavera XER',
  p6xml: 'Primavera P6 XML',
  mpx: 'MPX',
  planner: 'Planner',
  ganttproject: 'GanttProject',
  xlsx: 'Excel workbook',
  csv: 'CSV',
} as const;

export type FormatId = keyof typeof FORMAT_LABELS;
