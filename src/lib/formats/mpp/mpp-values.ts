import { utf16toStringLoose } from '@exodus/bytes/utf16.js';

import { toEpochDay, toIsoDate } from '../../calendar/epoch-day';
import { getMidnight, toStoredDate } from '../../calendar/instant';
import type { IsoDate, StoredDate } from '../../model/types';
import { TENTHS_PER_MINUTE } from '../shared/microsoft-project/codes';
import { refuseMpp } from './mpp-errors';

// Each decoder takes the bytes of one little-endian value, and returns undefined for an absent one.

const DAY_ZERO = toEpochDay('1983-12-31');
const NO_VALUE = 0xffff;
/** Project's longest text has 255 characters. */
const MAX_TEXT_BYTE_COUNT = 512;

export function toView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function toBytes(view: DataView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

/** Returns `byteCount` bytes from `offset`, by default all the rest. Refuses the file when they are not in `view`. */
export function sliceView(view: DataView, offset: number, byteCount = view.byteLength - offset): DataView {
  if (byteCount < 0 || offset + byteCount > view.byteLength) refuseMpp('damaged');
  return new DataView(view.buffer, view.byteOffset + offset, byteCount);
}

export function decodeInteger(value: DataView | undefined): number | undefined {
  if (value === undefined || value.byteLength < 2) return undefined;
  return value.byteLength < 4 ? value.getInt16(0, true) : value.getInt32(0, true);
}

export function decodeMinutes(value: DataView | undefined): number | undefined {
  const tenths = decodeInteger(value);
  return tenths === undefined || tenths < 0 ? undefined : tenths / TENTHS_PER_MINUTE;
}

/** Returns the double in `value` divided by `scale`. */
export function decodeNumber(value: DataView | undefined, scale = 1): number | undefined {
  if (value === undefined || value.byteLength < 8) return undefined;
  const number = value.getFloat64(0, true);
  // Project marks an unset number with -0.000001.
  return Number.isFinite(number) && number !== -0.000001 ? number / scale : undefined;
}

/** Returns a cost, which is stored in hundredths, as whole currency units. */
export function decodeCost(value: DataView | undefined): number | undefined {
  return decodeNumber(value, 100);
}

export function toDate(dayNumber: number): IsoDate {
  return toIsoDate(DAY_ZERO + dayNumber);
}

export function decodeDateTime(value: DataView | undefined): StoredDate | undefined {
  if (value === undefined || value.byteLength < 4) return undefined;
  const tenths = value.getUint16(0, true);
  const dayNumber = value.getUint16(2, true);
  if (dayNumber === NO_VALUE || dayNumber === 0) return undefined;
  const minuteOfDay = tenths === NO_VALUE ? 0 : Math.floor(tenths / TENTHS_PER_MINUTE);
  return toStoredDate(getMidnight(DAY_ZERO + dayNumber) + minuteOfDay);
}

/** Decodes zero-terminated UTF-16. */
export function decodeString(value: DataView | undefined): string | undefined {
  if (value === undefined) return undefined;
  const maxByteCount = Math.min(value.byteLength, MAX_TEXT_BYTE_COUNT);
  let byteCount = 0;
  while (byteCount + 2 <= maxByteCount && value.getUint16(byteCount) !== 0) byteCount += 2;
  return byteCount === 0 ? undefined : utf16toStringLoose(toBytes(value).subarray(0, byteCount), 'uint8-le');
}
