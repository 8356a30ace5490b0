export type Row = Record<string, string | number>;

/** Rows by XER table name. */
export type XerTables = Record<string, Row[]>;

const WORKING_DAY = '(0||0(s|08:00|f|12:00)())(0||1(f|17:00|s|13:00)())';

/** Returns a `clndr_data` value. `workingDays` counts from 1 for Sunday, and `exceptions` holds unparsed nodes. */
export function buildCalendarData({
  workingDays = [2, 3, 4, 5, 6],
  shifts = WORKING_DAY,
  exceptions = '',
} = {}): string {
  const days = [1, 2, 3, 4, 5, 6, 7].map(
    (day) => `\x7f\x7f  (0||${day}()(${workingDays.includes(day) ? shifts : ''}))`,
  );
  return `(0||CalendarData()((0||DaysOfWeek()(${days.join('')}))(0||VIEW(ShowTotal|Y)())(0||Exceptions()(${exceptions}))))`;
}

/** Returns a `TASK` row of one day in project 1, whose name and activity ID follow from `id`. */
export function buildTaskRow(id: number, fields: Row = {}): Row {
  const hours = fields.target_drtn_hr_cnt ?? 8;
  const defaults = { task_id: id, proj_id: 1, wbs_id: 100, clndr_id: 10, task_code: `A${id}`, task_name: `Task ${id}` };
  return { ...defaults, task_type: 'TT_Task', target_drtn_hr_cnt: hours, remain_drtn_hr_cnt: hours, ...fields };
}

/** Returns a `PROJECT` row that starts on Monday 2027-01-04. */
export function buildProjectRow(id: number, fields: Row = {}): Row {
  const dates = { plan_start_date: '2027-01-04 00:00', last_recalc_date: '2027-01-04 00:00' };
  return { proj_id: id, proj_short_name: `P${id}`, clndr_id: 10, export_flag: 'Y', ...dates, ...fields };
}

export const STANDARD_CALENDAR_ROW: Row = {
  clndr_id: 10,
  clndr_name: 'Standard',
  day_hr_cnt: 8,
  clndr_data: buildCalendarData(),
};
export const ROOT_WBS_ROW: Row = { wbs_id: 100, proj_id: 1, proj_node_flag: 'Y', wbs_name: 'Depot' };

/** Returns an XER file with one project, calendar and activity, of which `tables` replaces whole tables. */
export function buildXer(tables: XerTables = {}): string {
  const allTables: XerTables = {
    PROJECT: [buildProjectRow(1)],
    CALENDAR: [STANDARD_CALENDAR_ROW],
    PROJWBS: [ROOT_WBS_ROW],
    TASK: [buildTaskRow(1)],
    ...tables,
  };
  const lines = Object.entries(allTables).flatMap(([name, rows]) => {
    const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
    const rowLines = rows.map((row) => ['%R', ...columns.map((column) => row[column] ?? '')].join('\t'));
    return [`%T\t${name}`, ['%F', ...columns].join('\t'), ...rowLines];
  });
  const header = 'ERMHDR\t20.12\t2027-01-04\tProject\tadmin\tadmin\tPMDB\tProject Management\tEUR';
  return [header, ...lines, '%E', ''].join('\r\n');
}

/** Returns the P6 XML element `name` with a child for each of `fields`, followed by `markup`. */
export function buildElement(name: string, fields: Row, markup = ''): string {
  const children = Object.entries(fields).map(([key, value]) =>
    value === '' ? `<${key} xsi:nil="true" />` : `<${key}>${value}</${key}>`,
  );
  return `<${name}>${children.join('')}${markup}</${name}>\n`;
}

export function buildP6Xml(markup: string): string {
  const namespace = 'http://xmlns.oracle.com/Primavera/P6Professional/V20.12/API/BusinessObjects';
  return `<?xml version="1.0" encoding="utf-8"?>\n<APIBusinessObjects xmlns="${namespace}">${markup}</APIBusinessObjects>`;
}

function buildXmlCalendar(): string {
  const shifts =
    buildElement('WorkTime', { Start: '08:00:00', Finish: '11:59:00' }) +
    buildElement('WorkTime', { Start: '13:00:00', Finish: '16:59:00' });
  const days = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'].map((day) =>
    buildElement('StandardWorkHours', { DayOfWeek: day }, day.startsWith('S') ? '<WorkTime xsi:nil="true" />' : shifts),
  );
  const holiday = buildElement('HolidayOrException', { Date: '2027-01-06T00:00:00', WorkTime: '' });
  return buildElement(
    'Calendar',
    { HoursPerDay: 8, Name: 'Standard', ObjectId: 10 },
    buildElement('StandardWorkWeek', {}, days.join('')) + buildElement('HolidayOrExceptions', {}, holiday),
  );
}

/** One plan in both formats: started work, a holiday, a lag, a constraint, a resource, an expense, a code and a note. */
export const SAMPLE_XER = buildXer({
  PROJECT: [buildProjectRow(1, { last_recalc_date: '2027-01-05 00:00' })],
  CALENDAR: [{ ...STANDARD_CALENDAR_ROW, clndr_data: buildCalendarData({ exceptions: '(0||0(d|46393)())' }) }],
  SCHEDOPTIONS: [{ proj_id: 1, sched_calendar_on_relationship_lag: 'rcal_Successor', sched_progress_override: 'Y' }],
  PROJWBS: [ROOT_WBS_ROW, { wbs_id: 101, proj_id: 1, parent_wbs_id: 100, wbs_short_name: 'CIV', wbs_name: 'Civils' }],
  RSRC: [{ rsrc_id: 5, rsrc_name: 'Crew', rsrc_type: 'RT_Labor' }],
  RSRCRATE: [{ rsrc_id: 5, cost_per_qty: 50, max_qty_per_hr: 2, start_date: '2020-01-01 00:00' }],
  ACTVTYPE: [{ actv_code_type_id: 7, actv_code_type: 'Zone' }],
  ACTVCODE: [{ actv_code_id: 70, short_name: 'N', actv_code_name: 'North' }],
  MEMOTYPE: [{ memo_type_id: 8, memo_type: 'Risks' }],
  TASK: [
    buildTaskRow(1, {
      wbs_id: 101,
      target_drtn_hr_cnt: 32,
      remain_drtn_hr_cnt: 24,
      act_start_date: '2027-01-04 08:00',
    }),
    buildTaskRow(2, { wbs_id: 101, cstr_type: 'CS_MEOB', cstr_date: '2027-01-15 17:00' }),
    buildTaskRow(3, { task_type: 'TT_FinMile', target_drtn_hr_cnt: 0 }),
  ],
  TASKPRED: [
    { task_id: 2, pred_task_id: 1, pred_type: 'PR_FS', lag_hr_cnt: 4.5 },
    { task_id: 3, pred_task_id: 2, pred_type: 'PR_FF', lag_hr_cnt: 0 },
  ],
  TASKRSRC: [{ task_id: 1, rsrc_id: 5, act_reg_qty: 8, remain_qty: 24, act_reg_cost: 400, remain_cost: 1200 }],
  PROJCOST: [{ task_id: 1, act_cost: 30, remain_cost: 70 }],
  TASKACTV: [{ task_id: 1, actv_code_type_id: 7, actv_code_id: 70 }],
  TASKMEMO: [{ task_id: 2, memo_type_id: 8, task_memo: '<P>Frost</P>' }],
});

export const SAMPLE_P6_XML = buildP6Xml(
  [
    buildElement('Currency', { Id: 'EUR' }),
    buildXmlCalendar(),
    buildElement('Resource', { Name: 'Crew', ObjectId: 5, ResourceType: 'Labor' }),
    buildElement('ResourceRate', { MaxUnitsPerTime: 2, PricePerUnit: 50, ResourceObjectId: 5 }),
    buildElement('ActivityCodeType', { Name: 'Zone', ObjectId: 7 }),
    buildElement('ActivityCode', { CodeValue: 'N', Description: 'North', ObjectId: 70 }),
    buildElement('NotebookTopic', { Name: 'Risks', ObjectId: 8 }),
    buildElement(
      'Project',
      { DataDate: '2027-01-05T00:00:00', Name: 'Depot', ObjectId: 1, PlannedStartDate: '2027-01-04T00:00:00' },
      [
        buildElement('WBS', { Code: 'CIV', Name: 'Civils', ObjectId: 101, ParentObjectId: '' }),
        buildXmlActivity(
          1,
          {
            ActualStartDate: '2027-01-04T08:00:00',
            PercentComplete: '0,25',
            PlannedDuration: 32,
            RemainingDuration: 24,
          },
          buildElement('Code', { TypeObjectId: 7, ValueObjectId: 70 }),
        ),
        buildXmlActivity(2, {
          PrimaryConstraintDate: '2027-01-15T17:00:00',
          PrimaryConstraintType: 'Finish On or Before',
        }),
        buildXmlActivity(3, { PlannedDuration: 0, Type: 'Finish Milestone', WBSObjectId: '' }),
        buildXmlRelationship(1, 2, { Lag: '4,5', Type: 'Finish to Start' }),
        buildXmlRelationship(2, 3, { Lag: 0, Type: 'Finish to Finish' }),
        buildElement('ResourceAssignment', {
          ActivityObjectId: 1,
          ActualRegularCost: 400,
          ActualRegularUnits: 8,
          RemainingCost: 1200,
          RemainingUnits: 24,
          ResourceObjectId: 5,
        }),
        buildElement('ActivityExpense', { ActivityObjectId: 1, ActualCost: 30, RemainingCost: 70 }),
        buildElement('ActivityNote', {
          ActivityObjectId: 2,
          Note: '&lt;P&gt;Frost&lt;/P&gt;',
          NotebookTopicObjectId: 8,
        }),
        buildElement('ScheduleOptions', {
          OutOfSequenceScheduleType: 'Progress Override',
          RelationshipLagCalendar: 'Successor Activity Calendar',
        }),
      ].join(''),
    ),
  ].join(''),
);

export function buildXmlActivity(id: number, fields: Row = {}, markup = ''): string {
  const defaults = { CalendarObjectId: 10, Id: `A${id}`, Name: `Task ${id}`, ObjectId: id, WBSObjectId: 101 };
  return buildElement('Activity', { ...defaults, PlannedDuration: 8, Type: 'Task Dependent', ...fields }, markup);
}

export function buildXmlRelationship(predecessorId: number, successorId: number, fields: Row): string {
  const ends = { PredecessorActivityObjectId: predecessorId, SuccessorActivityObjectId: successorId };
  return buildElement('Relationship', { ...ends, ...fields });
}
