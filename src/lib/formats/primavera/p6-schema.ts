import type { StoredDate } from '../../model/types';

export interface FieldValues {
  text: string;
  number: number;
  date: StoredDate;
}

/** A field's type, its XER column and its P6 XML element. Null means that the format does not have it. */
export type FieldSchema = readonly [type: keyof FieldValues, column: string | null, element: string | null];

export interface RecordSchema {
  table: string;
  element: string;
  fields: Record<string, FieldSchema>;
}

/** XER and P6 XML are two notations for one database. This lists the records that an import reads, in both. */
export const P6_SCHEMA = {
  projects: {
    table: 'PROJECT',
    element: 'Project',
    fields: {
      id: ['text', 'proj_id', 'ObjectId'],
      code: ['text', 'proj_short_name', 'Id'],
      name: ['text', null, 'Name'],
      calendarId: ['text', 'clndr_id', 'ActivityDefaultCalendarObjectId'],
      start: ['date', 'plan_start_date', 'PlannedStartDate'],
      mustFinishBy: ['date', 'plan_end_date', 'MustFinishByDate'],
      dataDate: ['date', 'last_recalc_date', 'DataDate'],
      criticalFloatHours: ['number', 'critical_drtn_hr_cnt', 'CriticalActivityFloatLimit'],
      criticalPathType: ['text', 'critical_path_type', 'CriticalActivityPathType'],
      exportFlag: ['text', 'export_flag', null],
      externalFlag: ['text', null, '@external'],
      baselineProjectId: ['text', 'sum_base_proj_id', 'CurrentBaselineProjectObjectId'],
      originalProjectId: ['text', 'orig_proj_id', 'OriginalProjectObjectId'],
    },
  },
  scheduleOptions: {
    table: 'SCHEDOPTIONS',
    element: 'ScheduleOptions',
    fields: {
      projectId: ['text', 'proj_id', 'ProjectObjectId'],
      lagCalendar: ['text', 'sched_calendar_on_relationship_lag', 'RelationshipLagCalendar'],
      progressOverride: ['text', 'sched_progress_override', 'OutOfSequenceScheduleType'],
      externalLinkMode: ['text', 'sched_outer_depend_type', 'IgnoreOtherProjectRelationships'],
    },
  },
  calendars: {
    table: 'CALENDAR',
    element: 'Calendar',
    fields: {
      id: ['text', 'clndr_id', 'ObjectId'],
      name: ['text', 'clndr_name', 'Name'],
      baseId: ['text', 'base_clndr_id', 'BaseCalendarObjectId'],
      hoursPerDay: ['number', 'day_hr_cnt', 'HoursPerDay'],
      data: ['text', 'clndr_data', null],
    },
  },
  wbsNodes: {
    table: 'PROJWBS',
    element: 'WBS',
    fields: {
      id: ['text', 'wbs_id', 'ObjectId'],
      projectId: ['text', 'proj_id', 'ProjectObjectId'],
      parentId: ['text', 'parent_wbs_id', 'ParentObjectId'],
      code: ['text', 'wbs_short_name', 'Code'],
      name: ['text', 'wbs_name', 'Name'],
      sequenceNumber: ['number', 'seq_num', 'SequenceNumber'],
      rootFlag: ['text', 'proj_node_flag', null],
    },
  },
  activities: {
    table: 'TASK',
    element: 'Activity',
    fields: {
      id: ['text', 'task_id', 'ObjectId'],
      projectId: ['text', 'proj_id', 'ProjectObjectId'],
      wbsId: ['text', 'wbs_id', 'WBSObjectId'],
      calendarId: ['text', 'clndr_id', 'CalendarObjectId'],
      code: ['text', 'task_code', 'Id'],
      name: ['text', 'task_name', 'Name'],
      type: ['text', 'task_type', 'Type'],
      plannedHours: ['number', 'target_drtn_hr_cnt', 'PlannedDuration'],
      remainingHours: ['number', 'remain_drtn_hr_cnt', 'RemainingDuration'],
      plannedStart: ['date', 'target_start_date', 'PlannedStartDate'],
      plannedFinish: ['date', 'target_end_date', 'PlannedFinishDate'],
      earlyStart: ['date', 'early_start_date', 'RemainingEarlyStartDate'],
      earlyFinish: ['date', 'early_end_date', 'RemainingEarlyFinishDate'],
      actualStart: ['date', 'act_start_date', 'ActualStartDate'],
      actualFinish: ['date', 'act_end_date', 'ActualFinishDate'],
      expectedFinish: ['date', 'expect_end_date', 'ExpectedFinishDate'],
      resumeDate: ['date', 'resume_date', 'ResumeDate'],
      externalEarlyStart: ['date', 'external_early_start_date', 'ExternalEarlyStartDate'],
      externalLateFinish: ['date', 'external_late_end_date', 'ExternalLateFinishDate'],
      constraintType: ['text', 'cstr_type', 'PrimaryConstraintType'],
      constraintDate: ['date', 'cstr_date', 'PrimaryConstraintDate'],
      secondConstraintType: ['text', 'cstr_type2', 'SecondaryConstraintType'],
      secondConstraintDate: ['date', 'cstr_date2', 'SecondaryConstraintDate'],
      percentType: ['text', 'complete_pct_type', null],
      physicalPercent: ['number', 'phys_complete_pct', null],
      progressFraction: ['number', null, 'PercentComplete'],
      actualLaborHours: ['number', 'act_work_qty', null],
      remainingLaborHours: ['number', 'remain_work_qty', null],
      actualEquipmentHours: ['number', 'act_equip_qty', null],
      remainingEquipmentHours: ['number', 'remain_equip_qty', null],
    },
  },
  relationships: {
    table: 'TASKPRED',
    element: 'Relationship',
    fields: {
      predecessorId: ['text', 'pred_task_id', 'PredecessorActivityObjectId'],
      successorId: ['text', 'task_id', 'SuccessorActivityObjectId'],
      predecessorProjectId: ['text', 'pred_proj_id', 'PredecessorProjectObjectId'],
      successorProjectId: ['text', 'proj_id', 'SuccessorProjectObjectId'],
      type: ['text', 'pred_type', 'Type'],
      lagHours: ['number', 'lag_hr_cnt', 'Lag'],
      /** The early start that the relationship gave its successor when P6 last scheduled it. */
      earlyStart: ['date', 'aref', null],
      /** For FS and FF, the late finish that it gave its predecessor. */
      lateFinish: ['date', 'arls', null],
    },
  },
  resources: {
    table: 'RSRC',
    element: 'Resource',
    fields: {
      id: ['text', 'rsrc_id', 'ObjectId'],
      code: ['text', 'rsrc_short_name', 'Id'],
      name: ['text', 'rsrc_name', 'Name'],
      type: ['text', 'rsrc_type', 'ResourceType'],
      calendarId: ['text', 'clndr_id', 'CalendarObjectId'],
      unitId: ['text', 'unit_id', 'UnitOfMeasureObjectId'],
    },
  },
  rates: {
    table: 'RSRCRATE',
    element: 'ResourceRate',
    fields: {
      resourceId: ['text', 'rsrc_id', 'ResourceObjectId'],
      start: ['date', 'start_date', 'EffectiveDate'],
      price: ['number', 'cost_per_qty', 'PricePerUnit'],
      maxUnits: ['number', 'max_qty_per_hr', 'MaxUnitsPerTime'],
    },
  },
  units: {
    table: 'UMEASURE',
    element: 'UnitOfMeasure',
    fields: { id: ['text', 'unit_id', 'ObjectId'], name: ['text', 'unit_abbrev', 'Abbreviation'] },
  },
  assignments: {
    table: 'TASKRSRC',
    element: 'ResourceAssignment',
    fields: {
      activityId: ['text', 'task_id', 'ActivityObjectId'],
      resourceId: ['text', 'rsrc_id', 'ResourceObjectId'],
      unitsPerHour: ['number', 'target_qty_per_hr', 'PlannedUnitsPerTime'],
      regularQuantity: ['number', 'act_reg_qty', 'ActualRegularUnits'],
      overtimeQuantity: ['number', 'act_ot_qty', 'ActualOvertimeUnits'],
      remainingQuantity: ['number', 'remain_qty', 'RemainingUnits'],
      regularCost: ['number', 'act_reg_cost', 'ActualRegularCost'],
      overtimeCost: ['number', 'act_ot_cost', 'ActualOvertimeCost'],
      remainingCost: ['number', 'remain_cost', 'RemainingCost'],
    },
  },
  expenses: {
    table: 'PROJCOST',
    element: 'ActivityExpense',
    fields: {
      activityId: ['text', 'task_id', 'ActivityObjectId'],
      actualCost: ['number', 'act_cost', 'ActualCost'],
      remainingCost: ['number', 'remain_cost', 'RemainingCost'],
    },
  },
  codeTypes: {
    table: 'ACTVTYPE',
    element: 'ActivityCodeType',
    fields: { id: ['text', 'actv_code_type_id', 'ObjectId'], name: ['text', 'actv_code_type', 'Name'] },
  },
  codes: {
    table: 'ACTVCODE',
    element: 'ActivityCode',
    fields: {
      id: ['text', 'actv_code_id', 'ObjectId'],
      value: ['text', 'short_name', 'CodeValue'],
      description: ['text', 'actv_code_name', 'Description'],
    },
  },
  activityCodes: {
    table: 'TASKACTV',
    element: 'Code',
    fields: {
      activityId: ['text', 'task_id', null],
      typeId: ['text', 'actv_code_type_id', 'TypeObjectId'],
      codeId: ['text', 'actv_code_id', 'ValueObjectId'],
    },
  },
  userFieldTypes: {
    table: 'UDFTYPE',
    element: 'UDFType',
    fields: {
      id: ['text', 'udf_type_id', 'ObjectId'],
      name: ['text', 'udf_type_label', 'Title'],
      subject: ['text', 'table_name', 'SubjectArea'],
    },
  },
  userFieldValues: {
    table: 'UDFVALUE',
    element: 'UDF',
    fields: {
      /** The ID of another kind of record when the subject of its type is not activities. */
      activityId: ['text', 'fk_id', null],
      typeId: ['text', 'udf_type_id', 'TypeObjectId'],
      text: ['text', 'udf_text', 'TextValue'],
      indicator: ['text', null, 'IndicatorValue'],
      decimal: ['number', 'udf_number', 'DoubleValue'],
      integer: ['number', null, 'IntegerValue'],
      cost: ['number', null, 'CostValue'],
      start: ['date', 'udf_date', 'StartDateValue'],
      finish: ['date', null, 'FinishDateValue'],
    },
  },
  noteTopics: {
    table: 'MEMOTYPE',
    element: 'NotebookTopic',
    fields: { id: ['text', 'memo_type_id', 'ObjectId'], name: ['text', 'memo_type', 'Name'] },
  },
  activityNotes: {
    table: 'TASKMEMO',
    element: 'ActivityNote',
    fields: {
      ownerId: ['text', 'task_id', 'ActivityObjectId'],
      topicId: ['text', 'memo_type_id', 'NotebookTopicObjectId'],
      html: ['text', 'task_memo', 'Note'],
    },
  },
  wbsNotes: {
    table: 'WBSMEMO',
    element: 'ProjectNote',
    fields: {
      ownerId: ['text', 'wbs_id', 'WBSObjectId'],
      topicId: ['text', 'memo_type_id', 'NotebookTopicObjectId'],
      html: ['text', 'wbs_memo', 'Note'],
    },
  },
  steps: {
    table: 'TASKPROC',
    element: 'ActivityStep',
    fields: {
      activityId: ['text', 'task_id', 'ActivityObjectId'],
      sequence: ['number', 'seq_num', 'SequenceNumber'],
      name: ['text', 'proc_name', 'Name'],
      isCompleted: ['text', 'complete_flag', 'IsCompleted'],
    },
  },
} as const satisfies Record<string, RecordSchema>;
