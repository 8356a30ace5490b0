import { z } from 'zod';

import { hoursPerDaySchema, workingDaysSchema } from './calendar-schemas';
import { currencySchema } from './value-schemas';

const APPEARANCES = ['system', 'light', 'dark'] as const;
export const ZOOM_LEVELS = ['day', 'week', 'month'] as const;

export type ZoomLevel = (typeof ZOOM_LEVELS)[number];

export const settingsSchema = z.object({
  appearance: z.enum(APPEARANCES),
  /** 0 is Sunday. */
  weekStart: z.int().min(0).max(6),
  defaultZoom: z.enum(ZOOM_LEVELS),
  // These three are the defaults of new projects.
  currency: currencySchema,
  workingDays: workingDaysSchema,
  hoursPerDay: hoursPerDaySchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(region: { currency: string | null; weekStart: number }): Settings {
  return {
    appearance: 'system',
    weekStart: region.weekStart,
    defaultZoom: 'week',
    currency: currencySchema.safeParse(region.currency).data ?? 'USD',
    workingDays: [1, 2, 3, 4, 5],
    hoursPerDay: 8,
  };
}
