import { addToGroup } from '../../collections';
import { mapInBatches, type Job } from '../../jobs/job';
import { findCountViolation } from '../../model/project-limits';
import { toLag } from '../shared/microsoft-project/codes';
import type { LinkRecord } from '../shared/microsoft-project/records';
import { refuseViolation } from '../shared/unreadable-file-error';
import type { MppStorage } from './mpp-storage';
import { readTable } from './mpp-table';
import { decodeInteger } from './mpp-values';

const LINK_TABLE = { storageName: 'TBkndCons', number: 0x18, uidField: 0 };
const FIELD = { predecessorUid: 2, successorUid: 5, type: 7, lag: 9, lagFormat: 10 };

/** Returns the links by the UID of their successor. */
export function* readLinks(storage: MppStorage): Job<Map<number | undefined, LinkRecord[]>> {
  const { rows } = yield* readTable(storage, LINK_TABLE);
  refuseViolation(findCountViolation({ dependencyCount: rows.length }));
  const linksByUid = new Map<number | undefined, LinkRecord[]>();
  yield* mapInBatches(rows, (row) => {
    const successorUid = decodeInteger(row.getValue(FIELD.successorUid));
    const lagFormat = decodeInteger(row.getValue(FIELD.lagFormat));
    addToGroup(linksByUid, successorUid, {
      predecessorUid: String(decodeInteger(row.getValue(FIELD.predecessorUid))),
      type: decodeInteger(row.getValue(FIELD.type)),
      lag: toLag(decodeInteger(row.getValue(FIELD.lag)), lagFormat),
      lagFormat,
    });
  });
  return linksByUid;
}
