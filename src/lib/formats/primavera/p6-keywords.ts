import type { DependencyType, LagCalendar, ResourceType } from '../../model/types';

/** Returns a function from the XER or P6 XML spelling of an enumeration's value to its key in `spellings`. */
function createKeywordParser<Value extends string>(
  spellings: Partial<Record<Value, [xer: string, xml: string]>>,
): (text: string | undefined) => Value | undefined {
  const entries = Object.entries(spellings) as [Value, string[]][];
  const values = new Map(entries.flatMap(([value, texts]) => texts.map((text) => [text, value] as const)));
  return (text) => values.get(text ?? '');
}

export const parseActivityType = createKeywordParser({
  'resource-dependent': ['TT_Rsrc', 'Resource Dependent'],
  'start-milestone': ['TT_Mile', 'Start Milestone'],
  'finish-milestone': ['TT_FinMile', 'Finish Milestone'],
  'level-of-effort': ['TT_LOE', 'Level of Effort'],
  'wbs-summary': ['TT_WBS', 'WBS Summary'],
});

export const parseConstraintType = createKeywordParser({
  SNET: ['CS_MSOA', 'Start On or After'],
  SNLT: ['CS_MSOB', 'Start On or Before'],
  FNET: ['CS_MEOA', 'Finish On or After'],
  FNLT: ['CS_MEOB', 'Finish On or Before'],
  MSO: ['CS_MANDSTART', 'Mandatory Start'],
  MFO: ['CS_MANDFIN', 'Mandatory Finish'],
  ALAP: ['CS_ALAP', 'As Late As Possible'],
  'start-on': ['CS_MSO', 'Start On'],
  'finish-on': ['CS_MEO', 'Finish On'],
});

export const parseDependencyType = createKeywordParser<DependencyType>({
  FS: ['PR_FS', 'Finish to Start'],
  SS: ['PR_SS', 'Start to Start'],
  FF: ['PR_FF', 'Finish to Finish'],
  SF: ['PR_SF', 'Start to Finish'],
});

export const parseLagCalendar = createKeywordParser<LagCalendar>({
  predecessor: ['rcal_Predecessor', 'Predecessor Activity Calendar'],
  successor: ['rcal_Successor', 'Successor Activity Calendar'],
  project: ['rcal_ProjDefault', 'Project Default Calendar'],
  elapsed: ['rcal_24Hour', '24 Hour Calendar'],
});

export const parseResourceType = createKeywordParser<ResourceType>({ material: ['RT_Mat', 'Material'] });

export const isProgressOverride = (text = ''): boolean => ['Y', 'Progress Override'].includes(text);
export const isIgnoringExternalLinks = (text = ''): boolean => ['SD_None', '1', 'true'].includes(text);
export const isLongestPath = (text = ''): boolean => ['CT_DrivPath', 'Longest Path'].includes(text);
export const isActivitySubject = (text = ''): boolean => ['TASK', 'Activity'].includes(text);
