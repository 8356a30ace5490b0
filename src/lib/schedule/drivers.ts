import type { Driver } from './types';

export const PROJECT_START_DRIVER: Driver = { kind: 'project-start' };
export const STATUS_DATE_DRIVER: Driver = { kind: 'status-date' };
export const LEVELING_DRIVER: Driver = { kind: 'leveling' };
export const ALAP_DRIVER: Driver = { kind: 'alap' };
export const ACTUAL_DRIVER: Driver = { kind: 'actual' };
export const REMAINING_WORK_DRIVER: Driver = { kind: 'remaining-work' };
export const SPAN_DRIVER: Driver = { kind: 'span' };
