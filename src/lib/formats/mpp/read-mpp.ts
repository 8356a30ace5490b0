import type { Job } from '../../jobs/job';
import type { ProjectDraft } from '../shared/draft';
import { buildDraft } from '../shared/microsoft-project/build-draft';
import type { ProjectRecords } from '../shared/microsoft-project/records';
import { refuseMpp } from './mpp-errors';
import { openStorage } from './mpp-storage';
import { decodeDateTime, decodeInteger, decodeString } from './mpp-values';
import { readCalendars } from './read-calendars';
import { readCustomFields } from './read-custom-fields';
import { readResources } from './read-resources';
import { readTasks } from './read-tasks';

const PROJECT_KEY = {
  start: 0x02400002,
  isScheduledFromStart: 0x02400004,
  title: 0x02400008,
  currencySymbol: 0x02400010,
  minutesPerDay: 0x0240001d,
  areActualCostsEntered: 0x02400042,
  statusDate: 0x02400045,
  currencyCode: 0x024013bb,
};

function* readRecords(bytes: Uint8Array): Job<ProjectRecords> {
  const storage = openStorage(bytes);
  yield;
  const { calendars, calendarUid } = yield* readCalendars(storage);
  const tasks = yield* readTasks(storage);
  const taskUids = new Set(tasks.map(({ uid }) => uid));
  const { resources, assignments } = yield* readResources(storage, taskUids);
  const { props } = storage;
  return {
    title: decodeString(props.get(PROJECT_KEY.title)),
    start: decodeDateTime(props.get(PROJECT_KEY.start)),
    statusDate: decodeDateTime(props.get(PROJECT_KEY.statusDate)),
    isScheduledFromStart: decodeInteger(props.get(PROJECT_KEY.isScheduledFromStart)) !== 0,
    currencyCode: decodeString(props.get(PROJECT_KEY.currencyCode)),
    currencySymbol: decodeString(props.get(PROJECT_KEY.currencySymbol)),
    minutesPerDay: decodeInteger(props.get(PROJECT_KEY.minutesPerDay)),
    calendarUid,
    areActualCostsEntered: Boolean(decodeInteger(props.get(PROJECT_KEY.areActualCostsEntered))),
    customFields: readCustomFields(storage),
    calendars,
    tasks,
    resources,
    assignments,
  };
}

/** Returns the values that the file stores. Throws `UnreadableFileError` for a damaged, protected or old file. */
function* readMppRecords(bytes: Uint8Array): Job<ProjectRecords> {
  try {
    return yield* readRecords(bytes);
  } catch (error) {
    // `DataView` throws this for an offset past the end of a stream.
    if (error instanceof RangeError) refuseMpp('damaged');
    throw error;
  }
}

export function* readMpp(bytes: Uint8Array): Job<ProjectDraft> {
  const records = yield* readMppRecords(bytes);
  return yield* buildDraft(records);
}
