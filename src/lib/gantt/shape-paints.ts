/** The theme colours that a chart uses. */
export type ChartColorName =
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
  fill: ChartColorName;
  stroke: ChartColorName;
  /** At a row height of 44 points; 0 for no outline. */
  strokeWidth: number;
}

function createSolidPaint(color: ChartColorName, strokeWidth = 0): ShapePaint {
  return { fill: color, stroke: color, strokeWidth };
}

/** Critical shapes have a heavier outline, so that colour is not their only sign. */
export const SHAPE_PAINTS = {
  link: createSolidPaint('link', 1.1),
  criticalLink: createSolidPaint('criticalDone', 1.25),
  selectedLink: createSolidPaint('text', 1.75),
  baseline: createSolidPaint('baseline'),
  task: { fill: 'taskRemaining', stroke: 'taskDone', strokeWidth: 1 },
  criticalTask: { fill: 'criticalRemaining', stroke: 'criticalDone', strokeWidth: 1.75 },
  progress: createSolidPaint('taskDone'),
  criticalProgress: createSolidPaint('criticalDone'),
  summary: createSolidPaint('text'),
  milestone: createSolidPaint('text'),
  criticalMilestone: createSolidPaint('criticalDone', 1.75),
  completedMilestone: createSolidPaint('taskDone'),
  deadline: createSolidPaint('accent'),
  missedDeadline: createSolidPaint('red', 1.5),
} satisfies Record<string, ShapePaint>;

export type ShapeKind = keyof typeof SHAPE_PAINTS;
