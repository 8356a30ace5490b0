type Point = readonly [x: number, y: number];

function round(value: number): number {
  return Math.round(value * 100) / 100;
}

export function buildLinePath(fromX: number, fromY: number, toX: number, toY: number): string {
  return `M${round(fromX)} ${round(fromY)}L${round(toX)} ${round(toY)}`;
}

export function buildPolygonPath(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${round(x)} ${round(y)}`).join('L')}Z`;
}

/** The radii shrink to fit a narrow or low rectangle. */
export function buildRoundedRectPath(
  { left, top, right, bottom }: { left: number; top: number; right: number; bottom: number },
  leftRadius: number,
  rightRadius = leftRadius,
): string {
  const maxRadius = Math.min(right - left, bottom - top) / 2;
  const [startRadius, endRadius] = [Math.min(leftRadius, maxRadius), Math.min(rightRadius, maxRadius)];
  const buildCorner = (cornerX: number, cornerY: number, toX: number, toY: number): string =>
    `Q${round(cornerX)} ${round(cornerY)} ${round(toX)} ${round(toY)}`;
  return (
    `M${round(left + startRadius)} ${round(top)}` +
    `H${round(right - endRadius)}${buildCorner(right, top, right, top + endRadius)}` +
    `V${round(bottom - endRadius)}${buildCorner(right, bottom, right - endRadius, bottom)}` +
    `H${round(left + startRadius)}${buildCorner(left, bottom, left, bottom - startRadius)}` +
    `V${round(top + startRadius)}${buildCorner(left, top, left + startRadius, top)}Z`
  );
}
