import type { DependencyType } from '../../model/types';

/** A link's `type` is its index here plus 1. */
export const LINK_TYPES: readonly DependencyType[] = ['SS', 'FS', 'FF', 'SF'];

/** The `thirdDate-constraint` that makes `thirdDate` an earliest start. */
export const EARLIEST_START = 1;
