import { z } from 'zod';

import { columnKeySchema } from './columns';
import { fieldKeySchema, type FieldKey } from './task-fields';

export const COLOR_MODES = ['critical', 'resource', 'phase'] as const;
export const LINK_MODES = ['nearby', 'all', 'none'] as const;

type BuiltInColorMode = (typeof COLOR_MODES)[number];
export type ColorMode = BuiltInColorMode | FieldKey;
export type LinkMode = (typeof LINK_MODES)[number];

export const COLOR_MODE_LABELS: Record<BuiltInColorMode, string> = {
  critical: 'Critical path',
  resource: 'Resource',
  phase: 'Phase',
};

export const LINK_MODE_LABELS: Record<LinkMode, string> = { nearby: 'Nearby', all: 'All', none: 'None' };

const columnKeysSchema = z.array(columnKeySchema).readonly();
/** From 0 (chart only) to 1 (list only); null for the default split. */
const listFractionSchema = z.number().min(0).max(1).nullable().catch(null);

/** Each field has its own fallback, so one invalid stored value keeps the others. */
export const chartDisplaySchema = z.object({
  colorMode: z.union([z.enum(COLOR_MODES), fieldKeySchema]).catch('critical'),
  linkMode: z.enum(LINK_MODES).catch('nearby'),
  columnKeys: columnKeysSchema.catch(['duration', 'start', 'finish']),
  printColumnKeys: columnKeysSchema.catch(['wbs', 'duration', 'start', 'finish', 'progress']),
  portraitListFraction: listFractionSchema,
  landscapeListFraction: listFractionSchema,
});

/** How the rows of a chart are drawn. `RowQuery` selects them. */
export type ChartDisplay = z.infer<typeof chartDisplaySchema>;

export const DEFAULT_CHART_DISPLAY: ChartDisplay = chartDisplaySchema.parse({});
