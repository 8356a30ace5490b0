type Point = readonly [x: number, y: number];

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function buildLinePath(fromX: number, fromY: number, toX: number, toY: number): string {
  return `M${roundCoordinate(fromX)} ${roundCoordinate(fromY)}L${roundCoordinate(toX)} ${roundCoordinate(toY)}`;
}

export function buildPolygonPath(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join('L')}Z`;
}

export function buildDiamondPath(centerX: number, centerY: number, radius: number): string {
  return buildPolygonPath([
    [centerX, centerY - radius],
    [centerX + radius, centerY],
    [centerX, centerY + radius],
    [centerX - radius, centerY],
  ]);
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
    `Q${roundCoordinate(cornerX)} ${roundCoordinate(cornerY)} ${roundCoordinate(toX)} ${roundCoordinate(toY)}`;
  return (
    `M${roundCoordinate(left + startRadius)} ${roundCoordinate(top)}` +
    `H${roundCoordinate(right - endRadius)}${buildCorner(right, top, right, top + endRadius)}` +
    `V${roundCoordinate(bottom - endRadius)}${buildCorner(right, bottom, right - endRadius, bottom)}` +
    `H${roundCoordinate(left + startRadius)}${buildCorner(left, bottom, left, bottom - startRadius)}` +
    `V${roundCoordinate(top + startRadius)}${buildCorner(left, top, left + startRadius, top)}Z`
  );
}
