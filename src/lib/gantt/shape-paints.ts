/** The palette of "Colour by". The last entry is for every value that has no colour of its own. */
export const SERIES_NAMES = ['blue', 'ochre', 'violet', 'teal', 'olive', 'pink', 'brown', 'indigo', 'grey'] as const;

export type SeriesName = (typeof SERIES_NAMES)[number];

/** The theme colours that a chart uses. */
export type ChartColorName =
  | `${SeriesName}Series${'Done' | 'Remaining'}`
  | 'surface'
  | 'text'
  | 'textSecondary'
  | 'accent'
  | 'red'
  | 'link'
  | 'baseline'
  | 'taskDone'
  | 'taskRemaining'
  | 'criticalDone'
  | 'criticalRemaining';

interface ShapePaint {
  fill: ChartColorName | null;
  stroke: ChartColorName;
  /** On screen; 0 for no outline. */
  strokeWidth: number;
}

function createSolidPaint(color: ChartColorName, strokeWidth = 0): ShapePaint {
  return { fill: color, stroke: color, strokeWidth };
}

/** Critical shapes have a heavier outline, so that colour is not their only indicator. */
const SHAPE_PAINTS = {
  link: createSolidPaint('link', 0.9),
  criticalLink: createSolidPaint('criticalDone', 1),
  selectedLink: createSolidPaint('text', 1.5),
  baseline: createSolidPaint('baseline'),
  task: { fill: 'taskRemaining', stroke: 'taskDone', strokeWidth: 1 },
  criticalTask: { fill: 'criticalRemaining', stroke: 'criticalDone', strokeWidth: 1.75 },
  criticalOutline: { fill: null, stroke: 'criticalDone', strokeWidth: 1.75 },
  progress: createSolidPaint('taskDone'),
  criticalProgress: createSolidPaint('criticalDone'),
  pause: createSolidPaint('textSecondary'),
  daysOff: createSolidPaint('surface'),
  pin: createSolidPaint('text'),
  inactive: { fill: 'surface', stroke: 'baseline', strokeWidth: 1 },
  summary: createSolidPaint('textSecondary'),
  milestone: createSolidPaint('text'),
  criticalMilestone: createSolidPaint('criticalDone', 1.75),
  completedMilestone: createSolidPaint('taskDone'),
  deadline: createSolidPaint('accent'),
  missedDeadline: createSolidPaint('red', 1.5),
} satisfies Record<string, ShapePaint>;

export type ShapeKind = keyof typeof SHAPE_PAINTS;

/** An SVG path in the coordinates of its row and window. */
export interface Shape {
  kind: ShapeKind;
  path: string;
  series?: SeriesName;
}

/** Returns the colours of a shape. `series` replaces those of an ordinary task's bar and progress. */
export function getShapePaint(kind: ShapeKind, series?: SeriesName): ShapePaint {
  const paint = SHAPE_PAINTS[kind];
  if (series === undefined) return paint;
  const doneColor = `${series}SeriesDone` as const;
  return { ...paint, fill: kind === 'task' ? `${series}SeriesRemaining` : doneColor, stroke: doneColor };
}
