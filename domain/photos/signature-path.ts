export type Point = { x: number; y: number };
export type Stroke = readonly Point[];

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** SVG path data that curves through the midpoints of `points`. A single point gives a dot. */
export function buildStrokePath(points: Stroke): string {
  const [first] = points;
  if (first === undefined) return '';
  let path = `M${formatPoint(first)}`;
  let previous = first;
  for (const point of points.slice(1)) {
    const midpoint = { x: (previous.x + point.x) / 2, y: (previous.y + point.y) / 2 };
    path += `Q${formatPoint(previous)} ${formatPoint(midpoint)}`;
    previous = point;
  }
  return `${path}L${formatPoint({ x: previous.x + 0.1, y: previous.y })}`;
}
